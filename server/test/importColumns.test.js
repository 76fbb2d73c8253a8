// Providers of every type, wines with no producer, and an offering's wines and flight details.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dates, minutes } from '../lib/imports/cells.js';
import { wineStyle } from '../lib/imports/styles.js';
import { EMPTY, importerFor, lines } from './support/imports.js';

const refusedWith = (pattern) => (refusal) => pattern.test(refusal.cause);

test('styles are read as shops and cellar apps write them, and unclear ones are refused', () => {
  for (const [style, cells] of Object.entries({
    red: 'RED;Red Wine;Red Blend;Dry red',
    white: 'White - Off-dry;white, semi-sweet',
    rosé: 'Rose;Rosé Wine;Rosato;Blush',
    sparkling: 'White - Sparkling;Sparkling Rosé;Champagne;Pét-Nat;Sweet sparkling',
    dessert: 'Port;Dessert/Port;White Port;Fortified Wine;White - Sweet/Dessert;Late Harvest;Ice Wine;Sweet',
  }))
    for (const cell of cells.split(';')) assert.equal(wineStyle(cell), style, cell);
  for (const cell of ['Red/White', 'Sweet Red', 'Sparkling dessert'])
    assert.throws(() => wineStyle(cell), refusedWith(/^could be \S+ or /));
  for (const cell of ['Orange', 'White Zinfandel', 'Unknown', 'Wine', 'Non-sparkling'])
    assert.throws(() => wineStyle(cell), refusedWith(/^must be one of/));
});

test('dates and durations are read where they are clear', () => {
  assert.deepEqual(dates('2027-12-24,12/25/2027; Dec 26, 2027, 27 Dec 2027|2027-12-28 00:00:00'), [
    '2027-12-24',
    '2027-12-25',
    '2027-12-26',
    '2027-12-27',
    '2027-12-28',
  ]);
  for (const cell of ['1/2/2028', '12/25/2027;1/2/2028', '27-12-25', '46746', 'Christmas'])
    assert.throws(() => dates(cell), refusedWith(/YYYY-MM-DD/));
  assert.deepEqual(['90', '90 min', '1.5 hours', '1h 30m'].map(minutes), [90, 90, 90, 90]);
});

test('an id that a spreadsheet has restyled never adds a second record', async (t) => {
  const { load } = await importerFor(t, EMPTY);
  const withId = (id) =>
    load('wines', lines('id;producer;name;varietal;style', `${id};Alder;Hill;Gamay;red`));
  await withId('1001');
  assert.equal((await withId('1001.0')).unchanged, 1);
  for (const id of ['1,001', '1.001', '1\u00A0001', '1.001E+03'])
    assert.match((await withId(id)).problems[0], /save this column as text/);
});

test('providers are told apart by type, which never changes, and importing twice adds nothing', async (t) => {
  const { load, rowsOf } = await importerFor(t, EMPTY);
  const file = lines(
    'name,type,lat,lng,town,website,closedDates',
    'Alder,winery,38.5,-122.47,Rutherford,alder.example.com,2028-01-01;2027-12-25',
    'Alder,Restaurant,38.5,-122.47,,,',
  );
  assert.equal((await load('providers', file)).added, 2);
  assert.equal((await load('providers', file)).unchanged, 2);
  const { updated, catalog } = await load('wineries', lines('name,lat,lng', 'Alder,38.5001,-122.47'));
  const [{ id, town, website, closedDates }] = catalog.wineries;
  assert.deepEqual(
    [updated, town, website, closedDates],
    [1, 'Rutherford', 'https://alder.example.com', ['2027-12-25', '2028-01-01']],
  );

  const problemOf = async (kind, ...rows) => (await load(kind, lines(...rows))).problems[0];
  assert.match(await problemOf('wineries', 'name,type', 'Mill Inn,Hotel'), /use "import providers"/);
  assert.match(await problemOf('providers', 'id,name,type', `${id},Alder,lodging`), /cannot be changed/);
  assert.match(await problemOf('providers', 'name,type', 'Soak,Spa'), /must be one of: winery, lodging/);
  assert.match(
    await problemOf('offerings', 'provider,title,price,times,capacity', 'Alder,Lunch,0,12:00,4'),
    /several records.*\(dining\)/,
  );
  await assert.rejects(load('providers', 'name\nAlder'), /No column gives "type"/);
  assert.equal((await rowsOf('providers')).length, 2);
});

