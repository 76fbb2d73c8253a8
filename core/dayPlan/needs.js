// Turns wishes into what a day must hold: a list of needs, each { count, choices }, such as
// "two of these tastings", "one of this winery's tastings" or "one of these lunches".
import { parseSlotId } from '../booking/schedule.js';
import { isCalledOff } from '../booking/states.js';
import { groupBy, memoize } from '../collections.js';
import { MAX_TASTINGS } from '../schemas/dayPlan.js';
import { tripsOf } from '../trip/costs.js';
import { accessOf, minutesFrom, SPARE_MINUTES } from '../valley/driving.js';
import { MINUTE, toIso, valleyInstant } from '../valley/time.js';
import {
  bookableStops,
  endOf,
  freeHour,
  isAtLunchtime,
  itineraryStops,
  minuteOf,
  minuteOn,
} from './stops.js';

const isTasting = ({ kind }) => kind === 'tasting';
const isTable = ({ kind }) => kind === 'lunch';
const oneOf = (choices) => ({ count: 1, choices });

/** The wineries that are booked in the trip that a date would belong to. */
function wineriesOfTrip(items, date) {
  const midnight = toIso(valleyInstant(date));
  const day = { start: midnight, end: midnight };
  const booked = items
    .filter((item) => item.bookingId && !isCalledOff(item))
    .map(({ startsAt, endsAt, kind, providerId }) => ({ start: startsAt, end: endsAt, kind, providerId }));
  const trip = tripsOf([day, ...booked]).find(({ bookings }) => bookings.includes(day));
  return trip.bookings.filter(({ kind }) => kind === 'winery').map(({ providerId }) => providerId);
}

function fitsBeside(stop, other) {
  const gap = Math.max(other.earliest - endOf(stop), stop.earliest - endOf(other));
  return gap >= 0 && gap >= (other.access ? minutesFrom(stop.access, other.access) : 0) + SPARE_MINUTES;
}

/** A test of whether a stop lies between the same two `settled` stops as a slot does. */
function inPlaceOf(slotId, settled) {
  const start = minuteOf(parseSlotId(slotId).start);
  return (stop) =>
    stop.slot?.id !== slotId &&
    (!stop.slot || settled.every(({ earliest }) => earliest < start === earliest < stop.earliest));
}

/** The most promising first: those worth most, less the drive to and from somewhere that the day goes anyway. */
function inOrderOfPromise(stops, places) {
  const detourTo = memoize((access) => Math.min(...places.map((place) => minutesFrom(place, access))));
  return stops
    .map((stop) => ({ stop, promise: stop.worth - (stop.access ? 2 * detourTo(stop.access) : 0) }))
    .sort((a, b) => b.promise - a.promise)
    .map(({ stop }) => stop);
}

const lunchChoices = (lunch, tables, wishes) => [
  ...(lunch === 'freeHour' ? [] : tables),
  ...(lunch === 'table' ? [] : [freeHour(wishes)]),
];

/** The slots that are to be kept, each as its stop or undefined. One that has since been booked is no longer among them. */
function lockedStops({ catalog }, { locked }, bookable, planned) {
  const isBooked = ({ offeringId, start }) =>
    planned.some(
      ({ item }) =>
        item.startsAt === start && item.providerId === catalog.offeringById.get(offeringId)?.providerId,
    );
  return [...new Set(locked)]
    .filter((slotId) => !isBooked(parseSlotId(slotId)))
    .map((slotId) => bookable.find(({ slot }) => slot.id === slotId));
}

/**
 * { origin, from, until, planned, needs, open }, or null if the wishes contradict each other. `planned` is what the
 * itinerary already holds, and `open` is the need in which one day differs from another.
 */
export function outlineDay(facts, wishes) {
  const { catalog, items, now } = facts;
  const { date, replace } = wishes;
  const origin = { access: accessOf(wishes.start), latest: Math.ceil(now / MINUTE), minutes: 0 };
  const wholeDay = itineraryStops(items, date);
  const planned = wholeDay.filter((stop) => endOf(stop) > origin.latest);
  const booked = wholeDay.filter(({ item }) => item.kind === 'winery');
  const visited = new Set(wineriesOfTrip(items, date));
  const bookable = bookableStops(facts, wishes).filter(({ providerId }) => !visited.has(providerId));

  const locked = lockedStops(facts, wishes, bookable, wholeDay);
  if (locked.includes(undefined)) return null;
  const settled = [...planned, ...locked];
  const taken = [...booked, ...locked.filter(isTasting)].map(({ providerId }) => providerId);
  const mustSee = [...new Set(wishes.include)].filter((id) => !taken.includes(id));
  const fitting = bookable.filter((stop) => settled.every((other) => fitsBeside(stop, other)));
  const byWinery = groupBy(
    fitting.filter(({ providerId }) => mustSee.includes(providerId)),
    ({ providerId }) => providerId,
  );
  const needs = [...locked.map((stop) => [stop]), ...mustSee.map((id) => byWinery.get(id) ?? [])].map(oneOf);
  const places = [origin, ...planned, ...needs.map(({ choices }) => choices[0])]
    .map((stop) => stop?.access)
    .filter(Boolean);

  const replacesTable =
    Boolean(replace) && catalog.offeringById.get(parseSlotId(replace).offeringId)?.providerType === 'dining';
  const isOpen = replace ? inPlaceOf(replace, settled) : () => true;
  const openNeed = (count, stops) => ({ count, choices: inOrderOfPromise(stops.filter(isOpen), places) });
  const tables = fitting.filter(isTable);

  const required = taken.length + mustSee.length;
  const more = replace ? Number(!replacesTable) : Math.max(0, wishes.stops - required);
  if (required + more > Math.max(MAX_TASTINGS, booked.length)) return null;
  const others = fitting.filter(
    (stop) => isTasting(stop) && !taken.includes(stop.providerId) && !mustSee.includes(stop.providerId),
  );
  const open = replacesTable ? openNeed(1, lunchChoices(true, tables, wishes)) : openNeed(more, others);

  const hasLunch =
    replacesTable ||
    locked.some(isTable) ||
    wholeDay.some((stop) => stop.item.kind === 'dining' && isAtLunchtime(stop, date));
  // While one tasting is replaced the rest of the day stays, so a lunch that is no locked table stays a free hour.
  if (wishes.lunch && !hasLunch)
    needs.push(
      oneOf(inOrderOfPromise(lunchChoices(replace ? 'freeHour' : wishes.lunch, tables, wishes), places)),
    );

  return {
    origin,
    from: minuteOn(date, wishes.from),
    until: minuteOn(date, wishes.until),
    planned,
    needs,
    open,
  };
}
