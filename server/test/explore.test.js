import assert from 'node:assert/strict';
import { test } from 'node:test';
import { slotIdOf } from '#core/booking/schedule.js';
import { editCatalog, saveAppellations } from '../lib/catalog/write.js';
import { anOffering, aWine, aWinery } from './support/factories.js';
import { serverFor } from './support/server.js';

// The small valley's slots today, Friday 11 June: 10:00 and 14:00, and at Fog Hollow 11:00 and 16:00.
const TEN = '2027-06-11T17:00:00.000Z';
const TWO = '2027-06-11T21:00:00.000Z';

const storeSlot = ({ db }, offeringId, start, fields) =>
  db
    .insertInto('slots')
    .values({ id: slotIdOf(offeringId, start), offeringId, start, capacity: 4, ...fields })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute();

async function wineryIds({ guest }, query) {
  const { status, body } = await guest.get(`/wineries?${query}`);
  assert.equal(status, 200, query);
  return body.wineries.map(({ id }) => id).join();
}

test('GET /wineries gives every match, by name or from a position', async (t) => {
  const server = await serverFor(t);
  const cases = {
    '': 'fogline,larkspur,quail,bare',
    'priceTier=1&tastingType=seated': 'fogline',
    'priceTier=1,3&tastingType=standing,tour': 'larkspur,quail',
    'amenity=dog friendly,picnic area': 'fogline',
    'amenity=art': '',
    'q=calistoga': 'bare',
    'partySize=6': 'fogline,larkspur,quail',
    'partySize=7': '',
    'lat=38.58&lng=-122.58': 'bare,quail,larkspur,fogline',
    'lat=38.58&lng=-122.58&maxKm=15': 'bare,quail',
    'maxKm=5': 'larkspur',
    'q=pinot noir': 'fogline',
    'q=saint helena': 'quail',
    'q=larkspurbench': 'larkspur',
    'q=zinfandle': 'quail',
    'varietal=fume blanc,Zin': 'fogline,quail',
    'varietal=Nebbiolo': '',
    'style=rose': 'quail',
    'style=white,rosé&varietal=Pinot Noir': 'fogline',
    'maxPrice=3500': 'fogline,quail',
    'maxPrice=0': 'quail',
    'timeOfDay=evening': 'fogline',
    'timeOfDay=afternoon&date=2027-06-12': 'larkspur,quail',
  };
  for (const [query, ids] of Object.entries(cases)) assert.equal(await wineryIds(server, query), ids, query);

  assert.deepEqual((await server.guest.get('/wineries?q=quail')).body.wineries, [
    {
      id: 'quail',
      name: 'Quail Gate Winery',
      lat: 38.505,
      lng: -122.46,
      town: 'St. Helena',
      appellation: null,
      priceTier: 1,
      tastingTypes: ['standing'],
      amenities: ['dog friendly'],
    },
  ]);
});

test('bad input names its field', async (t) => {
  const { guest } = await serverFor(t);
  const cases = {
    '/wineries?priceTier=5': 'priceTier.0',
    '/wineries?amenity=moat': 'amenity.0',
    '/wineries?date=2027-02-30': 'date',
    '/wineries?style=orange': 'style.0',
    '/wineries?maxPrice=-1': 'maxPrice',
    '/wineries?timeOfDay=dusk': 'timeOfDay.0',
    '/wineries?partySize=0': 'partySize',
    '/wineries?lat=38': 'lng',
    '/wineries?lat=91&lng=0': 'lat',
    [`/wineries?q=${'a'.repeat(101)}`]: 'q',
    '/slots': 'offeringId',
    '/slots?sameDay&lng=-122': 'lat',
    '/availability?date=soon': 'date',
  };
  for (const [path, field] of Object.entries(cases)) {
    const { status, body } = await guest.get(path);
    assert.deepEqual([status, body.error.field], [400, field], path);
  }
  assert.equal((await guest.get('/slots?offeringId=nothing')).status, 404);
  assert.equal((await guest.get('/availability/nothing')).status, 404);
});

