// What a trip costs. A trip is a run of bookings, and it counts whole until its last day is over.
import { isCalledOff, isRequest } from '../booking/states.js';
import { sum } from '../collections.js';
import { compareText } from '../text.js';
import { addDays, valleyDate } from '../valley/time.js';

export const MAX_GAP_DAYS = 7;

const dateOf = (instant) => valleyDate(Date.parse(instant));

/** What was charged, less what has been or will be refunded. */
export const spentOn = ({ paymentId, amount, refundAmount }) => (paymentId ? amount - refundAmount : 0);

/** Runs of bookings, each with a `start` and an `end`, as [{ bookings, lastDate }]. */
export function tripsOf(bookings) {
  const trips = [];
  for (const booking of [...bookings].sort((a, b) => compareText(a.start, b.start))) {
    if (!trips.length || dateOf(booking.start) > addDays(trips.at(-1).lastDate, MAX_GAP_DAYS))
      trips.push({ bookings: [], lastDate: '' });
    const trip = trips.at(-1);
    trip.bookings.push(booking);
    if (dateOf(booking.end) > trip.lastDate) trip.lastDate = dateOf(booking.end);
  }
  return trips;
}

/** In cents: `paid` for the trip under way or next, `paidLater` for those after it, and what is `requested`. */
export function tripCosts(bookings, now) {
  const counted = bookings.filter((booking) => !isCalledOff(booking) || spentOn(booking) > 0);
  const [paid = 0, ...later] = tripsOf(counted)
    .filter(({ lastDate }) => lastDate >= valleyDate(now))
    .map((trip) => sum(trip.bookings.map(spentOn)));
  const requests = bookings.filter(isRequest);
  return { paid, paidLater: sum(later), requested: sum(requests.map(({ amount }) => amount)) };
}
