/** @typedef {import('./schema').components['schemas']} Schemas */

const JPEG_START = [0xff, 0xd8];
const JPEG_END = [0xff, 0xd9];

function isCompleteJpeg(bytes) {
  return (
    JPEG_START.every((byte, index) => bytes[index] === byte) &&
    JPEG_END.every((byte, index) => bytes.at(index - JPEG_END.length) === byte)
  );
}

/**
 * The bytes of a whole JPEG, or the JSON of an error. Any other body becomes a string, which the
 * HTTP client rejects, so neither a proxy's page nor half a photo reaches the photo cache.
 */
function decodePhotoBody(buffer, _headers, status) {
  const bytes = new Uint8Array(buffer);
  if (status === 200) return isCompleteJpeg(bytes) ? bytes : '';
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return '';
  }
}

/**
 * @param {'card' | 'detail'} size
 * @returns {Promise<Uint8Array>} The bytes of a JPEG.
 */
export function fetchPhoto(http, resourceId, size) {
  return http.get(`/resources/${resourceId}/photo`, {
    params: { size },
    responseType: 'arraybuffer',
    transformResponse: decodePhotoBody,
  });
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
