import { fetchPhoto } from '../api/photos';
import { queryGroups } from './queryGroups';

/**
 * `{uri}`, the local file of a resource's photo. Each upload has its own `photoId`, so a saved file
 * is never requested again. Nothing is saved once `signal`, the account's, is aborted.
 */
export function createPhotoQuery({ resource, size, photoCache, signal }) {
  return {
    key: [queryGroups.photos, resource?.id, resource?.photoId, size],
    isPersistent: false,
    async load(http) {
      // The server chooses photoId; it must not be able to name a path.
      const fileName = `${resource.id}-${resource.photoId.replace(/\W/g, '')}-${size}.jpg`;
      const savedUri = await photoCache.getUri(fileName);
      if (savedUri) return { uri: savedUri };

      const bytes = await fetchPhoto(http, resource.id, size);
      return { uri: signal.aborted ? null : await photoCache.save(fileName, bytes) };
    },
  };
}
