import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { HOUR } from '#core/valley/time.js';
import { aPayer, payments, seatsBooked, slotAt } from './support/bookings.js';
import { aWinery } from './support/factories.js';
import { serverFor } from './support/server.js';

const SLOT = slotAt('larkspur-tasting', '2027-06-11', '14:00');
const PROPOSAL = { proposalSlotId: SLOT, proposalPartySize: 2 };

async function chat(t) {
  const server = await serverFor(t);
  const [traveller, concierge] = [await aPayer(server), await server.signIn({ role: 'concierge' })];
  const path = `/threads/${(await traveller.post('/threads')).body.thread.id}/messages`;
  return { server, traveller, concierge, path };
}

test('a proposal is charged once, and only when its own traveler accepts it', async (t) => {
  const { server, traveller, concierge, path } = await chat(t);
  assert.equal((await traveller.post(path, PROPOSAL)).status, 403);
  const { id } = (await concierge.post(path, PROPOSAL)).body.message;
  const accept = (person) =>
    person.post(`/messages/${id}/accept`, { paymentMethodId: traveller.paymentMethodId });
  const stranger = await server.signIn();
  for (const refused of [
    accept(stranger),
    accept(concierge),
    stranger.get(path),
    stranger.post(path, { body: 'Hello' }),
  ]) {
    assert.equal((await refused).status, 404);
  }
  const [{ body }] = await Promise.all([1, 2, 3].map(() => accept(traveller)));
  assert.deepEqual([body.booking.createdBy, await payments(server)], ['concierge', [17000]]);
  assert.equal((await traveller.post(`/messages/${id}/decline`)).body.error.code, 'already_handled');
});

test('messages are paged and marked read, and the first to reply keeps the thread', async (t) => {
  const { server, traveller, concierge, path } = await chat(t);
  for (let count = 1; count <= 51; count += 1) await concierge.post(path, { body: `Note ${count}` });
  await (await server.signIn({ role: 'concierge' })).post(path, { body: 'Last' });
  const thread = async () => (await traveller.post('/threads')).body.thread;
  assert.deepEqual([(await thread()).unread, (await thread()).conciergeId], [52, concierge.user.id]);
  const [oldest] = (await traveller.get(path)).body.messages;
  const earlier = (await traveller.get(`${path}?before=${oldest.position}`)).body.messages;
  assert.deepEqual([earlier.map(({ body }) => body), (await thread()).unread], [['Note 1', 'Note 2'], 0]);
});

test("canceling a slot refunds past its deadline, closes it, and clears it from the day's list", async (t) => {
  const { server, traveller, concierge } = await chat(t);
  const coming = async () => (await concierge.get('/desk/bookings?date=2027-06-11')).body.bookings;
  await traveller.book(SLOT);
  assert.equal((await coming())[0].travellerName, 'Traveler');
  await concierge.post(`/desk/slots/${SLOT}/cancel`);
  assert.deepEqual(
    [await payments(server, 'refunded'), await seatsBooked(server, SLOT), await coming()],
    [[17000], 0, []],
  );
  assert.equal((await traveller.book(SLOT)).body.error.code, 'slot_full');
});

test('an open proposal says what stands in its way, before anyone accepts it', async (t) => {
  const { server, traveller, concierge, path } = await chat(t);
  await concierge.post(path, PROPOSAL);
  const obstacle = async () => (await traveller.get(path)).body.messages[0].proposalObstacle;
  const changeOffering = (change) =>
    server.db.updateTable('offerings').set(change).where('id', '=', 'larkspur-tasting').execute();
  assert.equal(await obstacle(), null);

  await changeOffering({ price: 9000 });
  assert.equal(await obstacle(), 'price_changed');
  await (await aPayer(server)).book(SLOT, { partySize: 3 });
  assert.equal(await obstacle(), 'slot_full');
  server.clock.set('2027-06-11T21:00:00Z');
  assert.equal(await obstacle(), 'slot_started');
  await changeOffering({ active: 0 });
  assert.equal(await obstacle(), 'offering_withdrawn');
});

test('a proposal whose payment settles later is being checked, and then accepted', async (t) => {
  const { server, traveller, concierge, path } = await chat(t);
  const { id } = (await concierge.post(path, { ...PROPOSAL, proposalPartySize: 4 })).body.message;
  const card = async () => (await traveller.get(path)).body.messages[0];
  const { processor } = server.context;
  const { confirmPayment } = processor;
  const timeOut = () => Promise.reject(new Error('timed out'));
  t.mock.method(processor, 'confirmPayment', (ref) => confirmPayment(ref).then(timeOut));
  t.mock.method(processor, 'cancelPayment', timeOut);
  await traveller.post(`/messages/${id}/accept`, { paymentMethodId: traveller.paymentMethodId });
  assert.equal((await card()).proposalObstacle, 'payment_pending');

  t.mock.restoreAll();
  server.clock.advance(processor.leaseMs + 1);
  await server.runJobs();
  const [booking] = (await traveller.get('/bookings')).body.bookings;
  const { proposalState, proposalBookingId } = await card();
  assert.deepEqual([proposalState, proposalBookingId], ['accepted', booking.id]);
});

