// A catalog as columns of numbers, built once. A wine's "place" is its position in order of id.
import { oncePer } from '../collections.js';
import { tasteOf } from '../taste/matcher.js';
import { compareText, fold } from '../text.js';

const inIdOrder = (records) => [...records].sort((a, b) => compareText(a.id, b.id));
const placesOf = (records) => new Map(records.map((record, place) => [record.id, place]));

/** The distinct items by `keyOf`, and for each item which of them it is. */
function distinct(items, keyOf) {
  const numbers = new Map();
  const kinds = [];
  const at = Int32Array.from(items, (item) => {
    const key = keyOf(item);
    if (!numbers.has(key)) numbers.set(key, kinds.push(item) - 1);
    return numbers.get(key);
  });
  return { kinds, at, numbers };
}

export const layoutOf = oncePer((catalog) => {
  const wines = inIdOrder(catalog.wines);
  const wineries = inIdOrder(catalog.wineries);
  const wineryPlaces = placesOf(wineries);
  const tastes = wines.map(tasteOf);
  return {
    wines,
    wineries,
    placeOf: placesOf(wines),
    // Wines with no winery share the place after the last one.
    wineryAt: Int32Array.from(wines, (wine) => wineryPlaces.get(wine.wineryId) ?? wineries.length),
    tastes: distinct(tastes, ({ style, levels }) => style + levels.join('')),
    varietals: distinct(tastes, ({ varietal }) => varietal),
    // Ranking never pauses, so every call can work in the same memory.
    wineKeys: new Float64Array(wines.length),
    wineryKeys: new Float64Array(wineries.length),
  };
});

/** A wine's producer, and its label, which its other vintages share. */
export const originOf = oncePer((wine) => {
  const producer = fold(wine.producer);
  return { producer, label: `${producer}/${fold(wine.name)}/${wine.style}/${tasteOf(wine).varietal}` };
});
