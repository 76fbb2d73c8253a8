import { z } from 'zod';
import { bookingOrder, nights, partySize, staffExplanation } from './booking.js';
import { text } from './common.js';

export const MAX_MESSAGE = 2000;

/** With the fingerprint of a preview, nothing is canceled unless the outcome is still the one that it showed. */
export const staffCancellation = staffExplanation.extend({ expectedFingerprint: text(100).optional() });

export const newMessage = z
  .object({
    body: text(MAX_MESSAGE).default(''),
    proposalSlotId: bookingOrder.shape.slotId.optional(),
    proposalPartySize: partySize.optional(),
    proposalNights: nights.optional(),
  })
  .refine((message) => message.body || message.proposalSlotId, { path: ['body'], error: 'is required' })
  .refine((message) => !message.proposalSlotId || message.proposalPartySize, {
    path: ['proposalPartySize'],
    error: 'is required',
  });
