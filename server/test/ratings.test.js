import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, toIso } from '#core/valley/time.js';
import { serverFor, TEST_NOW } from './support/server.js';

const wineId = 'quail-zin';

const fromNow = (offset) => toIso(Date.parse(TEST_NOW) + offset);
const ratingsOf = async (person) =>
  (await person.get('/ratings')).body.ratings.map(({ stars, note }) => [stars, note]);

test('a new rating replaces the last, and is seen by nobody else', async (t) => {
  const server = await serverFor(t);
  const [me, other] = [await server.signIn(), await server.signIn()];
  const first = (await me.post('/ratings', { wineId, stars: 2, note: 'Corked?' })).body.rating;
  const second = (await me.post('/ratings', { wineId, stars: 5, note: ' Jammy ' })).body.rating;
  assert.equal(second.id, first.id);
  assert.deepEqual(await ratingsOf(me), [[5, 'Jammy']]);

  await other.delete(`/ratings/${wineId}`);
  assert.deepEqual([await ratingsOf(other), await ratingsOf(me)], [[], [[5, 'Jammy']]]);
  assert.equal((await server.guest.post('/ratings', { wineId, stars: 5 })).status, 401);
});

test('the later edit wins, whichever phone is heard first', async (t) => {
  const me = await (await serverFor(t)).signIn();
  const edits = [1, 2, 3, 4, 5].map((stars) => ({ wineId, stars, editedAt: fromNow(-stars * MINUTE) }));
  await Promise.all([...edits, ...edits].map((edit) => me.post('/ratings', edit)));
  assert.deepEqual(await ratingsOf(me), [[1, '']]);
});

test('a deletion outlasts an older edit, yields to a newer, and takes the note with it', async (t) => {
  const server = await serverFor(t);
  const me = await server.signIn();
  await me.post('/ratings', { wineId, stars: 4, note: 'Private', editedAt: fromNow(-4 * HOUR) });
  await me.delete(`/ratings/${wineId}?editedAt=${fromNow(-5 * HOUR)}`);
  assert.deepEqual(await ratingsOf(me), [[4, 'Private']]);

  await me.delete(`/ratings/${wineId}`, { editedAt: fromNow(-2 * HOUR) });
  assert.equal(
    (await me.post('/ratings', { wineId, stars: 3, editedAt: fromNow(-3 * HOUR) })).body.rating,
    null,
  );
  assert.deepEqual(await server.db.selectFrom('ratings').select('note').execute(), [{ note: '' }]);

  await me.post('/ratings', { wineId, stars: 5, editedAt: fromNow(-HOUR) });
  assert.deepEqual(await ratingsOf(me), [[5, '']]);
});

test('a phone whose clock runs ahead cannot lock a rating', async (t) => {
  const server = await serverFor(t);
  const me = await server.signIn();
  const { rating } = (await me.post('/ratings', { wineId, stars: 1, editedAt: fromNow(9 * HOUR) })).body;
  assert.equal(rating.editedAt, TEST_NOW);
  server.clock.advance(MINUTE);
  await me.post('/ratings', { wineId, stars: 4 });
  assert.deepEqual(await ratingsOf(me), [[4, '']]);
});

test('bad input names its field and stores nothing', async (t) => {
  const me = await (await serverFor(t)).signIn();
  const faults = [
    { stars: 0 },
    { stars: 6 },
    { stars: 3.5 },
    { stars: '4' },
    { note: 'x'.repeat(501) },
    { editedAt: 'noon' },
  ];
  for (const fault of faults) {
    const { status, body } = await me.post('/ratings', { wineId, stars: 4, ...fault });
    assert.deepEqual([status, body.error.field], [400, Object.keys(fault)[0]]);
  }
  assert.equal((await me.post('/ratings', { wineId: 'no-such-wine', stars: 4 })).status, 404);
  assert.deepEqual(await ratingsOf(me), []);
  assert.equal((await me.post('/ratings', { wineId, stars: 4, note: 'x'.repeat(500) })).status, 200);
});
