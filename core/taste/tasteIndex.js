// Wines of one grape, style and set of levels score alike unless rated, so each such taste is scored once. Going
// wine by wine takes twice as long at demo size, and more beyond it.
import { groupBy, memoize } from '../collections.js';
import { tasteOf } from './history.js';

/**
 * `samples` has one wine of each taste, with no id and so no rating. `sampleIndexes` says which stands for each of
 * the catalog's wines. The other two map a wine, and a winery's id, to positions in the catalog's wines.
 */
export const tasteIndex = memoize(({ wines }) => {
  const samples = [];
  const byTaste = new Map();
  const sampleIndexes = wines.map((wine) => {
    const { kind, levels } = tasteOf(wine);
    const key = `${kind} ${levels}`;
    if (!byTaste.has(key)) byTaste.set(key, samples.push({ ...wine, id: null }) - 1);
    return byTaste.get(key);
  });
  return {
    samples,
    sampleIndexes,
    indexByWine: new Map(wines.map((wine, index) => [wine, index])),
    indexesByWinery: groupBy(wines.keys(), (index) => wines[index].wineryId),
  };
});
