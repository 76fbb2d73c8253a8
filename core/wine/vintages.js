import { groupBy, memoize } from '../collections.js';
import { fold } from '../text.js';

const folded = memoize(fold);

/** What the vintages of one wine share, and no other wine has. An Estate Merlot is not an Estate Chardonnay. */
export const bottlingOf = memoize(({ producer, name, varietal, style }) =>
  [folded(producer), folded(name), folded(varietal ?? ''), style].join('\n'),
);

export const isSameBottling = (wine, other) => bottlingOf(wine) === bottlingOf(other);

const winesByBottling = memoize((catalog) => groupBy(catalog.wines, bottlingOf));

/** Every vintage of a wine, its own included, newest first. */
export const vintagesOf = (catalog, wine) =>
  [...winesByBottling(catalog).get(bottlingOf(wine))].sort((a, b) => b.vintage - a.vintage);
