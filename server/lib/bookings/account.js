// What deleting an account does to its bookings and cards.
import { canCancel, refundOnCancel } from '#core/booking/terms.js';
import { sum } from '#core/collections.js';
import { removeAllCards } from '../payments/cards.js';
import { cancelOnTerms } from './endings.js';
import { listBookings } from './read.js';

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

/** Leaves nothing but money records, ready for the user's row to go. Safe to repeat, and needs no processor. */
export async function releaseAccount(context, userId) {
  const { db } = context;
  const now = context.now();
  const cancelAll = async () => {
    const live = await db
      .selectFrom('bookings')
      .select('id')
      .where('userId', '=', userId)
      .where('status', 'in', [...UNPAID, 'confirmed'])
      .execute();
    const decide = (booking) =>
      booking && (UNPAID.includes(booking.status) || canCancel(booking, now))
        ? { cancelledBy: 'user', refunded: refundOnCancel(booking, now) > 0 }
        : null;
    await Promise.all(live.map(({ id }) => cancelOnTerms(context, id, decide)));
  };

  await cancelAll();
  await removeAllCards(context, userId);
  // Another device may have booked while the cards were still there.
  await cancelAll();
  await db
    .updateTable('bookings')
    .set({ notes: '', itineraryNotes: '', staffNote: '', idempotencyKey: null })
    .where('userId', '=', userId)
    .execute();
}
