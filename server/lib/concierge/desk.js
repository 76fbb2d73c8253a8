// Bookings as the desk needs them: with the name of whoever is coming.
import { addDays, toIso, valleyInstant } from '#core/valley/time.js';
import { findBookings } from '../bookings/read.js';
import { listTroubledRefunds } from '../bookings/refunds.js';

const namedBookings = (context, narrow) =>
  findBookings(context, (query) =>
    narrow(
      query.leftJoin('users', 'users.id', 'bookings.userId').select('users.displayName as travellerName'),
    ),
  );

const pending = (query) => query.where('bookings.status', 'in', ['requested', 'confirming']);

export const requestQueue = (context) => namedBookings(context, pending);

export const requestsOf = (context, userId) =>
  namedBookings(context, (query) => pending(query).where('bookings.userId', '=', userId));

/** Each with the `traveller` who is owed it, unless their account is gone. */
export async function troubledRefunds(context) {
  const refunds = await listTroubledRefunds(context);
  const travellerOf = ({ userId }) =>
    context.db
      .selectFrom('users')
      .select(['displayName', 'email'])
      .where('id', '=', userId)
      .executeTakeFirst();
  return Promise.all(
    refunds.map(async (refund) => ({ ...refund, traveller: await travellerOf(refund.booking) })),
  );
}

export function bookingsOn(context, date) {
  const [from, until] = [date, addDays(date, 1)].map((day) => toIso(valleyInstant(day)));
  return namedBookings(context, (query) =>
    query
      .where('bookings.start', '>=', from)
      .where('bookings.start', '<', until)
      .where('bookings.status', 'in', ['confirmed', 'completed']),
  );
}
