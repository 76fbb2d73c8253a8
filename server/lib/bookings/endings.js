// How a booking ends: cancelled by the traveller or by staff, or completed by the clock.
import { canCancel, refundOnCancel } from '#core/booking/terms.js';
import { toIso } from '#core/valley/time.js';
import { ApiError, found } from '../errors.js';
import { findSlot } from './quote.js';
import { readBooking } from './read.js';
import { oweRefund, sendRefund } from './refunds.js';
import { updateBooking, withBooking } from './rows.js';
import { releaseSeats, storeSlots } from './seats.js';

/**
 * Cancels a booking on the terms that `decide` gives for it: { refunded, ...changes }, or null to leave it.
 * A payment that is still under way is refunded if it goes through.
 */
export async function cancelOnTerms(context, id, decide) {
  const refund = await withBooking(context.db, id, async (tx, booking) => {
    const terms = decide(booking);
    if (!terms) return undefined;
    const { refunded, ...changes } = terms;
    await updateBooking(tx, booking, { status: 'cancelled', ...changes });
    await releaseSeats(tx, booking);
    return refunded && oweRefund(context, tx, id);
  });
  if (refund) await sendRefund(context, refund);
}

/** Cancels a person's own booking. With `expectedRefund`, a deadline that has just passed costs nothing. */
export async function cancelBooking(context, userId, id, { expectedRefund } = {}) {
  const now = context.now();
  await cancelOnTerms(context, id, (booking) => {
    found(booking?.userId === userId && booking.status !== 'attempt', 'booking');
    if (booking.status === 'cancelled') return null;
    if (booking.status === 'declined') {
      throw new ApiError(409, 'already_handled', 'This request was declined, and nothing was charged.');
    }
    const status = booking.status === 'confirming' ? 'requested' : booking.status;
    if (!canCancel({ ...booking, status }, now)) {
      throw new ApiError(409, 'already_started', 'A booking cannot be cancelled once it has started.');
    }
    const refund = refundOnCancel(booking, now);
    if (expectedRefund !== undefined && refund < expectedRefund) {
      throw new ApiError(409, 'refund_changed', 'This booking has become non-refundable.', { refund });
    }
    return { cancelledBy: 'user', refunded: refund > 0 };
  });
  return readBooking(context, id);
}

/** Closes a slot, as for bad weather, and cancels and refunds all its bookings. Safe to repeat. */
export async function cancelSlot(context, slotId, { note = '' } = {}) {
  const { db } = context;
  const { slot } = await findSlot(db, slotId);
  await storeSlots(db, [slot]);
  await db.updateTable('slots').set({ closed: 1 }).where('id', '=', slotId).execute();

  const held = await db.selectFrom('heldSeats').select('bookingId').where('slotId', '=', slotId).execute();
  const terms = { cancelledBy: 'staff', staffNote: note, refunded: true };
  const isLive = (booking) => booking && booking.status !== 'cancelled' && booking.status !== 'declined';
  const bookings = await Promise.all(
    held.map(async ({ bookingId }) => {
      await cancelOnTerms(context, bookingId, (booking) => (isLive(booking) ? terms : null));
      return readBooking(context, bookingId);
    }),
  );
  return bookings.filter(Boolean);
}

export async function completeBookings({ db, now }) {
  await db
    .updateTable('bookings')
    .set({ status: 'completed' })
    .where('status', '=', 'confirmed')
    .where('end', '<=', toIso(now()))
    .execute();
}
