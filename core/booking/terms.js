// What a booking costs, takes and promises. The app shows these terms and the server holds to them.
import { addDays, HOUR, MINUTE, toIso, valleyDate, valleyInstant, valleyTime } from '../valley/time.js';

export const MAX_NIGHTS = 14;
export const REQUEST_HOURS = 48;
export const USUAL_CHECK_IN = '15:00';
export const USUAL_CHECK_OUT = '11:00';

export const isStay = (offering) => offering.priceUnit === 'night';

/** How many times the price is paid. */
export const unitsOf = (offering, { partySize, nights = 1 }) =>
  ({ person: partySize, party: 1, night: nights })[offering.priceUnit];

export const totalOf = (offering, party) => offering.price * unitsOf(offering, party);

/** A stay takes one room of each night; anything else takes a seat for each person. */
export const seatsNeeded = (offering, partySize) => (isStay(offering) ? 1 : partySize);

export const cancelDeadlineOf = (offering, start) => toIso(Date.parse(start) - offering.cancelHours * HOUR);

const dayAfter = (start) => addDays(valleyDate(Date.parse(start)), 1);

/** When a slot stops being sold: a room at midnight, a flight at its meeting time, anything else at its start. */
export const saleEndOf = (offering, start) =>
  toIso(
    isStay(offering)
      ? valleyInstant(dayAfter(start))
      : Date.parse(start) - (offering.balloon?.meetMinutesBefore ?? 0) * MINUTE,
  );

export const isOnSale = (offering, start, now) => now < Date.parse(saleEndOf(offering, start));

export const requestExpiryOf = (saleEnd, now) =>
  toIso(Math.min(now + REQUEST_HOURS * HOUR, Date.parse(saleEnd)));

/** A stay's check-out time. Without one of its own, it follows from a duration that reaches the next day. */
export function checkOutOf({ checkOut, durationMin }, checkIn) {
  if (checkOut) return checkOut;
  const wallClock = toIso(Date.parse(`1970-01-01T${checkIn}Z`) + durationMin * MINUTE);
  return wallClock.startsWith('1970-01-02') ? wallClock.slice(11, 16) : USUAL_CHECK_OUT;
}

/** When the last slot of a booking ends. */
export function endOf(offering, lastStart) {
  const start = Date.parse(lastStart);
  if (!isStay(offering)) return toIso(start + offering.durationMin * MINUTE);
  return toIso(valleyInstant(dayAfter(lastStart), checkOutOf(offering, valleyTime(start))));
}
