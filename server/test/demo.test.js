import assert from 'node:assert/strict';
import { test } from 'node:test';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { scheduledSlots } from '#core/booking/schedule.js';
import { buildCatalog } from '#core/catalog/catalog.js';
import { ATTRIBUTES, PROVIDER_TYPES } from '#core/catalog/vocabulary.js';
import { groupBy } from '#core/collections.js';
import { offeringEdit, offeringFault, providerEdit, wineEdit } from '#core/schemas/catalog.js';
import { BANDS } from '#core/taste/bands.js';
import { createMatcher } from '#core/taste/matcher.js';
import { WATERS } from '#core/valley/terrain.js';
import { datesFrom, DAY, HOUR, MINUTE } from '#core/valley/time.js';
import { generateValley } from '../demo/generate.js';
import { seedDemo } from '../demo/seed.js';
import { findUserByEmail } from '../lib/accounts/users.js';
import { readAppellations } from '../lib/catalog/appellations.js';
import { editCatalog, saveAppellations } from '../lib/catalog/write.js';
import { serverFor, TEST_NOW } from './support/server.js';

const valley = generateValley();
const catalog = buildCatalog(valley);
const distinct = (items, keyOf) => new Set(items.map(keyOf)).size;

test('a seed always gives the same valley, and another seed gives another', () => {
  assert.deepEqual(generateValley(), valley);
  assert.notDeepEqual(generateValley({ seed: 'other' }).providers, valley.providers);
});

test('wineries are many and distinctly named, at any scale', () => {
  assert.ok(catalog.wineries.length > 400 && valley.wines.length > 2300);
  for (const { providers } of [valley, generateValley({ scale: 10 })])
    assert.equal(
      distinct(providers, ({ name }) => name),
      providers.length,
    );
});

test('every record is one that the console would accept', () => {
  for (const provider of valley.providers) providerEdit.parse(provider);
  for (const wine of valley.wines) wineEdit.parse(wine);
  for (const offering of valley.offerings) {
    assert.equal(
      offeringFault(offeringEdit.parse(offering), catalog.providerById.get(offering.providerId)),
      undefined,
    );
    for (const id of offering.wineIds ?? [])
      assert.equal(catalog.wineById.get(id).wineryId, offering.providerId);
  }
  assert.equal(
    distinct(valley.providers, ({ type }) => type),
    PROVIDER_TYPES.length,
  );
  assert.doesNotMatch(JSON.stringify(valley), /undefined|NaN/);
});

test('some tasting rooms share a spot, and nothing stands in a lake', () => {
  assert.ok(
    [...groupBy(catalog.wineries, ({ lat, lng }) => `${lat},${lng}`).values()].some(
      ({ length }) => length >= 3,
    ),
  );
  for (const { outline } of WATERS) {
    const lake = {
      type: 'Polygon',
      coordinates: [[...outline, outline[0]].map(({ lat, lng }) => [lng, lat])],
    };
    assert.deepEqual(
      valley.providers.filter(({ lat, lng }) => booleanPointInPolygon([lng, lat], lake)),
      [],
    );
  }
});

test('very different palates each find wines and wineries of all four bands', () => {
  const palates = {
    red: [1, 5, 3, 5, 4],
    white: [1, 2, 5, 1, 1],
    sparkling: [2, 2, 5, 1, 1],
    dessert: [5, 3, 3, 1, 1],
  };
  for (const [style, levels] of [...Object.entries(palates), ['red', [1, 2, 4, 2, 2]]]) {
    const profile = {
      ...Object.fromEntries(ATTRIBUTES.map((name, index) => [name, levels[index]])),
      styles: [style],
    };
    const { wineMatch, wineryMatch } = createMatcher(catalog, { profile });
    assert.equal(
      distinct(catalog.wines, (wine) => wineMatch(wine).band),
      BANDS.length,
      `wines for ${levels}`,
    );
    assert.equal(
      distinct(catalog.wineries, (winery) => wineryMatch(winery).band),
      BANDS.length,
      `wineries for ${levels}`,
    );
  }
});

test('at any hour, some instantly bookable balloon flight is open for check-in', () => {
  const windows = valley.offerings
    .filter(({ balloon, instantBook = true }) => balloon && instantBook)
    .flatMap((flight) =>
      datesFrom('2027-06-11', 9)
        .flatMap((date) => scheduledSlots(flight, date))
        .map(({ start }) => [
          Date.parse(start) - DAY,
          Date.parse(start) - flight.balloon.meetMinutesBefore * MINUTE,
        ]),
    );
  for (let hour = 0; hour < 7 * 24; hour += 1) {
    const now = Date.parse(TEST_NOW) + hour * HOUR;
    assert.ok(
      windows.some(([opens, closes]) => opens <= now && now + HOUR < closes),
      `hour ${hour}`,
    );
  }
});

test('two servers starting at once seed one fictional valley, which packs under 900 KB', async (t) => {
  const server = await serverFor(t, { seed: (start) => Promise.all([seedDemo(start), seedDemo(start)]) });
  const { body } = await server.guest.get('/catalog');
  assert.equal(body.fictional, true);
  assert.equal(body.providers.count, valley.providers.length);
  assert.ok(Buffer.byteLength(JSON.stringify(body)) < 900_000);
  assert.ok(
    server.context.catalog.current.providers.every(
      ({ revision, appellation }) => revision === 1 && appellation,
    ),
  );
});

test('a catalog with a winery is left alone, and the staff accounts are still announced', async (t) => {
  const { context, db } = await serverFor(t);
  const { providers } = context.catalog.current;
  const announced = [];
  await seedDemo({ ...context, announce: (line) => announced.push(line) });
  await context.catalog.refresh();

  assert.deepEqual(context.catalog.current.providers, providers);
  assert.equal(context.catalog.current.fictional, false);
  for (const role of ['concierge', 'editor']) {
    assert.equal((await findUserByEmail(db, `${role}@example.com`)).role, role);
    assert.ok(announced.some((line) => line.endsWith(`${role}@example.com`)));
  }
});

test('imported appellations are kept in place of the sketches', async (t) => {
  const imported = [{ ...valley.appellations[0], name: 'Imported' }];
  const { db } = await serverFor(t, {
    async seed(start) {
      await editCatalog(start.db, (tx) => saveAppellations(tx, imported));
      await seedDemo(start);
    },
  });
  assert.deepEqual(await readAppellations(db), imported);
});
