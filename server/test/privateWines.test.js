import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE, toIso } from '#core/valley/time.js';
import { ROUTES } from '../api.js';
import { tableNames } from '../db/copy.js';
import { newId } from '../lib/ids.js';
import { aPayer, slotAt } from './support/bookings.js';
import { serverFor, TEST_NOW } from './support/server.js';

const wineId = `private-${'0123abcd'.repeat(3)}`;
const url = `/private-wines/${wineId}`;
const LABEL = { producer: 'Zyxomma', name: 'Clos Secret', vintage: 2015, varietal: 'shiraz', style: 'red' };
const PALATE = { sweetness: 1, body: 5, acidity: 3, tannin: 4, oak: 3, styles: [] };

const ago = (time) => toIso(Date.parse(TEST_NOW) - time);
const mine = async (person) => (await person.get('/ratings')).body;

test('a private wine is estimated from its grape, is kept with or without stars, and counts for its grape', async (t) => {
  const me = await (await serverFor(t)).signIn();
  await me.put('/taste-profile', PALATE);
  const scoreOfZin = async () => (await me.get('/wines/quail-zin')).body.wine.score;
  const before = await scoreOfZin();

  const { wine } = (await me.put(url, LABEL)).body;
  assert.deepEqual([wine.varietal, wine.body, wine.estimated.length, wine.private], ['Syrah', 5, 5, true]);
  assert.deepEqual(await mine(me), { ratings: [], unrated: [wine] });

  await me.post('/ratings', { wineId, stars: 5 });
  const { rating } = (await me.put(url, { varietal: 'Zin' })).body;
  assert.deepEqual([rating.wine.name, rating.wine.varietal], ['Clos Secret', 'Zinfandel']);
  assert.deepEqual(await mine(me), { ratings: [rating], unrated: [] });
  assert.equal(Math.round(((await scoreOfZin()) - before) * 10), 3);

  await me.put(url, { varietal: null, style: null });
  assert.equal((await me.get('/recommendations')).status, 200);
  assert.equal((await me.get('/taste-profile/suggestions')).status, 200);
  await me.delete(`/ratings/${wineId}`);
  assert.deepEqual(
    (await mine(me)).unrated.map(({ name, body }) => [name, body]),
    [['Clos Secret', null]],
  );
});

test('nobody else reaches a private wine, even by its id, and deletion leaves nothing of it', async (t) => {
  const server = await serverFor(t);
  const owners = [await aPayer(server), await server.signIn(), await server.signIn()];
  for (const owner of owners) {
    await owner.put(url, LABEL);
    await owner.post('/ratings', { wineId, stars: 5 });
    await owner.post('/ratings', { wineId: 'ridge-cab', stars: 5 });
  }
  await owners[0].book(slotAt('larkspur-cave', '2027-06-20', '10:00'));
  const { thread } = (await owners[0].post('/threads')).body;
  await owners[0].post(`/threads/${thread.id}/messages`, { body: 'Hello' });
  await server.runJobs();
  const before = await mine(owners[0]);

  const others = await Promise.all(
    ['traveller', 'concierge', 'editor'].map((role) => server.signIn({ role })),
  );
  const paths = ROUTES.filter(({ method, path }) => method === 'get' && !path.endsWith('/return')).flatMap(
    ({ path }) =>
      [wineId, thread.id, owners[0].user.id].map((id) => `${path.replace(/:\w+/g, id)}?q=${LABEL.producer}`),
  );
  const trace = new RegExp(`${LABEL.name}|${wineId}`);
  for (const other of [server.guest, ...others])
    for (const path of new Set(paths))
      assert.doesNotMatch(JSON.stringify((await other.get(path)).body), trace, path);
  for (const other of others) {
    assert.equal((await other.post('/ratings', { wineId, stars: 1 })).status, 404);
    assert.equal((await other.put(url, { vintage: 1999 })).status, 404);
    assert.deepEqual((await other.delete(url)).body, { wine: null, rating: null });
  }
  assert.deepEqual(await mine(owners[0]), before);

  for (const person of [...owners, ...others]) await person.delete('/me');
  for (const table of await tableNames())
    assert.doesNotMatch(
      JSON.stringify(await server.db.selectFrom(table).selectAll().execute()),
      trace,
      table,
    );
});