test('on a day, one and the same offering must have the type and room for the party', async (t) => {
  const server = await serverFor(t);
  const seatedFor = (size) =>
    wineryIds(server, `date=2027-06-11&priceTier=3&tastingType=seated&partySize=${size}`);
  assert.equal(await seatedFor(4), 'larkspur');
  assert.equal(await seatedFor(5), '', 'only the tour has room for five');

  await storeSlot(server, 'larkspur-tasting', TEN, { booked: 2 });
  await storeSlot(server, 'larkspur-tasting', TWO, { booked: 3 });
  assert.deepEqual([await seatedFor(2), await seatedFor(3)], ['larkspur', '']);
  await storeSlot(server, 'larkspur-tasting', TEN, { closed: 1 });
  assert.deepEqual([await seatedFor(1), await seatedFor(2)], ['larkspur', '']);
  await storeSlot(server, 'larkspur-tasting', TWO, { booked: 0 });
  assert.equal(await seatedFor(4), 'larkspur');

  for (const day of ['date=2027-06-10', 'date=2031-01-01', 'sameDay&date=2027-06-12'])
    assert.equal(await wineryIds(server, day), '');
});

test('one and the same tasting must meet the filters on type, price and what is poured', async (t) => {
  const server = await serverFor(t);
  await server.addToCatalog({
    providers: [
      aWinery({ id: 'porch', tastingTypes: [] }),
      aWinery({ id: 'walk-in', tastingTypes: ['tour'] }),
    ],
    wines: ['porch', 'walk-in'].map((wineryId) => aWine({ wineryId, varietal: 'Barbera' })),
    offerings: [anOffering({ providerId: 'porch', price: 24000, priceUnit: 'party' })],
  });
  const cases = {
    'varietal=Merlot&maxPrice=8500': 'larkspur',
    'varietal=Merlot&tastingType=tour': '',
    'tastingType=tour&maxPrice=8500': '',
    // The porch lists no type and its tasting no wines; the other winery has nothing to book.
    'varietal=Barbera': 'porch,walk-in',
    'varietal=Barbera&tastingType=seated': 'porch',
    'varietal=Barbera&tastingType=tour': 'walk-in',
    'q=porch&tastingType=seated': 'porch',
    'varietal=Barbera&maxPrice=6000&partySize=4': 'porch',
    'varietal=Barbera&maxPrice=6000&partySize=3': '',
  };
  for (const [query, ids] of Object.entries(cases)) assert.equal(await wineryIds(server, query), ids, query);

  const [listed] = (await server.guest.get('/wineries?q=porch')).body.wineries;
  const { winery } = (await server.guest.get('/wineries/porch')).body;
  assert.deepEqual([listed.tastingTypes, winery.tastingTypes], [['seated'], ['seated']]);
});

test("same-day runs from exactly an hour ahead to the end of the valley's day", async (t) => {
  const server = await serverFor(t);
  server.clock.set('2027-06-11T22:00:00.000Z');
  assert.equal(await wineryIds(server, 'sameDay'), 'fogline');
  server.clock.advance(1);
  assert.equal(await wineryIds(server, 'sameDay'), '');

  // At 17:30 in the valley it is already the next day in UTC.
  server.clock.set('2027-06-12T00:30:00.000Z');
  await server.addToCatalog({
    offerings: [anOffering({ id: 'late', providerId: 'quail', times: ['19:00'] })],
  });
  const { slots } = (await server.guest.get('/slots?sameDay')).body;
  assert.deepEqual(slots, [
    {
      id: 'late~20270612T0200',
      offeringId: 'late',
      start: '2027-06-12T02:00:00.000Z',
      capacity: 8,
      booked: 0,
    },
  ]);
});

