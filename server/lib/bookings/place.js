// Making a booking: seats are taken in one transaction, and the card is charged after it.
import { parseSlotId } from '#core/booking/schedule.js';
import { requestExpiryOf } from '#core/booking/terms.js';
import { toIso } from '#core/valley/time.js';
import { ApiError, found, invalidInput, signedOut } from '../errors.js';
import { newId } from '../ids.js';
import { findCard } from '../payments/cards.js';
import { collectCharge, findOpenCharge, openCharge, paymentError } from './charges.js';
import { quoteBooking } from './quote.js';
import { readBooking } from './read.js';
import { lockOffering, lockUser } from './rows.js';
import { storeSlots, takeSeats } from './seats.js';

const findByKey = (db, { userId, idempotencyKey }) =>
  db
    .selectFrom('bookings')
    .select(['id', 'status'])
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();

async function cardFor(tx, { userId, paymentMethodId }, amount) {
  if (amount === 0) return null;
  if (!paymentMethodId) throw invalidInput('paymentMethodId', 'is required');
  return found(await findCard(tx, userId, paymentMethodId), 'card').id;
}

function openingState({ offering, terms }, createdBy, now) {
  if (offering.instantBook || createdBy === 'concierge') {
    return { status: terms.amount > 0 ? 'attempt' : 'confirmed' };
  }
  return { status: 'requested', expiresAt: requestExpiryOf(terms.start, now) };
}

async function resume(tx, order) {
  const { id, status } = await findByKey(tx, order);
  return { id, charge: status === 'attempt' && (await findOpenCharge(tx, id)) };
}

async function hold(context, tx, order) {
  const { userId, idempotencyKey, notes, createdBy, expectedAmount } = order;
  // Keeps the account from being deleted around a booking that the deletion has not seen.
  if (!(await lockUser(tx, userId))) throw signedOut();
  // Keeps an editor from changing the price or the capacity between the quote and the hold.
  await lockOffering(tx, found(parseSlotId(order.slotId), 'slot').offeringId);
  if (await findByKey(tx, order)) return resume(tx, order);

  const quote = await quoteBooking({ ...context, db: tx }, order);
  const { amount } = quote.terms;
  if (expectedAmount !== undefined && expectedAmount !== amount) {
    throw new ApiError(409, 'price_changed', 'The price has changed, so nothing was booked.', { amount });
  }
  const booking = {
    ...quote.terms,
    ...openingState(quote, createdBy, context.now()),
    id: newId(),
    userId,
    idempotencyKey,
    paymentMethodId: await cardFor(tx, order, amount),
    notes,
    createdBy,
    createdAt: toIso(context.now()),
  };
  await storeSlots(tx, quote.slots);
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('bookings')
    .values(booking)
    .onConflict((conflict) => conflict.columns(['userId', 'idempotencyKey']).doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) return resume(tx, order);

  await takeSeats(tx, booking.id, quote.slots, quote.seats);
  return { id: booking.id, charge: booking.status === 'attempt' && (await openCharge(context, tx, booking)) };
}

/**
 * Books { userId, slotId, partySize, nights?, notes?, paymentMethodId?, expectedAmount? }. The same
 * `idempotencyKey` gives the same booking; an attempt that failed leaves nothing, so its key may be used
 * again. With `createdBy: 'concierge'` it is charged and confirmed even if the offering takes requests.
 */
export async function placeBooking(context, { idempotencyKey = newId(), createdBy = 'user', ...order }) {
  const { id, charge } = await context.db
    .transaction()
    .execute((tx) => hold(context, tx, { ...order, idempotencyKey, createdBy }));
  const failure = charge && (await collectCharge(context, charge));
  if (failure) throw paymentError(failure);
  const booking = await readBooking(context, id);
  // Another server voided the attempt while this one was reading it.
  if (!booking) throw paymentError('payment_unavailable');
  return booking;
}

/** What became of a key: its booking, 'pending' while its payment is unsettled, or undefined. */
export async function outcomeOfKey(context, userId, idempotencyKey) {
  const known = await findByKey(context.db, { userId, idempotencyKey });
  return known?.status === 'attempt' ? 'pending' : known && readBooking(context, known.id);
}
