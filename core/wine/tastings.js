// The wines that tastings pour.
import { groupBy, memoize, sum } from '../collections.js';
import { suits } from '../taste/bands.js';
import { POINTS_PER_SCORE } from '../taste/score.js';

const cheapestFirst = (offerings) => [...offerings].sort((a, b) => a.price - b.price);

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

/** Wines as [{ wine, score }], best first; those with no score keep their order, last. */
export const inOrderOfScore = (wines, scoreOf) =>
  wines.map((wine) => ({ wine, score: scoreOf(wine) })).sort((a, b) => (b.score ?? -1) - (a.score ?? -1));

function tastingOf(catalog, offering, scoreOf) {
  const wines = winesWithIds(catalog, offering.wineIds);
  const scores = wines.map(scoreOf).filter((score) => score !== null);
  // In whole points, so that tastings with equal scores tie and the price decides.
  const points = scores.map((score) => Math.round(score * POINTS_PER_SCORE));
  const meanPoints = points.length ? sum(points) / points.length : -1;
  return { offering, wines, suited: scores.length ? scores.filter(suits).length : null, meanPoints };
}

/**
 * A winery's offerings as [{ offering, wines, suited, best }], cheapest first. The one whose wines score best
 * on average leads as `best`, provided that it pours something that suits and there is another to choose.
 */
export function tastingsAt(catalog, winery, scoreOf) {
  const tastings = cheapestFirst(catalog.offeringsOf(winery.id)).map((offering) =>
    tastingOf(catalog, offering, scoreOf),
  );
  const [best] = tastings.filter(({ suited }) => suited > 0).sort((a, b) => b.meanPoints - a.meanPoints);
  if (!best || tastings.length === 1) return tastings;
  return [{ ...best, best: true }, ...tastings.filter((tasting) => tasting !== best)];
}
