// How a booking ends: canceled, or completed by the clock.
import {
  canCancel,
  forfeitOnCancel,
  isCancelled,
  isDeclined,
  publicStatusOf,
  refundOnCancel,
  STATUS,
} from '#core/booking/states.js';
import { toIso } from '#core/valley/time.js';
import { MAX_CLOCK_SKEW } from '../clock.js';
import { ApiError, found } from '../errors.js';
import { readBooking, readOwnBooking } from './read.js';
import { oweRefund, sendRefunds } from './refunds.js';
import { lockBookings, withBooking } from './rows.js';
import { releaseSeats } from './seats.js';
import { changeStatus } from './status.js';

/**
 * Cancels bookings within `tx`, each on the terms that `decide` gives for it: { refund, ...changes } with the
 * refund in cents, or null to leave it. Gives the refunds to send once `tx` is committed. A payment that is still
 * under way is refunded in full if it goes through.
 */
export async function cancelOnTerms(context, tx, ids, decide) {
  const cancelled = [];
  const refunds = [];
  for (const booking of await lockBookings(tx, ids)) {
    const terms = decide(booking);
    if (!terms) continue;
    const { refund, ...changes } = terms;
    if (refund > 0) refunds.push(await oweRefund(context, tx, booking.id, refund));
    await changeStatus(context, tx, booking, { ...changes, status: STATUS.CANCELLED });
    cancelled.push(booking);
  }
  await releaseSeats(tx, ...cancelled);
  return refunds.filter(Boolean);
}

/** Refuses a cancellation that would cost the traveler more than they were told. */
function insistOnTermsSeen(booking, now, { expectedStatus, expectedRefund = 0 }) {
  const terms = { status: publicStatusOf(booking), refund: refundOnCancel(booking, now) };
  if (forfeitOnCancel(booking, now) > 0 && expectedStatus && expectedStatus !== terms.status) {
    throw new ApiError(
      409,
      'status_changed',
      'This has been confirmed and charged, and is non-refundable.',
      terms,
    );
  }
  if (terms.refund < expectedRefund) {
    throw new ApiError(409, 'refund_changed', 'This booking has become non-refundable.', terms);
  }
}

function travellersTerms(booking, now, seen) {
  if (isCancelled(booking)) return null;
  if (isDeclined(booking)) {
    throw new ApiError(409, 'already_handled', 'This request was declined, and nothing was charged.');
  }
  if (!canCancel(booking, now)) {
    throw new ApiError(409, 'already_started', 'A booking cannot be canceled once it has started.');
  }
  insistOnTermsSeen(booking, now, seen);
  return { cancelledBy: 'user', refund: refundOnCancel(booking, now) };
}

/** Cancels a person's own booking. `seen` is { expectedStatus?, expectedRefund? }, the terms shown to them. */
export async function cancelBooking(context, userId, id, seen = {}) {
  const now = context.now();
  found(await readOwnBooking(context, userId, id), 'booking');
  const refunds = await context.db
    .transaction()
    .execute((tx) => cancelOnTerms(context, tx, [id], (booking) => travellersTerms(booking, now, seen)));
  await sendRefunds(context, refunds);
  return readBooking(context, id);
}

async function moveByEnd(context, from, [comparison, instant], changes) {
  const due = await context.db
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', from)
    .where('end', comparison, toIso(instant))
    .execute();
  for (const { id } of due) {
    await withBooking(context.db, id, async (tx, booking) => {
      if (booking.status === from) await changeStatus(context, tx, booking, changes);
    });
  }
}

export const completeBookings = (context) =>
  moveByEnd(context, STATUS.CONFIRMED, ['<=', context.now()], { status: STATUS.COMPLETED });

/** Undoes the completions of a clock that was ahead. */
export const reopenBookings = (context) =>
  moveByEnd(context, STATUS.COMPLETED, ['>', context.now() + MAX_CLOCK_SKEW], {
    status: STATUS.CONFIRMED,
    ratePromptedAt: null,
  });
