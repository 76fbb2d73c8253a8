import { z } from 'zod';
import { PUBLIC_STATUSES } from '../booking/states.js';
import { MAX_NIGHTS } from '../booking/terms.js';
import { id, text } from './common.js';

export const MAX_NOTES = 500;
export const DEMO_CARDS = ['approved', 'declined'];

const cents = z.int().min(0);

export const partySize = z.int().min(1);
export const nights = z.int().min(1).max(MAX_NIGHTS);

/** The web app's page at which the card page ends. A phone leaves it out. */
export const returnPath = z
  .string()
  .max(1000)
  .regex(/^\/[!-~]*$/, 'must be a path on this server')
  .optional();

export const bookingOrder = z.object({
  slotId: z.string().min(1).max(220),
  partySize,
  nights: nights.optional(),
  notes: text(MAX_NOTES).default(''),
  paymentMethodId: id.nullish(),
  expectedAmount: cents.optional(),
  returnPath,
});

export const cancellation = z.object({
  expectedStatus: z.enum(PUBLIC_STATUSES).optional(),
  expectedRefund: cents.optional(),
});

/** `anyway` confirms a request for something that has been archived or closed since. */
export const confirmation = z.object({ anyway: z.boolean().default(false) });

/** What staff tell the traveler when they decline or cancel. */
export const staffExplanation = z.object({ note: text(MAX_NOTES).default('') });

export const cardSetup = z.object({ returnPath });

export const newCard = z.object({ demoCard: z.enum(DEMO_CARDS).optional(), setupId: id.optional() });

/** Where the card page sends a phone when it is done, which closes the in-app browser. */
export const CARD_RETURN_LINK = 'winetasting://card-return';
