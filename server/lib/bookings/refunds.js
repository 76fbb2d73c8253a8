// A refund is written down with the cancellation that owes it, and then pursued until it is paid.
import { sum } from '#core/collections.js';
import { DAY, HOUR, toIso } from '#core/valley/time.js';
import { oweRefundNotice } from './notices.js';
import { claimDue, leaseEnd } from './rows.js';

const MAX_WAIT = 6 * HOUR;
// A bank can send back a refund that it had accepted.
const WATCHED_FOR = 30 * DAY;
export const WATCH_EVERY = DAY;

/** Records that a booking's payment, if it has one, is owed back: `amount` cents of it, or else all. */
export async function oweRefund(context, tx, bookingId, amount = Infinity) {
  const charge = await tx
    .selectFrom('charges')
    .select(['bookingId', 'paymentRef', 'amount'])
    .where('bookingId', '=', bookingId)
    .where('status', '=', 'paid')
    .executeTakeFirst();
  if (!charge) return undefined;
  return tx
    .insertInto('refunds')
    .values({
      ...charge,
      amount: Math.min(amount, charge.amount),
      status: 'pending',
      dueAt: leaseEnd(context),
      createdAt: toIso(context.now()),
    })
    .returningAll()
    .executeTakeFirst();
}

// The processor's list comes first, since an earlier try may have worked without our hearing of it.
async function askProcessor(processor, { bookingId, paymentRef, amount, tries, failuresSeen }) {
  const sent = await processor.listRefunds(paymentRef);
  const failures = () => sent.filter(({ status }) => status === 'failed');
  const total = (...statuses) =>
    sum(sent.filter(({ status }) => statuses.includes(status)).map((refund) => refund.amount));
  const covers = (...statuses) => total(...statuses) >= amount;

  // A failure that is news is shown to staff for a while before the next try.
  if (!covers('refunded', 'pending') && failures().length <= failuresSeen) {
    const rest = amount - total('refunded', 'pending');
    sent.unshift(await processor.refundPayment(paymentRef, rest, `refund-${bookingId}-${tries}`));
  }
  const seen = { failuresSeen: failures().length };
  if (covers('refunded')) return { ...seen, status: 'refunded' };
  if (covers('refunded', 'pending')) return { ...seen, status: 'pending' };
  return { ...seen, status: 'failed', lastFailure: failures()[0]?.reason ?? 'unknown' };
}

function nextLook({ now, processor }, { status, tries, refundedAt }) {
  if (status !== 'refunded') {
    return {
      refundedAt: null,
      dueAt: toIso(now() + Math.min(processor.leaseMs * 2 ** tries, MAX_WAIT)),
    };
  }
  const since = refundedAt ?? toIso(now());
  return {
    refundedAt: since,
    dueAt: now() < Date.parse(since) + WATCHED_FOR ? toIso(now() + WATCH_EVERY) : null,
  };
}

export async function sendRefund(context, refund) {
  const outcome = await askProcessor(context.processor, refund).catch((error) => ({
    status: refund.status === 'refunded' ? 'refunded' : 'failed',
    lastFailure: error.message,
  }));
  await context.db.transaction().execute(async (tx) => {
    const after = await tx
      .updateTable('refunds')
      .set({ ...outcome, ...nextLook(context, { ...refund, ...outcome }), tries: refund.tries + 1 })
      .where('bookingId', '=', refund.bookingId)
      .where('tries', '=', refund.tries)
      .returningAll()
      .executeTakeFirst();
    if (after) await oweRefundNotice(context, tx, refund, after);
  });
}

export const sendRefunds = (context, refunds) =>
  Promise.all(refunds.map((refund) => sendRefund(context, refund)));

export const pursueRefunds = async (context) =>
  sendRefunds(context, await claimDue(context, 'refunds', 'bookingId'));
