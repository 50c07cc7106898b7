/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UserSummaryPage']>} */
export function searchUsers(http, { search, limit }) {
  return http.get('/users', { params: { search: search || undefined, limit } });
}