test('edits of a label from two devices end the same in whichever order they arrive, once or twice', async (t) => {
  const me = await (await serverFor(t)).signIn();
  const edits = [{ vintage: 2001 }, { name: 'Renamed' }, { vintage: 2002, style: null }].map(
    (fields, at) => ({
      ...fields,
      editedAt: ago((9 - at) * MINUTE),
    }),
  );
  const made = { ...LABEL, editedAt: ago(HOUR) };
  const arrivals = fc.shuffledSubarray([made, ...edits, ...edits], { minLength: 7 });
  const endsTheSame = async (arrived) => {
    const own = `/private-wines/private-${newId()}`;
    let wine;
    for (const edit of [made, ...arrived]) ({ wine } = (await me.put(own, edit)).body);
    assert.deepEqual(
      [wine.producer, wine.name, wine.vintage, wine.style],
      ['Zyxomma', 'Renamed', 2002, null],
    );
  };
  await fc.assert(fc.asyncProperty(arrivals, endsTheSame), { seed: 16, numRuns: 12 });
});

test('a removal erases the label, outlasts older edits and yields to newer ones', async (t) => {
  const server = await serverFor(t);
  const me = await server.signIn();
  const made = { ...LABEL, editedAt: ago(5 * HOUR) };
  await me.put(url, made);
  await me.post('/ratings', { wineId, stars: 4, note: 'Secret', editedAt: ago(3 * HOUR) });
  assert.equal((await me.delete(`${url}?editedAt=${ago(4 * HOUR)}`)).body.rating.stars, 4);

  await me.delete(`${url}?editedAt=${ago(2 * HOUR)}`);
  await me.put(url, made);
  assert.deepEqual(await mine(me), { ratings: [], unrated: [] });
  assert.doesNotMatch(
    JSON.stringify(await server.db.selectFrom('privateWines').selectAll().execute()),
    /Secret/,
  );
  assert.equal((await me.put(url, LABEL)).body.wine.name, 'Clos Secret');
});

test('a bad label names its field and stores nothing', async (t) => {
  const me = await (await serverFor(t)).signIn();
  for (const fault of [{ producer: ' ' }, { name: 'x'.repeat(121) }, { vintage: 19 }, { style: 'orange' }]) {
    const { status, body } = await me.put(url, { ...LABEL, ...fault });
    assert.deepEqual([status, body.error.field], [400, Object.keys(fault)[0]]);
  }
  assert.equal((await me.put('/private-wines/ridge-cab', LABEL)).status, 400);
  assert.deepEqual((await mine(me)).unrated, []);
});

test('a rating keeps its first date, its visit and its wine, through a change, an undo and an archiving', async (t) => {
  const server = await serverFor(t);
  const [me, editor] = [await server.signIn(), await server.signIn({ role: 'editor' })];
  const rate = async (fields) => (await me.post('/ratings', { wineId: 'quail-zin', ...fields })).body.rating;
  const visit = { wineryId: 'quail', wineryName: 'Quail Gate Winery', date: '2026-05-07' };
  const first = await rate({ stars: 3, visit, editedAt: ago(400 * DAY) });
  const kept = ({ createdAt, visit, wine }) => ({ createdAt, visit, wine });

  assert.deepEqual(kept(await rate({ stars: 5, createdAt: TEST_NOW })), kept(first));
  await me.delete('/ratings/quail-zin');
  await editor.post('/console/wines/quail-zin/archive', { revision: 1 });
  assert.equal((await me.get('/wines/quail-zin')).status, 404);
  assert.deepEqual(kept(await rate({ stars: 5, visit, createdAt: first.createdAt })), kept(first));

  await me.delete('/ratings/quail-zin');
  assert.deepEqual(kept(await rate({ stars: 2 })), { ...kept(first), createdAt: TEST_NOW, visit: null });
});

test('a booking keeps a wine that is archived later, and never gets one archived before', async (t) => {
  const server = await serverFor(t);
  const [me, editor] = [await aPayer(server), await server.signIn({ role: 'editor' })];
  await me.book(slotAt('fogline-tasting', '2027-06-12', '11:00'));
  await editor.post('/console/wines/fogline-pinot/archive', { revision: 1 });
  await me.book(slotAt('fogline-tasting', '2027-06-13', '11:00'));
  const { bookings } = (await me.get('/bookings')).body;
  assert.deepEqual(
    bookings.map(({ wines }) => wines.map(({ varietal }) => varietal)),
    [
      ['Sauvignon Blanc', 'Chardonnay', 'Pinot Noir'],
      ['Sauvignon Blanc', 'Chardonnay'],
    ],
  );
});
