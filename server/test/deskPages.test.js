import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#core/valley/time.js';
import { aPayer, slotAt } from './support/bookings.js';
import { serverFor } from './support/server.js';

async function deskFor(t) {
  const server = await serverFor(t);
  const concierge = await server.signIn({ role: 'concierge' });
  const read = async (query = '') => (await concierge.get(`/desk?${query}`)).body;
  return { server, concierge, read };
}

const idsOf = (records) => records.map(({ id }) => id);

test('the inbox is given from its top, and its totals follow each message', async (t) => {
  const { server, concierge, read } = await deskFor(t);
  const threads = [];
  const write = (sender, { id }) => {
    server.clock.advance(MINUTE);
    return sender.post(`/threads/${id}/messages`, { body: 'Hello' });
  };
  for (let count = 0; count < 5; count += 1) {
    const traveller = await server.signIn();
    threads.push({ traveller, ...(await traveller.post('/threads')).body.thread });
  }
  // The fifth is opened, and never written in.
  const [a, b, c, d] = threads;
  for (const thread of [a, b, c, d]) await write(thread.traveller, thread);
  for (const thread of [d, b]) await write(concierge, thread);

  for (const limit of [1, 2, 3, 4, 5]) {
    const desk = await read(`threads=${limit}`);
    assert.deepEqual(idsOf(desk.threads), idsOf([c, a, b, d].slice(0, limit)));
    assert.deepEqual(desk.totals, { threads: 4, awaitingReply: 2, requests: 0, refunds: 0 });
  }
  await write(d.traveller, d);
  await a.traveller.delete('/me');
  const desk = await read('threads=1');
  assert.deepEqual([idsOf(desk.threads), desk.totals.threads, desk.totals.awaitingReply], [[d.id], 3, 2]);
  assert.equal((await concierge.get('/desk?threads=0')).status, 400);
});

test('the requests that expire first lead, and answering one brings up the next', async (t) => {
  const { server, concierge, read } = await deskFor(t);
  const traveller = await aPayer(server);
  const ids = [];
  for (const date of ['2027-06-25', '2027-06-18', '2027-06-20']) {
    server.clock.advance(MINUTE);
    ids.push((await traveller.book(slotAt('larkspur-cave', date, '10:00'))).body.booking.id);
  }
  const top = async (query) => {
    const { requests, totals } = await read(query);
    return [idsOf(requests), totals.requests];
  };
  assert.deepEqual(await top(), [ids, 3]);
  assert.deepEqual(await top('requests=2'), [ids.slice(0, 2), 3]);
  await concierge.post(`/bookings/${ids[0]}/decline`, {});
  assert.deepEqual(await top('requests=2'), [ids.slice(1), 2]);
});

test('the oldest refunds in trouble lead, each with whoever is owed it', async (t) => {
  const { server, read } = await deskFor(t);
  const traveller = await aPayer(server);
  const ids = [];
  for (const status of ['pending', 'refunded', 'failed', 'pending']) {
    const { id } = (await traveller.book(slotAt('larkspur-tasting', '2027-06-25', '10:00'))).body.booking;
    await traveller.post(`/bookings/${id}/cancel`, {});
    await server.db.updateTable('refunds').set({ status }).where('bookingId', '=', id).execute();
    if (ids.push(id) < 4) server.clock.advance(DAY / 2);
  }
  const { refunds, totals } = await read('refunds=1');
  assert.deepEqual(
    [refunds.map(({ booking, traveller }) => [booking.id, traveller.email]), totals.refunds],
    [[[ids[0], traveller.user.email]], 2],
  );
  await traveller.delete('/me');
  assert.deepEqual(
    (await read()).refunds.map((refund) => [refund.bookingId, refund.traveller]),
    [ids[0], ids[2]].map((id) => [id, undefined]),
  );
});

test("a day's parties are its confirmed bookings, and a long answer is compressed", async (t) => {
  const { server, concierge } = await deskFor(t);
  const traveller = await aPayer(server);
  const book = async (offering, time) =>
    (await traveller.book(slotAt(offering, '2027-06-25', time))).body.booking;
  const confirmed = [await book('larkspur-tasting', '10:00'), await book('larkspur-tasting', '10:00')];
  await traveller.post(`/bookings/${(await book('fogline-tasting', '11:00')).id}/cancel`, {});
  await book('larkspur-cave', '10:00');

  const { parties } = (await concierge.get('/desk/parties?date=2027-06-25')).body;
  const brief = (list) => list.map((party) => [party.reference, party.providerId, party.partySize]).sort();
  assert.deepEqual(brief(parties), brief(confirmed));
  const response = await fetch(`${server.url}/api/desk/bookings?date=2027-06-25`, {
    headers: { authorization: `Bearer ${concierge.token}`, 'accept-encoding': 'gzip' },
  });
  assert.equal(response.headers.get('content-encoding'), 'gzip');
  assert.deepEqual(brief((await response.json()).bookings), brief(confirmed));
});
