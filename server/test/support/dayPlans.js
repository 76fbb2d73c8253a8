// Small random valleys, and the planner's rules written out plainly, to try every possible day against.
import assert from 'node:assert/strict';
import { AMENITIES, ATTRIBUTES } from '#core/catalog/vocabulary.js';
import { sum } from '#core/collections.js';
import * as rates from '#core/dayPlan/worth.js';
import { createMatches } from '#core/taste/matches.js';
import { driveMinutes } from '#core/valley/driving.js';
import { ROAD_BY_NAME } from '#core/valley/roads.js';
import { MINUTE, valleyInstant } from '#core/valley/time.js';
import { anOffering, aWine, aWinery } from './factories.js';

const WINERIES = 7;
const TIMES = [
  '09:30',
  '10:00',
  '10:30',
  '11:30',
  '12:00',
  '13:00',
  '13:45',
  '14:30',
  '15:30',
  '16:15',
  '17:00',
];
const VARIETALS = ['Cabernet Sauvignon', 'Merlot', 'Zinfandel'];
const BENDS = ['Highway 29', 'Silverado Trail', 'Spring Mountain Road', 'Oakville Cross Road'].flatMap(
  (name) => ROAD_BY_NAME.get(name).path.filter(({ lat }) => lat > 38.3),
);

const levels = (random) => Object.fromEntries(ATTRIBUTES.map((name) => [name, random.integer(1, 5)]));
const some = (random, items, count) => random.shuffled(items).slice(0, count);

/** Every valley has the same ids, so that saving one replaces the last. */
export function randomValley(random) {
  const wineries = Array.from({ length: WINERIES }, (_, index) =>
    aWinery({ id: `w${index}`, ...random.pick(BENDS), amenities: some(random, AMENITIES.slice(0, 4), 3) }),
  );
  const restaurant = aWinery({ id: 'cafe', type: 'dining', ...random.pick(BENDS) });
  const wines = wineries.flatMap(({ id }) =>
    [0, 1, 2].map((n) =>
      aWine({ id: `${id}-${n}`, wineryId: id, varietal: random.pick(VARIETALS), ...levels(random) }),
    ),
  );
  const offeringOf = (providerId, n, fields) =>
    anOffering({
      id: `${providerId}-t${n}`,
      providerId,
      price: random.pick([0, 3000, 6000, 12000]),
      priceUnit: random.pick(['person', 'person', 'party']),
      durationMin: random.pick([45, 60, 90]),
      maxParty: random.pick([3, 6, 6]),
      capacity: random.pick([2, 8, 8, 8]),
      instantBook: random.chance(0.8),
      times: some(random, TIMES, 3),
      ...fields,
    });
  const tastings = wineries.flatMap(({ id }) =>
    [0, 1].map((n) => offeringOf(id, n, { wineIds: [`${id}-${n}`, `${id}-2`] })),
  );
  return { providers: [...wineries, restaurant], wines, offerings: [...tastings, offeringOf('cafe', 0)] };
}

export const randomWishes = (random, date) => ({
  date,
  partySize: random.integer(1, 4),
  start: random.pick(BENDS),
  stops: random.pick([1, 2, 3, 3, 3, 4]),
  from: random.pick(['09:00', '10:00', '11:00']),
  until: random.pick(['16:00', '17:30', '19:00']),
  maxPrice: random.pick([null, null, 6000]),
  amenities: random.chance(0.3) ? [AMENITIES[0]] : [],
  include: random.chance(0.3) ? ['w1'] : [],
  exclude: random.chance(0.3) ? ['w2'] : [],
  prefer: random.chance(0.3) ? ['w3'] : [],
  lunch: random.pick([false, false, true, 'table', 'freeHour']),
  palates: Array.from({ length: random.integer(1, 3) }, () => ({ ...levels(random), styles: [] })),
});

/** Holds a plan to the rules of the road, by its own times and positions. */
export function assertDrivable({ timeline }, start) {
  timeline.reduce(
    ({ place, end }, stop) => {
      const drive = stop.lat === null ? 0 : driveMinutes(place, stop);
      assert.equal(stop.driveMinutes, drive);
      assert.ok(Date.parse(stop.start) - end >= (stop.kind === 'freeHour' ? 0 : drive + 10) * MINUTE);
      return { place: stop.lat === null ? place : stop, end: Date.parse(stop.end) };
    },
    { place: start, end: 0 },
  );
}

