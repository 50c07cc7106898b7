import { useAccount } from '../../hooks/account/useAccount';
import { useActiveQuery } from '../../hooks/useCachedQuery';
import { useServices } from '../../hooks/useRuntime';
import { createPhotoQuery } from '../../queries/photos';

/**
 * The local URI of a resource's photo, or null while there is none to show.
 * @param {'card' | 'detail'} size
 */
export function useResourcePhoto(resource, size = 'card', { isEnabled = true } = {}) {
  const { signal } = useAccount();
  const { photoCache } = useServices();

  const query = useActiveQuery({
    ...createPhotoQuery({ resource, size, photoCache, signal }),
    isEnabled: isEnabled && Boolean(resource?.photoId),
  });
  return query.data?.uri ?? null;
}
