// What each kind of import does to the catalog.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { slotIdOf } from '#core/booking/schedule.js';
import { EVERY_DAY } from '#core/catalog/vocabulary.js';
import { EMPTY, featureFile, importerFor, lines } from './support/imports.js';

const square = (west, south, size) => [
  [
    [west, south],
    [west + size, south],
    [west + size, south + size],
    [west, south + size],
    [west, south],
  ],
];

test('importing twice adds nothing and leaves the catalog version alone', async (t) => {
  const { load, rowsOf } = await importerFor(t, EMPTY);
  const files = {
    wineries: lines('name,town,lat,lng', 'ALDER CELLARS,,38.5,-122.47', 'Birch,SAINT HELENA,,'),
    wines: lines(
      'winery,producer,name,vintage,varietal,style',
      'alder cellars,Alder,Estate,2020,Zin,Red',
      ',Alder,Estate,NV,Zin,ROSE',
    ),
    offerings: lines(
      'provider,title,price,times,capacity',
      'Alder Cellars,Bar,$45,10:00;14:30,8',
      'Birch,Bar,0,11am,4',
    ),
    appellations: featureFile(
      [{ name: 'Wide' }, 'Polygon', square(-123, 38, 1)],
      [{ name: 'Narrow' }, 'MultiPolygon', [square(-122.5, 38.4, 0.2)]],
    ),
    addresses: lines(
      'LON,LAT,NUMBER,STREET,UNIT,CITY',
      '-122.4,38.4,12,OAK LN,A,NAPA',
      '-122.4001,38.4,12,Oak Lane,B,Napa',
      '-122.41,38.4,14-C,OAK LN,,',
    ),
  };
  for (const [kind, file] of Object.entries(files)) assert.equal((await load(kind, file)).added, 2, kind);
  const version = await rowsOf('catalogVersion');
  for (const [kind, file] of Object.entries(files)) assert.equal((await load(kind, file)).unchanged, 2, kind);
  assert.deepEqual(await rowsOf('catalogVersion'), version);

  const { catalog } = await load('wineries', 'name');
  assert.deepEqual(
    catalog.wineries.map(({ name, town, appellation }) => [name, town, appellation]),
    [['Alder Cellars', 'St. Helena', 'Narrow']],
  );
  assert.equal((await rowsOf('addressPoints')).length, 2);
});

test('an update keeps what the file has no column for, and never takes away a pin', async (t) => {
  const { load } = await importerFor(t);
  const { updated, catalog } = await load(
    'wineries',
    lines('name,lat,lng,priceTier,amenities', 'LARKSPUR BENCH CELLARS,,,$$$$,'),
  );
  const { name, lat, priceTier, amenities, isPartner, description } = catalog.providerById.get('larkspur');
  assert.deepEqual(
    [updated, name, lat, priceTier, amenities, isPartner, description],
    [1, 'Larkspur Bench Cellars', 38.459, 4, [], true, 'Cabernet from the gravel of the western bench.'],
  );

  const wine = (
    await load('wines', lines('id,producer,name,varietal,style,oak', 'quail-zin,Quail,Hill,Gamay,red,5'))
  ).catalog.wineById.get('quail-zin');
  assert.deepEqual(
    [wine.wineryId, wine.vintage, wine.oak, wine.body, wine.estimated.includes('oak')],
    ['quail', 2021, 5, 2, false],
  );

  const offerings = await load(
    'offerings',
    lines('provider,title,price,times,capacity', 'larkspur,bench tasting,90,9:30,4'),
  );
  const { price, wineIds } = offerings.catalog.offeringById.get('larkspur-tasting');
  assert.deepEqual([price, wineIds.length], [9000, 2]);
});

test('look-alike names, and one name at two addresses, are separate wineries', async (t) => {
  const { load } = await importerFor(t, EMPTY);
  const alike = ["Stag's Leap Wine Cellars", "Stags' Leap Winery", "Stag's Leap", "Stags' Leap"];
  for (const name of alike) assert.equal((await load('wineries', `name\n${name}`)).added, 1);
  assert.equal((await load('wineries', 'name\nSTAG’S LEAP')).unchanged, 1);

  assert.equal(
    (await load('wineries', lines('name,address', 'Alder,12 St. Helena Hwy', 'Alder,900 Duhig Rd'))).added,
    2,
  );
  assert.equal((await load('wineries', lines('name,address', 'Alder,12 N Saint Helena Highway'))).updated, 1);
  assert.match(
    (await load('wineries', lines('name,address', 'Alder,3 Westside Rd'))).summary,
    /1 added[^]*beside a provider of the same name/,
  );
  assert.match((await load('wineries', lines('name,tier', 'Alder,2'))).problems[0], /several sites/);
});

