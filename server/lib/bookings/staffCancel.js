// Cancellations by staff, of one booking or of all that hold a slot. Each has a preview, which gives a
// `fingerprint`; a cancellation that is sent with one does nothing unless its outcome is still the one shown.
import { hash } from 'node:crypto';
import { parseSlotId } from '#core/booking/schedule.js';
import { isAttempt, isCalledOff } from '#core/booking/states.js';
import { isUsedUp, nightsSlept, refundByStaff } from '#core/booking/unused.js';
import { sum } from '#core/collections.js';
import { ApiError, found } from '../errors.js';
import { findSlot } from '../slots/slots.js';
import { cancelOnTerms } from './endings.js';
import { readBooking } from './read.js';
import { sendRefunds } from './refunds.js';
import { lockBookings, lockOffering } from './rows.js';
import { setSlotClosed } from './seats.js';

const isCancellable = (booking, now) => !isCalledOff(booking) && !isUsedUp(booking, now);

/** What canceling these rows of `bookings` would do. */
function planFor(rows, now) {
  const ending = rows.filter((row) => isCancellable(row, now));
  const outcomes = ending.map((row) => [row.id, row.status, refundByStaff(row, now)].join());
  return {
    endings: ending.map((row) => ({
      id: row.id,
      refund: refundByStaff(row, now),
      nightsSlept: nightsSlept(row, now),
    })),
    usedIds: rows.filter((row) => isUsedUp(row, now)).map(({ id }) => id),
    unsettledPayments: ending.filter(isAttempt).length,
    refund: sum(ending.map((row) => refundByStaff(row, now))),
    fingerprint: hash('sha256', outcomes.sort().join(), 'base64url'),
  };
}

const holdersOf = (db, { pool }) =>
  db
    .selectFrom('bookings')
    .selectAll()
    .where('id', 'in', db.selectFrom('heldSeats').select('bookingId').where('slotId', 'in', pool.slotIds))
    .execute();

export const planSlotCancellation = async ({ db, now }, slotId) =>
  planFor(await holdersOf(db, (await findSlot(db, slotId)).slot), now());

export async function planBookingCancellation({ db, now }, id) {
  const row = await db.selectFrom('bookings').selectAll().where('id', '=', id).executeTakeFirst();
  return planFor([found(row, 'booking')], now());
}

async function carryOut(context, tx, ids, { note = '', expectedFingerprint }) {
  const now = context.now();
  const { endings, fingerprint } = planFor(await lockBookings(tx, ids), now);
  if (expectedFingerprint && expectedFingerprint !== fingerprint) {
    throw new ApiError(
      409,
      'cancellation_changed',
      'This has changed since you looked, so nothing was done. Check it again.',
    );
  }
  const endingIds = endings.map(({ id }) => id);
  const refunds = await cancelOnTerms(context, tx, endingIds, (booking) => ({
    cancelledBy: 'staff',
    staffNote: note,
    refund: refundByStaff(booking, now),
  }));
  return { endingIds, refunds };
}

/** Runs `cancel` in a transaction, sends its refunds, and gives the bookings that it canceled. */
async function commit(context, cancel) {
  const { endingIds, refunds } = await context.db.transaction().execute(cancel);
  await sendRefunds(context, refunds);
  return (await Promise.all(endingIds.map((id) => readBooking(context, id)))).filter(Boolean);
}

/** A slot as it stands, with new bookings and edits held back until `tx` ends. */
export async function lockSlot(tx, slotId) {
  await lockOffering(tx, found(parseSlotId(slotId), 'slot').offeringId);
  return (await findSlot(tx, slotId)).slot;
}

/** Closes a slot, as for bad weather, and cancels whatever holds it, or does nothing. Safe to repeat. */
export const cancelSlot = (context, slotId, order = {}) =>
  commit(context, async (tx) => {
    const slot = await lockSlot(tx, slotId);
    const ids = (await holdersOf(tx, slot)).map(({ id }) => id);
    const outcome = await carryOut(context, tx, ids, order);
    await setSlotClosed(tx, slot, true);
    return outcome;
  });

/** Cancels one booking, and leaves its slot on sale. */
export async function cancelForTraveller(context, id, order) {
  found(await readBooking(context, id), 'booking');
  const [cancelled] = await commit(context, (tx) => carryOut(context, tx, [id], order));
  if (cancelled) return cancelled;
  throw new ApiError(409, 'already_handled', 'This booking has already taken place or been called off.');
}
