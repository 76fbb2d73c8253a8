// What is left of a booking when staff cancel it, and so what goes back to the traveler.
import { datesFrom, valleyDate } from '../valley/time.js';
import { isConfirmed, tookPlace } from './states.js';

/** A night counts as slept from its midnight, which is also when it stops being sold. */
export const nightsSlept = ({ start, nights }, now) =>
  datesFrom(valleyDate(Date.parse(start)), nights ?? 0).filter((night) => night < valleyDate(now)).length;

export const isUsedUp = (booking, now) =>
  tookPlace(booking, now) || (isConfirmed(booking) && nightsSlept(booking, now) === booking.nights);

/** All that was paid, whatever the deadline, less the nights already slept. */
export function refundByStaff(booking, now) {
  if (!isConfirmed(booking) || isUsedUp(booking, now)) return 0;
  const nights = booking.nights ?? 1;
  return Math.ceil((booking.amount * (nights - nightsSlept(booking, now))) / nights);
}
