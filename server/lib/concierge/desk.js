// Bookings as the desk needs them: with the name of whoever is coming.
import { addDays, toIso, valleyInstant } from '#core/valley/time.js';
import { findBookings } from '../bookings/read.js';

const namedBookings = (context, narrow) =>
  findBookings(context, (query) =>
    narrow(
      query.leftJoin('users', 'users.id', 'bookings.userId').select('users.displayName as travellerName'),
    ),
  );

export const requestQueue = (context) =>
  namedBookings(context, (query) => query.where('bookings.status', 'in', ['requested', 'confirming']));

export function bookingsOn(context, date) {
  const [from, until] = [date, addDays(date, 1)].map((day) => toIso(valleyInstant(day)));
  return namedBookings(context, (query) =>
    query
      .where('bookings.start', '>=', from)
      .where('bookings.start', '<', until)
      .where('bookings.status', 'in', ['confirmed', 'completed']),
  );
}
