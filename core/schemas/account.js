import { z } from 'zod';
import { isoDate, requiredText } from './common.js';

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email('must be an email address'));
export const birthDate = isoDate.refine((date) => date >= '1900', 'must be in 1900 or later');

export const codeRequest = z.object({ email, birthDate });
export const codeEntry = z.object({
  email,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'must be six digits'),
});
export const accountEdit = z.object({ displayName: requiredText(60) });
