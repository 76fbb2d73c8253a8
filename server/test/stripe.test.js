import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#core/valley/time.js';
import { seatsBooked, slotAt } from './support/bookings.js';
import { checkout, CHECKOUT_SLOT as slotId } from './support/checkout.js';
import { addStripeCard } from './support/fakeStripe.js';

test('a card saved through Checkout pays, and nobody else can claim that Checkout', async (t) => {
  const { server, setupId, book, state } = await checkout(t);
  assert.equal((await book()).body.booking.status, 'confirmed');
  assert.deepEqual(await state(), [['succeeded'], 2]);
  assert.equal((await (await server.signIn()).post('/payment-methods', { setupId })).status, 404);
});

for (const [behavior, code] of [
  ['decline', 'payment_refused'],
  ['error', 'payment_unavailable'],
]) {
  test(`${code} cancels the payment and releases the seats`, async (t) => {
    const { stripe, book, state } = await checkout(t);
    stripe.next.confirm = behavior;
    assert.equal((await book()).body.error.code, code);
    assert.deepEqual(await state(), [['canceled'], 0]);
  });
}

test('a time-out that did charge keeps the seats, settles by itself, and is not charged again', async (t) => {
  const { stripe, server, payer, book, state } = await checkout(t, { STRIPE_TIMEOUT_MS: '2500' });
  stripe.next.confirm = 'hang';
  const { code, paymentId } = (await book()).body.error;
  assert.equal(code, 'payment_pending');
  const [{ id, status, title, amount }] = (await payer.get('/payments')).body.payments;
  assert.deepEqual([id, status, title, amount], [paymentId, 'checking', 'Bench Tasting', 17000]);
  server.clock.advance(HOUR);
  await server.runJobs();
  const [settled] = (await payer.get('/bookings')).body.bookings;
  assert.equal(settled.status, 'confirmed');
  assert.equal((await payer.get('/payments')).body.payments[0].bookingId, settled.id);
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

test('a saved method with no card, such as Link, is kept and pays', async (t) => {
  const { payer, book } = await checkout(t, { card: 'link' });
  const [{ brand, last4 }] = (await payer.get('/payment-methods')).body.paymentMethods;
  assert.deepEqual([brand, last4], ['link', '']);
  assert.equal((await book()).body.booking.status, 'confirmed');
});
