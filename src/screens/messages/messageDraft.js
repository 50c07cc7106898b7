import { z } from 'zod';

import { createTextSchema } from '../../utils/textSchema';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageSchema = z.object({
  body: createTextSchema({ maxLength: MAX_MESSAGE_LENGTH, isRequired: true }),
});

/** What remains of a draft once `sentBody` is delivered: the text typed during the request. */
export function removeSentText(draftText, sentBody) {
  const text = draftText.trimStart();
  return text.startsWith(sentBody) ? text.slice(sentBody.length).trimStart() : draftText;
}

/** Whether `messages` hold the one that a send without a response may have stored. */
export function isAttemptDelivered(attempt, messages, userId) {
  // Without `afterId` the thread was not loaded, so an older message could have the same words.
  if (attempt?.afterId === undefined || !messages) return false;
  return messages.some(
    ({ id, senderId, body }) =>
      id > attempt.afterId && senderId === userId && body === attempt.body,
  );
}
