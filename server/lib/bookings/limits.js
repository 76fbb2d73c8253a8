// What one account may hold without paying, and how often its cards may be refused.
import { isRequest, REQUEST_STATUSES, ACTIVE_STATUSES } from '#core/booking/states.js';
import { HOUR, toIso } from '#core/valley/time.js';
import { ApiError } from '../errors.js';

const MAX_REQUESTS = 12;
const MAX_FREE_BOOKINGS = 20;
const MAX_REFUSALS_AN_HOUR = 10;
const MAX_AUTHENTICATIONS = 3;

async function countOwn(db, table, userId, isCounted) {
  const { count } = await db
    .selectFrom(table)
    .select((eb) => eb.fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where(isCounted)
    .executeTakeFirst();
  return Number(count);
}

const tooManyHolds = (message) => new ApiError(409, 'too_many_holds', message);

/** Throws unless a new `booking` is within the limits. The caller holds its traveler's lock. */
export async function insistOnLimits(tx, booking, now) {
  const count = (table, isCounted) => countOwn(tx, table, booking.userId, isCounted);
  const isPending = (eb) => eb('status', 'in', REQUEST_STATUSES);
  const isUpcomingAndFree = (eb) =>
    eb('amount', '=', 0).and('status', 'in', ACTIVE_STATUSES).and('end', '>', toIso(now));
  // Closed at both ends, so that what a clock dated while it was ahead does not count until that date.
  const isRecentRefusal = (eb) =>
    eb('refusal', 'is not', null).and(eb.between('createdAt', toIso(now - HOUR + 1), toIso(now + HOUR)));

  if (isRequest(booking) && (await count('bookings', isPending)) >= MAX_REQUESTS) {
    throw tooManyHolds(`You have ${MAX_REQUESTS} requests waiting. Cancel one, or wait for an answer.`);
  }
  if (booking.amount === 0 && (await count('bookings', isUpcomingAndFree)) >= MAX_FREE_BOOKINGS) {
    throw tooManyHolds(`You have ${MAX_FREE_BOOKINGS} free bookings coming up. Cancel one to make another.`);
  }
  if (booking.amount > 0 && (await count('charges', isRecentRefusal)) >= MAX_REFUSALS_AN_HOUR) {
    throw new ApiError(429, 'too_many_refusals', 'Too many payments were refused. Try again in an hour.');
  }
}

/** Whether one more of a traveler's payments may hold seats while it waits for their bank. */
export async function mayAwaitBank(tx, { id, userId }) {
  const isWaiting = (eb) =>
    eb('status', '=', 'open').and('authenticationUrl', 'is not', null).and('id', '!=', id);
  return (await countOwn(tx, 'charges', userId, isWaiting)) < MAX_AUTHENTICATIONS;
}
