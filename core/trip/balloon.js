// When a balloon flight may be checked in, and how its passengers are weighed.
import { isConfirmed } from '../booking/states.js';
import { HOUR, MINUTE } from '../valley/time.js';

export const MIN_KG = 20;
export const MAX_KG = 180;

const OPENS_BEFORE_FLIGHT = 24 * HOUR;

export const isFlight = (booking) => booking.providerType === 'balloon';

export const meetingTime = ({ start, balloon }) =>
  Date.parse(start) - (balloon?.meetMinutesBefore ?? 0) * MINUTE;

/** Both ends belong to the window. */
export const checkInWindow = (booking) => ({
  opensAt: Date.parse(booking.start) - OPENS_BEFORE_FLIGHT,
  closesAt: meetingTime(booking),
});

/** 'open', or why not: 'early', 'closed' or 'unconfirmed'. */
export function checkInState(booking, now) {
  const { opensAt, closesAt } = checkInWindow(booking);
  if (now > closesAt) return 'closed';
  if (!isConfirmed(booking)) return 'unconfirmed';
  return now < opensAt ? 'early' : 'open';
}
