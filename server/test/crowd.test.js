import assert from 'node:assert/strict';
import { test } from 'node:test';
import { editCatalog, saveWines } from '../lib/catalog/write.js';
import { openCrowd } from '../lib/ratings/crowd.js';
import { saveImportedRatings } from '../lib/ratings/imported.js';
import { serverFor } from './support/server.js';

const BOLD = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };
const PAIR = { 'quail-rose': 5, 'fogline-pinot': 5 };
const PINOT_FROM_ROSE = [['fogline-pinot', 'quail-rose']];

async function personWho(server, starsByWine) {
  const person = await server.signIn();
  for (const [wineId, stars] of Object.entries(starsByWine)) await person.post('/ratings', { wineId, stars });
  return person;
}

async function peopleWho(server, count, starsByWine) {
  const people = await Promise.all(Array.from({ length: count }, () => personWho(server, starsByWine)));
  await server.runJobs();
  return people;
}

async function importAlike(server, label, count, starsByWine) {
  const rows = Array.from({ length: count }, (_, index) =>
    Object.entries(starsByWine).map(([wineId, stars]) => ({ rater: `${label}${index}`, wineId, stars })),
  );
  await server.db.transaction().execute((tx) => saveImportedRatings(tx, rows.flat()));
  await server.runJobs();
}

const secondRowOf = async (person) =>
  (await person.get('/recommendations')).body.alsoLoved.map(({ id, becauseOf }) => [id, becauseOf]);
const talliesOn = async (server) => Object.fromEntries((await server.guest.get('/crowd')).body.tallies);

test('nothing rests on fewer than three people', async (t) => {
  const server = await serverFor(t);
  const me = await personWho(server, { 'quail-rose': 4 });
  await peopleWho(server, 2, PAIR);
  assert.deepEqual((await me.get('/crowd/mine')).body, { affinity: [], alsoLoved: [] });
  assert.deepEqual(await talliesOn(server), { 'quail-rose': [3, 14] });

  // The third fan is learned from once two more people have filled the rosé's next batch.
  await peopleWho(server, 1, PAIR);
  assert.deepEqual(await secondRowOf(me), []);
  await peopleWho(server, 2, { 'quail-rose': 1 });
  assert.deepEqual(await secondRowOf(me), PINOT_FROM_ROSE);
});

test('the second row follows my own rating at once, and never a wine I disliked', async (t) => {
  const server = await serverFor(t);
  await peopleWho(server, 3, PAIR);
  const me = await server.signIn();
  assert.deepEqual(await secondRowOf(me), []);

  await me.post('/ratings', { wineId: 'quail-rose', stars: 5 });
  assert.deepEqual(await secondRowOf(me), PINOT_FROM_ROSE);
  await me.post('/ratings', { wineId: 'quail-rose', stars: 2 });
  assert.deepEqual(await secondRowOf(me), []);
  await me.post('/ratings', { wineId: 'quail-rose', stars: 5 });
  await me.post('/ratings', { wineId: 'fogline-pinot', stars: 3 });
  assert.deepEqual(await secondRowOf(me), []);
});

test('people who disliked my wine, or did not love the other, teach nothing', async (t) => {
  const server = await serverFor(t);
  await importAlike(server, 'unlike', 5, { 'quail-rose': 2, 'quail-zin': 5 });
  await importAlike(server, 'lukewarm', 5, { 'quail-rose': 5, 'ridge-cab': 3 });
  assert.deepEqual(await secondRowOf(await personWho(server, { 'quail-rose': 5 })), []);
});

test('a card names a wine that I liked before one that I found passable', async (t) => {
  const server = await serverFor(t);
  await importAlike(server, 'many', 20, { 'quail-zin': 5, 'fogline-pinot': 5 });
  await importAlike(server, 'few', 3, PAIR);
  assert.deepEqual(
    await secondRowOf(await personWho(server, { 'quail-zin': 3, 'quail-rose': 4 })),
    PINOT_FROM_ROSE,
  );
});

test('co-liking breaks a tie ahead of the smoothed rating, and never overturns a score', async (t) => {
  const server = await serverFor(t);
  const me = await personWho(server, { 'quail-rose': 5 });
  await me.put('/taste-profile', BOLD);
  const topThree = async () => (await me.get('/recommendations')).body.wines.slice(0, 3).map(({ id }) => id);

  await importAlike(server, 'critic', 30, { 'ridge-cab': 5, 'larkspur-cab': 3 });
  assert.deepEqual(await topThree(), ['ridge-cab', 'larkspur-cab', 'larkspur-merlot']);
  await importAlike(server, 'alike', 3, { 'quail-rose': 5, 'larkspur-cab': 4 });
  await importAlike(server, 'throng', 300, { 'quail-rose': 5, 'larkspur-merlot': 5 });
  assert.deepEqual(await topThree(), ['larkspur-cab', 'ridge-cab', 'larkspur-merlot']);
});

const WITHDRAWALS = {
  'a deleted rating': (person) => person.delete('/ratings/fogline-pinot'),
  'a deleted account': (person) => person.delete('/me'),
};

for (const [name, withdraw] of Object.entries(WITHDRAWALS)) {
  test(`${name} leaves what was learned, on this server and on another`, async (t) => {
    const server = await serverFor(t);
    const [leaver] = await peopleWho(server, 3, PAIR);
    const me = await personWho(server, { 'quail-rose': 5 });
    const elsewhere = await openCrowd(server.context);
    assert.deepEqual(await secondRowOf(me), PINOT_FROM_ROSE);
    assert.deepEqual(elsewhere.current.tallies.get('fogline-pinot'), [3, 15]);

    assert.ok((await withdraw(leaver)).status < 300);
    await Promise.all([server.runJobs(), elsewhere.refresh()]);
    assert.deepEqual(await secondRowOf(me), []);
    assert.equal((await talliesOn(server))['fogline-pinot'], undefined);
    assert.equal(elsewhere.current.tallies.has('fogline-pinot'), false);
    assert.equal(elsewhere.current.links.targets.length, 0);
  });
}

test('importing the same ratings again counts nobody twice', async (t) => {
  const server = await serverFor(t);
  await importAlike(server, 'rater', 3, { 'quail-zin': 5 });
  await importAlike(server, 'rater', 3, { 'quail-zin': 4 });
  assert.deepEqual(await talliesOn(server), { 'quail-zin': [3, 12] });
});

test('an archived wine leaves the second row', async (t) => {
  const server = await serverFor(t);
  await importAlike(server, 'rater', 3, PAIR);
  const me = await personWho(server, { 'quail-rose': 5 });
  const pinot = server.context.catalog.current.wineById.get('fogline-pinot');
  await editCatalog(server.db, (tx) => saveWines(tx, [{ ...pinot, active: false }]));
  await server.context.catalog.refresh();
  assert.deepEqual(await secondRowOf(me), []);
});

test('ratings change the crowd’s ETag and leave the catalog’s alone', async (t) => {
  const server = await serverFor(t);
  const etags = () =>
    Promise.all(
      ['/crowd', '/catalog'].map(async (path) => (await server.guest.get(path)).headers.get('etag')),
    );
  const [crowdBefore, catalogBefore] = await etags();
  await peopleWho(server, 3, PAIR);
  const [crowdAfter, catalogAfter] = await etags();
  assert.notEqual(crowdAfter, crowdBefore);
  assert.equal(catalogAfter, catalogBefore);
});
