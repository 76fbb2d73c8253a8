// A charge is 'open' until the processor's word makes it 'paid' or 'void'. Its payment's reference is stored
// before any money can move, and the payment is canceled before the charge is called void, so any number
// of servers may carry the same charge forward, from wherever another stopped.
import { isAttempt, isCancelled, STATUS } from '#core/booking/states.js';
import { toIso } from '#core/valley/time.js';
import { found } from '../errors.js';
import { newId } from '../ids.js';
import { mayAwaitBank } from './limits.js';
import { reclaimLostPayment } from './lostPayments.js';
import { authenticationEndOf, errorOfCharge } from './payments.js';
import { oweRefund, sendRefund } from './refunds.js';
import { claimDue, leaseEnd, lockUser, withBooking } from './rows.js';
import { releaseSeats } from './seats.js';
import { changeStatus } from './status.js';

const NOT_THE_CARD = 'payment_unavailable';
const ASK_ABOUT_BANK_MS = 2000;

/** With a `returnUrl` the traveler is present, and their bank may ask them to approve the payment. */
export const openCharge = (context, tx, { id: bookingId, userId, amount }, returnUrl = null) =>
  tx
    .insertInto('charges')
    .values({
      id: newId(),
      bookingId,
      userId,
      amount,
      returnUrl,
      status: 'open',
      dueAt: leaseEnd(context),
      createdAt: toIso(context.now()),
    })
    .returningAll()
    .executeTakeFirst();

export const findOpenCharge = (db, bookingId) =>
  db
    .selectFrom('charges')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .where('status', '=', 'open')
    .executeTakeFirst();

const readCharge = (db, id) => db.selectFrom('charges').selectAll().where('id', '=', id).executeTakeFirst();

const updateOpen = (db, { id }, changes) =>
  db.updateTable('charges').set(changes).where('id', '=', id).where('status', '=', 'open');

async function recordPaid(context, charge) {
  const refund = await withBooking(context.db, charge.bookingId, async (tx, booking) => {
    const closing = await updateOpen(tx, charge, { status: 'paid', dueAt: null }).executeTakeFirst();
    if (!closing.numUpdatedRows) return undefined;
    if (isCancelled(booking)) return oweRefund(context, tx, booking.id);
    await changeStatus(context, tx, booking, { status: STATUS.CONFIRMED });
    return undefined;
  });
  if (refund) await sendRefund(context, refund);
}

const recordVoid = (context, charge) =>
  withBooking(context.db, charge.bookingId, async (tx, booking) => {
    const voided = await updateOpen(tx, charge, { status: 'void', dueAt: null })
      // A payment that another server has opened since was not the one canceled.
      .where('paymentRef', charge.paymentRef ? '=' : 'is', charge.paymentRef)
      .returning('refusal')
      .executeTakeFirst();
    if (!voided || isCancelled(booking)) return;

    if (isAttempt(booking)) {
      await releaseSeats(tx, booking);
      await changeStatus(context, tx, booking, null);
    } else if (voided.refusal) {
      await releaseSeats(tx, booking);
      await changeStatus(context, tx, booking, { status: STATUS.DECLINED, declineReason: voided.refusal });
    } else {
      await changeStatus(context, tx, booking, { status: STATUS.REQUESTED });
    }
  });

const noteRefusal = (db, charge, refusal) => updateOpen(db, charge, { refusal }).execute();

const warn = ({ log }, charge, error) =>
  log.warn({ chargeId: charge.id, cause: error.message }, 'A charge was interrupted');

/** Ends a charge one way or the other: it has been paid, or it never will be. */
async function conclude(context, charge) {
  const unpaid = !charge.paymentRef || (await context.processor.cancelPayment(charge.paymentRef));
  await (unpaid ? recordVoid : recordPaid)(context, charge);
}

async function giveUp(context, charge, refusal) {
  if (refusal !== NOT_THE_CARD) await noteRefusal(context.db, charge, refusal);
  await conclude(context, charge);
}

