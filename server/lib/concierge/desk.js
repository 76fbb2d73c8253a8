// Bookings as the desk needs them: with the name of whoever is coming.
import { REQUEST_STATUSES, UNPAID_STATUSES } from '#core/booking/states.js';
import { byId } from '#core/collections.js';
import { compareText, fold } from '#core/text.js';
import { DAY, toIso } from '#core/valley/time.js';
import { countRows, limited } from '../../db/queries.js';
import { findBookings } from '../bookings/read.js';
import { boundsOf } from '../slots/slots.js';
import { countInbox } from './inbox.js';

const namedBookings = (context, narrow) =>
  findBookings(context, (query) =>
    narrow(
      query.leftJoin('users', 'users.id', 'bookings.userId').select('users.displayName as travellerName'),
    ),
  );

const pending = (query) => query.where('bookings.status', 'in', REQUEST_STATUSES);

const byExpiry = (query) =>
  query.clearOrderBy().orderBy('bookings.expiresAt').orderBy('bookings.start').orderBy('bookings.id');

/** The `limit` pending requests that expire first, or all of them. */
export function requestQueue(context, limit) {
  const ids = limited(byExpiry(pending(context.db.selectFrom('bookings').select('id'))), limit);
  return namedBookings(context, (query) => byExpiry(query.where('bookings.id', 'in', ids)));
}

export const requestsOf = (context, userId) =>
  namedBookings(context, (query) => pending(query).where('bookings.userId', '=', userId));

const troubled = ({ db, now }) =>
  db
    .selectFrom('refunds')
    .where('status', 'in', ['failed', 'pending'])
    .where((eb) => eb('status', '=', 'failed').or('createdAt', '<', toIso(now() - DAY)));

/**
 * The oldest `limit` refunds that have failed or have been pending for over a day, or all of them. Each has its
 * `booking`, and the `traveller` who is owed it unless their account is gone.
 */
export async function troubledRefunds(context, limit) {
  const oldest = limited(troubled(context).orderBy('createdAt').orderBy('bookingId'), limit);
  const refunds = await oldest
    .select(['bookingId', 'paymentRef', 'amount', 'status', 'tries', 'lastFailure', 'createdAt'])
    .select('dueAt as nextTryAt')
    .execute();
  const bookings = byId(
    await namedBookings(context, (query) =>
      query.select('users.email').where('bookings.id', 'in', oldest.select('bookingId')),
    ),
  );
  return refunds
    .filter(({ bookingId }) => bookings.has(bookingId))
    .map((refund) => {
      const { travellerName: displayName, email, ...booking } = bookings.get(refund.bookingId);
      return { ...refund, booking, traveller: email ? { displayName, email } : undefined };
    });
}

/** The whole length of each of the desk's lists. */
export const deskTotals = async (context) => ({
  ...(await countInbox(context)),
  requests: await countRows(pending(context.db.selectFrom('bookings'))),
  refunds: await countRows(troubled(context)),
});

const byName = (a, b) => compareText(fold(a.travellerName ?? ''), fold(b.travellerName ?? ''));

const holders = (db) => db.selectFrom('heldSeats').select('bookingId');

export async function bookingsHolding(context, slotIds) {
  const ids = holders(context.db).where('slotId', 'in', slotIds);
  return (await namedBookings(context, (query) => query.where('bookings.id', 'in', ids))).sort(byName);
}

// The status is tested by `not in`, for which SQLite will not choose its index and read the year's bookings.
function bookedOn(db, date) {
  const [from, until] = boundsOf(date);
  const ids = holders(db)
    .innerJoin('slots', 'slots.id', 'heldSeats.slotId')
    .where('slots.start', '>=', from)
    .where('slots.start', '<', until);
  // A booking that is called off holds no seats.
  return (query) => query.where('bookings.id', 'in', ids).where('bookings.status', 'not in', UNPAID_STATUSES);
}

/** A day's confirmed bookings, with the stays that run over its night. */
export const bookingsOn = (context, date) => namedBookings(context, bookedOn(context.db, date));

/** The same bookings, with only what is needed to count them and to find one. */
export async function partiesOn({ db }, date) {
  const rows = await bookedOn(
    db,
    date,
  )(db.selectFrom('bookings'))
    .leftJoin('users', 'users.id', 'bookings.userId')
    .select(['reference', 'partySize', 'details', 'users.displayName as travellerName'])
    .orderBy('reference')
    .execute();
  return rows.map(({ details, ...party }) => {
    const { providerId, providerName, providerType, phone } = JSON.parse(details);
    return { providerId, providerName, providerType, phone, ...party };
  });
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