test('the inbox shows the last words, and who still waits for a reply once they are read', async (t) => {
  const { traveller, concierge, path } = await chat(t);
  const row = async () => {
    const [{ lastWords, unread, awaitsReply }] = (await concierge.get('/desk')).body.threads;
    return [lastWords, unread, awaitsReply];
  };
  await traveller.post(path, { body: 'Hello' });
  await concierge.get(path);
  assert.deepEqual(await row(), ['Hello', 0, true]);
  await concierge.post(path, PROPOSAL);
  assert.deepEqual(await row(), ['Bench Tasting · Larkspur Bench Cellars', 0, false]);
});

test('a proposal that is withdrawn as it is accepted ends as one or the other', async (t) => {
  const { server, traveller, concierge, path } = await chat(t);
  const propose = async (day) => {
    const proposalSlotId = slotAt('larkspur-tasting', `2027-07-${day}`, '14:00');
    const { id } = (await concierge.post(path, { ...PROPOSAL, proposalSlotId })).body.message;
    return {
      accept: () => traveller.post(`/messages/${id}/accept`, { paymentMethodId: traveller.paymentMethodId }),
      withdraw: () => concierge.post(`/messages/${id}/withdraw`),
    };
  };
  const first = await propose(10);
  await first.withdraw();
  assert.equal((await first.accept()).body.error.code, 'proposal_withdrawn');

  const states = ['withdrawn'];
  for (let day = 11; day < 21; day += 1) {
    const { accept, withdraw } = await propose(day);
    const [accepted, withdrawn] = await Promise.all([accept(), setTimeout(day % 5).then(withdraw)]);
    assert.deepEqual([accepted.status, withdrawn.status].sort(), [200, 409]);
    states.push(accepted.status === 200 ? 'accepted' : 'withdrawn');
  }
  assert.deepEqual(
    (await traveller.get(path)).body.messages.map(({ proposalState }) => proposalState),
    states,
  );
  assert.equal((await payments(server)).length, states.filter((state) => state === 'accepted').length);
});

test('a proposal on a date that has since been closed says so, and is refused', async (t) => {
  const { server, traveller, concierge, path } = await chat(t);
  const { id } = (await concierge.post(path, PROPOSAL)).body.message;
  await server.addToCatalog({ providers: [aWinery({ id: 'larkspur', closedDates: ['2027-06-11'] })] });
  assert.equal((await traveller.get(path)).body.messages[0].proposalObstacle, 'date_closed');
  const accepting = traveller.post(`/messages/${id}/accept`, { paymentMethodId: traveller.paymentMethodId });
  for (const reply of [await accepting, await concierge.post(path, PROPOSAL)])
    assert.match(reply.body.error.message, /^Closed on/);
  assert.deepEqual(await payments(server), []);
});

test('a concierge writes first, and a waiting thread outlasts any number of newer ones', async (t) => {
  const { server, traveller, concierge, path } = await chat(t);
  await traveller.post(path, { body: 'Anyone there?' });
  let latest;
  for (let count = 0; count < 201; count += 1) {
    server.clock.advance(1000);
    latest = await server.signIn();
    const { thread } = (await concierge.post('/desk/threads', { travellerId: latest.user.id })).body;
    await concierge.post(`/threads/${thread.id}/messages`, { body: 'Welcome' });
  }
  assert.equal((await latest.post('/threads')).body.thread.unread, 1);
  const { threads } = (await concierge.get('/desk')).body;
  assert.deepEqual(
    [threads.length, threads[0].lastWords, threads[1].travellerId],
    [201, 'Anyone there?', latest.user.id],
  );
});

test('an account sends 60 messages an hour, however many arrive at once', async (t) => {
  const { server, traveller, concierge, path } = await chat(t);
  const send = (sender) => sender.post(path, { body: 'Hello' });
  const replies = await Promise.all(Array.from({ length: 65 }, () => send(traveller)));
  const refusals = replies.filter(({ body }) => body.error).map(({ body }) => body.error.code);
  assert.deepEqual(refusals, Array(5).fill('too_many_messages'));
  assert.equal((await send(concierge)).status, 200);
  server.clock.advance(HOUR);
  assert.equal((await send(traveller)).status, 200);
});
