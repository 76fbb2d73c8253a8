import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildCatalog } from '../catalog/catalog.js';
import { situation } from '../recommend/test/arbitraries.js';
import { plainForYou, plainScore } from '../recommend/test/plain.js';
import { createMatcher } from './matcher.js';
import { completeWine } from './varietals.js';

const RUNS = { seed: 4, numRuns: 300 };
const BOLD = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };

const wineOf = (id, varietal, style = 'red') => completeWine({ id, wineryId: 'estate', varietal, style });
const CABERNETS = ['a', 'b', 'c', 'd', 'e'].map((id) => wineOf(id, 'Cabernet'));
const RIESLING = wineOf('riesling', 'Riesling', 'white');
const ESTATE = { id: 'estate', type: 'winery' };
const CATALOG = buildCatalog({ providers: [ESTATE], wines: [...CABERNETS, RIESLING], offerings: [] });

const matcherFor = (starsById = {}, profile = BOLD) =>
  createMatcher(CATALOG, {
    profile,
    ratings: Object.entries(starsById).map(([wineId, stars]) => ({ wineId, stars })),
  });

const assertSameScore = (actual, expected) =>
  expected === null
    ? assert.equal(actual, null)
    : assert.ok(Math.abs(actual - expected) < 1e-9, `${actual} is not ${expected}`);

test('wines and wineries score as the plain formula does', () => {
  fc.assert(
    fc.property(situation, ({ catalog, taster }) => {
      const matcher = createMatcher(catalog, taster);
      const rated = taster.ratings.map(({ wineId, stars }) => ({
        wine: catalog.wineById.get(wineId),
        stars,
      }));
      for (const wine of catalog.wines)
        assertSameScore(matcher.wineScore(wine), plainScore(taster.profile, rated, wine));
      for (const { id, score } of plainForYou(catalog, taster).wineries)
        assertSameScore(matcher.wineryScore({ id }), score);
    }),
    RUNS,
  );
});

test('the varietal bonus runs 0.3, 0.6, 0.9, 1, and counts the wine’s own rating', () => {
  const liking = (count) => Object.fromEntries(CABERNETS.slice(0, count).map(({ id }) => [id, 4]));
  assert.deepEqual(
    [0, 1, 2, 3, 4, 5].map((count) => matcherFor(liking(count)).wineScore(CABERNETS[0])),
    [5.5, 5.8, 6.1, 6.4, 6.5, 6.5],
  );
});

test('one or two stars take a point off the wine alone, and three change nothing', () => {
  const { wineScore } = matcherFor({ a: 1, b: 2, c: 3 });
  assert.deepEqual(CABERNETS.map(wineScore), [4.5, 4.5, 5.5, 5.5, 5.5]);
});

test('nothing has a match for a profile with no answered attribute', () => {
  const matcher = matcherFor({ a: 5 }, { styles: ['red'] });
  assert.deepEqual(
    [matcher.personalized, matcher.wineMatch(RIESLING), matcher.wineryMatch(ESTATE)],
    [false, null, null],
  );
});

test('a reason names my own rating, else a liked varietal, else what fits or what does not', () => {
  const reasonOf = (wine, ...taster) => matcherFor(...taster).wineMatch(wine).reason;
  assert.deepEqual(reasonOf(CABERNETS[0], { a: 1 }), { key: 'match:reason.rated', values: { count: 1 } });
  assert.deepEqual(reasonOf(CABERNETS[0], { b: 5, c: 4 }), {
    key: 'match:reason.varietal',
    values: { count: 2, varietal: 'Cabernet Sauvignon' },
  });
  assert.deepEqual(reasonOf(CABERNETS[0]), {
    key: 'match:reason.style',
    values: { kind: 'red', first: 'body.high', second: 'tannin.high', context: 'two' },
  });
  assert.deepEqual(reasonOf(RIESLING), { key: 'match:reason.less.tannin', values: {} });
  assert.deepEqual(matcherFor().wineryMatch(ESTATE).reason, {
    key: 'match:reason.suited',
    values: { count: 5, total: 6 },
  });
});
