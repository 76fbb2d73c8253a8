// A traveller is mailed what was decided in their absence. The mail is written down with the decision and
// sent by timed work, so a mail outage or a crash neither holds the decision up nor loses the news.
import { DAY, MINUTE, toIso } from '#core/valley/time.js';
import { findUser } from '../accounts/users.js';
import { ApiError } from '../errors.js';
import { newId } from '../ids.js';
import { bookingMail } from '../mail/bookingMail.js';
import { readBooking } from './read.js';
import { claimDue, updateBooking } from './rows.js';

const TRY_EVERY = 2 * MINUTE;
const TRY_FOR = 3 * DAY;

/** Changes a booking's status, and owes its traveller the news. */
export async function decideBooking({ now }, tx, booking, changes) {
  await updateBooking(tx, booking, changes);
  const createdAt = toIso(now());
  await tx
    .insertInto('notices')
    .values({ id: newId(), bookingId: booking.id, status: changes.status, createdAt, dueAt: createdAt })
    .execute();
}

async function sendNotice(context, { id, bookingId, status, createdAt }) {
  const { db, mailer, now, publicUrl } = context;
  const booking = await readBooking(context, bookingId);
  const traveller = await findUser(db, booking.userId);
  const isStillNews = booking.status === status && now() - Date.parse(createdAt) <= TRY_FOR;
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
