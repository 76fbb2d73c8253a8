// A traveller is mailed what was decided in their absence. The mail is written down with the decision and
// sent by timed work, so a mail outage or a crash neither holds the decision up nor loses the news.
import { DAY, MINUTE, toIso } from '#core/valley/time.js';
import { findUser } from '../accounts/users.js';
import { ApiError } from '../errors.js';
import { newId } from '../ids.js';
import { bookingMail } from '../mail/bookingMail.js';
import { readBooking } from './read.js';
import { claimDue } from './rows.js';

const TRY_EVERY = 2 * MINUTE;
const TRY_FOR = 3 * DAY;

function owe({ now }, tx, bookingId, kind) {
  const createdAt = toIso(now());
  return tx
    .insertInto('notices')
    .values({ id: newId(), bookingId, kind, createdAt, dueAt: createdAt })
    .execute();
}

/** Owes the mail for a change of status. Both are rows of `bookings`; `before` is null for a new one. */
export async function oweNotices(context, tx, before, after) {
  const isAnswer = after.status === 'confirmed' && ['requested', 'confirming'].includes(before?.status);
  if (isAnswer || after.status === 'declined' || after.cancelledBy === 'staff')
    await owe(context, tx, after.id, after.status);
}

/** Owes the mail for a change in a refund. Both are rows of `refunds`. */
export async function oweRefundNotice(context, tx, before, after) {
  if (after.status === 'refunded' && before.status !== 'refunded')
    await owe(context, tx, after.bookingId, 'refunded');
}

/** Owes the mail about new details. `before` is the booking's row with the old ones. */
export async function oweChangeNotice(context, tx, before) {
  if (before.status !== 'attempt') await owe(context, tx, before.id, 'changed');
}

async function sendNotice(context, { id, bookingId, kind, createdAt }) {
  const { db, mailer, now, publicUrl } = context;
  const booking = await readBooking(context, bookingId);
  const traveller = await findUser(db, booking.userId);
  const isStillNews = booking.status === kind && now() - Date.parse(createdAt) <= TRY_FOR;
  if (traveller && isStillNews)
    await mailer.send({ to: traveller.email, ...bookingMail(booking, publicUrl) });
  await db.deleteFrom('notices').where('id', '=', id).execute();
}

// The mailer has logged its failure, and the claim's end brings the notice round again.
function awaitNextTry(error) {
  if (!(error instanceof ApiError)) throw error;
}

export async function sendNotices(context) {
  const notices = await claimDue(context, 'notices', 'id', toIso(context.now() + TRY_EVERY));
  await Promise.all(notices.map((notice) => sendNotice(context, notice).catch(awaitNextTry)));
}
