import { deletePhoto, uploadPhoto } from '../../../api/photos';
import { useAccount } from '../../../hooks/account/useAccount';
import { useAdministratorWrite } from '../../../hooks/resources/useAdministratorWrite';
import { useServices } from '../../../hooks/useRuntime';
import { queryGroups } from '../../../queries/queryGroups';
import { updateCachedResource } from '../../../queries/resources';

const CHANGED_GROUPS = [queryGroups.resources, queryGroups.freeResources];

/** The mutations of a resource's photo. `choosePhoto` gives `{isCancelled}` as its data. */
export function usePhotoChange(resourceId) {
  const { http, cache } = useAccount();
  const { photoPicker } = useServices();

  const setPhotoId = (photoId) => updateCachedResource(cache, resourceId, { photoId });

  const choosePhoto = useAdministratorWrite(async () => {
    const file = await photoPicker.pickPhoto();
    if (file) setPhotoId((await uploadPhoto(http, resourceId, file)).photoId);
    return { isCancelled: !file };
  }, CHANGED_GROUPS);

  const removePhoto = useAdministratorWrite(async () => {
    await deletePhoto(http, resourceId);
    setPhotoId(null);
  }, CHANGED_GROUPS);

  return { choosePhoto, removePhoto };
}
