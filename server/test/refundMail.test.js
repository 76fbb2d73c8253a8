// Mail stays true about money that is late, through the real Stripe SDK and the fake.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/valley/time.js';
import { slotAt } from './support/bookings.js';
import { addStripeCard, startFakeStripe } from './support/fakeStripe.js';
import { aValleyWithMail, newsOf } from './support/inbox.js';
import { PRODUCTION_SETTINGS } from './support/production.js';

async function aValleyWithStripe(t) {
  const stripe = await startFakeStripe();
  t.after(stripe.stop);
  const env = { ...PRODUCTION_SETTINGS, STRIPE_API_URL: stripe.url };
  const valley = await aValleyWithMail(t, { demo: false, env });
  const payer = await valley.server.signIn();
  const { paymentMethodId } = await addStripeCard(payer);
  return {
    ...valley,
    stripe,
    payer,
    book: async (slotId, fields) =>
      (await payer.post('/bookings', { slotId, partySize: 2, paymentMethodId, ...fields })).body.booking,
    mailsAfter(ms) {
      valley.server.clock.advance(ms);
      return valley.mailsAfterJobs();
    },
  };
}

test('a refund is announced only once it is paid, and again if the bank sends it back', async (t) => {
  const { stripe, payer, book, mailsAfter } = await aValleyWithStripe(t);
  const { id } = await book(slotAt('larkspur-tasting', '2027-06-20', '10:00'));
  await mailsAfter(0);
  stripe.next.refund = 'fail';
  await payer.post(`/bookings/${id}/cancel`);
  assert.deepEqual(newsOf(await mailsAfter(0)), ['Canceled']);
  assert.deepEqual(newsOf(await mailsAfter(HOUR)), ['Refunded']);

  stripe.refunds[0].status = 'failed';
  assert.match((await mailsAfter(DAY))[0].text, /^Your bank sent back our refund of \$170\.00/);
  assert.deepEqual(newsOf(await mailsAfter(DAY)), ['Refunded']);
  assert.deepEqual(await mailsAfter(DAY), []);
});

test('a cancellation does not say that nothing was charged while a payment is unsettled', async (t) => {
  const { stripe, payer, concierge, book, mailsAfter } = await aValleyWithStripe(t);
  const { id } = await book(slotAt('larkspur-cave', '2027-06-20', '10:00'));
  stripe.before = (call) => (call.endsWith(' /v1/payment_intents') ? undefined : 'error');
  await concierge.post(`/bookings/${id}/confirm`);
  await payer.post(`/bookings/${id}/cancel`);
  assert.match((await mailsAfter(0))[0].text, /\$300\.00 was under way\. If it goes through, we will refund/);

  for (const intent of stripe.intents.values()) intent.status = 'succeeded';
  stripe.before = () => {};
  const [{ text }, ...others] = await mailsAfter(HOUR);
  assert.match(text, /^We have refunded \$300\.00/);
  assert.deepEqual(others, []);
});

test('a stay that staff cut short names the part that is refunded', async (t) => {
  const { concierge, book, mailsAfter } = await aValleyWithStripe(t);
  await book(slotAt('inn-room', '2027-06-11', '15:00'), { nights: 3 });
  await mailsAfter(2 * DAY + 4 * HOUR);
  await concierge.post(`/desk/slots/${slotAt('inn-room', '2027-06-13', '15:00')}/cancel`);
  const [cancelled, refunded] = await mailsAfter(0);
  assert.match(cancelled.text, /Of the \$960\.00 that you paid, \$320\.00 goes back/);
  assert.match(refunded.text, /^We have refunded \$320\.00/);
});
