// Everything that could be a stop of the day, in one shape:
// { kind, providerId, access, earliest, latest, minutes, worth, grapes }. It starts between `earliest` and `latest`,
// which are minutes since 1970, and lasts `minutes`. One with no known position has no `access`.
import { seatsLeft } from '../booking/schedule.js';
import { isCalledOff } from '../booking/states.js';
import { memoize } from '../collections.js';
import { busyFrom, hasPosition, keepsBusy } from '../trip/itinerary.js';
import { accessOf } from '../valley/driving.js';
import { MINUTE, valleyInstant } from '../valley/time.js';
import {
  grapesOf,
  MINUTES_PER_MATCH_POINT,
  pricePerPerson,
  SAVED_WINERY_BONUS,
  TABLE_BONUS,
  termsPenalty,
} from './worth.js';

const LUNCH = { firstTable: '11:00', firstFreeHour: '11:30', last: '14:00', minutes: 60 };
// A personal plan has a time but no length.
const PERSONAL_PLAN_MINUTES = 60;
const NO_GRAPES = [];

export const minuteOf = memoize((instant) => Date.parse(instant) / MINUTE);
export const minuteOn = (date, time) => valleyInstant(date, time) / MINUTE;
export const endOf = ({ latest, minutes }) => latest + minutes;

const stopOf = ({ kind, providerId, access, earliest, latest, minutes, worth, grapes, ...source }) => ({
  kind,
  providerId: providerId ?? null,
  access: access ?? null,
  earliest,
  latest: latest ?? earliest,
  minutes,
  worth: worth ?? 0,
  grapes: grapes ?? NO_GRAPES,
  slot: source.slot,
  offering: source.offering,
  item: source.item,
});

export const isAtLunchtime = ({ earliest }, date) =>
  earliest >= minuteOn(date, LUNCH.firstTable) && earliest <= minuteOn(date, LUNCH.last);

/** A 'tasting' or a 'lunch' for each slot that meets the wishes, wherever it lies. */
export function bookableStops({ catalog, slots, scoreOf }, wishes) {
  const { date, partySize, maxPrice, amenities } = wishes;
  const [from, until] = [minuteOn(date, wishes.from), minuteOn(date, wishes.until)];
  const [excluded, preferred] = [new Set(wishes.exclude), new Set(wishes.prefer)];

  const sharedBySlotsOf = memoize((offeringId) => {
    const offering = catalog.offeringById.get(offeringId);
    const provider = catalog.providerById.get(offering.providerId);
    const isTasting = provider.type === 'winery';
    if (excluded.has(provider.id) || partySize > offering.maxParty) return null;
    if (maxPrice !== null && pricePerPerson(offering, partySize) > maxPrice) return null;
    if (isTasting && !amenities.every((amenity) => provider.amenities.includes(amenity))) return null;
    const appeal = isTasting
      ? scoreOf(offering) * MINUTES_PER_MATCH_POINT + (preferred.has(provider.id) ? SAVED_WINERY_BONUS : 0)
      : TABLE_BONUS;
    return stopOf({
      kind: isTasting ? 'tasting' : 'lunch',
      providerId: provider.id,
      access: accessOf(provider),
      minutes: offering.durationMin,
      worth: appeal - termsPenalty(offering, partySize),
      grapes: isTasting ? grapesOf(catalog)(offering) : NO_GRAPES,
      offering,
    });
  });

  const stopAt = (slot) => {
    const shared = sharedBySlotsOf(slot.offeringId);
    const start = minuteOf(slot.start);
    return shared && { ...shared, earliest: start, latest: start, slot };
  };
  return slots
    .filter((slot) => seatsLeft(slot) >= partySize)
    .map(stopAt)
    .filter((stop) => stop && stop.earliest >= from && endOf(stop) <= until)
    .filter((stop) => stop.kind === 'tasting' || isAtLunchtime(stop, date));
}

/** Lunch with nothing booked. It begins as soon as the stop before it ends. */
export const freeHour = ({ date, from, until }) =>
  stopOf({
    kind: 'freeHour',
    earliest: Math.max(minuteOn(date, from), minuteOn(date, LUNCH.firstFreeHour)),
    latest: Math.min(minuteOn(date, until) - LUNCH.minutes, minuteOn(date, LUNCH.last)),
    minutes: LUNCH.minutes,
  });

/** What the itinerary holds on a date, as 'booked' and 'personal' stops, earliest first. */
export const itineraryStops = (items, date) =>
  items
    .filter((item) => item.date === date && keepsBusy(item) && !isCalledOff(item))
    .map((item) =>
      stopOf({
        kind: item.bookingId ? 'booked' : 'personal',
        providerId: item.providerId,
        access: hasPosition(item) ? accessOf(item) : null,
        earliest: minuteOf(busyFrom(item)),
        minutes: item.bookingId ? minuteOf(item.endsAt) - minuteOf(busyFrom(item)) : PERSONAL_PLAN_MINUTES,
        item,
      }),
    )
    .sort((a, b) => a.earliest - b.earliest);
