import * as z from 'zod';
import { id, normalizedUpTo, text } from './fields.js';
import { LANGUAGES } from './languages.js';

export const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email('INVALID_EMAIL'));

const MAX_PASSWORD_LENGTH = 200;

// Keyboards differ in how they compose accents; the same password must hash alike on each.
const password = z
    .string()
    .overwrite(normalizedUpTo(MAX_PASSWORD_LENGTH, 'NFKC'))
    .max(MAX_PASSWORD_LENGTH);
export const newPassword = password.min(8);
export const language = z.enum(LANGUAGES);
export const displayName = text(60, 1);

export const registration = z.object({
    email,
    password: newPassword,
    language: language.optional(),
});
export const credentials = z.object({ email, password: password.min(1) });
export const accountChanges = z.object({ displayName, language, photoId: id.nullable() }).partial();
