import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildCatalog } from '../catalog/catalog.js';
import { createMatcher } from '../taste/matcher.js';
import { pool, smoothingAmong } from './figures.js';
import { forYou } from './forYou.js';
import { situation } from './test/arbitraries.js';
import { plainForYou } from './test/plain.js';

const RUNS = { seed: 4, numRuns: 400 };
const BOLD = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4 };

const idsOf = (records) => records.map(({ id }) => id);
const rowsOf = ({ wines, wineries }) => ({ wines: idsOf(wines), wineries: idsOf(wineries) });

function smoothedBy(tallies) {
  const smoothed = smoothingAmong(tallies);
  return (wines) => smoothed(pool(wines.map(({ id }) => tallies.get(id))));
}

function catalogOf(wines, wineryIds = []) {
  return buildCatalog({
    providers: wineryIds.map((id) => ({ id, type: 'winery' })),
    wines: wines.map((wine) => ({
      ...BOLD,
      producer: wine.id,
      name: wine.id,
      varietal: 'Merlot',
      style: 'red',
      ...wine,
    })),
    offerings: [],
  });
}

const rank = (catalog, taster, more) =>
  rowsOf(forYou(catalog, { matcher: createMatcher(catalog, taster), ...more }));

test('wines and wineries are ranked as the rules, written out directly, rank them', () => {
  fc.assert(
    fc.property(situation, ({ catalog, taster, tallies, strengths }) => {
      const tieBreaks = { affinityOf: ({ id }) => strengths.get(id) ?? 0, smoothedOf: smoothedBy(tallies) };
      assert.deepEqual(
        rank(catalog, taster, { tallies, affinity: strengths }),
        rowsOf(plainForYou(catalog, taster, tieBreaks)),
      );
    }),
    RUNS,
  );
});

test('a producer has two cards, and more only when the row would be short', () => {
  const alder = ['a1', 'a2', 'a3', 'a4'].map((id) => ({ id, producer: 'Alder' }));
  const others = Array.from({ length: 8 }, (_, index) => ({ id: `b${index}`, body: 4 }));
  const taster = { profile: { ...BOLD, styles: [] } };
  assert.deepEqual(rank(catalogOf([...alder, ...others]), taster).wines, ['a1', 'a2', ...idsOf(others)]);
  assert.deepEqual(rank(catalogOf([...alder, ...others.slice(1)]), taster).wines.slice(0, 4), [
    'a1',
    'a2',
    'a3',
    'b1',
  ]);
});

test('the vintages of one wine share a card, however its name was typed', () => {
  const catalog = catalogOf([
    { id: 'older', producer: 'Côte Haute', name: 'Réserve', vintage: 2019, oak: 3 },
    { id: 'younger', producer: 'COTE HAUTE', name: 'reserve', vintage: 2021 },
  ]);
  assert.deepEqual(rank(catalog, { profile: { ...BOLD, styles: [] } }).wines, ['younger']);
});

test('an empty profile gets the highest-rated, where a few raves do not beat many good ratings', () => {
  const catalog = catalogOf(
    [
      { id: 'panned', wineryId: 'low' },
      { id: 'proven', wineryId: 'high' },
      { id: 'raved' },
      { id: 'unknown' },
      { id: 'white', wineryId: 'low', style: 'white' },
    ],
    ['empty', 'high', 'low'],
  );
  const tallies = new Map(
    Object.entries({ panned: [60, 150], proven: [60, 270], raved: [3, 15], white: [20, 60] }),
  );

  assert.deepEqual(rank(catalog, { profile: null }, { tallies }), {
    wines: ['proven', 'raved', 'unknown', 'white', 'panned'],
    wineries: ['high', 'low', 'empty'],
  });
  const ratings = [{ wineId: 'proven', stars: 1 }];
  assert.deepEqual(rank(catalog, { profile: { styles: ['white'] }, ratings }, { tallies }), {
    wines: ['white', 'raved', 'unknown', 'panned'],
    wineries: ['low', 'high', 'empty'],
  });
});
