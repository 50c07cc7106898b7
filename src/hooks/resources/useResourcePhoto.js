import { fetchPhoto } from '../../api/photos';
import { queryGroups } from '../../stores/queryGroups';
import { useAccount } from '../account/useAccount';
import { useActiveQuery } from '../useCachedQuery';
import { useServices } from '../useRuntime';

/**
 * The local URI of a resource's photo, or null while there is none to show. Each upload has its own
 * `photoId`, so a saved file is never requested again.
 * @param {'card' | 'detail'} size
 */
export function useResourcePhoto(resource, size = 'card', { isEnabled = true } = {}) {
  const { signal } = useAccount();
  const { photoCache } = useServices();

  async function load(http) {
    // The server chooses photoId; it must not be able to name a path.
    const fileName = `${resource.id}-${resource.photoId.replace(/\W/g, '')}-${size}.jpg`;
    const savedUri = await photoCache.getUri(fileName);
    if (savedUri) return { uri: savedUri };

    const bytes = await fetchPhoto(http, resource.id, size);
    return { uri: signal.aborted ? null : await photoCache.save(fileName, bytes) };
  }

  const query = useActiveQuery({
    key: [queryGroups.photos, resource?.id, resource?.photoId, size],
    load,
    isEnabled: isEnabled && Boolean(resource?.photoId),
    isPersistent: false,
  });
  return query.data?.uri ?? null;
}
