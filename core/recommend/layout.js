// A catalog as columns of numbers, built once. A wine's "place" is its position in order of id.
import { groupBy, oncePer } from '../collections.js';
import { tasteOf } from '../taste/matcher.js';
import { compareText, fold } from '../text.js';

const inIdOrder = (records) => [...records].sort((a, b) => compareText(a.id, b.id));
const placesOf = (records) => new Map(records.map((record, place) => [record.id, place]));

/** The distinct `items` by `keyOf`, and for each of `all` which of them it is. */
function distinct(all, keyOf) {
  const numbers = new Map();
  const items = [];
  const at = Int32Array.from(all, (item) => {
    const key = keyOf(item);
    if (!numbers.has(key)) numbers.set(key, items.push(item) - 1);
    return numbers.get(key);
  });
  return { items, at, numbers };
}

export const layoutOf = oncePer((catalog) => {
  const wines = inIdOrder(catalog.wines);
  const wineries = inIdOrder(catalog.wineries);
  const placeOf = placesOf(wines);
  const tastes = distinct(wines.map(tasteOf), ({ style, levels }) => style + levels.join(''));
  const varietals = distinct(wines.map(tasteOf), ({ varietal }) => varietal);
  // Wines of one kind have the same score for anyone who has not rated them.
  const kinds = distinct(
    wines.map((_, place) => ({ taste: tastes.at[place], varietal: varietals.at[place] })),
    ({ taste, varietal }) => taste * varietals.items.length + varietal,
  );

  // The kinds that each winery pours, one winery after another.
  const poured = [];
  const pouredFrom = [0];
  for (const { id } of wineries) {
    for (const wine of catalog.winesOf(id)) poured.push(kinds.at[placeOf.get(wine.id)]);
    pouredFrom.push(poured.length);
  }
  return {
    wines,
    wineries,
    placeOf,
    wineryPlaceOf: placesOf(wineries),
    tastes,
    tastesByStyle: groupBy(tastes.items.keys(), (taste) => tastes.items[taste].style),
    varietals,
    kinds,
    poured: new Int32Array(poured),
    pouredFrom: new Int32Array(pouredFrom),
  };
});

/** A wine's producer, and its label, which its other vintages share. */
export const originOf = oncePer((wine) => {
  const producer = fold(wine.producer);
  return { producer, label: `${producer}/${fold(wine.name)}/${wine.style}/${tasteOf(wine).varietal}` };
});
