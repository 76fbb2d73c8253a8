// Defaults for the next booking or plan, taken from the trip so far.
import { isCalledOff } from '../booking/states.js';
import { endOf, isStay } from '../booking/terms.js';
import { addDays, toIso, valleyDate, valleyInstant, valleyTime } from '../valley/time.js';
import { isAhead, itemOfBooking } from './itinerary.js';

const USUAL_PARTY = 2;

const stillOn = (items, now) => items.filter((item) => !isCalledOff(item) && isAhead(item, now));

/** The largest party booked so far, so that a room for two does not shrink a group of four. */
export const partyOf = (items, now) =>
  Math.max(0, ...stillOn(items, now).map((item) => item.partySize ?? 0)) || USUAL_PARTY;

/** The trip's first day, or today once it has begun. Items are in order; with none ahead there is no such day. */
export function firstDayOf(items, now) {
  const [first] = stillOn(items, now);
  return first && (first.date > valleyDate(now) ? first.date : valleyDate(now));
}

/** What is planned to begin on a date. */
export const plannedOn = (items, date) => items.filter((item) => item.date === date && !isCalledOff(item));

/** The itinerary item that booking an offering at `start` would make. Its `provider` gives it a position. */
export function itemIfBooked(offering, start, nights, provider) {
  const first = Date.parse(start);
  const lastStart = valleyInstant(addDays(valleyDate(first), (nights ?? 1) - 1), valleyTime(first));
  const end = endOf(offering, toIso(lastStart));
  return itemOfBooking({
    ...offering,
    lat: provider?.lat,
    lng: provider?.lng,
    start,
    end,
    nights: isStay(offering) ? (nights ?? 1) : null,
  });
}
