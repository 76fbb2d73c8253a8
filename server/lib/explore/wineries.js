import { tastingTypesOf } from '#core/catalog/catalog.js';
import { memoize } from '#core/collections.js';
import { filterWineries } from '#core/explore/filters.js';
import { openingsByOffering, openingsOf } from '#core/explore/openings.js';
import { nearestFirst, sortWineries } from '#core/explore/order.js';
import { needsAvailability } from '#core/explore/tastingFilters.js';
import { VALLEY_CENTER } from '#core/valley/distance.js';
import { freeSlots } from '../slots/day.js';

const byName = memoize((catalog) => sortWineries(catalog.wineries, 'name'));
const openingsIn = memoize((catalog) => memoize((slots) => openingsByOffering(openingsOf(slots, catalog))));

const summariesIn = memoize((catalog) =>
  memoize((winery) => {
    const { id, name, lat, lng, town, appellation, priceTier, amenities } = winery;
    const tastingTypes = tastingTypesOf(catalog, winery);
    return { id, name, lat, lng, town, appellation, priceTier, tastingTypes, amenities };
  }),
);

/** Summaries of the wineries that pass the filters: nearest first when given a position, and otherwise by name. */
export async function findWineries(context, { lat, lng, ...filters }) {
  const catalog = context.catalog.current;
  const origin = lat === undefined ? VALLEY_CENTER : { lat, lng };
  const openings =
    needsAvailability(filters) && openingsIn(catalog)(await freeSlots(context, catalog, filters));
  const wineries = filterWineries(byName(catalog), filters, { catalog, origin, openings });
  return (lat === undefined ? wineries : nearestFirst(wineries, origin)).map(summariesIn(catalog));
}
