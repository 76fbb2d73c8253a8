// An edit changes only what it names, and a repeated create makes one record.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, toIso } from '#core/valley/time.js';
import { ROUTES } from '../api.js';
import { slotAt } from './support/bookings.js';
import { serverFor } from './support/server.js';
import { routeName } from './support/watchCalls.js';

const PALATE = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };
const KEY = { 'idempotency-key': 'one-tap' };

test('stars and a note are edited apart, in whichever order the edits arrive', async (t) => {
  const server = await serverFor(t);
  const me = await server.signIn();
  const ago = (minutes) => toIso(server.clock.now() - minutes * MINUTE);
  const shown = ({ body: { rating } }) => rating && [rating.stars, rating.note];
  const rate = (fields) => me.post('/ratings', { wineId: 'ridge-cab', ...fields });

  await rate({ stars: 3, note: 'First', editedAt: ago(9) });
  assert.deepEqual(shown(await rate({ stars: 5, editedAt: ago(5) })), [5, 'First']);
  assert.deepEqual(shown(await me.patch('/ratings/ridge-cab', { note: 'Late', editedAt: ago(7) })), [
    5,
    'Late',
  ]);
  assert.deepEqual(shown(await rate({ stars: 1, note: 'Stale', editedAt: ago(8) })), [5, 'Late']);
  assert.deepEqual(shown(await rate({ stars: 4, note: '', editedAt: ago(4) })), [4, '']);

  await me.patch('/ratings/ridge-cab', { note: 'Newest', editedAt: ago(2) });
  assert.deepEqual(shown(await me.delete('/ratings/ridge-cab', { editedAt: ago(3) })), [4, 'Newest']);
  await me.delete('/ratings/ridge-cab', { editedAt: ago(1) });
  assert.equal((await me.patch('/ratings/ridge-cab', { note: 'No stars' })).body.error.code, 'not_rated');
  assert.deepEqual(shown(await rate({ stars: 2 })), [2, '']);
});

test('byStyle changes only the styles that it names, even at once', async (t) => {
  const me = await (await serverFor(t)).signIn();
  await me.put('/taste-profile', { ...PALATE, byStyle: { dessert: { sweetness: 5 }, rosé: { oak: 1 } } });
  const edits = [{ white: { body: 2 } }, { sparkling: { acidity: 5 } }, { dessert: null }];
  await Promise.all(edits.map((byStyle) => me.patch('/taste-profile', { byStyle })));
  assert.deepEqual((await me.get('/taste-profile')).body.profile.byStyle, {
    rosé: { oak: 1 },
    white: { body: 2 },
    sparkling: { acidity: 5 },
  });
});

test('every route that answers 201 takes an Idempotency-Key', () => {
  const without = ROUTES.filter(
    ({ status, headers }) => status === 201 && !headers?.shape['idempotency-key'],
  );
  assert.deepEqual(without.map(routeName), []);
});

test('a create that is repeated under one key, even at once, makes one record', async (t) => {
  const server = await serverFor(t);
  const [me, concierge, editor] = await Promise.all(
    ['traveller', 'concierge', 'editor'].map((role) => server.signIn({ role })),
  );
  const messages = `/threads/${(await me.post('/threads')).body.thread.id}/messages`;
  const proposal = {
    proposalSlotId: slotAt('larkspur-tasting', '2027-06-20', '10:00'),
    proposalPartySize: 2,
  };
  const creates = [
    [me, '/itinerary', { date: '2027-06-12', start: '12:00', title: 'Picnic' }, 'personalPlans'],
    [me, '/companions', { name: 'Sam', profile: PALATE }, 'companions'],
    [me, '/payment-methods', { demoCard: 'approved' }, 'paymentMethods'],
    [me, messages, { body: 'Hello' }, 'messages'],
    [concierge, messages, proposal, 'messages'],
    [editor, '/console/providers', { name: 'New Cellars' }, 'providers'],
    [editor, '/console/wines', { producer: 'New', name: 'Red', varietal: 'Merlot', style: 'red' }, 'wines'],
    [editor, '/console/offerings', { providerId: 'larkspur', title: 'Tour', price: 5000 }, 'offerings'],
  ];
  for (const [caller, path, body, table] of creates) {
    const count = async () => (await server.db.selectFrom(table).select('id').execute()).length;
    const before = await count();
    const replies = await Promise.all([1, 2, 3].map(() => caller.post(path, body, KEY)));
    const ids = replies.map((reply) => Object.values(reply.body)[0].id);
    assert.deepEqual([new Set(ids).size, typeof ids[0], await count()], [1, 'string', before + 1], path);
    await caller.post(path, body);
    assert.equal(await count(), before + 2, path);
  }
});

test('a form that is corrected after a lost reply keeps the correction', async (t) => {
  const server = await serverFor(t);
  const [me, editor] = [await server.signIn(), await server.signIn({ role: 'editor' })];
  for (const title of ['Picnc', 'Picnic'])
    await me.post('/itinerary', { date: '2027-06-12', start: '12:00', title }, KEY);
  assert.deepEqual(
    (await me.get('/itinerary')).body.items.map(({ title }) => title),
    ['Picnic'],
  );

  const create = (name) => editor.post('/console/providers', { name }, KEY);
  await create('Celars');
  const { record } = (await create('Cellars')).body;
  assert.equal(record.name, 'Cellars');
  const colleague = await server.signIn({ role: 'editor' });
  await colleague.put(`/console/providers/${record.id}`, { name: 'Theirs', revision: record.revision });
  assert.equal((await create('Mine')).status, 409);
});

test('saved wineries and companions belong to one account', async (t) => {
  const server = await serverFor(t);
  const [me, other] = [await server.signIn(), await server.signIn()];
  for (const id of ['larkspur', 'fogline', 'larkspur']) await me.put(`/saved-wineries/${id}`);
  await me.delete('/saved-wineries/fogline');
  assert.equal((await me.put('/saved-wineries/nowhere')).status, 404);
  assert.deepEqual((await me.get('/saved-wineries')).body.wineryIds, ['larkspur']);
  assert.deepEqual((await other.get('/saved-wineries')).body.wineryIds, []);

  const add = (name, headers) => me.post('/companions', { name, profile: PALATE }, headers);
  const { id } = (await add('Sam', KEY)).body.companion;
  await Promise.all(
    [{ coming: false }, { profile: { oak: 1 } }].map((edit) => me.patch(`/companions/${id}`, edit)),
  );
  assert.equal((await other.patch(`/companions/${id}`, { name: 'Taken' })).status, 404);
  assert.equal((await other.delete(`/companions/${id}`)).status, 404);
  await other.post('/companions', { name: 'Theirs', profile: PALATE }, KEY);
  assert.deepEqual((await me.get('/companions')).body.companions, [
    { id, name: 'Sam', profile: { ...PALATE, oak: 1 }, coming: false },
  ]);

  const replies = await Promise.all([...'ABCDEFGH'].map((name) => add(name)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 201, 201, 201, 201, 201, 409, 409]);
});
