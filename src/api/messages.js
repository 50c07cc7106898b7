import { createIdempotentOptions } from './createHttpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MessagePage']>} Newest first, or ascending with `afterId`. */
export function fetchMessages(http, params) {
  return http.get('/messages', { params });
}

/** @returns {Promise<Schemas['Message']>} */
export function createMessage(http, { resourceId, body }, idempotencyKey) {
  return http.post('/messages', { resourceId, body }, createIdempotentOptions(idempotencyKey));
}

/** @param {'following' | 'muted' | 'default'} state */
export function setSubscription(http, resourceId, state) {
  return http.put(`/resources/${resourceId}/subscription`, { state });
}
