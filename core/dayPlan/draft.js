// A day while it is being planned: the wishes that it starts from, and the requests that change one stop of it.
import { isCalledOff } from '../booking/states.js';
import { MAX_GAP_DAYS } from '../trip/costs.js';
import { hasPosition, isAhead } from '../trip/itinerary.js';
import { firstDayOf, partyOf, plannedOn } from '../trip/planning.js';
import { addDays, DAY, valleyDate, valleyTime } from '../valley/time.js';
import { TOWNS } from '../valley/towns.js';

const USUAL_START = TOWNS.find(({ name }) => name === 'Yountville');
const USUAL_WISHES = { stops: 3, from: '10:00', until: '17:30', maxPrice: null, amenities: [], lunch: true };
const TOO_LATE_FOR_TODAY = '12:00';

const isWinery = ({ kind }) => kind === 'winery';
export const isTasting = ({ kind }) => kind === 'tasting';
export const slotsOf = (plan) => plan.stops.map(({ slotId }) => slotId);
export const isSameDay = (a, b) => slotsOf(a).join() === slotsOf(b).join();

/** The trip's next day that has no tasting yet, or tomorrow without a trip. */
export function dayToPlan(items, now) {
  const tomorrow = addDays(valleyDate(now), 1);
  let date = firstDayOf(items, now) ?? tomorrow;
  if (date < tomorrow && valleyTime(now) >= TOO_LATE_FOR_TODAY) date = tomorrow;
  while (plannedOn(items, date).some(isWinery)) date = addDays(date, 1);
  return date;
}

const asStart = ({ place, lat, lng }) => ({ name: place, lat, lng });
const staysOf = (items) =>
  items.filter((item) => item.kind === 'lodging' && !isCalledOff(item) && hasPosition(item));

/** Where a day may start, as { name, lat, lng }: the trip's hotels, and then the towns. */
export function startingPlaces(items, now) {
  const hotels = staysOf(items).filter((item) => isAhead(item, now));
  return [...new Map([...hotels.map(asStart), ...TOWNS].map((place) => [place.name, place])).values()];
}

/** A date's wishes, with those `carried` from other days. It starts at last night's hotel, or else at that night's. */
export function usualWishes(date, { items, now, tasters, carried }) {
  const hotel = staysOf(items).find(
    (item) => item.date <= date && date <= valleyDate(Date.parse(item.endsAt)),
  );
  return {
    ...USUAL_WISHES,
    date,
    partySize: Math.max(partyOf(items, now), tasters),
    start: USUAL_START,
    ...carried,
    ...(hotel && { start: asStart(hotel) }),
  };
}

/** The wineries in the other days, each { date, plan }, of the trip that `date` belongs to. */
export const wineriesOfOtherDays = (days, date) =>
  days
    .filter((day) => day.plan && day.date !== date)
    .filter((day) => Math.abs(Date.parse(day.date) - Date.parse(date)) <= MAX_GAP_DAYS * DAY)
    .flatMap(({ plan }) => plan.stops.filter(isTasting).map(({ providerId }) => providerId));

/** The tastings of a plan, with those of `items` that are already booked on its date. */
export const countTastings = (plan, items, date) =>
  plan.stops.filter(isTasting).length + plannedOn(items, date).filter(isWinery).length;

/** The wishes that give a plan again, less the `dropped` stop. The number of tastings grows to hold the locks. */
export function keeping({ timeline }, dropped) {
  const kept = timeline.filter((stop) => stop !== dropped);
  return {
    locked: kept.flatMap(({ slotId }) => slotId ?? []),
    stops: 1,
    lunch: kept.some(({ kind }) => kind === 'freeHour') && 'freeHour',
  };
}

/** The wishes that find others for one stop's place. For a free hour, that is a table. */
export const swapping = (plan, stop) => ({
  ...keeping(plan, stop),
  ...(stop.slotId ? { replace: stop.slotId } : { lunch: 'table' }),
});

/** The stops that have a place on the map. A stop's number is its place in this list. */
export const placedStops = ({ timeline }) => timeline.filter(hasPosition);
