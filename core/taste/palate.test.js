import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bestFit, bestVarietals, BLANK_PROFILE, facetsOf, meanLevels, scoredBy } from './palate.js';
import { completeWine, findVarietal } from './varietals.js';

const WINES = ['Cabernet Sauvignon', 'Merlot', 'Sauvignon Blanc', 'Chardonnay'].map((varietal) =>
  completeWine({ varietal, style: findVarietal(varietal).style }),
);
const [CABERNET, , SAUVIGNON] = WINES;

const bestTwo = (profile) =>
  bestVarietals(profile, WINES)
    .slice(0, 2)
    .map(({ wine }) => wine.varietal);

test('one set of sliders serves a lover of Cabernet and Sauvignon Blanc a Merlot; two serve both', () => {
  const between = { sweetness: 1, body: 4, acidity: 4, tannin: 3, oak: 3, styles: ['red', 'white'] };
  assert.equal(bestFit(between, WINES).wine.varietal, 'Merlot');
  const byStyle = { red: meanLevels([CABERNET]), white: meanLevels([SAUVIGNON]) };
  assert.deepEqual(bestTwo({ ...between, byStyle }), ['Cabernet Sauvignon', 'Sauvignon Blanc']);
});

test('one answer is enough for a best match, and none is not', () => {
  assert.deepEqual(bestFit({ ...BLANK_PROFILE, acidity: 5 }, WINES), {
    wine: SAUVIGNON,
    match: { score: 5, band: 'top' },
  });
  assert.equal(bestFit(BLANK_PROFILE, WINES), null);
});

test('a style with its own sliders is told apart from the usual answers, and judged by its own wines', () => {
  const profile = { ...BLANK_PROFILE, body: 5, oak: 4, byStyle: { white: { body: 2 }, dessert: { oak: 1 } } };
  const told = (styles) =>
    facetsOf({ ...profile, styles }).map((facet) => `${facet.styles} ${facet.body}/${facet.oak}`);
  assert.deepEqual(told(['red', 'white']), ['red 5/4', 'white 2/4', 'dessert 5/1']);
  assert.deepEqual(told(['dessert']), ['dessert 5/1', 'white 2/4']);
  assert.deepEqual(told([]), [' 5/4', 'white 2/4', 'dessert 5/1']);
  assert.deepEqual(scoredBy(profile, null, WINES), WINES.slice(0, 2));
  assert.deepEqual(scoredBy(profile, 'white', WINES), WINES.slice(2));
});
