// Mail about a booking is written down with the change that owes it and sent by timed work, so a mail outage or
// a crash neither holds the change up nor loses the news. A notice holds no address, name or note: they are read
// when it is sent, so nothing personal outlives an account.
import {
  isAttempt,
  isBooked,
  isCancelled,
  isConfirmed,
  isDeclined,
  isRequest,
  isActive,
} from '#core/booking/states.js';
import { groupBy } from '#core/collections.js';
import { DAY, MINUTE, toIso } from '#core/valley/time.js';
import { findUser } from '../accounts/users.js';
import { readRecord, WINES } from '../catalog/records.js';
import { ApiError } from '../errors.js';
import { newId } from '../ids.js';
import { providerMail } from '../mail/providerMail.js';
import { travellerMail } from '../mail/travellerMail.js';
import { readBooking } from './read.js';
import { claimDue } from './rows.js';

export const TRY_EVERY = 2 * MINUTE;
const TRY_FOR = 3 * DAY;

async function owe({ now }, tx, bookingId, kind, { recipients = ['traveller'], facts = {} } = {}) {
  const createdAt = toIso(now());
  const notice = { bookingId, kind, facts: JSON.stringify(facts), createdAt, dueAt: createdAt };
  await tx
    .insertInto('notices')
    .values(recipients.map((recipient) => ({ ...notice, recipient, id: newId() })))
    .execute();
}

const BOTH = ['traveller', 'provider'];

/** Owes the mail for a change of status. Both are rows of `bookings`; `before` is null for a new one. */
export async function oweNotices(context, tx, before, after) {
  if (isConfirmed(after) && !(before && isBooked(before)))
    await owe(context, tx, after.id, 'confirmed', { recipients: BOTH });
  if (isDeclined(after)) await owe(context, tx, after.id, 'declined');
  if (isCancelled(after)) {
    const facts = { wasConfirmed: isBooked(before), wasRequest: isRequest(before) };
    await owe(context, tx, after.id, 'cancelled', { facts, ...(facts.wasConfirmed && { recipients: BOTH }) });
  }
}

const isPaidBack = (refund) => refund.status === 'refunded';

/** Owes the mail for a refund that was paid, or that a bank then sent back. Both are rows of `refunds`. */
export async function oweRefundNotice(context, tx, before, after) {
  if (isPaidBack(before) === isPaidBack(after)) return;
  await owe(context, tx, before.bookingId, isPaidBack(after) ? 'refunded' : 'refundReturned');
}

/** Owes the mail that names the `changed` details. An attempt's confirmation will give the new ones anyway. */
export async function oweChangeNotice(context, tx, booking, changed) {
  if (!isAttempt(booking)) await owe(context, tx, booking.id, 'changed', { facts: { changed } });
}

// Whether each kind of news still holds for a booking, in the order in which they can happen.
const STILL_TRUE = {
  confirmed: isBooked,
  changed: isActive,
  declined: isDeclined,
  cancelled: isCancelled,
  refundReturned: (booking) => booking.refundedAmount === 0,
  refunded: (booking) => booking.refundedAmount > 0,
};

const KINDS = Object.keys(STILL_TRUE);

async function mailToProvider({ db }, notice) {
  const { email } = await db
    .selectFrom('providers')
    .select('email')
    .where('id', '=', notice.booking.providerId)
    .executeTakeFirst();
  return email && { to: email, ...providerMail(notice) };
}

async function mailToTraveller({ db, mailer, now, publicUrl }, notice) {
  if (!notice.traveller) return undefined;
  const wines = await Promise.all(notice.booking.wineIds.map((id) => readRecord(db, WINES, id)));
  const mail = travellerMail({
    ...notice,
    wines: wines.filter(Boolean),
    now: now(),
    publicUrl,
    sender: mailer.sender,
  });
  return { to: notice.traveller.email, ...mail };
}

async function mailFor(context, { bookingId, kind, recipient, facts }) {
  const { db } = context;
  // Read before the booking, so that a charge which is paid in between is seen in one or the other.
  const openCharges = await db
    .selectFrom('charges')
    .select('id')
    .where('bookingId', '=', bookingId)
    .where('status', '=', 'open')
    .execute();
  const booking = await readBooking(context, bookingId);
  if (!STILL_TRUE[kind](booking)) return undefined;
  const traveller = await findUser(db, booking.userId);
  const notice = { kind, facts: JSON.parse(facts), booking, traveller, isPaying: openCharges.length > 0 };
  return (recipient === 'provider' ? mailToProvider : mailToTraveller)(context, notice);
}

async function sendNotice(context, notice) {
  const { id, bookingId, kind, recipient, createdAt } = notice;
  if (context.now() - Date.parse(createdAt) > TRY_FOR) {
    context.log.warn({ bookingId, kind, recipient }, 'Mail about a booking was given up');
  } else {
    const mail = await mailFor(context, notice);
    if (mail) await context.mailer.send(mail);
  }
  await context.db.deleteFrom('notices').where('id', '=', id).execute();
}

// The mailer has logged its failure, and the claim's end brings the notice round again.
function awaitNextTry(error) {
  if (!(error instanceof ApiError)) throw error;
}

async function sendInOrder(context, notices) {
  for (const notice of notices.toSorted((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind)))
    await sendNotice(context, notice);
}

export async function sendNotices(context) {
  const notices = await claimDue(context, 'notices', 'id', toIso(context.now() + TRY_EVERY));
  const sequences = groupBy(notices, ({ bookingId, recipient }) => `${bookingId} ${recipient}`);
  await Promise.all(
    [...sequences.values()].map((sequence) => sendInOrder(context, sequence).catch(awaitNextTry)),
  );
}
