import { deletePhoto, uploadPhoto } from '../../api/photos';
import { queryGroups } from '../../stores/queryGroups';
import { useAccount } from '../account/useAccount';
import { useServices } from '../useRuntime';
import { useAdministratorWrite } from './useAdministratorWrite';

const CHANGED_GROUPS = [queryGroups.resources, queryGroups.freeResources];

/** The mutations of a resource's photo. `choosePhoto` gives `{isCancelled}` as its data. */
export function usePhotoChange(resourceId) {
  const { http, cache } = useAccount();
  const { photoPicker } = useServices();

  function setPhotoId(photoId) {
    cache.updateGroup(queryGroups.resources, (list) => ({
      ...list,
      items: list.items.map((item) => (item.id === resourceId ? { ...item, photoId } : item)),
    }));
  }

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
