import { ApiError } from './convertApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const JPEG_SIGNATURE = [0xff, 0xd8];

/**
 * @param {'card' | 'detail'} size
 * @returns {Promise<Uint8Array>} The bytes of a JPEG.
 */
export async function fetchPhoto(http, resourceId, size) {
  const options = { params: { size }, responseType: 'arraybuffer' };
  const bytes = new Uint8Array(await http.get(`/resources/${resourceId}/photo`, options));
  // A proxy's HTML page would otherwise stay in the photo cache under this photo's name.
  const isJpeg = JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
  if (!isJpeg) throw new ApiError('incompatible_server');
  return bytes;
}

/** @returns {Promise<Schemas['Resource']>} */
export function uploadPhoto(http, resourceId, file) {
  const form = new FormData();
  form.append('file', file);
  return http.put(`/resources/${resourceId}/photo`, form);
}

export function deletePhoto(http, resourceId) {
  return http.delete(`/resources/${resourceId}/photo`);
}
