import { createIdempotentOptions } from './createHttpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BlackoutPage']>} */
export function fetchBlackouts(http, resourceId) {
  return http.get(`/resources/${resourceId}/blackouts`);
}

/** @returns {Promise<Schemas['CreatedBlackout']>} */
export function fetchBlackout(http, resourceId, blackoutId) {
  return http.get(`/resources/${resourceId}/blackouts/${blackoutId}`);
}

/** @returns {Promise<Schemas['CreatedBlackout']>} */
export function createBlackout(http, resourceId, body, idempotencyKey) {
  return http.post(
    `/resources/${resourceId}/blackouts`,
    body,
    createIdempotentOptions(idempotencyKey),
  );
}

export function deleteBlackout(http, { id, resourceId }) {
  return http.delete(`/resources/${resourceId}/blackouts/${id}`);
}
