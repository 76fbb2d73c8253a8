import { z } from 'zod';
import { cents, count, flag, instant, named, text } from './common.js';
import { booking } from './trip.js';

export const thread = named('Thread', {
  id: text,
  travellerId: text,
  travellerName: text.nullable(),
  conciergeId: text.nullable(),
  lastMessageAt: instant.nullable(),
  messageCount: count,
  readByTraveller: count,
  readByStaff: count,
  unread: count.optional(),
});
export const inboxThread = thread.extend({ lastWords: text, awaitsReply: flag });

export const message = named('Message', {
  id: text,
  threadId: text,
  position: count,
  senderId: text.nullable(),
  body: text,
  sentAt: instant,
  proposalOfferingId: text.nullable(),
  proposalSlotId: text.nullable(),
  proposalPartySize: count.nullable(),
  proposalNights: count.nullable(),
  proposalAmount: cents.nullable(),
  proposalTitle: text.nullable(),
  proposalState: z.enum(['open', 'accepted', 'declined', 'withdrawn']).nullable(),
  proposalObstacle: text.nullish().describe('The error code that accepting would meet now, or date_closed'),
  proposalBookingId: text.optional(),
});

export const namedBooking = booking.extend({ travellerName: text.nullable() });
export const party = namedBooking.pick({
  reference: true,
  partySize: true,
  travellerName: true,
  providerId: true,
  providerName: true,
  providerType: true,
  phone: true,
});

export const deskTotals = named('DeskTotals', {
  threads: count,
  awaitingReply: count.describe('Of those threads'),
  requests: count,
  refunds: count,
});

export const deskSlot = named('DeskSlot', {
  id: text,
  title: text,
  start: instant,
  isNight: flag,
  capacity: count,
  booked: count,
  closedBy: z.enum(['staff', 'date']).nullable(),
  saleEnded: flag,
  bookings: namedBooking.array(),
});

export const cancellationPreview = {
  affected: namedBooking.extend({ refund: cents, nightsSlept: count }).array(),
  used: namedBooking.array().describe('These have taken place, and are left alone'),
  unsettledPayments: count.describe('Bookings still being paid for, which are refunded if they go through'),
  refund: cents,
  fingerprint: text,
};

export const staffLogEntry = named('StaffLogEntry', {
  id: text,
  at: instant,
  method: text,
  path: text,
  displayName: text.nullable(),
  email: text.nullable(),
  change: z
    .object({
      action: text,
      kind: text,
      id: text,
      name: text,
      fields: z.array(text).optional().describe('Those that an edit changed'),
      start: instant.optional(),
      reference: text.optional().describe("A booking's"),
      references: z.array(text).optional().describe('Of the bookings that went with a slot'),
      amount: cents.optional().describe('US cents proposed'),
      refund: cents.optional(),
    })
    .optional(),
});

export const troubledRefund = named('TroubledRefund', {
  bookingId: text,
  booking,
  traveller: z.object({ displayName: text.nullable(), email: text }).optional(),
  paymentRef: text,
  amount: cents,
  status: z.enum(['pending', 'failed']),
  tries: count,
  lastFailure: text.nullable(),
  nextTryAt: instant.nullable(),
  createdAt: instant,
});
