// A flight is the wines that one tasting pours.
import { groupBy, oncePer, sum } from '../collections.js';
import { suits } from '../taste/bands.js';
import { POINTS_PER_SCORE } from '../taste/score.js';

const cheapestFirst = (offerings) => [...offerings].sort((a, b) => a.price - b.price);

const poursByWine = oncePer((catalog) =>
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

function flightOf(catalog, offering, scoreOf) {
  const wines = winesWithIds(catalog, offering.wineIds);
  const scores = wines.map(scoreOf).filter((score) => score !== null);
  // In whole points, so that flights of equal merit tie and the price decides.
  const points = scores.map((score) => Math.round(score * POINTS_PER_SCORE));
  const merit = points.length ? sum(points) / points.length : -1;
  return { offering, wines, suited: scores.length ? scores.filter(suits).length : null, merit };
}

/**
 * A winery's offerings as [{ offering, wines, suited, best }], cheapest first. The one whose wines score best
 * on average leads as `best`, provided that it pours something that suits and there is another to choose.
 */
export function flightsAt(catalog, winery, scoreOf) {
  const flights = cheapestFirst(catalog.offeringsOf(winery.id)).map((offering) =>
    flightOf(catalog, offering, scoreOf),
  );
  const [best] = flights.filter(({ suited }) => suited > 0).sort((a, b) => b.merit - a.merit);
  if (!best || flights.length === 1) return flights;
  return [{ ...best, best: true }, ...flights.filter((flight) => flight !== best)];
}
