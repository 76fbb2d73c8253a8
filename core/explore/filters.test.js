import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildCatalog } from '../catalog/catalog.js';
import { AMENITIES, PRICE_TIERS, TASTING_TYPES } from '../catalog/vocabulary.js';
import { VALLEY_CENTER } from '../valley/distance.js';
import { activeFilters, bestFilterToDrop, filterWineries } from './filters.js';
import { NO_FILTERS, readFilters, readView, writeParams } from './link.js';
import { openingsOf } from './openings.js';
import { sortWineries } from './order.js';

const winery = (id, name, fields) => ({
  id,
  name,
  type: 'winery',
  ...VALLEY_CENTER,
  priceTier: null,
  amenities: [],
  tastingTypes: [],
  ...fields,
});

const WINERIES = [
  winery('a', 'Stag’s Hollow', {
    town: 'St. Helena',
    lat: 38.5,
    priceTier: 1,
    amenities: ['cave', 'views'],
    tastingTypes: ['seated'],
  }),
  winery('b', 'Château Écru', {
    town: 'Napa',
    lat: 38.3,
    priceTier: 3,
    amenities: ['cave'],
    tastingTypes: ['tour'],
    appellation: 'Coombsville',
  }),
  winery('c', 'Bare Acre', { lat: 38.45 }),
];
const catalogOf = (providers) => buildCatalog({ providers, wines: [], offerings: [] });
const FACTS = {
  catalog: catalogOf(WINERIES),
  origin: VALLEY_CENTER,
  savedIds: ['c'],
  bandFor: ({ id }) => ({ a: 'good', b: 'top' })[id] ?? null,
  scoreFor: ({ id }) => ({ a: 0, b: 5 })[id] ?? null,
};

const idsOf = (wineries) => wineries.map(({ id }) => id).join('');

test('each price tier, tasting type and amenity finds only the winery that has it', () => {
  const cases = [
    ...PRICE_TIERS.map((tier) => [{ priceTier: [tier] }, { priceTier: tier }]),
    ...TASTING_TYPES.map((type) => [{ tastingType: [type] }, { tastingTypes: [type] }]),
    ...AMENITIES.map((amenity) => [{ amenity: [amenity] }, { amenities: [amenity] }]),
  ];
  const wineries = cases.map(([, fields], index) => winery(String(index), 'Any', fields));
  cases.forEach(([filters], index) =>
    assert.deepEqual(filterWineries(wineries, filters, FACTS), [wineries[index]]),
  );
});

test('amenities must all match, tiers and types any, and an unknown value matches nothing', () => {
  const cases = [
    [NO_FILTERS, 'abc'],
    [{ amenity: ['cave'] }, 'ab'],
    [{ amenity: ['cave', 'views'] }, 'a'],
    [{ priceTier: [1, 2, 3, 4] }, 'ab'],
    [{ tastingType: ['seated', 'tour'] }, 'ab'],
    [{ priceTier: [1], tastingType: ['tour'] }, ''],
    [{ appellation: ['Coombsville'] }, 'b'],
    [{ band: 'top' }, 'b'],
    [{ band: 'stretch' }, 'ab'],
    [{ saved: true }, 'c'],
    [{ maxKm: 7 }, 'ac'],
    [{ q: 'stags' }, 'a'],
    [{ q: 'ECRU chat' }, 'b'],
    [{ q: 'st hel' }, 'a'],
    [{ q: 'cre' }, ''],
    [{ q: '  ' }, 'abc'],
  ];
  for (const [filters, ids] of cases)
    assert.equal(idsOf(filterWineries(WINERIES, filters, FACTS)), ids, JSON.stringify(filters));
});

test('an unknown score or price sorts last, even after a score of zero', () => {
  const orders = ['match', 'distance', 'price', 'name'].map((sort) =>
    idsOf(sortWineries(WINERIES, sort, FACTS)),
  );
  assert.deepEqual(orders, ['bac', 'cab', 'abc', 'cba']);
});

test('with no results, the filter to drop is the one that brings most back', () => {
  const drop = (filters) => bestFilterToDrop(WINERIES, filters, FACTS);
  assert.deepEqual(drop({ amenity: ['cave', 'art'] }), {
    dropped: [{ name: 'amenity', value: 'art' }],
    filters: { amenity: ['cave'] },
    count: 2,
  });
  assert.deepEqual(drop({ priceTier: [2, 4], amenity: ['views'] }).filters, {
    priceTier: [],
    amenity: ['views'],
  });
  assert.equal(drop({ priceTier: [2], amenity: ['art'] }), null);
});

test('openings give the first time for a party of any size, as the slots themselves do', () => {
  const catalog = buildCatalog({ providers: [], wines: [], offerings: [{ id: 'tasting', maxParty: 6 }] });
  fc.assert(
    fc.property(fc.array(fc.nat(10)), fc.integer({ min: 1, max: 8 }), (bookings, party) => {
      const slots = bookings.map((booked, start) => ({ offeringId: 'tasting', start, capacity: 10, booked }));
      assert.equal(
        openingsOf(slots, catalog).find(({ room }) => room >= party)?.start,
        slots.find(({ booked }) => party <= 6 && booked + party <= 10)?.start,
      );
    }),
    { seed: 5 },
  );
});

test('a link gives back what was written to it, and a broken part spoils nothing else', () => {
  const filters = {
    ...NO_FILTERS,
    q: 'oak, hill',
    date: '2027-06-12',
    partySize: 4,
    priceTier: [1, 3],
    amenity: ['dog friendly'],
    appellation: ['Carneros, Napa', 'Oakville'],
    band: 'good',
    saved: true,
  };
  assert.deepEqual(readFilters(writeParams(filters)), filters);
  const at = { lat: 38.44, lng: -122.4, zoom: 12.5 };
  assert.deepEqual(readView(writeParams({ at })).at, at);

  const broken = readFilters({ priceTier: '9', date: 'soon', saved: 'true' });
  assert.deepEqual(activeFilters(broken), [{ name: 'saved', value: true }]);
  assert.equal(readView({ at: '91,0,12' }).at, undefined);
  assert.equal(readView({ at: '38,-122,99' }).at.zoom, 17);
  assert.deepEqual(Object.values(writeParams({ priceTier: [], sameDay: false, q: '' })), [
    undefined,
    undefined,
    undefined,
  ]);
});
