import { createIdempotentOptions } from './createHttpClient';

/** @typedef {import('./schema').components['schemas']['Message']} Message */

/** @returns {Promise<{items: Message[], nextCursor: ?string}>} Newest first. */
export function fetchMessages(http, { resourceId, cursor }) {
  return http.get('/messages', { params: { resourceId, cursor } });
}

/** @returns {Promise<Message>} */
export function createMessage(http, { resourceId, body }, idempotencyKey) {
  return http.post('/messages', { resourceId, body }, createIdempotentOptions(idempotencyKey));
}
