// How a booking ends: cancelled by the traveller or by staff, or completed by the clock.
import { canCancel, refundOnCancel } from '#core/booking/terms.js';
import { toIso } from '#core/valley/time.js';
import { ApiError, found } from '../errors.js';
import { decideBooking } from './notices.js';
import { findSlot } from './quote.js';
import { readBooking, readOwnBooking } from './read.js';
import { oweRefund, sendRefunds } from './refunds.js';
import { lockBookings, lockOffering, updateBooking } from './rows.js';
import { releaseSeats, storeSlots } from './seats.js';

/**
 * Cancels bookings within `tx`, each on the terms that `decide` gives for it: { refunded, ...changes }, or null
 * to leave it. Gives the refunds to send once `tx` is committed. A payment that is still under way is refunded
 * if it goes through.
 */
export async function cancelOnTerms(context, tx, ids, decide) {
  const cancelled = [];
  const refunds = [];
  for (const booking of await lockBookings(tx, ids)) {
    const terms = decide(booking);
    if (!terms) continue;
    const { refunded, ...changes } = { ...terms, status: 'cancelled' };
    if (changes.cancelledBy === 'staff') await decideBooking(context, tx, booking, changes);
    else await updateBooking(tx, booking, changes);
    cancelled.push(booking);
    if (refunded) refunds.push(await oweRefund(context, tx, booking.id));
  }
  await releaseSeats(tx, ...cancelled);
  return refunds.filter(Boolean);
}

function travellersTerms(booking, now, expectedRefund) {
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
}

/** Cancels a person's own booking. With `expectedRefund`, a deadline that has just passed costs nothing. */
export async function cancelBooking(context, userId, id, { expectedRefund } = {}) {
  const now = context.now();
  found(await readOwnBooking(context, userId, id), 'booking');
  const refunds = await context.db
    .transaction()
    .execute((tx) =>
      cancelOnTerms(context, tx, [id], (booking) => travellersTerms(booking, now, expectedRefund)),
    );
  await sendRefunds(context, refunds);
  return readBooking(context, id);
}

/** Closes a slot, as for bad weather, and cancels and refunds all its bookings, or does nothing. Safe to repeat. */
export async function cancelSlot(context, slotId, { note = '' } = {}) {
  const { offering, slot } = await findSlot(context.db, slotId);
  const terms = { cancelledBy: 'staff', staffNote: note, refunded: true };
  const { ids, refunds } = await context.db.transaction().execute(async (tx) => {
    // Holds new bookings back until the slot is closed.
    await lockOffering(tx, offering.id);
    const held = await tx.selectFrom('heldSeats').select('bookingId').where('slotId', '=', slotId).execute();
    const ids = held.map(({ bookingId }) => bookingId);
    const refunds = await cancelOnTerms(context, tx, ids, ({ status }) =>
      status === 'cancelled' || status === 'declined' ? null : terms,
    );
    await storeSlots(tx, [slot]);
    await tx.updateTable('slots').set({ closed: 1 }).where('id', '=', slotId).execute();
    return { ids, refunds };
  });
  await sendRefunds(context, refunds);
  return (await Promise.all(ids.map((id) => readBooking(context, id)))).filter(Boolean);
}

export async function completeBookings({ db, now }) {
  await db
    .updateTable('bookings')
    .set({ status: 'completed' })
    .where('status', '=', 'confirmed')
    .where('end', '<=', toIso(now()))
    .execute();
}
