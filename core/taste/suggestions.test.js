import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { EVEN_WORLD, mixedRaters, simulate, worldOf } from '../../bench/palate/simulation.js';
import { ratedCatalog } from '../../bench/support/ratedCatalog.js';
import { WINE_STYLES } from '../catalog/vocabulary.js';
import { byAttribute } from './palate.js';
import { suggestChanges } from './suggestions.js';

const CRISP = { sweetness: 1, body: 2, acidity: 5, tannin: 1, oak: 1 };
const BOLD = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4 };

const rated = (count, stars, levels, style = 'white') =>
  Array.from({ length: count }, (_, index) => ({
    wine: { id: `${style}-${stars}-${index}`, style, ...levels },
    stars,
  }));
const changesFor = (levels, rated) =>
  suggestChanges({ profile: { styles: [], ...levels }, rated }).suggestions.map(({ attribute, to }) => [
    attribute,
    to,
  ]);

test('loving unoaked wines lowers oak, and nothing else', () => {
  assert.deepEqual(changesFor({ ...CRISP, oak: 5 }, rated(4, 5, CRISP)), [['oak', 1]]);
  assert.deepEqual(changesFor({ ...CRISP, oak: 3 }, rated(3, 4, CRISP)), [['oak', 1]]);
});

test('ratings that agree with the profile, or are too few, suggest nothing', () => {
  assert.deepEqual(changesFor(CRISP, [...rated(4, 5, CRISP), ...rated(4, 2, BOLD, 'red')]), []);
  assert.deepEqual(changesFor({ ...CRISP, oak: 5 }, rated(2, 5, CRISP)), []);
  assert.deepEqual(changesFor(CRISP, rated(6, 1, CRISP)), []);
});

test('liking both ends of a scale does not pull the slider to either', () => {
  const between = { sweetness: 1, body: 4, acidity: 4, tannin: 3, oak: 3 };
  assert.deepEqual(changesFor(between, [...rated(3, 5, CRISP), ...rated(3, 5, BOLD, 'red')]), []);
});

test('whites with sliders of their own leave the general sliders alone', () => {
  assert.notDeepEqual(changesFor(BOLD, rated(5, 5, CRISP)), []);
  assert.deepEqual(changesFor({ ...BOLD, byStyle: { white: CRISP } }, rated(5, 5, CRISP)), []);
});

test('a "not sure" is filled in from the liked wines', () => {
  assert.deepEqual(changesFor({ ...BOLD, tannin: null }, rated(3, 5, BOLD, 'red')), [['tannin', 5]]);
});

test('the latest ratings decide, however many came before', () => {
  const history = [...rated(100, 5, CRISP), ...rated(2000, 5, { ...CRISP, oak: 5 }, 'rosé')];
  assert.deepEqual(changesFor({ ...CRISP, oak: 5 }, history), [['oak', 1]]);
});

test('people who rate by a hidden palate are never offered a level outside its evidence', () => {
  let offered = 0;
  function suggest({ profile, rated }) {
    const result = suggestChanges({ profile, rated });
    for (const { attribute, to, wineIds } of result.suggestions) {
      const levels = wineIds.map((id) => rated[id].wine[attribute]);
      assert.ok(Math.min(...levels) <= to && to <= Math.max(...levels), `${to} is outside ${levels}`);
      offered += 1;
    }
    return result;
  }
  simulate({ world: worldOf(ratedCatalog(300).wines), rater: mixedRaters(0.75), people: 150, suggest });
  assert.ok(offered > 150, `only ${offered} suggestions`);
});

test('every suggestion is a real change, within the range of the liked wines that it names first', () => {
  const level = fc.option(fc.integer({ min: 1, max: 5 }), { freq: 10 });
  const levels = fc.record(
    byAttribute(() => level),
    { noNullPrototype: true },
  );
  const tasting = fc.record({
    levels,
    style: fc.constantFrom(...WINE_STYLES),
    stars: fc.integer({ min: 1, max: 5 }),
  });
  const property = fc.property(levels, fc.array(tasting, { maxLength: 30, size: 'max' }), (said, drawn) => {
    const rated = drawn.map(({ levels: its, style, stars }, id) => ({
      wine: { id, style, ...its },
      stars,
    }));
    const { suggestions } = suggestChanges({ profile: { ...said, styles: [] }, rated });
    for (const { attribute, from, to, wineIds } of suggestions) {
      assert.equal(from, said[attribute]);
      assert.ok(Number.isInteger(to) && to >= 1 && to <= 5 && to !== from);
      assert.ok(wineIds.length >= 2);
      const isWhole = Object.values(said).every((answer) => answer === null);
      const first = wineIds
        .slice(0, isWhole ? undefined : 2)
        .map((id) => rated[id].wine[attribute])
        .filter(Boolean);
      assert.ok(Math.min(...first) <= to && to <= Math.max(...first), `${to} is outside ${first}`);
      for (const { wine, stars } of wineIds.map((id) => rated[id])) {
        assert.ok(stars >= 4);
        if (from !== null) assert.equal(Math.sign(wine[attribute] - from), Math.sign(to - from));
      }
    }
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});

test('in simulation, wrong profiles halve their error and right ones are left in peace', () => {
  const { errorBefore, errorAfter, falseAlarms } = simulate({
    world: EVEN_WORLD,
    rater: mixedRaters(0.5),
    people: 200,
  });
  assert.ok(errorAfter <= errorBefore / 2, `error went from ${errorBefore} to ${errorAfter}`);
  assert.ok(falseAlarms < 0.1, `${falseAlarms} of right profiles got a suggestion`);
});
