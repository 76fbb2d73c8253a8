// A charge is 'open' until the processor's word makes it 'paid' or 'void'. Its payment's reference is stored
// before any money can move, and the payment is cancelled before the charge is called void, so any number
// of servers may carry the same charge forward, from wherever another stopped.
import { isAttempt, isCancelled, STATUS } from '#core/booking/states.js';
import { toIso } from '#core/valley/time.js';
import { ApiError } from '../errors.js';
import { newId } from '../ids.js';
import { oweRefund, sendRefund } from './refunds.js';
import { claimDue, leaseEnd, withBooking } from './rows.js';
import { releaseSeats } from './seats.js';
import { changeStatus } from './status.js';

const NOT_THE_CARD = 'payment_unavailable';

const PAYMENT_ERRORS = {
  payment_refused: [402, 'Your card was declined, and nothing was charged. Try another card.'],
  authentication_required: [
    402,
    'Your bank wants to verify this card, so nothing was charged. Add the card again to verify it.',
  ],
  payment_unavailable: [502, 'The card processor is not answering, and nothing was charged. Try again.'],
  payment_pending: [409, 'We are checking whether the payment went through. The seats are held meanwhile.'],
};

export const paymentError = (code) => new ApiError(PAYMENT_ERRORS[code][0], code, PAYMENT_ERRORS[code][1]);

export const openCharge = (context, tx, { id: bookingId, amount }) =>
  tx
    .insertInto('charges')
    .values({
      id: newId(),
      bookingId,
      amount,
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
      // A payment that another server has opened since was not the one cancelled.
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

/** Gives the charge as it then stands, which has no payment if none could be opened. */
async function openPayment(context, charge) {
  const { db, processor } = context;
  const payer = await db
    .selectFrom('bookings')
    .innerJoin('paymentMethods', 'paymentMethods.id', 'bookings.paymentMethodId')
    .innerJoin('processorCustomers', 'processorCustomers.userId', 'bookings.userId')
    .select(['processorCustomers.ref as customer', 'paymentMethods.ref as card'])
    .where('bookings.id', '=', charge.bookingId)
    .executeTakeFirst();
  const paymentRef = payer
    ? await processor
        .openPayment({ ...payer, amount: charge.amount, chargeId: charge.id })
        .catch((error) => warn(context, charge, error))
    : null;
  if (paymentRef === null) await noteRefusal(db, charge, 'payment_refused');
  if (paymentRef) await updateOpen(db, charge, { paymentRef }).where('paymentRef', 'is', null).execute();
  return readCharge(db, charge.id);
}

async function tryToPay(context, stored) {
  const charge = stored.paymentRef ? stored : await openPayment(context, stored);
  if (charge.status !== 'open') return undefined;
  if (charge.paymentRef) {
    const refusal = await context.processor.confirmPayment(charge.paymentRef, `confirm-${charge.id}`);
    if (!refusal) return recordPaid(context, charge);
    if (refusal !== NOT_THE_CARD) await noteRefusal(context.db, charge, refusal);
  }
  return conclude(context, charge);
}

/** Carries a charge as far as it will go. Gives null if it is paid, or else the code for `paymentError`. */
export async function collectCharge(context, charge) {
  await tryToPay(context, charge).catch((error) => warn(context, charge, error));
  const { status, refusal } = await readCharge(context.db, charge.id);
  return { paid: null, open: 'payment_pending', void: refusal ?? NOT_THE_CARD }[status];
}

/** Concludes the charges that a time-out or a crash left open. It never charges anyone. */
export async function settleCharges(context) {
  const charges = await claimDue(context, 'charges', 'id');
  await Promise.all(
    charges.map((charge) => conclude(context, charge).catch((error) => warn(context, charge, error))),
  );
}
