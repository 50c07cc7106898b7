import { z } from 'zod';

import { parseServerUrl } from '../../utils/parseServerUrl';

/** Each message is a translation key. */
export const signInSchema = z.object({
  address: z.string().superRefine((address, context) => {
    const { errorCode } = parseServerUrl(address);
    if (errorCode) context.addIssue({ code: 'custom', message: `errors.${errorCode}` });
  }),
  username: z.string().trim().min(1, 'auth.usernameRequired'),
  password: z.string().min(1, 'auth.passwordRequired'),
});
