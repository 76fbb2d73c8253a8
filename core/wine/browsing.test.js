import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMatches } from '../taste/matches.js';
import { BLANK_PROFILE } from '../taste/palate.js';
import { catalogOf, wineOf } from './test/catalogs.js';
import { tastingsAt, inOrderOfMatch, tastingsPouring } from './tastings.js';
import { similarWines } from './similar.js';
import { vintagesOf } from './vintages.js';

const idsOf = (records) => records.map(({ id }) => id);

test('similar wines share the style, come one to a cellar, and tie by distance', () => {
  const providers = [38.4, 38.41, 38.6].map((lat, index) => ({
    id: `p${index}`,
    type: 'winery',
    lat,
    lng: -122.4,
  }));
  const at = (wineryId) => ({ wineryId, producer: wineryId });
  const wines = [
    wineOf('this', 'Cabernet Sauvignon', at('p0')),
    wineOf('older', 'Cabernet Sauvignon', { ...at('p0'), vintage: 2018 }),
    wineOf('far', 'Cabernet Sauvignon', at('p2')),
    wineOf('near', 'Cabernet Sauvignon', at('p1')),
    wineOf('near-second', 'Syrah', at('p1')),
    wineOf('cousin', 'Petit Verdot'),
    wineOf('light', 'Gamay'),
    wineOf('pink', 'Cabernet Sauvignon', { style: 'rosé' }),
  ];
  const catalog = catalogOf(wines, { providers });
  assert.deepEqual(idsOf(similarWines(catalog, wines[0])), ['near', 'far', 'cousin']);
  assert.deepEqual(idsOf(vintagesOf(catalog, wines[1])), ['this', 'older']);
});

test('a wine with no attributes is similar only to its own grape', () => {
  const wines = [
    wineOf('a', 'Foxglove', { style: 'red' }),
    wineOf('b', 'foxglove', { style: 'red' }),
    wineOf('c', 'Merlot'),
  ];
  assert.deepEqual(idsOf(similarWines(catalogOf(wines), wines[0])), ['b']);
});

test('the tasting that scores best leads, the cheaper on a tie, and none does if nothing suits', () => {
  const wines = Object.entries({ love: 5, like: 4, meh: 1 }).map(([id, oak]) =>
    wineOf(id, 'Merlot', { oak, body: oak }),
  );
  const offering = (id, price, ...wineIds) => ({ id, providerId: 'p', price, wineIds });
  const offerings = [
    offering('dear', 90, 'like', 'love'),
    offering('reserve', 80, 'love', 'like'),
    offering('walk', 10),
    offering('classic', 40, 'love', 'meh'),
  ];
  const catalog = catalogOf(wines, { offerings });
  const matchesOf = (levels) => createMatches(catalog, [{ profile: { ...BLANK_PROFILE, ...levels } }]);
  const listed = (levels) =>
    tastingsAt(catalog, { id: 'p' }, matchesOf(levels)).map(({ offering, best }) => [offering.id, best]);

  assert.deepEqual(listed({ oak: 5, body: 5, sweetness: 1 }), [
    ['reserve', true],
    ['walk', false],
    ['classic', false],
    ['dear', false],
  ]);
  for (const levels of [{ sweetness: 5 }, {}]) assert.ok(listed(levels).every(([, best]) => !best));
  assert.deepEqual(idsOf(tastingsPouring(catalog, wines[0])), ['classic', 'reserve', 'dear']);
  const matches = { love: null, like: { band: 'stretch', score: 5 }, meh: { band: 'fair', score: 4 } };
  assert.deepEqual(
    inOrderOfMatch(wines, ({ id }) => matches[id]).map(({ wine }) => wine.id),
    ['meh', 'like', 'love'],
  );
});
