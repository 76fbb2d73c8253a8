import { checkInState, checkInWindow, isFlight } from '#core/trip/balloon.js';
import { toIso } from '#core/valley/time.js';
import { takeOffered } from '../../db/queries.js';
import { readOwnBooking } from '../bookings/read.js';
import { ApiError, found, invalidInput } from '../errors.js';
import { moment } from '../mail/wording.js';

function refusal(booking, state) {
  if (state === 'unconfirmed')
    return new ApiError(409, 'not_confirmed', 'Only a confirmed flight can be checked in.');
  const { opensAt, closesAt } = checkInWindow(booking);
  return new ApiError(
    409,
    'outside_window',
    `Check-in runs from ${moment(opensAt)} to ${moment(closesAt)}.`,
    {
      opensAt: toIso(opensAt),
      closesAt: toIso(closesAt),
    },
  );
}

/** Checks a party in. Until the window closes, doing so again corrects its passengers. */
export async function checkInFlight(context, userId, bookingId, { passengers }) {
  const booking = await readOwnBooking(context, userId, bookingId);
  found(booking && isFlight(booking), 'flight');
  const state = checkInState(booking, context.now());
  if (state !== 'open') throw refusal(booking, state);
  if (passengers.length !== booking.partySize)
    throw invalidInput('passengers', `must list the whole party of ${booking.partySize}`);

  const present = toIso(context.now());
  const stored = await context.db
    .insertInto('balloonCheckIns')
    .values({
      bookingId,
      userId,
      passengers: JSON.stringify(passengers),
      safetyAcknowledgedAt: present,
      checkedInAt: present,
    })
    .onConflict((conflict) =>
      conflict.column('bookingId').doUpdateSet(takeOffered(['passengers', 'safetyAcknowledgedAt'])),
    )
    .returning(['safetyAcknowledgedAt', 'checkedInAt'])
    .executeTakeFirstOrThrow();
  return { bookingId, passengers, ...stored };
}
