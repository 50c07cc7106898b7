/** @typedef {import('./schema').components['schemas']['Resource']} Resource */

/**
 * @param {'card' | 'detail'} size
 * @returns {Promise<Uint8Array>} The bytes of a JPEG.
 */
export async function fetchPhoto(http, resourceId, size) {
  const options = { params: { size }, responseType: 'arraybuffer' };
  return new Uint8Array(await http.get(`/resources/${resourceId}/photo`, options));
}

/** @returns {Promise<Resource>} */
export function uploadPhoto(http, resourceId, file) {
  const form = new FormData();
  form.append('file', file);
  return http.put(`/resources/${resourceId}/photo`, form);
}

export function deletePhoto(http, resourceId) {
  return http.delete(`/resources/${resourceId}/photo`);
}
