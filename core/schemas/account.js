import { z } from 'zod';
import { isoDate, requiredText } from './common.js';

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email('must be an email address'));
export const birthDate = isoDate.refine((date) => date >= '1900', 'must be in 1900 or later');

export const MAX_DEVICE_TOKENS = 10;

/** What this device was given at its earlier sign-ins. One for this address gives it limits of its own. */
const deviceTokens = z.array(z.string().max(200)).max(MAX_DEVICE_TOKENS).optional();

export const codeRequest = z.object({ email, birthDate, deviceTokens });
export const codeEntry = z.object({
  email,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, ''))
    .regex(/^\d{6}$/, 'must be six digits'),
  deviceTokens,
});
export const accountEdit = z.object({ displayName: requiredText(60) });
