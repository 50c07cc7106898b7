/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{items: Schemas['Blackout'][], nextCursor: ?string}>} */
export function fetchBlackouts(http, resourceId, params) {
  return http.get(`/resources/${resourceId}/blackouts`, { params });
}

/** @returns {Promise<Schemas['Blackout'] & {affectedReservations: Schemas['Reservation'][]}>} */
export function createBlackout(http, resourceId, { start, end, reason }) {
  return http.post(`/resources/${resourceId}/blackouts`, { start, end, reason });
}

export function deleteBlackout(http, { id, resourceId }) {
  return http.delete(`/resources/${resourceId}/blackouts/${id}`);
}
