// An offer is what a pin, card or row promises, and what Book then opens: a tasting, a party, and if known a time.
import { dateOfSlot, startTimesOf } from '../booking/schedule.js';
import { WINE_STYLES } from '../catalog/vocabulary.js';
import { memoize } from '../collections.js';
import { BANDS, byMatch } from '../taste/bands.js';
import { findVarietal } from '../taste/varietals.js';
import { compareText, fold } from '../text.js';
import { openingTest, pricePerPerson, tastingTest } from './tastingFilters.js';
import { isInTimesOfDay, timeOfStart } from './timesOfDay.js';

const NO_MATCH = { band: BANDS.at(-1), score: -1 };

const dateOfStart = memoize((start) => dateOfSlot({ start }));

// Someone who types a grape or a style would rather be offered a tasting that pours it.
const poursNamedBy = (text = '') => ({
  varietal: findVarietal(text) && [text],
  style: WINE_STYLES.filter((style) => fold(style) === fold(text)),
});

/**
 * One tasting's offer: { offering, partySize, price, timeOfDay, date, time, times, usualTimes }. `price` is for one
 * person. `times` (HH:mm) have room on `date`, which is the first such day in `openings`, and `time` is the one to
 * book. Until openings are known there are no `times`, and the wanted day and time stand.
 */
export function offerOf(offering, { partySize, timeOfDay, date, time }, openings) {
  const offer = {
    offering,
    partySize,
    price: pricePerPerson(offering, partySize),
    timeOfDay,
    date,
    time: date && time,
    usualTimes: startTimesOf(offering).filter((usual) => isInTimesOfDay(usual, timeOfDay)),
  };
  if (!openings) return offer;
  const free = (openings.get(offering.id) ?? []).filter(openingTest(offer));
  const firstDay = free.length ? dateOfStart(free[0].start) : date;
  const times = free
    .filter(({ start }) => dateOfStart(start) === firstDay)
    .map(({ start }) => timeOfStart(start));
  const stands = firstDay === date && times.includes(time);
  return { ...offer, date: firstDay, times, time: stands ? time : times[0] };
}

/**
 * Compares tastings, the one to book first: the `tasting` already chosen, then those with room on the wanted day,
 * then on a later one; among equals the best match, and then the cheapest.
 */
function byPreference(wanted, { openings, matches }) {
  const { tasting, date, partySize } = wanted;
  const hasRoom = openingTest(wanted);
  function rankOf({ id, maxParty }) {
    if (id === tasting) return 0;
    const first = openings?.get(id)?.find(hasRoom);
    if (first) return !date || dateOfStart(first.start) === date ? 1 : 2;
    return maxParty >= partySize ? 3 : 4;
  }
  const matchOf = (offering) => matches.forTasting(offering) ?? NO_MATCH;
  return (a, b) =>
    rankOf(a) - rankOf(b) ||
    byMatch(matchOf(a), matchOf(b)) ||
    pricePerPerson(a, partySize) - pricePerPerson(b, partySize) ||
    compareText(a.id, b.id);
}

/**
 * { tastingFor, offerFor }: a winery's tasting under the filters and its whole offer, or null if none passes them.
 * `facts` are those of `tastingTest`, with `matches`. `chosen` may name the `date`, and a `tasting` and `time` to keep.
 */
export function createOfferPicker(filters, facts, chosen) {
  const { partySize = facts.usualParty, timeOfDay } = filters;
  const passes = tastingTest(filters, facts);
  const wanted = { ...chosen, partySize, timeOfDay };
  const poursTyped = tastingTest(poursNamedBy(filters.q), facts);
  const isPreferred = (offering) => offering.id === wanted.tasting || poursTyped(offering);
  const compare = byPreference(wanted, facts);
  const better = (best, next) => (best && compare(best, next) <= 0 ? best : next);
  const tastingFor = memoize((winery) => {
    const passing = facts.catalog.offeringsOf(winery.id).filter(passes);
    const preferred = filters.q ? passing.filter(isPreferred) : passing;
    return (preferred.length ? preferred : passing).reduce(better, null);
  });
  const offerFor = memoize((winery) => {
    const offering = tastingFor(winery);
    const time = offering?.id === wanted.tasting ? wanted.time : undefined;
    return offering && offerOf(offering, { ...wanted, time }, facts.openings);
  });
  return { tastingFor, offerFor };
}

/** Every offer on a winery's page, the one to book first. A time narrows only the tasting that was found with it. */
export function offersAt(winery, wanted, facts) {
  const anyTime = { ...wanted, time: undefined, timeOfDay: undefined };
  return [...facts.catalog.offeringsOf(winery.id)]
    .sort(byPreference(anyTime, facts))
    .map((offering) => offerOf(offering, offering.id === wanted.tasting ? wanted : anyTime, facts.openings));
}
