/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ResourcePage']>} */
export function fetchResources(http, params) {
  return http.get('/resources', { params });
}

/** @returns {Promise<Schemas['AvailabilityPage']>} */
export function fetchAvailability(http, params) {
  return http.get('/availability', { params });
}

/** @returns {Promise<Schemas['SuggestionPage']>} */
export function fetchSuggestions(http, resourceId, params) {
  return http.get(`/resources/${resourceId}/suggestions`, { params });
}

export function saveFavorite(http, resourceId, isFavorite) {
  const path = `/me/favorites/${resourceId}`;
  return isFavorite ? http.put(path) : http.delete(path);
}
