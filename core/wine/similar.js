// Wines that taste like a given one, from other cellars.
import { tasteOf } from '../taste/history.js';
import { fitOfLevels, POINTS_PER_SCORE } from '../taste/score.js';
import { compareText } from '../text.js';
import { distanceKm, VALLEY_CENTER } from '../valley/distance.js';

const MAX_SIMILAR = 8;
// A mean gap of one step on every attribute is no longer the same kind of wine.
const MIN_LIKENESS = 4 * POINTS_PER_SCORE + 1;
// Sharing a grape counts for two steps on one attribute.
const SAME_VARIETAL = 24;
const FAR_KM = 1000;

function likeness(taste, other) {
  if (taste.style !== other.style) return 0;
  const sameVarietal = taste.varietal === other.varietal;
  // With no attributes to compare, the grape is all that is known.
  const fit = fitOfLevels(taste.levels, other.levels) ?? (sameVarietal ? MIN_LIKENESS : 0);
  return fit + (sameVarietal ? SAME_VARIETAL : 0);
}

/** Most alike first, one for each producer. Many wines tie, and then the one poured nearest comes first. */
export function similarWines(catalog, wine, isRuledOut = () => false) {
  const home = catalog.providerById.get(wine.wineryId) ?? VALLEY_CENTER;
  const kmTo = ({ wineryId }) => (wineryId ? distanceKm(home, catalog.providerById.get(wineryId)) : FAR_KM);
  const ranked = catalog.wines
    .filter((other) => other.producer !== wine.producer && !isRuledOut(other))
    .map((other) => ({ other, points: likeness(tasteOf(wine), tasteOf(other)) }))
    .filter(({ points }) => points >= MIN_LIKENESS)
    .map((entry) => ({ ...entry, km: kmTo(entry.other) }))
    .sort((a, b) => b.points - a.points || a.km - b.km || compareText(a.other.id, b.other.id));

  const byProducer = new Map();
  for (const { other } of ranked) {
    if (byProducer.size === MAX_SIMILAR) break;
    if (!byProducer.has(other.producer)) byProducer.set(other.producer, other);
  }
  return [...byProducer.values()];
}