const readPayer = (db, bookingId) =>
  db
    .selectFrom('bookings')
    .innerJoin('processorCustomers', 'processorCustomers.userId', 'bookings.userId')
    .leftJoin('paymentMethods', 'paymentMethods.id', 'bookings.paymentMethodId')
    .select(['bookings.id', 'status', 'slotId', 'amount', 'bookings.createdAt'])
    .select(['processorCustomers.ref as customer', 'paymentMethods.ref as card', 'brand'])
    .where('bookings.id', '=', bookingId)
    .executeTakeFirst();

/** Gives the charge a payment: one that was made for it before a restore, or a new one, or none if the card is gone. */
async function openPayment(context, charge) {
  const { db, processor } = context;
  const payer = await readPayer(db, charge.bookingId);
  if (payer && (await reclaimLostPayment(context, charge, payer))) return recordPaid(context, charge);
  const paymentRef =
    payer?.card && (await processor.openPayment({ ...payer, bookingId: payer.id, chargeId: charge.id }));
  if (!paymentRef) return noteRefusal(db, charge, 'payment_refused');
  return updateOpen(db, charge, { paymentRef }).where('paymentRef', 'is', null).execute();
}

/** Keeps the seats while the traveler is at their bank's page. False if they may hold no more that way. */
const awaitBank = ({ db, now }, charge, authenticationUrl) =>
  db.transaction().execute(async (tx) => {
    await lockUser(tx, charge.userId);
    if (!(await mayAwaitBank(tx, charge))) return false;
    await updateOpen(tx, charge, { authenticationUrl, dueAt: toIso(now() + ASK_ABOUT_BANK_MS) }).execute();
    return true;
  });

async function isStillWanted({ db, now }, charge) {
  const booking = await db
    .selectFrom('bookings')
    .select('status')
    .where('id', '=', charge.bookingId)
    .executeTakeFirst();
  return Boolean(booking) && isAttempt(booking) && now() < authenticationEndOf(charge);
}

/** Acts on what the processor said of a payment. */
async function follow(context, charge, { paid, authenticationUrl, refusal = 'authentication_required' }) {
  if (paid) return recordPaid(context, charge);
  if (authenticationUrl && (await isStillWanted(context, charge))) {
    if (await awaitBank(context, charge, authenticationUrl)) return undefined;
    return giveUp(context, charge, 'too_many_holds');
  }
  return giveUp(context, charge, refusal);
}

/** Never charges anyone. */
async function settle(context, charge) {
  if (!charge.authenticationUrl || charge.refusal) return conclude(context, charge);
  return follow(context, charge, await context.processor.readPayment(charge.paymentRef));
}

async function tryToPay(context, stored) {
  if (!stored.paymentRef) await openPayment(context, stored).catch((error) => warn(context, stored, error));
  const charge = await readCharge(context.db, stored.id);
  if (charge.status !== 'open') return undefined;
  if (!charge.paymentRef || charge.authenticationUrl) return settle(context, charge);
  const { id, paymentRef, returnUrl } = charge;
  return follow(
    context,
    charge,
    await context.processor.confirmPayment(paymentRef, `confirm-${id}`, returnUrl),
  );
}

/** Carries a charge as far as it will go. Gives null if it is paid, or else the ApiError that says why not. */
export async function collectCharge(context, charge) {
  await tryToPay(context, charge).catch((error) => warn(context, charge, error));
  return errorOfCharge(await readCharge(context.db, charge.id));
}

/** Stops waiting for the traveler's bank and frees the seats, unless the payment has gone through. */
export async function abandonCharge(context, userId, id) {
  const charge = await readCharge(context.db, id);
  found(charge?.userId === userId, 'payment');
  if (charge.status !== 'open' || !charge.authenticationUrl) return;
  await giveUp(context, charge, 'authentication_required').catch((error) => warn(context, charge, error));
}

/** Follows the charges that wait for a bank, and concludes those that a time-out or a crash left open. */
export async function settleCharges(context) {
  const charges = await claimDue(context, 'charges', 'id');
  await Promise.all(
    charges.map((charge) => settle(context, charge).catch((error) => warn(context, charge, error))),
  );
}