test('a winery stands in for a missing producer, and never replaces a stored one', async (t) => {
  const { load } = await importerFor(t);
  await load('wines', lines('winery,producer,name,varietal,style', 'quail,Covey,Hill,Gamay,red'));
  const file = lines(
    'Winery,Name,Varietal,Style',
    'quail gate winery,Hill,Gamay,red',
    'fogline,Dusk,Merlot,red',
    'BIRCH HOUSE,Tawny,Zinfandel,Port',
  );
  const { added, unchanged, summary } = await load('wines', file);
  assert.deepEqual([added, unchanged], [2, 1]);
  assert.match(summary, /1 wine linked to no listed winery, by "Birch House"/);
  assert.equal((await load('wines', file)).unchanged, 3);

  await load('wineries', lines('id,name,lat,lng', 'birch,Birch House,38.5,-122.4'));
  const { updated, catalog } = await load('wines', file);
  const makers = ['Hill', 'Dusk', 'Tawny'].map((name) => catalog.wines.find((wine) => wine.name === name));
  assert.deepEqual(
    [updated, ...makers.map(({ wineryId, producer }) => `${wineryId}: ${producer}`)],
    [1, 'quail: Covey', 'fogline: Fog Hollow Vineyards', 'birch: Birch House'],
  );

  const bad = await load('wines', lines('winery,name,varietal,style', ',A,Gamay,red', 'w-12,B,Gamay,red'));
  assert.match(
    bad.problems.join('\n'),
    /^line 2.*names no winery\nline 3.*not the id or name of any winery$/,
  );
  await assert.rejects(load('wines', 'name,varietal,style'), /No column gives "producer" or "winery"/);
});

test("an offering's wines are found by id or name, among its own winery's first", async (t) => {
  const { load } = await importerFor(t);
  await load(
    'wines',
    lines(
      'id,winery,name,vintage,varietal,style',
      'h19,quail,"Hill, Block 2",2019,Gamay,red',
      'h20,quail,"Hill, Block 2",2020,Gamay,red',
      'other,fogline,Old Vine Zinfandel,2020,Zinfandel,red',
    ),
  );
  const pour = (cell) =>
    load(
      'offerings',
      lines('provider,title,price,times,capacity,wines', `quail,At the Bar,0,10:00,8,"${cell}"`),
    );
  const { catalog } = await pour('old vine zinfandel; 2019 Hill, Block 2|h20;Ridge Cabernet;quail-zin');
  assert.deepEqual(catalog.offeringById.get('quail-bar').wineIds, ['quail-zin', 'h19', 'h20', 'ridge-cab']);
  assert.match((await pour('Hill, Block 2')).problems[0], /column wines: .* fits several wines.*h19/);
  assert.match((await pour('Creekside Merlot')).problems[0], /not the id or name of a wine of Quail Gate/);
});

test('a new flight gets general details and says so, and a stored one keeps its own', async (t) => {
  const { load } = await importerFor(t);
  const file = lines(
    'id,provider,title,price,times,capacity,meetMinutesBefore,safetySheet',
    'aloft-sunrise,aloft,Sunrise Flight,300,06:30,8,,',
    'dusk,aloft,Dusk,250,18:00,8,20,',
  );
  const { summary, catalog } = await load('offerings', file);
  const [stored, added] = ['aloft-sunrise', 'dusk'].map((id) => catalog.offeringById.get(id).balloon);
  assert.deepEqual([stored.meetMinutesBefore, added.meetMinutesBefore], [45, 20]);
  assert.match(stored.safetySheet, /^Rule 1/);
  assert.match(added.launchSite, /^First Light Balloons/);
  assert.match(summary, /1 flight with general wording for .*safetySheet: "Dusk"/);
  assert.equal((await load('offerings', file)).unchanged, 2);
});

test('a file with no days column cannot flatten a schedule that differs by day', async (t) => {
  const { load } = await importerFor(t);
  const header = 'provider,title,price,times,capacity';
  const tour = (...rows) => load('offerings', lines(...rows).replaceAll('…', 'quail,Tour,5'));
  await tour(`${header},days`, '…,10:00,4,Sat;Sun');
  assert.equal((await tour(header, '…,10:00,4')).unchanged, 1);
  await tour(`${header},days`, '…,10:00,4,Sat;Sun', '…,11:00,4,Mon');
  assert.match((await tour(header, '…,10:00,4')).problems[0], /column days: is needed/);
});
