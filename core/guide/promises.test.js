// The guide keeps its word, over random catalogs, ratings and answers.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { WINE_STYLES } from '../catalog/vocabulary.js';
import { createMatcher } from '../taste/matcher.js';
import { BLANK_PROFILE, byAttribute } from '../taste/palate.js';
import { catalogOf, wineOf } from '../wine/test/catalogs.js';
import { chooseWines, stillHold, stylesFor } from './choose.js';
import { HOUSEHOLD_NAMES, MOODS, PAIRINGS } from './rules.js';

const GRAPES = ['Chardonnay', 'Riesling', 'Merlot', 'Syrah', 'Gamay', 'Albariño'];

const level = fc.integer({ min: 1, max: 5 });
const drawnWine = fc.record({
  varietal: fc.constantFrom(...GRAPES),
  style: fc.constantFrom(...WINE_STYLES),
  levels: fc.record(byAttribute(() => level)),
  // One untried wine, or five alike that are mostly rated, so that cautions are common.
  stars: fc.oneof(
    fc.constant([null]),
    fc.array(fc.constantFrom(null, null, 1, 1, 2, 3, 5), { minLength: 5, maxLength: 5 }),
  ),
});
const drawnAnswers = fc.record({
  purpose: fc.constantFrom(...Object.keys(PAIRINGS)),
  style: fc.constantFrom(null, ...WINE_STYLES),
  mood: fc.constantFrom(...MOODS),
});

function visitOf(drawn, avoidedVarietals) {
  const tasted = drawn.flatMap(({ varietal, style, levels, stars }, kind) =>
    stars.map((given, copy) => ({
      wine: wineOf(`${kind}-${copy}`, varietal, { style, ...levels }),
      stars: given,
    })),
  );
  const catalog = catalogOf(tasted.map(({ wine }) => wine));
  const rated = tasted.filter(({ stars }) => stars);
  const ratings = rated.map(({ wine, stars }) => ({ wineId: wine.id, stars }));
  const matcher = createMatcher(catalog, { profile: { ...BLANK_PROFILE, avoidedVarietals }, ratings });
  return { catalog, rated, person: { ratings, isRuledOut: matcher.warningOf } };
}

test('no pick is ruled out, breaks its pairing’s promise, or has a reason that the ratings deny', () => {
  const seen = new Set();
  const drawnWines = fc.array(drawnWine, { minLength: 2, maxLength: 20 });
  const property = fc.property(
    drawnWines,
    fc.subarray(GRAPES, { maxLength: 2 }),
    drawnAnswers,
    (drawn, avoided, answers) => {
      const { catalog, rated, person } = visitOf(drawn, avoided);
      const { picks } = chooseWines(catalog, answers, person);
      assert.ok(stillHold(catalog, picks, person));
      for (const { wine, mood, fitsMood } of picks) {
        seen.add(mood);
        const own = rated.find((rating) => rating.wine.id === wine.id)?.stars;
        const ofGrape = rated.filter((rating) => rating.wine.varietal === wine.varietal);
        const isNew = !ofGrape.length && !HOUSEHOLD_NAMES.includes(wine.varietal);
        assert.ok(!person.isRuledOut(wine) && !avoided.includes(wine.varietal) && !(own <= 2));

        const { promised } = PAIRINGS[answers.purpose].find(({ style }) => style === wine.style);
        for (const [attribute, [min, max]] of Object.entries(promised))
          assert.ok(wine[attribute] >= min && wine[attribute] <= max);

        if (answers.mood === 'adventurous') assert.equal(fitsMood, isNew);
        if (mood === 'loved') assert.ok(own >= 4);
        if (mood === 'likedGrape')
          assert.ok(ofGrape.some((rating) => rating.stars >= 4 && rating.wine.style === wine.style));
      }
    },
  );
  fc.assert(property, { seed: 6, numRuns: 600 });
  assert.equal(seen.size, 7, 'every reason was drawn');
});

test('spicy food gets a white only if it has the sweetness promised', () => {
  const dry = wineOf('dry', 'Sauvignon Blanc');
  const answers = { purpose: 'spicy', style: 'white', mood: 'familiar' };
  const { picks } = chooseWines(catalogOf([dry, wineOf('off-dry', 'Gewürztraminer')]), answers);
  assert.deepEqual(
    picks.map(({ wine }) => wine.id),
    ['off-dry'],
  );
  assert.deepEqual(stylesFor(catalogOf([dry]), 'spicy'), []);
});

test('an adventure in sparkling wine puts a lesser-known grape first, and owns up to the rest', () => {
  const catalog = catalogOf(
    ['Chardonnay', 'Pinot Noir', 'Gamay'].map((grape) => wineOf(grape, grape, { style: 'sparkling' })),
  );
  const answers = { purpose: 'celebration', style: 'sparkling', mood: 'adventurous' };
  const { picks } = chooseWines(catalog, answers, { scoreOf: ({ id }) => (id === 'Gamay' ? 2 : 6) });
  assert.deepEqual(
    picks.map(({ mood }) => mood),
    ['lesserKnown', 'householdGrape', 'householdGrape'],
  );
});

test('picks stop holding once one is no longer loved, or is ruled out', () => {
  const catalog = catalogOf([wineOf('syrah', 'Syrah')]);
  const having = (stars) => ({ ratings: [{ wineId: 'syrah', stars }], isRuledOut: () => false });
  const { picks } = chooseWines(catalog, { purpose: 'steak', style: 'red', mood: 'familiar' }, having(5));
  assert.equal(stillHold(catalog, picks, having(4)), true);
  assert.equal(stillHold(catalog, picks, having(3)), false);
  assert.equal(stillHold(catalog, picks, { ...having(5), isRuledOut: () => true }), false);
});
