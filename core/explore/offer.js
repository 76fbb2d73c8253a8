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
  const firstDay = free.length ? dateOfSlot(free[0]) : date;
  const times = free
    .filter((opening) => dateOfSlot(opening) === firstDay)
    .map(({ start }) => timeOfStart(start));
  const stands = firstDay === date && times.includes(time);
  return { ...offer, date: firstDay, times, time: stands ? time : times[0] };
}

/**
 * The offers of some tastings, with the one to book first: the `tasting` already chosen, then those with room on the
 * wanted day, then on a later one; among equals the best match, and then the cheapest.
 */
function rankOffers(offerings, wanted, { openings, matches }) {
  const isChosen = ({ id }) => id === wanted.tasting;
  const rankOf = ({ offering, time, date }) => {
    if (isChosen(offering)) return 0;
    if (openings && time) return !wanted.date || date === wanted.date ? 1 : 2;
    return offering.maxParty >= wanted.partySize ? 3 : 4;
  };
  const matchOf = ({ offering }) => matches.forTasting(offering) ?? NO_MATCH;
  return offerings
    .map((offering) =>
      offerOf(offering, isChosen(offering) ? wanted : { ...wanted, time: undefined }, openings),
    )
    .sort(
      (a, b) =>
        rankOf(a) - rankOf(b) ||
        byMatch(matchOf(a), matchOf(b)) ||
        a.price - b.price ||
        compareText(a.offering.id, b.offering.id),
    );
}

/**
 * A function from a winery to its offer under the filters, or to null if no tasting passes them. `facts` are those of
 * `tastingTest`, with `matches`. `chosen` may name the `date`, and a `tasting` and `time` to keep.
 */
export function createOfferPicker(filters, facts, chosen) {
  const { partySize = facts.usualParty, timeOfDay } = filters;
  const passes = tastingTest(filters, facts);
  const wanted = { ...chosen, partySize, timeOfDay };
  const poursTyped = tastingTest(poursNamedBy(filters.q), facts);
  const isPreferred = (offering) => offering.id === wanted.tasting || poursTyped(offering);
  return memoize((winery) => {
    const passing = facts.catalog.offeringsOf(winery.id).filter(passes);
    const preferred = passing.filter(isPreferred);
    return rankOffers(preferred.length ? preferred : passing, wanted, facts)[0] ?? null;
  });
}

/** Every offer on a winery's page, the one to book first. A time of day narrows only the tasting that it found. */
export function offersAt(winery, wanted, facts) {
  const offers = rankOffers(facts.catalog.offeringsOf(winery.id), { ...wanted, timeOfDay: undefined }, facts);
  return offers.map((offer) =>
    offer.offering.id === wanted.tasting ? offerOf(offer.offering, wanted, facts.openings) : offer,
  );
}
