/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WaitlistPage']>} */
export function fetchWaitlist(http) {
  return http.get('/waitlist');
}

/** @returns {Promise<Schemas['WaitlistEntry']>} A repeated request returns the same entry. */
export function createWaitlistEntry(http, { resourceId, start, end }) {
  return http.post('/waitlist', { resourceId, start, end });
}

export function deleteWaitlistEntry(http, entryId) {
  return http.delete(`/waitlist/${entryId}`);
}
