import { z } from 'zod';
import { ROLES } from '#core/catalog/vocabulary.js';
import { count, instant, named, text } from './common.js';

export const user = named('User', {
  id: text,
  email: text,
  role: z.enum(ROLES),
  displayName: text.nullable(),
  birthDate: z.iso.date(),
  createdAt: instant,
});

export const deviceToken = text.describe('Send it among `deviceTokens` at later sign-ins from this device');
export const session = { token: text, user, deviceToken };

export const passkey = named('Passkey', { id: text, createdAt: instant, lastUsedAt: instant.nullable() });
export const ceremony = { options: z.looseObject({ challenge: text }).describe('WebAuthn options, as JSON') };

export const paymentMethod = named('PaymentMethod', {
  id: text,
  brand: text,
  last4: text,
  expMonth: count,
  expYear: count,
  createdAt: instant,
});
