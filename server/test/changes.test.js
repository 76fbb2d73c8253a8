import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { aPayer, slotAt } from './support/bookings.js';
import { serverFor, startTestServer } from './support/server.js';

const SLOT = slotAt('aloft-sunrise', '2027-06-12', '06:30');
const UNTIL_HELD_MS = 100;

const versionsOf = async (client, known) => (await client.post('/changes', { known })).body.versions;

/** The parts that a held request reports as moved by `act`, which waits until the request is held. */
async function heardOf(client, act) {
  const known = await versionsOf(client);
  const answer = versionsOf(client, known);
  assert.equal(await Promise.race([answer, sleep(UNTIL_HELD_MS, 'held')]), 'held');
  await act();
  await answer;
  const now = await versionsOf(client);
  return Object.keys(now).filter((part) => now[part] !== known[part]);
}

async function aChat(server) {
  const [me, concierge] = [await aPayer(server), await server.signIn({ role: 'concierge' })];
  const path = `/threads/${(await me.post('/threads')).body.thread.id}/messages`;
  const send = async (message) => (await concierge.post(path, message)).body.message;
  const propose = () => send({ proposalSlotId: SLOT, proposalPartySize: 1 });
  return { me, concierge, path, send, propose };
}

test('a held request is answered by a reply, a withdrawal, a booking and its cancellation', async (t) => {
  const { me, concierge, path, propose } = await aChat(await serverFor(t));
  let proposal;
  let booking;
  assert.deepEqual(await heardOf(me, async () => (proposal = await propose())), ['thread', 'messages']);
  assert.deepEqual(await heardOf(me, () => me.get(path)), ['thread']);
  assert.deepEqual(await heardOf(me, () => concierge.post(`/messages/${proposal.id}/withdraw`)), [
    'messages',
  ]);
  const book = async () => ({ booking } = (await me.book(SLOT, { partySize: 1 })).body);
  assert.deepEqual(await heardOf(me, book), ['trip', 'payments']);
  assert.deepEqual(await heardOf(me, () => me.post(`/bookings/${booking.id}/cancel`)), ['trip']);
});

test("a guest hears of the catalog, and nobody hears of another person's data", async (t) => {
  const server = await serverFor(t);
  const { me, send } = await aChat(server);
  const other = await server.signIn();
  const before = await versionsOf(other);
  await send({ body: 'Good morning.' });
  await me.book(SLOT, { partySize: 1 });
  assert.deepEqual(await versionsOf(other), before);

  assert.deepEqual(Object.keys(await versionsOf(server.guest)), ['catalog']);
  const [wine] = server.context.catalog.records.wines;
  const rename = () => server.addToCatalog({ wines: [{ ...wine, name: 'Renamed' }] });
  assert.deepEqual(await heardOf(server.guest, rename), ['catalog']);
});

test('a session that ends while it waits is told', async (t) => {
  const me = await (await serverFor(t)).signIn();
  const known = await versionsOf(me);
  const answer = versionsOf(me, known);
  await sleep(UNTIL_HELD_MS);
  await me.delete('/me');
  assert.notEqual((await answer).account, known.account);
  assert.equal((await me.post('/changes', { known })).status, 401);
});

test('shutting down answers those who wait', async () => {
  const server = await startTestServer();
  const known = await versionsOf(server.guest);
  const answer = versionsOf(server.guest, known);
  await sleep(5 * UNTIL_HELD_MS);
  await server.stop();
  assert.deepEqual(await answer, known);
});

test('a reader who holds messages is sent only the new ones, and the proposals that it asks after', async (t) => {
  const { me, concierge, path, send, propose } = await aChat(await serverFor(t));
  await propose();
  const second = await propose();
  await send({ body: 'Either would suit.' });
  await send({ body: 'The second has gone.' });
  await concierge.post(`/messages/${second.id}/withdraw`);
  const read = async (query) =>
    (await me.get(`${path}?${query}`)).body.messages.map((sent) => [sent.position, sent.proposalState]);

  assert.deepEqual(await read('after=4'), []);
  assert.deepEqual(await read('after=3&proposalsFrom=2'), [
    [2, 'withdrawn'],
    [4, null],
  ]);
  assert.equal((await me.post('/threads')).body.thread.unread, 0);
});