test('offerings read prices, days and times as people write them', async (t) => {
  const { load } = await importerFor(t);
  const { problems, catalog } = await load(
    'offerings',
    lines(
      'id,Winery,Title,Price,Price Unit,Days,Times,Capacity,Instant Book',
      'a,quail gate winery,Tour,"$1,250.50",per party,Mon-Thu,10am|2:30 PM,8,no',
      'a,quail gate winery,Tour,"$1,250.50",per party,Fri to Sun,11:00:00,12,no',
      'b,inn,Suite,19.99,night,,15:00,2,',
    ),
  );
  assert.deepEqual(problems, []);
  const [a, b] = ['a', 'b'].map((id) => catalog.offeringById.get(id));
  assert.deepEqual(
    [a.price, a.priceUnit, a.instantBook, b.price, b.instantBook],
    [125050, 'party', false, 1999, true],
  );
  assert.deepEqual(
    [...a.slotTemplates, ...b.slotTemplates],
    [
      { days: [1, 2, 3, 4], times: ['10:00', '14:30'], capacity: 8 },
      { days: [5, 6, 7], times: ['11:00'], capacity: 12 },
      { days: EVERY_DAY, times: ['15:00'], capacity: 2 },
    ],
  );
});

test('offerings that the console would refuse are refused', async (t) => {
  const { load } = await importerFor(t);
  const { problems } = await load(
    'offerings',
    lines(
      'provider;title;price;exclusive;times;capacity;launchSite',
      'Nowhere;A;5;;10:00;1',
      'quail;B;5;yes;10:00;1',
      'quail;C;1,250;;10:00;1',
      'quail;D;5;;2:30;1',
      'quail;E;5;;06:00;1;The lawn',
    ),
  );
  assert.deepEqual(
    problems.map((problem) => problem.split(':')[0]),
    [
      'line 2, column provider',
      'line 3, column exclusive',
      'line 4, column price',
      'line 5, column times',
      'line 6, column launchSite',
    ],
  );
});

test('an import that lowers capacity keeps bookings and says so', async (t) => {
  const { server, load } = await importerFor(t);
  const start = '2027-06-12T17:00:00.000Z';
  await server.db
    .insertInto('slots')
    .values({ id: slotIdOf('quail-bar', start), offeringId: 'quail-bar', start, capacity: 8, booked: 5 })
    .execute();
  const { summary } = await load(
    'offerings',
    lines('provider,title,price,times,capacity', 'quail,At the Bar,0,10:00,2'),
  );
  assert.match(summary, /1 slot booked past the new capacity/);
  await server.context.catalog.refresh();
  assert.equal(
    (await server.guest.get('/slots?offeringId=quail-bar&date=2027-06-12')).body.slots[0].capacity,
    5,
  );
});

test('ratings replace earlier ones and do not move the catalog version', async (t) => {
  const { load, rowsOf } = await importerFor(t);
  const version = await rowsOf('catalogVersion');
  const crowd = Array.from({ length: 450 }, (_, rater) => `r${rater},quail-zin,${(rater % 5) + 1}`);
  assert.equal((await load('ratings', lines('rater,wine,stars', ...crowd))).added, 450);
  assert.deepEqual(
    (await rowsOf('importedRatings')).map(({ rater, wineId, stars }) => `${rater},${wineId},${stars}`).sort(),
    crowd.sort(),
  );

  const again = await load(
    'ratings',
    lines(
      'User ID,Wine ID,Rating',
      'r0,quail-zin,2',
      'r0,quail-zin,5.0',
      'r1,quail-zin,2',
      'r2,nope,3',
      'r3,quail-zin,4.5',
    ),
    { skipBadRows: true },
  );
  assert.deepEqual([again.added, again.updated, again.unchanged, again.problems.length], [0, 1, 1, 2]);
  assert.equal((await rowsOf('importedRatings')).find(({ rater }) => rater === 'r0').stars, 5);
  assert.deepEqual(await rowsOf('catalogVersion'), version);
});

test('an appellation must be a closed outline near the valley', async (t) => {
  const { load } = await importerFor(t, EMPTY);
  const { problems } = await load(
    'appellations',
    featureFile(
      [{ name: 'Dot' }, 'Point', [-122.4, 38.4]],
      [{ name: 'Open' }, 'Polygon', [square(-122.5, 38.4, 0.1)[0].slice(0, 4)]],
      [{ name: 'Swapped' }, 'Polygon', square(38.4, -122.5, 0.1)],
    ),
  );
  assert.deepEqual(
    problems.map((problem) => /^feature \d.*(closed rings|longitude first)$/.exec(problem)[1]),
    ['closed rings', 'closed rings', 'longitude first'],
  );
});
