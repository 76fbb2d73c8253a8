import { originOf } from './layout.js';

/**
 * The first `count` of some ranked wines, in their order: one for the vintages of a label, and at most
 * `perProducer` from a producer unless that leaves the list short.
 */
export function varied(places, wineAt, { count, perProducer = count }) {
  const labels = new Set();
  const taken = new Map();
  const seen = [];
  let short = count;
  for (const place of places) {
    const { producer, label } = originOf(wineAt(place));
    if (labels.has(label)) continue;
    labels.add(label);
    taken.set(producer, (taken.get(producer) ?? 0) + 1);
    const surplus = taken.get(producer) > perProducer;
    seen.push({ place, surplus });
    if (!surplus && (short -= 1) === 0) break;
  }
  return seen.filter(({ surplus }) => !surplus || short-- > 0).map(({ place }) => place);
}
