import { createIdempotentOptions } from './createHttpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MessagePage']>} Newest first. */
export function fetchMessages(http, { resourceId, cursor }) {
  return http.get('/messages', { params: { resourceId, cursor } });
}

/** @returns {Promise<Schemas['Message']>} */
export function createMessage(http, { resourceId, body }, idempotencyKey) {
  return http.post('/messages', { resourceId, body }, createIdempotentOptions(idempotencyKey));
}