export const FREE_HOUR = 'free hour';

/**
 * Every day that meets the wishes, as a Map from its slot ids, joined, to its worth. `slots` are all that the date has,
 * and `booking` is a tasting that the traveler already holds that day.
 */
export function everyDay(catalog, slots, wishes, booking) {
  const { partySize, lunch } = wishes;
  const minute = (time) => valleyInstant(wishes.date, time) / MINUTE;
  const [from, until] = [minute(wishes.from), minute(wishes.until)];
  const matches = createMatches(
    catalog,
    wishes.palates.map((profile, id) => ({ id, profile })),
  );

  function stopAt({ id, offeringId, start: instant, capacity, booked }) {
    const offering = catalog.offeringById.get(offeringId);
    const place = catalog.providerById.get(offering.providerId);
    const start = Date.parse(instant) / MINUTE;
    const stop = { id, place, start, end: start + offering.durationMin, isTasting: place.type === 'winery' };
    if (id === booking?.slotId) return { ...stop, isBooked: true, grapes: [], worth: 0 };
    const price = offering.price / (offering.priceUnit === 'party' ? partySize : 1);
    const isAllowed =
      Math.min(capacity - booked, offering.maxParty) >= partySize &&
      start >= from &&
      stop.end <= until &&
      price <= (wishes.maxPrice ?? Infinity) &&
      ![...wishes.exclude, booking?.providerId].includes(place.id) &&
      (stop.isTasting
        ? wishes.amenities.every((amenity) => place.amenities.includes(amenity))
        : [true, 'table'].includes(lunch) && start >= minute('11:00') && start <= minute('14:00'));
    const appeal = stop.isTasting
      ? matches.forTasting(offering).score * rates.MINUTES_PER_MATCH_POINT +
        (wishes.prefer.includes(place.id) ? rates.SAVED_WINERY_BONUS : 0)
      : rates.TABLE_BONUS;
    const grapes = [...new Set(offering.wineIds.map((wineId) => catalog.wineById.get(wineId).varietal))];
    return isAllowed && { ...stop, grapes, worth: appeal - rates.termsPenalty(offering, partySize) };
  }
  const candidates = slots.map(stopAt).filter(Boolean);
  const tastingsWanted = Math.max(
    wishes.stops,
    new Set([...wishes.include, booking?.providerId].filter(Boolean)).size,
  );

  const days = new Map();
  function walk(day, place, worth) {
    const tastings = day.filter(({ isTasting }) => isTasting).length;
    const lunches = day.length - tastings;
    if (tastings > tastingsWanted || lunches > Number(Boolean(lunch))) return;
    const isWhole =
      tastings === tastingsWanted &&
      lunches === Number(Boolean(lunch)) &&
      wishes.include.every((id) => day.some((stop) => stop.place?.id === id)) &&
      (!booking || day.some(({ isBooked }) => isBooked));
    if (isWhole) days.set(day.map(({ id }) => id).join(), worth - driveMinutes(place, wishes.start));

    const end = day.at(-1)?.end ?? 0;
    const waiting = (ready, start) =>
      end ? rates.waitPenalty(Math.min(start, until) - Math.max(ready, from)) : 0;
    for (const stop of candidates) {
      const drive = driveMinutes(place, stop.place);
      if (end + drive + 10 > stop.start || day.some((other) => other.place === stop.place)) continue;
      const repeat = day.some(({ grapes }) => rates.areAlike(grapes, stop.grapes)) ? rates.REPEAT_PENALTY : 0;
      walk(
        [...day, stop],
        stop.place,
        worth + stop.worth - drive - repeat - waiting(end + drive + 10, stop.start),
      );
    }
    const start = Math.max(end, from, minute('11:30'));
    if ([true, 'freeHour'].includes(lunch) && start <= minute('14:00') && start + 60 <= until)
      walk([...day, { id: FREE_HOUR, end: start + 60, grapes: [] }], place, worth - waiting(end, start));
  }
  walk([], wishes.start, 0);
  return days;
}

export const totalOfStops = (plan, field) => sum(plan.stops.map((stop) => stop[field]));
