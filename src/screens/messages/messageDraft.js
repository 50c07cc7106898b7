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
