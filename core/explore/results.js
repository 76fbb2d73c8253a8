// A search's wineries, with the offer and the match that each is shown with.
import { memoize } from '../collections.js';
import { filterWineries } from './filters.js';
import { createOfferPicker } from './offer.js';
import { cheapestOfferFirst, sortWineries } from './order.js';

/**
 * { results, offerFor, matchFor, bandFor } from wineries that are already in the order of `sort`. `facts` has the
 * `matches`, and `chosen` is as for `createOfferPicker`.
 */
export function searchWineries(sorted, { filters, sort, chosen }, facts) {
  const { matches } = facts;
  const offerFor = createOfferPicker(filters, facts, chosen);
  // A group is matched on the one tasting that it would share, which the filters help to pick.
  const matchFor = matches.isGroup
    ? memoize((winery) =>
        offerFor(winery) ? matches.forTasting(offerFor(winery).offering) : matches.forWinery(winery),
      )
    : matches.forWinery;
  const bandFor = (winery) => matchFor(winery)?.band ?? null;
  const scoreFor = (winery) => matchFor(winery)?.score ?? null;

  const passing = filterWineries(sorted, filters, { ...facts, bandFor });
  const inOrder = () => {
    if (sort === 'price') return cheapestOfferFirst(passing, offerFor);
    return sort === 'match' && matches.isGroup
      ? sortWineries(passing, sort, { ...facts, scoreFor })
      : passing;
  };
  return { results: inOrder(), offerFor, matchFor, bandFor };
}
