// What deleting an account does to its bookings.
import { canCancel, forfeitOnCancel, isUnpaid, refundOnCancel } from '#core/booking/states.js';
import { sum } from '#core/collections.js';
import { cancelOnTerms } from './endings.js';
import { listBookings } from './read.js';
import { lockUser } from './rows.js';

/** The bookings that deletion would cancel, each with its `refund` and what is `forfeited`, and the totals. */
export async function deletionPreview(context, userId) {
  const now = context.now();
  const bookings = (await listBookings(context, userId))
    .filter((booking) => canCancel(booking, now))
    .map((booking) => ({
      ...booking,
      refund: refundOnCancel(booking, now),
      forfeited: forfeitOnCancel(booking, now),
    }));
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
      isUnpaid(booking) || canCancel(booking, now)
        ? { cancelledBy: 'user', refund: refundOnCancel(booking, now) }
        : null,
  );
  await tx
    .updateTable('bookings')
    .set({ notes: '', itineraryNotes: '', staffNote: '', idempotencyKey: null })
    .where('userId', '=', userId)
    .execute();
  return refunds;
}
