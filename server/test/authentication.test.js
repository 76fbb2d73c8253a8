// A card whose bank asks its holder to approve every payment.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#core/valley/time.js';
import { seatsBooked, slotAt } from './support/bookings.js';
import { checkout, CHECKOUT_SLOT as slotId } from './support/checkout.js';

const visit = async (url) => (await fetch(url, { redirect: 'manual' })).headers.get('location');

async function atTheBank(t) {
  const scene = await checkout(t, { card: 'authenticate' });
  const { server, payer, book } = scene;
  const { error } = (await book()).body;
  async function paymentAfter(ms) {
    server.clock.advance(ms);
    await server.runJobs();
    return (await payer.get('/payments')).body.payments.find(({ id }) => id === error.paymentId);
  }
  return { ...scene, error, paymentAfter };
}

test('the seats are held while the traveler approves, and the booking then appears by itself', async (t) => {
  const { payer, book, state, error, paymentAfter } = await atTheBank(t);
  assert.equal(error.code, 'authentication_required');
  const waiting = await paymentAfter(9 * MINUTE);
  assert.deepEqual(
    [waiting.status, waiting.title, waiting.authenticationUrl],
    ['authenticating', 'Bench Tasting', error.authenticationUrl],
  );
  assert.deepEqual((await book()).body.error, error);
  assert.deepEqual(await state(), [['requires_action'], 2]);

  assert.equal(await visit(error.authenticationUrl), 'https://wine.example.com/api/payment-methods/return');
  const { status, bookingId } = await paymentAfter(3000);
  assert.equal(status, 'paid');
  assert.equal((await payer.get(`/bookings/${bookingId}`)).body.booking.status, 'confirmed');
  assert.equal((await book()).body.booking.id, bookingId);
  assert.deepEqual(await state(), [['succeeded'], 2]);
});

for (const [ending, end] of Object.entries({
  'the bank refuses': ({ stripe, error }) => ((stripe.next.bank = 'refuse'), visit(error.authenticationUrl)),
  'the traveler gives up': ({ payer, error }) => payer.post(`/payments/${error.paymentId}/cancel`),
  'ten minutes pass': ({ server }) => server.clock.advance(10 * MINUTE),
})) {
  test(`when ${ending}, the seats are freed and a late approval pays nothing`, async (t) => {
    const scene = await atTheBank(t);
    await end(scene);
    assert.equal((await scene.paymentAfter(3000)).failure.code, 'authentication_failed');
    await visit(scene.error.authenticationUrl);
    assert.deepEqual(await scene.state(), [['canceled'], 0]);
  });
}

test('giving up just after approving keeps the paid booking, and no stranger can give up', async (t) => {
  const { server, payer, state, error, paymentAfter } = await atTheBank(t);
  const path = `/payments/${error.paymentId}/cancel`;
  assert.equal((await (await server.signIn()).post(path)).status, 404);
  await visit(error.authenticationUrl);
  await payer.post(path);
  assert.equal((await paymentAfter(0)).status, 'paid');
  assert.deepEqual(await state(), [['succeeded'], 2]);
});

test('an account deleted meanwhile stops its payment', async (t) => {
  const { server, payer, state } = await atTheBank(t);
  await payer.delete('/me');
  server.clock.advance(3000);
  await server.runJobs();
  assert.deepEqual(await state(), [['canceled'], 0]);
});

test('only three payments at once can hold seats for a bank', async (t) => {
  const { payer, paymentMethodId, state } = await checkout(t, { card: 'authenticate' });
  const book = () => payer.post('/bookings', { slotId, partySize: 1, paymentMethodId });
  const codes = (await Promise.all([book(), book(), book(), book()])).map(({ body }) => body.error.code);
  assert.deepEqual(codes.sort(), [...Array(3).fill('authentication_required'), 'too_many_holds']);
  assert.equal((await state())[1], 3);
});

test('a request is charged off session and so declined; a proposal for it can be approved', async (t) => {
  const { stripe, server, payer, paymentMethodId } = await checkout(t, { card: 'authenticate' });
  const cave = slotAt('larkspur-cave', '2027-06-20', '10:00');
  const concierge = await server.signIn({ role: 'concierge' });
  const { id } = (await payer.post('/bookings', { slotId: cave, partySize: 2, paymentMethodId })).body
    .booking;
  const { booking } = (await concierge.post(`/bookings/${id}/confirm`)).body;
  assert.deepEqual([booking.status, booking.declineReason], ['declined', 'authentication_required']);

  const { thread } = (await payer.post('/threads')).body;
  const proposal = { body: 'Try this', proposalSlotId: cave, proposalPartySize: 2 };
  const { message } = (await concierge.post(`/threads/${thread.id}/messages`, proposal)).body;
  const accept = async () => (await payer.post(`/messages/${message.id}/accept`, { paymentMethodId })).body;
  await visit((await accept()).error.authenticationUrl);
  assert.equal((await accept()).booking.status, 'confirmed');
  assert.deepEqual(
    [...stripe.intents.values()].map((intent) => [intent.status, intent.off_session]),
    [
      ['canceled', true],
      ['succeeded', false],
    ],
  );
  assert.equal(await seatsBooked(server, cave), 2);
});
