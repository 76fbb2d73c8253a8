import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ATTRIBUTES, WINE_STYLES } from '../catalog/vocabulary.js';
import { sum } from '../collections.js';
import { createMatcher } from '../taste/matcher.js';
import { catalogOf, wineOf } from './test/catalogs.js';
import { compareLevels, breakdownOf } from './breakdown.js';

const oneToFive = fc.integer({ min: 1, max: 5 });
const levels = fc.record(
  Object.fromEntries(ATTRIBUTES.map((name) => [name, fc.option(oneToFive, { freq: 3 })])),
);

test('the lines shown add up to the score, and the gap line to the steps shown', () => {
  const inputs = [levels, levels, levels, fc.subarray(WINE_STYLES), fc.array(oneToFive, { maxLength: 6 })];
  fc.assert(
    fc.property(...inputs, (general, forReds, has, styles, stars) => {
      const wines = Array.from({ length: 6 }, (_, index) =>
        wineOf(`w${index}`, 'Unlisted', { style: 'red', ...has }),
      );
      const profile = { ...general, styles, byStyle: { red: forReds } };
      const ratings = stars.map((count, index) => ({ wineId: `w${index}`, stars: count }));
      const matcher = createMatcher(catalogOf(wines), { profile, ratings });
      fc.pre(matcher.termsOf(wines[0]) !== null);

      const { lines } = breakdownOf(matcher.termsOf(wines[0]));
      const gaps = compareLevels(wines[0], profile).flatMap(({ gap }) => gap ?? []);
      assert.equal(sum(lines.map((line) => line.hundredths)), Math.round(matcher.wineScore(wines[0]) * 100));
      assert.equal(Math.abs(lines[1].hundredths), Math.round((100 * sum(gaps)) / gaps.length));
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('an attribute filled from the varietal is marked, and one that was given is not', () => {
  const compared = compareLevels(wineOf('a', 'Merlot', { body: 5, oak: 1, tannin: 2 }), null);
  assert.deepEqual(
    compared.filter(({ estimated }) => estimated).map(({ attribute }) => attribute),
    ['sweetness', 'acidity'],
  );
});
