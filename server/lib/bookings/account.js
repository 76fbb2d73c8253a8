// What deleting an account does to its bookings.
import { canCancel, refundOnCancel } from '#core/booking/terms.js';
import { sum } from '#core/collections.js';
import { cancelOnTerms } from './endings.js';
import { listBookings } from './read.js';
import { lockUser } from './rows.js';

const UNPAID = ['attempt', 'requested', 'confirming'];

/** The bookings that deletion would cancel, each with its `refund` and what is `forfeited`, and the totals. */
export async function deletionPreview(context, userId) {
  const now = context.now();
  const bookings = (await listBookings(context, userId))
    .filter((booking) => canCancel(booking, now))
    .map((booking) => {
      const refund = refundOnCancel(booking, now);
      return { ...booking, refund, forfeited: booking.status === 'confirmed' ? booking.amount - refund : 0 };
    });
  return {
    bookings,
    refund: sum(bookings.map(({ refund }) => refund)),
    forfeited: sum(bookings.map(({ forfeited }) => forfeited)),
  };
}

/** Leaves nothing but money records, for a `tx` that goes on to delete the user. Gives the refunds to send. */
export async function releaseBookings(context, tx, userId) {
  const now = context.now();
  await lockUser(tx, userId);
  const bookings = await tx.selectFrom('bookings').select('id').where('userId', '=', userId).execute();
  const refunds = await cancelOnTerms(
    context,
    tx,
    bookings.map(({ id }) => id),
    (booking) =>
      UNPAID.includes(booking.status) || canCancel(booking, now)
        ? { cancelledBy: 'user', refunded: refundOnCancel(booking, now) > 0 }
        : null,
  );
  await tx
    .updateTable('bookings')
    .set({ notes: '', itineraryNotes: '', staffNote: '', idempotencyKey: null })
    .where('userId', '=', userId)
    .execute();
  return refunds;
}
