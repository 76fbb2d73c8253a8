// Making a booking: seats are taken in one transaction, and the card is charged after it.
import { parseSlotId } from '#core/booking/schedule.js';
import { isAttempt, STATUS } from '#core/booking/states.js';
import { requestExpiryOf } from '#core/booking/terms.js';
import { toIso } from '#core/valley/time.js';
import { newReference } from '../../db/reference.js';
import { ApiError, found, invalidInput, signedOut } from '../errors.js';
import { newId } from '../ids.js';
import { findCard, returnUrlOf } from '../payments/cards.js';
import { collectCharge, findOpenCharge, openCharge } from './charges.js';
import { insistOnLimits } from './limits.js';
import { paymentError } from './payments.js';
import { quoteBooking } from './quote.js';
import { readBooking } from './read.js';
import { lockOffering, lockUser } from './rows.js';
import { storeSlots, takeSeats } from './seats.js';
import { changeStatus } from './status.js';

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

function initialState({ offering, terms, saleEnd }, createdBy, now) {
  if (offering.instantBook || createdBy === 'concierge') {
    return { status: terms.amount > 0 ? STATUS.ATTEMPT : STATUS.CONFIRMED };
  }
  return { status: STATUS.REQUESTED, expiresAt: requestExpiryOf(saleEnd, now) };
}

async function hold(context, tx, order) {
  const { userId, idempotencyKey, notes, createdBy, expectedAmount } = order;
  // Keeps the account from being deleted around a booking that the deletion has not seen, and makes
  // two calls with one key take turns.
  if (!(await lockUser(tx, userId))) throw signedOut();
  // Keeps an editor from changing the price or the capacity between the quote and the hold.
  await lockOffering(tx, found(parseSlotId(order.slotId), 'slot').offeringId);
  const known = await findByKey(tx, order);
  if (known) return { id: known.id, charge: isAttempt(known) && (await findOpenCharge(tx, known.id)) };
  await order.verify?.(tx);

  const quote = await quoteBooking({ ...context, db: tx }, order);
  const { amount } = quote.terms;
  if (expectedAmount !== undefined && expectedAmount !== amount) {
    throw new ApiError(409, 'price_changed', 'The price has changed, so nothing was booked.', { amount });
  }
  const booking = {
    ...quote.terms,
    ...initialState(quote, createdBy, context.now()),
    id: newId(),
    reference: await newReference(tx),
    userId,
    idempotencyKey,
    paymentMethodId: await cardFor(tx, order, amount),
    notes,
    createdBy,
    createdAt: toIso(context.now()),
  };
  await insistOnLimits(tx, booking, context.now());
  await storeSlots(tx, quote.slots);
  await changeStatus(context, tx, null, booking);
  await takeSeats(tx, booking.id, quote.slots, quote.seats);
  const returnUrl = returnUrlOf(context, order.returnPath);
  return {
    id: booking.id,
    charge: isAttempt(booking) && (await openCharge(context, tx, booking, returnUrl)),
  };
}

/**
 * Books { userId, slotId, partySize, nights?, notes?, paymentMethodId?, expectedAmount?, returnPath? }. The same
 * `idempotencyKey` gives the same booking; an attempt that failed leaves nothing, so its key may be used
 * again. With `createdBy: 'concierge'` it is charged and confirmed even if the offering takes requests.
 * `verify(tx)` runs under the traveler's lock before anything is held, and may throw.
 */
export async function placeBooking(context, { idempotencyKey = newId(), createdBy = 'user', ...order }) {
  const { id, charge } = await context.db
    .transaction()
    .execute((tx) => hold(context, tx, { ...order, idempotencyKey, createdBy }));
  const failure = charge && (await collectCharge(context, charge));
  if (failure) throw failure;
  const booking = await readBooking(context, id);
  // Another server voided the attempt while this one was reading it.
  if (!booking) throw paymentError('payment_unavailable');
  return booking;
}

/** What became of a key: its booking, 'pending' while its payment is unsettled, or undefined. */
export async function outcomeOfKey(context, userId, idempotencyKey) {
  const known = await findByKey(context.db, { userId, idempotencyKey });
  return known && (isAttempt(known) ? 'pending' : readBooking(context, known.id));
}
