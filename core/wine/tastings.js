// The wines that tastings pour.
import { groupBy, memoize } from '../collections.js';
import { byMatch, suits } from '../taste/bands.js';

export const cheapestFirst = (offerings) => [...offerings].sort((a, b) => a.price - b.price);

const poursByWine = memoize((catalog) =>
  groupBy(
    cheapestFirst(catalog.offerings).flatMap((offering) =>
      offering.wineIds.map((wineId) => ({ wineId, offering })),
    ),
    (pour) => pour.wineId,
  ),
);

/** The offerings that pour a wine, cheapest first. */
export const tastingsPouring = (catalog, wine) =>
  poursByWine(catalog)
    .get(wine.id)
    ?.map(({ offering }) => offering) ?? [];

/** The wines that are still listed, in the order given. */
export const winesWithIds = (catalog, ids) => ids.map((id) => catalog.wineById.get(id)).filter(Boolean);

/** Wines as [{ wine, match }], best first; those with no match keep their order, last. */
export function inOrderOfMatch(wines, forWine) {
  const entries = wines.map((wine) => ({ wine, match: forWine(wine) }));
  return [
    ...entries.filter(({ match }) => match).sort((a, b) => byMatch(a.match, b.match)),
    ...entries.filter(({ match }) => !match),
  ];
}

/** What an offering pours, as { wines, listed }. A tasting that lists none may pour any of its winery's. */
export function winesPoured(catalog, { providerId, wineIds }) {
  const wines = winesWithIds(catalog, wineIds);
  return wines.length ? { wines, listed: true } : { wines: catalog.winesOf(providerId), listed: false };
}

/**
 * A winery's offerings as [{ offering, wines, match, best }], cheapest first. The best match leads, and is called
 * `best` if it pours something that suits somebody and there is another to choose.
 */
export function tastingsAt(catalog, winery, { forTasting, bestTasting }) {
  const offerings = cheapestFirst(catalog.offeringsOf(winery.id));
  const leader = bestTasting(offerings);
  const leads = (offering) => offering === leader?.offering;
  return offerings
    .sort((a, b) => leads(b) - leads(a))
    .map((offering) => ({
      offering,
      wines: winesWithIds(catalog, offering.wineIds),
      match: forTasting(offering),
      best: leads(offering) && offerings.length > 1 && leader.tasters.some(suits),
    }));
}
