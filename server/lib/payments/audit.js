// Holds the processor's books against the database, and tells an operator what to do about each difference.
import { isBooked, isCalledOff, REQUEST_STATUSES } from '#core/booking/states.js';
import { groupBy } from '#core/collections.js';
import { valleyDate, valleyTime } from '#core/valley/time.js';
import { amountReturned, wasMadeFor, withoutRecorded } from '../bookings/lostPayments.js';
import { money } from '../mail/wording.js';

function describe(kind, { createdAt, amount, ref }, email, advice) {
  const at = Date.parse(createdAt);
  const facts = [`${valleyDate(at)} ${valleyTime(at)} PT`, kind, money(amount), ref, email];
  return `${facts.filter(Boolean).join('  ')}\n  ${advice}`;
}

async function describePayment(db, payment, refunds = []) {
  const payer = await db
    .selectFrom('processorCustomers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'email'])
    .where('ref', '=', payment.customer)
    .executeTakeFirst();
  const requests = await db
    .selectFrom('bookings')
    .select(['id', 'reference', 'amount', 'createdAt'])
    .where('userId', '=', payer?.id ?? '')
    .where('status', 'in', REQUEST_STATUSES)
    .execute();
  const request = requests.find((waiting) => wasMadeFor(payment, waiting));
  const line = (advice) => describe('payment', payment, payer?.email, advice);
  const returned = amountReturned(refunds);
  if (returned >= payment.amount)
    return line(
      `Refunded in full. ${request ? `Decline request ${request.reference}.` : 'Nothing is owed.'}`,
    );
  if (request)
    return line(`Confirm request ${request.reference} again, which takes this payment, or else refund it.`);
  const lost = `Its booking${payment.slotId ? ` of ${payment.slotId}` : ''} is lost`;
  if (returned)
    return line(`${lost}, and ${money(returned)} has been refunded. Refund the rest if it is owed.`);
  return line(
    `${lost}. Refund it${payer ? ', or have the traveler book again, which takes this payment' : ''}.`,
  );
}

/** Nothing for a refund that the database knows, or whose payment it does not. */
async function describeRefund(db, refund) {
  const booking = await db
    .selectFrom('charges')
    .innerJoin('bookings', 'bookings.id', 'charges.bookingId')
    .leftJoin('refunds', 'refunds.bookingId', 'bookings.id')
    .leftJoin('users', 'users.id', 'bookings.userId')
    .select(['reference', 'bookings.status', 'email'])
    .where('charges.paymentRef', '=', refund.paymentRef)
    .where('refunds.bookingId', 'is', null)
    .executeTakeFirst();
  if (!booking) return undefined;
  const advice = isCalledOff(booking)
    ? 'is canceled, with no refund on record.'
    : `${isBooked(booking) ? 'still stands' : 'is not settled'}. If it was canceled, cancel it again at the desk, which refunds nothing twice.`;
  return describe('refund', refund, booking.email, `Booking ${booking.reference} ${advice}`);
}

/** The payments and refunds made from the instant `since` that the database does not know, each in two lines. */
export async function auditPayments({ db, processor }, since) {
  const paid = (await processor.listPayments({ since })).filter((payment) => payment.paid);
  const refunds = (await processor.listRefundsSince(since)).filter(({ status }) => status !== 'failed');
  const refundsOf = groupBy(refunds, ({ paymentRef }) => paymentRef);
  const findings = [];
  for (const payment of await withoutRecorded(db, paid))
    findings.push(await describePayment(db, payment, refundsOf.get(payment.ref)));
  for (const refund of refunds) findings.push(await describeRefund(db, refund));
  return findings.filter(Boolean).sort();
}
