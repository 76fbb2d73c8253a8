// What a booking costs, takes and promises. The app shows these terms and the server holds to them.
import {
  addDays,
  HOUR,
  inValley,
  MINUTE,
  toIso,
  VALLEY_ZONE,
  valleyDate,
  valleyTime,
} from '../valley/time.js';

export const MOST_NIGHTS = 14;
export const REQUEST_HOURS = 48;

export const isStay = (offering) => offering.priceUnit === 'night';

/** How many times the price is paid. */
export const unitsOf = (offering, { partySize, nights = 1 }) =>
  ({ person: partySize, party: 1, night: nights })[offering.priceUnit];

export const totalOf = (offering, party) => offering.price * unitsOf(offering, party);

/** A stay takes one room of each night; anything else takes a seat for each person. */
export const seatsNeeded = (offering, partySize) => (isStay(offering) ? 1 : partySize);

export const cancelDeadlineOf = (offering, start) => toIso(Date.parse(start) - offering.cancelHours * HOUR);

export const requestExpiryOf = (start, now) => toIso(Math.min(now + REQUEST_HOURS * HOUR, Date.parse(start)));

/** When the last slot of a booking ends. Check-out keeps its time of day on a night when the clocks change. */
export function endOf(offering, lastStart) {
  const start = Date.parse(lastStart);
  if (!isStay(offering)) return toIso(start + offering.durationMin * MINUTE);
  const onTheWall = inValley(start).setZone('utc', { keepLocalTime: true });
  const checkOut = onTheWall.plus({ minutes: offering.durationMin });
  return toIso(checkOut.setZone(VALLEY_ZONE, { keepLocalTime: true }).toMillis());
}

const timeOf = (slot) => valleyTime(Date.parse(slot.start));

/**
 * The slot for each night of a stay that begins with `first`: the one at the same time of day, or else the
 * day's earliest. `slotsOn` gives a date's slots, and a night that has none is undefined.
 */
export const slotsOfStay = (first, nights, slotsOn) =>
  Array.from({ length: nights }, (_, night) => {
    if (night === 0) return first;
    const slots = slotsOn(addDays(valleyDate(Date.parse(first.start)), night));
    return slots.find((slot) => timeOf(slot) === timeOf(first)) ?? slots[0];
  });
