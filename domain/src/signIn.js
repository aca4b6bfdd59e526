import * as z from 'zod';
import { credentials, email, newPassword } from './accounts.js';
import { text } from './fields.js';

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 30;

const resetCode = text(40, 1)
    .transform((typed) => typed.replace(/[\s.-]/g, ''))
    .refine((code) => new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`).test(code), 'WRONG_CODE');

export const passwordChange = z.object({
    currentPassword: credentials.shape.password,
    newPassword,
});
export const resetRequest = z.object({ email });
export const passwordReset = z.object({ email, code: resetCode, newPassword });
