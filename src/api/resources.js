/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<{items: Schemas['Resource'][]}>} */
export function fetchResources(http, params) {
  return http.get('/resources', { params });
}

/** @returns {Promise<{items: Schemas['Availability'][]}>} */
export function fetchAvailability(http, { from, to, resourceId }) {
  return http.get('/availability', { params: { from, to, resourceId } });
}

export function fetchSuggestions(http, resourceId, { start, end, excludeReservationId }) {
  return http.get(`/resources/${resourceId}/suggestions`, {
    params: { start, end, excludeReservationId },
  });
}
