// A restored database lacks the payments that were made after its backup, while the processor still has them. A charge
// stores its payment's reference before any money moves, so money under a reference that no charge has is one of those.
import { isConfirming } from '#core/booking/states.js';
import { chunks, sum } from '#core/collections.js';
import { cancelOnTerms } from './endings.js';
import { lockBookings, lockUser } from './rows.js';

const REFS_PER_QUERY = 500;
const REFUNDED_NOTE = 'Its payment had already been refunded.';

/** The cents of these refunds that have gone back or are on their way. */
export const amountReturned = (refunds) =>
  sum(refunds.filter(({ status }) => status !== 'failed').map(({ amount }) => amount));

/** Those of the processor's payments that no row of `charges` names. */
export async function withoutRecorded(db, payments) {
  const recorded = new Set();
  for (const some of chunks(payments, REFS_PER_QUERY)) {
    const refs = some.map(({ ref }) => ref);
    const rows = db.selectFrom('charges').select('paymentRef').where('paymentRef', 'in', refs);
    for (const { paymentRef } of await rows.execute()) recorded.add(paymentRef);
  }
  return payments.filter(({ ref }) => !recorded.has(ref));
}

// Version 1's payments name no booking or slot, which leaves their payer, amount and time to go by.
export const wasMadeFor = (payment, request) =>
  payment.amount === request.amount &&
  (payment.bookingId ? payment.bookingId === request.id : payment.createdAt >= request.createdAt);

const isForSameSeats = (payment, { slotId, amount }) =>
  payment.amount === amount && (payment.slotId ?? slotId) === slotId;

/** Gives a payment to an open charge that has none, unless another charge has taken it. Says whether it did. */
const attach = (context, charge, ref, { isRefunded }) =>
  context.db.transaction().execute(async (tx) => {
    await lockUser(tx, charge.userId);
    await lockBookings(tx, [charge.bookingId]);
    if (!(await withoutRecorded(tx, [{ ref }])).length) return false;
    const { numUpdatedRows } = await tx
      .updateTable('charges')
      .set({ paymentRef: ref })
      .where('id', '=', charge.id)
      .where('status', '=', 'open')
      .where('paymentRef', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows && isRefunded) {
      const terms = { cancelledBy: 'staff', staffNote: REFUNDED_NOTE, refund: 0 };
      await cancelOnTerms(context, tx, [charge.bookingId], (booking) => isConfirming(booking) && terms);
    }
    return numUpdatedRows > 0;
  });

/**
 * Asks the processor whether `customer` has paid for a booking already, and if so gives the charge that payment and
 * returns its reference. A request whose payment has been refunded was called off, and is canceled again.
 */
export async function reclaimLostPayment(context, charge, { customer, ...booking }) {
  const { db, processor } = context;
  const isOwn = (payment) => isConfirming(booking) && wasMadeFor(payment, booking);
  const alike = (await processor.listPayments({ customer })).filter((payment) =>
    isForSameSeats(payment, booking),
  );
  const lost = await withoutRecorded(db, alike);
  for (const payment of lost.sort((a, b) => isOwn(b) - isOwn(a))) {
    // One that waits at a bank's page could still be approved there.
    if (!payment.paid && (await processor.cancelPayment(payment.ref))) continue;
    const returned = amountReturned(await processor.listRefunds(payment.ref));
    if (returned && !isOwn(payment)) continue;
    if (await attach(context, charge, payment.ref, { isRefunded: returned >= payment.amount }))
      return payment.ref;
  }
  return undefined;
}
