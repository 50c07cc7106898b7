import { z } from 'zod';

import { countCodePoints } from './text';

/** The schema of a text field with the server's length rule. Its messages are translation keys. */
export function createTextSchema({ maxLength, isRequired = false }) {
  return z
    .string()
    .trim()
    .min(isRequired ? 1 : 0, 'fieldErrors.required')
    .refine((text) => countCodePoints(text) <= maxLength, 'fieldErrors.too_long');
}
