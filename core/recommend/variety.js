import { fold } from '../text.js';
import { bottlingOf } from '../wine/vintages.js';

/**
 * The first `count` of some ranked wines, in their order: one vintage of each, and at most `perProducer` from
 * a producer unless that leaves the list short.
 */
export function varied(wines, { count, perProducer = count }) {
  const bottlings = new Set();
  const producerCounts = new Map();
  const candidates = [];
  let missing = count;
  for (const wine of wines) {
    if (bottlings.has(bottlingOf(wine))) continue;
    bottlings.add(bottlingOf(wine));
    const producer = fold(wine.producer);
    producerCounts.set(producer, (producerCounts.get(producer) ?? 0) + 1);
    const surplus = producerCounts.get(producer) > perProducer;
    candidates.push({ wine, surplus });
    if (!surplus && (missing -= 1) === 0) break;
  }
  return candidates.filter(({ surplus }) => !surplus || missing-- > 0).map(({ wine }) => wine);
}
