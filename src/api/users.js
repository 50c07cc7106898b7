/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UserPage']>} */
export function searchUsers(http, search) {
  return http.get('/users', { params: { search: search || undefined } });
}
