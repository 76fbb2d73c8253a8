// An offer as route params, which carry it through the winery's and the tasting's page to the form, and back to the map.
import { slotIdOf } from '../booking/schedule.js';
import { toIso, valleyInstant } from '../valley/time.js';
import { filtersThatShow } from './filters.js';
import { readFilters, readView, writeParams } from './link.js';
import { onDay } from './tastingFilters.js';

export const offerParams = ({ offering, date, time, timeOfDay, partySize }) =>
  writeParams({ tasting: offering.id, date, time, timeOfDay, partySize });

export const wineryParams = (winery, offer) => ({ id: winery.id, ...(offer && offerParams(offer)) });

export const bookParams = ({ offering, date, time, partySize }) => ({
  id: offering.id,
  ...writeParams({ date, time, partySize }),
});

/** What `offerParams` wrote. A day that has passed is left out, and a time counts only with its day. */
export function readOffer(params, today) {
  const { tasting, time } = readView(params);
  const { date, timeOfDay, partySize } = readFilters(params);
  return { tasting, timeOfDay, partySize, ...(date >= today && { date, time }) };
}

/** What the booking form opens on, as { date, slotId, partySize }, from what `bookParams` wrote. */
export function readBooking(params, today) {
  const { date, time, partySize } = readOffer(params, today);
  return { date, slotId: time && slotIdOf(params.id, toIso(valleyInstant(date, time))), partySize };
}

/**
 * The explorer's params for a winery's Map button: the last `search` ({ filters, sort }), with the day and party that
 * were `carried` to the page and its `offer`. A filter that would hide the winery is left out.
 */
export function mapParams(winery, { carried, offer, search, today }, facts) {
  const searchedParty = search.filters?.partySize ?? facts.usualParty;
  const filters = {
    ...search.filters,
    ...(carried.date && onDay(offer?.date ?? carried.date, today)),
    ...(carried.partySize && carried.partySize !== searchedParty && { partySize: carried.partySize }),
  };
  return writeParams({
    ...filtersThatShow(winery, filters, { ...facts, today }),
    sort: search.sort,
    winery: winery.id,
    tasting: offer?.offering.id,
    time: offer?.time,
  });
}