test('same-day slots are the free ones within 25 km, nearest first, or all from the center', async (t) => {
  const server = await serverFor(t);
  const offeringsNear = async (query) =>
    [
      ...new Set(
        (await server.guest.get(`/slots?sameDay=true${query}`)).body.slots.map(
          ({ offeringId }) => offeringId,
        ),
      ),
    ].join();
  for (const start of [TEN, TWO]) await storeSlot(server, 'larkspur-tasting', start, { booked: 4 });
  await server.addToCatalog({
    providers: [aWinery({ id: 'remote', lat: 38.8 })],
    offerings: [anOffering({ id: 'far', providerId: 'remote' })],
  });

  assert.equal(await offeringsNear('&lat=38.52&lng=-122.47'), 'quail-bar,larkspur-cave');
  assert.equal(await offeringsNear('&lat=40.7&lng=-74'), '');
  assert.equal(await offeringsNear(''), 'larkspur-cave,quail-bar,fogline-tasting,far');
});

test("an offering's slots come earliest first for 14 days, full ones included", async (t) => {
  const server = await serverFor(t);
  await storeSlot(server, 'larkspur-tasting', TEN, { booked: 4 });
  const slotsOf = async (query) =>
    (await server.guest.get(`/slots?offeringId=larkspur-tasting${query}`)).body.slots;
  const slots = await slotsOf('');
  assert.deepEqual([slots.length, slots[0].booked, slots.at(-1).start], [28, 4, '2027-06-24T21:00:00.000Z']);
  assert.deepEqual(await slotsOf('&date=2027-06-11'), slots.slice(0, 2));
});

test('availability follows the stored slots, whatever characters an id holds', async (t) => {
  const id = 'a=1,2,0;~b\n';
  const server = await serverFor(t, {
    catalog: {
      providers: [aWinery({ id: 'odd' })],
      offerings: [anOffering({ id, providerId: 'odd', capacity: 4 })],
    },
  });
  const rooms = async (path) =>
    (await server.guest.get(path)).body.openings.map(({ start, room }) => [start, room]);
  assert.deepEqual(await rooms('/availability?sameDay'), [
    [TEN, 4],
    [TWO, 4],
  ]);

  await storeSlot(server, id, TEN, { booked: 3 });
  await storeSlot(server, id, TWO, { booked: 1 });
  const today = [
    [TEN, 1],
    [TWO, 3],
  ];
  assert.deepEqual(await rooms('/availability?sameDay'), today);
  const coming = await rooms('/availability/odd');
  assert.deepEqual([coming.length, coming.slice(0, 3)], [28, [...today, ['2027-06-12T17:00:00.000Z', 4]]]);
  assert.deepEqual((await rooms('/availability/odd?date=2027-08-01'))[0], ['2027-08-01T17:00:00.000Z', 4]);
});

test('outlines are simplified, revalidated by ETag, and renewed by an import', async (t) => {
  const server = await serverFor(t);
  assert.deepEqual((await server.guest.get('/appellations')).body, { appellations: [] });

  const ring = Array.from({ length: 3001 }, (_, index) => ((index % 3000) / 3000) * 2 * Math.PI).map(
    (turn) => [-122.42 + 0.03 * Math.cos(turn), 38.459 + 0.03 * Math.sin(turn)],
  );
  await editCatalog(server.db, (tx) =>
    saveAppellations(tx, [{ name: 'The Bench', geometry: { type: 'MultiPolygon', coordinates: [[ring]] } }]),
  );
  await server.context.catalog.refresh();

  const { body, headers } = await server.guest.get('/appellations');
  const [
    {
      name,
      rings,
      nameSpots: [[lng, lat]],
    },
  ] = body.appellations;
  assert.equal(name, 'The Bench');
  assert.ok(rings[0].length > 8 && rings[0].length < 60);
  assert.ok(Math.hypot(lng + 122.42, lat - 38.459) < 0.005);
  assert.equal(
    (await server.guest.get('/appellations', undefined, { 'if-none-match': headers.get('etag') })).status,
    304,
  );
  assert.equal(await wineryIds(server, 'appellation=The Bench'), 'larkspur');
});
