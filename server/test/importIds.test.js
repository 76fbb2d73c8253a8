import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importerFor, lines } from './support/imports.js';

const FIRST = lines(
  'id,winery,producer,name,vintage,varietal,style',
  '7,quail,Quail Gate,Estate,2015,Merlot,red',
);
const SECOND = lines('id,producer,name,varietal,style', '7,Casa Alta,Estate,Moscato,white');
const ratingsOf = (stars) => lines('rater,wine,stars', `1,7,${stars}`);
const labelOf = ({ producer, wineryId, vintage }) => [producer, wineryId, vintage];

test("a second source cannot take over a wine's id, and a prefix keeps both with their own ratings", async (t) => {
  const { load, rowsOf } = await importerFor(t);
  await load('wines', FIRST);
  await load('ratings', ratingsOf(5));
  assert.match(
    (await load('wines', SECOND)).problems[0],
    /^line 2, column id: belongs to "Estate" by "Quail Gate"/,
  );

  const { wineById } = (await load('wines', SECOND, { idPrefix: 'b-' })).catalog;
  assert.deepEqual(labelOf(wineById.get('7')), ['Quail Gate', 'quail', 2015]);
  assert.deepEqual(labelOf(wineById.get('b-7')), ['Casa Alta', null, null]);
  await load('ratings', ratingsOf(2), { idPrefix: 'b-' });
  assert.deepEqual(
    (await rowsOf('importedRatings')).map(({ rater, wineId, stars }) => `${rater} ${wineId} ${stars}`).sort(),
    ['1 7 5', 'b-1 b-7 2'],
  );
  await assert.rejects(load('wineries', 'name\nAlder', { idPrefix: 'b-' }), /is for wines and ratings/);
});

test("a producer's name can still be lengthened, or changed by a row that names the same winery", async (t) => {
  const { load } = await importerFor(t);
  await load('wines', FIRST);
  assert.equal((await load('wines', SECOND.replace('Casa Alta', 'Quail Gate Winery'))).updated, 1);
  assert.equal((await load('wines', FIRST.replace('Quail Gate', 'Covey'))).updated, 1);
});

test('a winery can be renamed or moved by its id, but not replaced by another', async (t) => {
  const { load } = await importerFor(t);
  const place = (name, lat) => load('wineries', lines('id,name,lat,lng', `quail,${name},${lat},-122.46`));
  assert.match((await place('Alder Cellars', 38.3)).problems[0], /belongs to "Quail Gate Winery"/);
  assert.equal((await place('Quail Gate', 38.3)).updated, 1);
  assert.equal((await place('Alder Cellars', 38.3)).updated, 1);
});
