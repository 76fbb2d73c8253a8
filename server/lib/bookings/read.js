// Bookings in the shape that the API gives them. An attempt whose payment is unsettled is not one yet.
import { isConfirming, publicStatusOf, STATUS } from '#core/booking/states.js';

const OWN_COLUMNS = [
  'id',
  'reference',
  'details',
  'detailsRevision',
  'userId',
  'offeringId',
  'slotId',
  'title',
  'start',
  'end',
  'nights',
  'partySize',
  'amount',
  'cancelDeadline',
  'status',
  'expiresAt',
  'declineReason',
  'cancelledBy',
  'notes',
  'itineraryNotes',
  'staffNote',
  'ratePromptedAt',
  'createdBy',
  'createdAt',
];

const selectBookings = (db) =>
  db
    .selectFrom('bookings')
    .innerJoin('offerings', 'offerings.id', 'bookings.offeringId')
    .leftJoin('charges', (join) =>
      join.onRef('charges.bookingId', '=', 'bookings.id').on('charges.status', '=', 'paid'),
    )
    .leftJoin('refunds', 'refunds.bookingId', 'bookings.id')
    .leftJoin('balloonCheckIns', 'balloonCheckIns.bookingId', 'bookings.id')
    .select(OWN_COLUMNS.map((column) => `bookings.${column}`))
    .select([
      'charges.id as paymentId',
      'refunds.amount as refundAmount',
      'refunds.status as refundStatus',
      'balloonCheckIns.passengers',
      'balloonCheckIns.safetyAcknowledgedAt',
      'balloonCheckIns.checkedInAt',
    ])
    .where('bookings.status', '!=', STATUS.ATTEMPT)
    .orderBy('bookings.start')
    .orderBy('bookings.createdAt')
    .orderBy('bookings.id');

const asBooking = ({ details, passengers, safetyAcknowledgedAt, checkedInAt, ...row }) => ({
  ...row,
  status: publicStatusOf(row),
  paymentPending: isConfirming(row),
  currency: 'USD',
  refundAmount: row.refundAmount ?? 0,
  refundedAmount: row.refundStatus === 'refunded' ? row.refundAmount : 0,
  ...JSON.parse(details),
  checkIn: passengers && {
    bookingId: row.id,
    passengers: JSON.parse(passengers),
    safetyAcknowledgedAt,
    checkedInAt,
  },
});

/** A person's bookings, earliest first. */
export const listBookings = (context, userId) =>
  findBookings(context, (all) => all.where('bookings.userId', '=', userId));

/** Anyone's booking, or undefined. */
export const readBooking = async (context, id) =>
  (await findBookings(context, (all) => all.where('bookings.id', '=', id)))[0];

export async function readOwnBooking(context, userId, id) {
  const booking = await readBooking(context, id);
  return booking?.userId === userId ? booking : undefined;
}

/** The bookings that `narrow` leaves of the query, earliest first. Name columns as `bookings.status`. */
export const findBookings = async ({ db }, narrow) =>
  (await narrow(selectBookings(db)).execute()).map(asBooking);
