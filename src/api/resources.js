/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ResourcePage']>} */
export function fetchResources(http, params) {
  return http.get('/resources', { params });
}

/** @returns {Promise<Schemas['AvailabilityPage']>} */
export function fetchAvailability(http, { from, to, resourceId }) {
  return http.get('/availability', { params: { from, to, resourceId } });
}

/** @returns {Promise<Schemas['SuggestionPage']>} */
export function fetchSuggestions(http, resourceId, { start, end, excludeReservationId }) {
  return http.get(`/resources/${resourceId}/suggestions`, {
    params: { start, end, excludeReservationId },
  });
}
