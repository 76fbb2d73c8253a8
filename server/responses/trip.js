import { z } from 'zod';
import { PUBLIC_STATUSES } from '#core/booking/states.js';
import { PROVIDER_TYPES } from '#core/catalog/vocabulary.js';
import { clockTime } from '#core/schemas/common.js';
import { checkIn as checkInRequest } from '#core/schemas/trip.js';
import { offering } from './catalog.js';
import { cents, count, flag, instant, named, text } from './common.js';

export const checkIn = named('BalloonCheckIn', {
  bookingId: text,
  passengers: checkInRequest.shape.passengers,
  safetyAcknowledgedAt: instant,
  checkedInAt: instant,
});

export const booking = named('Booking', {
  id: text,
  reference: text.describe('Short and unique, to quote to the provider'),
  userId: text.nullable(),
  offeringId: text,
  slotId: text,
  title: text,
  start: instant,
  end: instant,
  nights: count.nullable(),
  partySize: count,
  status: z.enum(PUBLIC_STATUSES),
  expiresAt: instant.nullable().describe('When an unanswered request is declined'),
  declineReason: text.nullable(),
  cancelledBy: z.enum(['user', 'staff']).nullable(),
  cancelDeadline: instant,
  amount: cents,
  currency: z.literal('USD'),
  paymentId: text.nullable(),
  paymentPending: flag,
  refundAmount: cents.describe('US cents to be refunded'),
  refundedAmount: cents.describe('US cents refunded so far'),
  refundStatus: z.enum(['pending', 'refunded', 'failed']).nullable(),
  notes: text,
  itineraryNotes: text,
  staffNote: text,
  ratePromptedAt: instant.nullable(),
  createdBy: z.enum(['user', 'concierge']),
  createdAt: instant,
  providerId: text,
  providerType: z.enum(PROVIDER_TYPES),
  providerName: text,
  addressLine: text,
  town: text.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  phone: text.nullable(),
  wineIds: z.array(text),
  balloon: offering.shape.balloon,
  detailsRevision: count.describe('How often an editor has updated the place, wines or flight details'),
  checkIn: checkIn.or(z.null()),
});

export const item = named('ItineraryItem', {
  id: text,
  userId: text,
  date: z.iso.date().describe('In the valley'),
  start: clockTime.describe('In the valley'),
  title: text,
  place: text.nullable(),
  providerId: text.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  bookingId: text.nullable(),
  notes: text,
  status: z.enum([...PUBLIC_STATUSES, 'personal']),
  kind: z.enum([...PROVIDER_TYPES, 'personal']),
  partySize: count.nullable(),
  startsAt: instant,
  endsAt: instant,
  meetsAt: instant.nullable(),
  checkedIn: flag,
});
