// The filters that concern tastings. One and the same tasting must meet them all.
import { startTimesOf } from '../booking/schedule.js';
import { totalOf } from '../booking/terms.js';
import { memoize } from '../collections.js';
import { findVarietal } from '../taste/varietals.js';
import { fold } from '../text.js';
import { winesPoured } from '../wine/tastings.js';
import { isInTimesOfDay, timeOfStart } from './timesOfDay.js';

export const isSet = (value) => (Array.isArray(value) ? value.length > 0 : value === 0 || Boolean(value));

export const needsAvailability = ({ sameDay, date }) => Boolean(sameDay || date);

export const ANY_DAY = { sameDay: undefined, date: undefined };

/** The filters for a date. Today's leave out what starts within the hour. */
export const onDay = (date, today) => ({ ...ANY_DAY, ...(date === today ? { sameDay: true } : { date }) });

/** What one guest pays, in cents. A price for the whole party is shared. */
export const pricePerPerson = (offering, partySize) =>
  Math.ceil(totalOf(offering, { partySize }) / partySize);

const varietalKey = memoize((name) => fold(findVarietal(name)?.name ?? name));

const poursOf = (wines) => ({
  varietals: wines.map(({ varietal }) => varietalKey(varietal)),
  styles: wines.map(({ style }) => style),
});

// A winery that lists no offerings is asked about itself.
const poursIn = memoize((catalog) =>
  memoize((record) =>
    poursOf(record.providerId ? winesPoured(catalog, record).wines : catalog.winesOf(record.id)),
  ),
);

function pourTests({ varietal, style }, catalog) {
  const wanted = { varietals: varietal?.map(varietalKey), styles: style };
  return Object.entries(wanted)
    .filter(([, values]) => isSet(values))
    .map(([name, values]) => {
      const pours = poursIn(catalog);
      const isWanted = (value) => values.includes(value);
      return (record) => pours(record)[name].some(isWanted);
    });
}

const allOf = (tests) =>
  tests.reduce(
    (before, test) => (item) => before(item) && test(item),
    () => true,
  );

/** A test of whether an opening has room for the party at the chosen time of day. */
export const openingTest =
  ({ partySize = 1, timeOfDay }) =>
  ({ room, start }) =>
    room >= partySize && isInTimesOfDay(timeOfStart(start), timeOfDay);

/**
 * A test of one offering. `facts` holds the `catalog` and, on a chosen day, its `openings` by offering. Unless the
 * filters name a party, `usualParty` shares the price and must fit on that day.
 */
export function tastingTest(filters, { catalog, openings, usualParty = 1 }) {
  const { tastingType, maxPrice, timeOfDay, partySize = usualParty } = filters;
  const onADay = needsAvailability(filters);
  const hasRoom = openingTest({ partySize, timeOfDay });
  const isInTime = (time) => isInTimesOfDay(time, timeOfDay);
  return allOf(
    [
      isSet(tastingType) && ((offering) => tastingType.includes(offering.tastingType)),
      isSet(filters.partySize) && (({ maxParty }) => maxParty >= partySize),
      isSet(maxPrice) && ((offering) => pricePerPerson(offering, partySize) <= maxPrice),
      ...pourTests(filters, catalog),
      onADay && (({ id }) => Boolean(openings.get(id)?.some(hasRoom))),
      !onADay && isSet(timeOfDay) && ((offering) => startTimesOf(offering).some(isInTime)),
    ].filter(Boolean),
  );
}

const BOOKING_FILTERS = ['sameDay', 'date', 'timeOfDay', 'partySize', 'maxPrice'];

/** A test of whether a winery has a tasting that passes, or null if no such filter is set. */
export function wineryTastingTest(filters, facts) {
  const { catalog } = facts;
  const needsOffering = BOOKING_FILTERS.some((name) => isSet(filters[name]));
  const asksPours = isSet(filters.varietal) || isSet(filters.style);
  const asksType = isSet(filters.tastingType);
  if (!needsOffering && !asksPours && !asksType) return null;

  const passes = tastingTest(filters, facts);
  const hasOffering = ({ id }) => catalog.offeringsOf(id).some(passes);
  if (needsOffering) return hasOffering;

  // A winery may hold tastings that are not booked through us. Its own types and wines then speak for it.
  const isWantedType = (type) => filters.tastingType.includes(type);
  const listsType = (winery) => !asksType || winery.tastingTypes.some(isWantedType);
  if (!asksPours) return (winery) => listsType(winery) || hasOffering(winery);
  const pours = allOf(pourTests(filters, catalog));
  return (winery) =>
    catalog.offeringsOf(winery.id).length ? hasOffering(winery) : listsType(winery) && pours(winery);
}
