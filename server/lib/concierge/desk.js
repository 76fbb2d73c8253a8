// Bookings as the desk needs them: with the name of whoever is coming.
import { BOOKED_STATUSES, REQUEST_STATUSES } from '#core/booking/states.js';
import { byId } from '#core/collections.js';
import { compareText, fold } from '#core/text.js';
import { findBookings } from '../bookings/read.js';
import { listTroubledRefunds } from '../bookings/refunds.js';
import { boundsOf } from '../slots/slots.js';

const namedBookings = (context, narrow) =>
  findBookings(context, (query) =>
    narrow(
      query.leftJoin('users', 'users.id', 'bookings.userId').select('users.displayName as travellerName'),
    ),
  );

const pending = (query) => query.where('bookings.status', 'in', REQUEST_STATUSES);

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

const byName = (a, b) => compareText(fold(a.travellerName ?? ''), fold(b.travellerName ?? ''));

const holders = (db) => db.selectFrom('heldSeats').select('bookingId');

export async function bookingsHolding(context, slotIds) {
  const ids = holders(context.db).where('slotId', 'in', slotIds);
  return (await namedBookings(context, (query) => query.where('bookings.id', 'in', ids))).sort(byName);
}

/** A day's confirmed bookings, with the stays that run over its night. */
export function bookingsOn(context, date) {
  const [from, until] = boundsOf(date);
  const ids = holders(context.db)
    .innerJoin('slots', 'slots.id', 'heldSeats.slotId')
    .where('slots.start', '>=', from)
    .where('slots.start', '<', until);
  return namedBookings(context, (query) =>
    query.where('bookings.id', 'in', ids).where('bookings.status', 'in', BOOKED_STATUSES),
  );
}

/** A plan from staffCancel.js, with its bookings in place of their ids. */
export async function namePlan(context, { endings, usedIds, ...totals }) {
  const endingById = byId(endings);
  const ids = [...endingById.keys(), ...usedIds];
  const bookings = ids.length
    ? (await namedBookings(context, (query) => query.where('bookings.id', 'in', ids))).sort(byName)
    : [];
  return {
    ...totals,
    affected: bookings
      .filter(({ id }) => endingById.has(id))
      .map((booking) => ({ ...booking, ...endingById.get(booking.id) })),
    used: bookings.filter(({ id }) => usedIds.includes(id)),
  };
}
