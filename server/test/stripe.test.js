import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#core/valley/time.js';
import { seatsBooked, slotAt } from './support/bookings.js';
import { startFakeStripe } from './support/fakeStripe.js';
import { PRODUCTION_SETTINGS } from './support/production.js';
import { serverFor } from './support/server.js';

const slotId = slotAt('larkspur-tasting', '2027-06-20', '10:00');

async function checkout(t, env) {
  const stripe = await startFakeStripe();
  t.after(stripe.stop);
  const server = await serverFor(t, {
    demo: false,
    env: { ...PRODUCTION_SETTINGS, STRIPE_API_URL: stripe.url, ...env },
  });
  const payer = await server.signIn();
  const { setupId } = (await payer.post('/payment-methods/setup')).body;
  const paymentMethodId = (await payer.post('/payment-methods', { setupId })).body.paymentMethod.id;
  return {
    stripe,
    server,
    payer,
    setupId,
    book: () =>
      payer.post('/bookings', { slotId, partySize: 2, paymentMethodId }, { 'idempotency-key': 'one' }),
    state: async () => [
      [...stripe.intents.values()].map(({ status }) => status),
      await seatsBooked(server, slotId),
    ],
  };
}

test('a card saved through Checkout pays, and nobody else can claim that Checkout', async (t) => {
  const { server, setupId, book, state } = await checkout(t);
  assert.equal((await book()).body.booking.status, 'confirmed');
  assert.deepEqual(await state(), [['succeeded'], 2]);
  assert.equal((await (await server.signIn()).post('/payment-methods', { setupId })).status, 404);
});

for (const [behaviour, code] of [
  ['decline', 'payment_refused'],
  ['authenticate', 'authentication_required'],
  ['error', 'payment_unavailable'],
]) {
  test(`${code} cancels the payment and releases the seats`, async (t) => {
    const { stripe, book, state } = await checkout(t);
    stripe.next.confirm = behaviour;
    assert.equal((await book()).body.error.code, code);
    assert.deepEqual(await state(), [['canceled'], 0]);
  });
}

test('a time-out that did charge keeps the seats, settles by itself, and is not charged again', async (t) => {
  const { stripe, server, payer, book, state } = await checkout(t, { STRIPE_TIMEOUT_MS: '2500' });
  stripe.next.confirm = 'hang';
  assert.equal((await book()).body.error.code, 'payment_pending');
  server.clock.advance(HOUR);
  await server.runJobs();
  const [settled] = (await payer.get('/bookings')).body.bookings;
  assert.equal(settled.status, 'confirmed');
  assert.equal((await book()).body.booking.id, settled.id);
  assert.deepEqual(await state(), [['succeeded'], 2]);
});

test('a refund that fails is tried again until it is paid, once', async (t) => {
  const { stripe, server, payer, book } = await checkout(t);
  const { id } = (await book()).body.booking;
  stripe.next.refund = 'fail';
  assert.equal((await payer.post(`/bookings/${id}/cancel`)).body.booking.refundStatus, 'failed');
  for (let round = 0; round < 3; round += 1) {
    server.clock.advance(25 * HOUR);
    await server.runJobs();
  }
  assert.equal((await payer.get(`/bookings/${id}`)).body.booking.refundedAmount, 17000);
  assert.deepEqual(
    stripe.refunds.map(({ status }) => status),
    ['succeeded', 'failed'],
  );
});
