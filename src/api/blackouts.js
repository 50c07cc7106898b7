/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BlackoutPage']>} */
export function fetchBlackouts(http, resourceId) {
  return http.get(`/resources/${resourceId}/blackouts`);
}

/** @returns {Promise<Schemas['CreatedBlackout']>} */
export function createBlackout(http, resourceId, { start, end, reason }) {
  return http.post(`/resources/${resourceId}/blackouts`, { start, end, reason });
}

export function deleteBlackout(http, { id, resourceId }) {
  return http.delete(`/resources/${resourceId}/blackouts/${id}`);
}
