import { z } from 'zod';
import { cents, instant, named, text } from './common.js';

// A failed attempt leaves no booking, and so no slot, title, provider or start.
export const payment = named('Payment', {
  id: text,
  amount: cents,
  status: z.enum(['checking', 'authenticating', 'paid', 'failed']),
  bookingId: text.nullable(),
  slotId: text.nullable(),
  title: text.nullable(),
  providerName: text.nullable(),
  start: instant.nullable(),
  authenticationUrl: text.nullable().describe("The page on which the traveler's bank asks for approval"),
  expiresAt: instant.nullable().describe('Until when the seats are held for that approval'),
  failure: z.object({ code: text, message: text }).nullable(),
});
