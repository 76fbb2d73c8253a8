import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#core/valley/time.js';
import { seatsBooked, slotAt } from './support/bookings.js';
import { addStripeCard, startFakeStripe } from './support/fakeStripe.js';
import { mailServer } from './support/mailServer.js';
import { PRODUCTION_SETTINGS } from './support/production.js';
import { serverFor } from './support/server.js';

const slotId = slotAt('larkspur-tasting', '2027-06-20', '10:00');

async function checkout(t, env) {
  const [stripe, smtp] = await Promise.all([startFakeStripe(), mailServer()]);
  t.after(stripe.stop);
  t.after(smtp.stop);
  const server = await serverFor(t, {
    demo: false,
    env: { ...PRODUCTION_SETTINGS, STRIPE_API_URL: stripe.url, SMTP_URL: smtp.url, ...env },
  });
  const payer = await server.signIn();
  const { setupId, paymentMethodId } = await addStripeCard(payer);
  return {
    stripe,
    server,
    payer,
    setupId,
    paymentMethodId,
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

const detachCards = (stripe) => stripe.cards.forEach((card) => (card.customer = null));

for (const [loss, lose] of Object.entries({
  'a card removed at Stripe': detachCards,
  'a customer deleted at Stripe': (stripe) => stripe.customers.clear(),
  'a card removed at Stripe in mid-payment': (stripe) => {
    stripe.before = (call) => call.endsWith('/confirm') && detachCards(stripe);
  },
})) {
  test(`${loss} is a refusal, which declines its request, and a new card then pays`, async (t) => {
    const { stripe, server, payer, paymentMethodId, book } = await checkout(t);
    const request = { slotId: slotAt('larkspur-cave', '2027-06-20', '10:00'), partySize: 2 };
    const { id } = (await payer.post('/bookings', { ...request, paymentMethodId })).body.booking;
    lose(stripe);

    const concierge = await server.signIn({ role: 'concierge' });
    const { booking } = (await concierge.post(`/bookings/${id}/confirm`)).body;
    assert.deepEqual([booking?.status, booking?.declineReason], ['declined', 'payment_refused']);
    assert.equal((await book()).body.error.code, 'payment_refused');
    assert.deepEqual([await seatsBooked(server, request.slotId), await seatsBooked(server, slotId)], [0, 0]);

    stripe.before = () => {};
    const paid = await payer.post('/bookings', { slotId, partySize: 2, ...(await addStripeCard(payer)) });
    assert.equal(paid.body.booking.status, 'confirmed');
  });
}

test('an account deleted while its first card is being added leaves no customer at Stripe', async (t) => {
  const { stripe, server } = await checkout(t);
  const others = [...stripe.customers];
  const leaver = await server.signIn();
  stripe.before = (call) => call === 'POST /v1/customers' && leaver.delete('/me');
  assert.equal((await leaver.post('/payment-methods/setup')).status, 401);
  await server.runJobs();
  assert.deepEqual([...stripe.customers], others);
});
