// What an operator needs to pay providers. It names no traveler.
import { toCsv } from '#core/csv.js';
import { toIso, valleyDate, valleyInstant, valleyTime } from '#core/valley/time.js';
import { findBookings } from './read.js';

const COLUMNS = [
  'reference',
  'provider',
  'providerId',
  'offering',
  'date',
  'time',
  'nights',
  'party',
  'status',
  'amountPaid',
  'amountRefunded',
  'refundOwed',
];

const dollars = (cents) => (cents / 100).toFixed(2);

const rowOf = (booking) => ({
  ...booking,
  provider: booking.providerName,
  offering: booking.title,
  date: valleyDate(Date.parse(booking.start)),
  time: valleyTime(Date.parse(booking.start)),
  party: booking.partySize,
  amountPaid: dollars(booking.paymentId ? booking.amount : 0),
  amountRefunded: dollars(booking.refundedAmount),
  refundOwed: dollars(booking.refundAmount - booking.refundedAmount),
});

/** CSV of the bookings that start between two valley dates, both included. */
export async function exportBookings(db, { from, to }) {
  const bookings = await findBookings({ db }, (query) =>
    query
      .where('bookings.start', '>=', toIso(valleyInstant(from)))
      .where('bookings.start', '<=', toIso(valleyInstant(to, '23:59:59.999'))),
  );
  return toCsv(COLUMNS, bookings.map(rowOf));
}
