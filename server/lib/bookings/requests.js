// A request holds its seats until a concierge answers it or it expires.
import { STATUS } from '#core/booking/states.js';
import { dateOfSlot } from '#core/booking/schedule.js';
import { datesFrom, toIso } from '#core/valley/time.js';
import { ApiError, found } from '../errors.js';
import { findSlot } from '../slots/slots.js';
import { collectCharge, openCharge } from './charges.js';
import { readBooking } from './read.js';
import { withBooking } from './rows.js';
import { releaseSeats } from './seats.js';
import { changeStatus } from './status.js';

async function decline(context, tx, booking, reason) {
  await changeStatus(context, tx, booking, { status: STATUS.DECLINED, ...reason });
  await releaseSeats(tx, booking);
}

const answerRequest = ({ db, now }, id, answer) =>
  withBooking(db, id, (tx, booking) => {
    if (found(booking, 'booking').status !== STATUS.REQUESTED) {
      throw new ApiError(409, 'already_handled', 'This request has already been handled.');
    }
    if (booking.expiresAt <= toIso(now())) {
      throw new ApiError(409, 'request_expired', 'This request has expired.');
    }
    return answer(tx, booking);
  });

async function insistStillOffered(tx, booking) {
  const { offering, provider, slot } = await findSlot(tx, booking.slotId);
  const refuse = (code, cause, details) => {
    throw new ApiError(409, code, `${cause} Nothing was confirmed or charged.`, details);
  };
  if (!provider.active) refuse('offering_withdrawn', `${provider.name} has been archived.`);
  if (!offering.active) refuse('offering_withdrawn', `${offering.title} has been archived.`);
  const dates = datesFrom(dateOfSlot(booking), booking.nights ?? 1);
  const date = dates.find((day) => offering.closedDates.includes(day));
  if (date) refuse('date_closed', `${offering.title} is closed on ${date}.`, { date });
  if (slot.closed) refuse('date_closed', 'This time has been closed.', { date: dates[0] });
}

/**
 * Gives the booking confirmed, or declined if its card was refused. What has been archived or closed since the
 * request is confirmed only with `anyway`.
 */
export async function confirmRequest(context, id, { anyway } = {}) {
  const charge = await answerRequest(context, id, async (tx, booking) => {
    if (!anyway) await insistStillOffered(tx, booking);
    const status = booking.amount > 0 ? STATUS.CONFIRMING : STATUS.CONFIRMED;
    await changeStatus(context, tx, booking, { status });
    return booking.amount > 0 && openCharge(context, tx, booking);
  });
  const failure = charge && (await collectCharge(context, charge));
  if (['payment_pending', 'payment_unavailable'].includes(failure?.code)) throw failure;
  return readBooking(context, id);
}

export async function declineRequest(context, id, { note = '' } = {}) {
  await answerRequest(context, id, (tx, booking) =>
    decline(context, tx, booking, { declineReason: 'concierge', staffNote: note }),
  );
  return readBooking(context, id);
}

export async function expireRequests(context) {
  const { db, now } = context;
  const expired = await db
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', STATUS.REQUESTED)
    .where('expiresAt', '<=', toIso(now()))
    .execute();
  for (const { id } of expired) {
    await withBooking(db, id, async (tx, booking) => {
      if (booking.status === STATUS.REQUESTED)
        await decline(context, tx, booking, { declineReason: 'expired' });
    });
  }
}
