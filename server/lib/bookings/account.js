// What deleting an account does to its bookings.
import { canCancel, forfeitOnCancel, isUnpaid, refundOnCancel } from '#core/booking/states.js';
import { sum } from '#core/collections.js';
import { ApiError } from '../errors.js';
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

/**
 * Leaves nothing but money records, for a `tx` that goes on to delete the user. Gives the refunds to send.
 * It refuses to forfeit more than `expectedForfeit`, the sum that the preview showed.
 */
export async function releaseBookings(context, tx, userId, { expectedForfeit = Infinity } = {}) {
  const now = context.now();
  await lockUser(tx, userId);
  const bookings = await tx.selectFrom('bookings').select('id').where('userId', '=', userId).execute();
  let forfeited = 0;
  const ids = bookings.map(({ id }) => id);
  const refunds = await cancelOnTerms(context, tx, ids, (booking) => {
    if (!isUnpaid(booking) && !canCancel(booking, now)) return null;
    forfeited += forfeitOnCancel(booking, now);
    return { cancelledBy: 'user', refund: refundOnCancel(booking, now) };
  });
  if (forfeited > expectedForfeit) {
    const message = 'A booking has become non-refundable, so nothing was deleted. Check the list again.';
    throw new ApiError(409, 'refund_changed', message, { forfeited });
  }
  await tx
    .updateTable('bookings')
    .set({ notes: '', itineraryNotes: '', staffNote: '', idempotencyKey: null })
    .where('userId', '=', userId)
    .execute();
  return refunds;
}
