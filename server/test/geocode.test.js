import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { distanceKm } from '#core/valley/distance.js';
import { parseAddress } from '../lib/geocode/address.js';
import { saveAddressPoints } from '../lib/geocode/addressPoints.js';
import { STRETCHES } from '../lib/geocode/gazetteer.js';
import { locate } from '../lib/geocode/locate.js';
import { project } from '../lib/geocode/stretch.js';
import { aWinery } from './support/factories.js';
import { startTestServer } from './support/server.js';

let server;
let editor;
before(async () => {
  server = await startTestServer({ catalog: { providers: [], wines: [], offerings: [] } });
  editor = await server.signIn({ role: 'editor' });
});
after(() => server.stop());

const find = async (address) =>
  (await editor.get(`/geocode?${new URLSearchParams({ address })}`)).body.candidates;
const labels = async (address) => (await find(address)).map(({ label }) => label);
const pin = (id, addressLine, lat, lng) =>
  server.addToCatalog({ providers: [aWinery({ id, addressLine, lat, lng })], wines: [], offerings: [] });

test('every spelling of the highway gives the same place', async () => {
  const expected = await find('1000 St. Helena Hwy S');
  assert.equal(expected[0].label, '1000 St. Helena Highway South, St. Helena');
  assert.ok(distanceKm(expected[0], { lat: 38.4852, lng: -122.447 }) < 0.3);
  for (const spelling of [
    '1000 Saint Helena Highway',
    '1000 Hwy 29',
    '1000 CA-29',
    '1000 State Route 29, St Helena',
    '1000 S ST HELENA HWY STE 4',
    '1000B South St. Helena Highway, Unit 2, Saint Helena, CA 94574-1234, USA',
    'The Old Barn, 1000 St Helena Hwy St Helena California',
  ])
    assert.deepEqual(await find(spelling), expected, spelling);
});

test('a number that two towns share gives both, and a town, ZIP code or side settles it', async () => {
  assert.deepEqual((await labels('1100 Main St')).sort(), [
    '1100 Main Street, Napa',
    '1100 Main Street, St. Helena',
  ]);
  assert.deepEqual(await labels('1100 Main St, Napa'), ['1100 Main Street, Napa']);
  assert.deepEqual(await labels('1100 Main St 94574'), ['1100 Main Street, St. Helena']);
  assert.equal((await labels('3290 Silverado Trl N'))[0], '3290 Silverado Trail North, St. Helena');
  assert.equal((await labels('3400 Highway 128'))[0], '3400 Highway 128, Calistoga');
});

test('an unknown address is never placed at a guess', async () => {
  for (const address of [
    '12 Nowhere Lane',
    '1100 Main St, Sonoma, CA',
    '1100 Main St, CA 95476',
    '99999 Silverado Trail',
    'Silverado Trail',
    'PO Box 216, Rutherford',
    '1100 constructor',
    '1100 ,',
  ])
    assert.deepEqual(await find(address), [], address);
});

test('a confirmed pin answers for its own address and moves its neighbors', async () => {
  const [before] = await find('2600 Soda Canyon Rd');
  const confirmed = { lat: 38.412, lng: -122.292 };
  await pin('soda', '2598 Soda Canyon Road', confirmed.lat, confirmed.lng);

  assert.deepEqual(await find('2598 SODA CYN RD'), [
    { label: '2598 Soda Canyon Road, Napa', ...confirmed, precision: 'exact' },
  ]);
  const [after] = await find('2600 Soda Canyon Rd');
  assert.equal(after.precision, 'estimated');
  assert.ok(distanceKm(after, confirmed) < distanceKm(before, confirmed));
});

test('two pins teach a road that the gazetteer lacks, but invented ones teach nothing', async () => {
  await pin('demo-1', '100 Quarry Lane', 38.4, -122.3);
  assert.deepEqual(await find('100 Quarry Lane'), []);

  await pin('first', '100 Quarry Lane', 38.4, -122.3);
  await pin('second', '200 Quarry Ln.', 38.404, -122.3);
  const [between] = await find('125 Quarry Lane');
  assert.deepEqual([between.lat, between.lng], [38.401, -122.3]);
  assert.deepEqual(await find('900 Quarry Lane'), []);
});

test('loaded address points are found, may repeat, and yield to a confirmed pin', async () => {
  const point = { number: 40, street: 'WEST LANE', town: 'ANGWIN', lat: 38.56, lng: -122.46 };
  assert.equal(await saveAddressPoints(server.db, [point, point]), 1);
  await saveAddressPoints(server.db, [{ ...point, lat: 38.561 }]);
  assert.deepEqual(
    (await find('40 West Ln, Angwin')).map(({ lat }) => lat),
    [38.561],
  );
  assert.deepEqual(await find('40 West Ln, Napa'), []);

  await pin('west', '40 West Lane', 38.562, -122.46);
  assert.deepEqual(
    (await find('40 West Ln')).map(({ lat }) => lat),
    [38.562],
  );
});

test('only an editor may geocode, and an address is required', async () => {
  assert.equal((await server.guest.get('/geocode?address=1')).status, 401);
  assert.equal((await (await server.signIn({ role: 'concierge' })).get('/geocode?address=1')).status, 403);
  assert.equal((await editor.get('/geocode?address=')).body.error.code, 'invalid_input');
});

test('the gazetteer holds at most 150 anchors, in order along their roads', () => {
  assert.ok(STRETCHES.flatMap(({ marks }) => marks).length <= 150);
  for (const { name, marks } of STRETCHES) {
    const directions = marks.slice(1).map((mark, index) => Math.sign(mark.km - marks[index].km));
    assert.ok(
      directions.every((direction) => direction && direction === directions[0]),
      name,
    );
  }
});

test('every number between a stretch’s anchors is placed beside its road', () => {
  const onStretch = (stretch, share) => {
    const [first, last] = [stretch.marks[0].number, stretch.marks.at(-1).number];
    const address = parseAddress(
      `${Math.round(first + ((last - first) * share) / 100)} ${stretch.name}, ${stretch.towns[0]}`,
    );
    return locate(address, []).some((candidate) => Math.abs(project(stretch, candidate).asideKm) < 0.7);
  };
  fc.assert(fc.property(fc.constantFrom(...STRETCHES), fc.nat(100), onStretch), { seed: 1, numRuns: 500 });
});
