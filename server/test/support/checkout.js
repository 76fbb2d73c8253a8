import { seatsBooked, slotAt } from './bookings.js';
import { addStripeCard, startFakeStripe } from './fakeStripe.js';
import { mailServer } from './mailServer.js';
import { PRODUCTION_SETTINGS } from './production.js';
import { serverFor } from './server.js';

export const CHECKOUT_SLOT = slotAt('larkspur-tasting', '2027-06-20', '10:00');

/** Production mode against the fake Stripe, with a payer whose saved card is of the kind `card`. */
export async function checkout(t, { card, ...env } = {}) {
  const slotId = CHECKOUT_SLOT;
  const [stripe, smtp] = await Promise.all([startFakeStripe(), mailServer()]);
  t.after(stripe.stop);
  t.after(smtp.stop);
  const server = await serverFor(t, {
    demo: false,
    env: { ...PRODUCTION_SETTINGS, STRIPE_API_URL: stripe.url, SMTP_URL: smtp.url, ...env },
  });
  const payer = await server.signIn();
  stripe.next.card = card;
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
