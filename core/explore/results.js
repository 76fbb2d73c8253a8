// A search's wineries, with the offer and the match that each is shown with.
import { memoize } from '../collections.js';
import { standingOf } from '../taste/bands.js';
import { filterWineries } from './filters.js';
import { createOfferPicker } from './offer.js';
import { sortByPrice, sortWineries } from './order.js';
import { pricePerPerson } from './tastingFilters.js';

function createPicks(filters, facts, chosen) {
  const { matches } = facts;
  const { tastingFor, offerFor } = createOfferPicker(filters, facts, chosen);
  // A group is matched on the one tasting that it would share, which the filters help to pick.
  const matchFor = matches.isGroup
    ? memoize((winery) => {
        const tasting = tastingFor(winery);
        return tasting ? matches.forTasting(tasting) : matches.forWinery(winery);
      })
    : matches.forWinery;
  return { tastingFor, offerFor, matchFor };
}

const lastPicks = new WeakMap();

// A filter on the wineries themselves changes no pick, so what was ranked or drawn from the last ones stands.
function picksFor({ priceTier, amenity, appellation, saved, band, maxKm, ...filters }, facts, chosen) {
  const key = JSON.stringify([filters, chosen]);
  if (lastPicks.get(facts)?.key !== key)
    lastPicks.set(facts, { key, ...createPicks(filters, facts, chosen) });
  return lastPicks.get(facts);
}

/**
 * { results, offerFor, matchFor, bandFor } from wineries that are already in the order of `sort`. `facts` has the
 * `matches`, and `chosen` is as for `createOfferPicker`.
 */
export function searchWineries(sorted, { filters, sort, chosen }, facts) {
  const { matches } = facts;
  const { tastingFor, offerFor, matchFor } = picksFor(filters, facts, chosen);
  const bandFor = (winery) => matchFor(winery)?.band ?? null;
  const { partySize = facts.usualParty } = filters;
  const priceFor = (winery) => tastingFor(winery) && pricePerPerson(tastingFor(winery), partySize);

  const passing = filterWineries(sorted, filters, { ...facts, bandFor });
  const inOrder = () => {
    if (sort === 'price') return sortByPrice(passing, priceFor);
    return sort === 'match' && matches.isGroup
      ? sortWineries(passing, sort, { ...facts, scoreFor: (winery) => standingOf(matchFor(winery)) })
      : passing;
  };
  return { results: inOrder(), offerFor, matchFor, bandFor };
}
