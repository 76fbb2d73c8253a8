// Stripe behind the interface that processor.js describes. Cards are typed into Stripe's own Checkout page.
import Stripe from 'stripe';
import { toIso } from '#core/valley/time.js';
import { ApiError, found, invalidInput } from '../errors.js';

// Longer than the few calls that one charge or refund makes in a row.
const PATIENCE_IN_TIMEOUTS = 7;
const REFUND_STATUS = { succeeded: 'refunded', failed: 'failed', canceled: 'failed' };
const CONFIRMED_STATUSES = ['succeeded', 'processing', 'requires_action'];

function addressOf(apiUrl) {
  if (!apiUrl) return {};
  const { protocol, hostname, port } = new URL(apiUrl);
  const scheme = protocol.slice(0, -1);
  return { protocol: scheme, host: hostname, port: port || { http: 80, https: 443 }[scheme] };
}

function unlessMissing(error) {
  if (error.code !== 'resource_missing') throw error;
}

function refusalOf(error) {
  // With no answer, or with the same request still running, the card may yet be charged.
  if (!error.statusCode || error.statusCode === 409) throw error;
  if (error.code === 'authentication_required') return 'authentication_required';
  return error.statusCode === 402 ? 'payment_refused' : 'payment_unavailable';
}

function outcomeOf({ status, next_action: action, last_payment_error: error }) {
  if (status === 'succeeded') return { paid: true };
  if (status === 'processing') throw new Error('The payment is still being processed');
  const authenticationUrl = status === 'requires_action' && action?.redirect_to_url?.url;
  if (authenticationUrl) return { authenticationUrl };
  if (status === 'requires_action' || error?.code === 'payment_intent_authentication_failure') {
    return { refusal: 'authentication_required' };
  }
  return { refusal: error?.type === 'card_error' ? 'payment_refused' : 'payment_unavailable' };
}

// A method with no `card`, such as Link, keeps its card's number and expiry to itself.
function cardOf({ id: ref, type, card }) {
  if (!card) return { ref, brand: type, last4: '', expMonth: 0, expYear: 0 };
  return { ref, brand: card.brand, last4: card.last4, expMonth: card.exp_month, expYear: card.exp_year };
}

const paymentOf = ({ id: ref, customer, amount, status, created, metadata: { bookingId, slotId } }) => ({
  ref,
  customer,
  amount,
  paid: status === 'succeeded',
  createdAt: toIso(created * 1000),
  bookingId,
  slotId,
});

const createdSince = (instant) => ({ created: { gte: Math.floor(instant / 1000) } });

// Lists, never searches: Stripe's search can lag behind a write by up to an hour.
async function listAll(resource, filter) {
  const items = [];
  for await (const item of resource.list({ ...filter, limit: 100 })) items.push(item);
  return items;
}

const refundOf = (refund) => ({
  ref: refund.id,
  paymentRef: refund.payment_intent,
  createdAt: toIso(refund.created * 1000),
  amount: refund.amount,
  status: REFUND_STATUS[refund.status] ?? 'pending',
  reason: refund.failure_reason,
});

export function stripeProcessor({ stripeSecretKey, stripeApiUrl, stripeTimeoutMs }) {
  const stripe = new Stripe(stripeSecretKey, {
    ...addressOf(stripeApiUrl),
    timeout: stripeTimeoutMs,
    maxNetworkRetries: 0,
    telemetry: false,
  });

  // Stripe refuses a detached card with no error code of its own, so the card is asked about.
  async function isCardGone(ref) {
    const method = ref && (await stripe.paymentMethods.retrieve(ref).catch(unlessMissing));
    return !method?.customer;
  }

  return {
    leaseMs: stripeTimeoutMs * PATIENCE_IN_TIMEOUTS,

    // A restore can lose a customer, and with it the way to that person's payments.
    async addCustomer({ id: userId, email }) {
      const known = (await listAll(stripe.customers, { email })).findLast(
        ({ metadata }) => metadata.userId === userId,
      );
      return (known ?? (await stripe.customers.create({ email, metadata: { userId } }))).id;
    },

    removeCustomer: (ref) => stripe.customers.del(ref).catch(unlessMissing),

    async startCardSetup({ customer, returnUrl }) {
      const session = await stripe.checkout.sessions
        .create({
          mode: 'setup',
          customer,
          allowed_payment_method_types: ['card'],
          success_url: returnUrl,
          cancel_url: returnUrl,
        })
        .catch(unlessMissing);
      return session && { setupId: session.id, url: session.url };
    },

    async collectCard({ customer, setupId }) {
      if (!setupId) throw invalidInput('setupId', 'is required');
      const session = await stripe.checkout.sessions
        .retrieve(setupId, { expand: ['setup_intent.payment_method'] })
        .catch(unlessMissing);
      found(session?.customer === customer, 'card setup');
      const method = session.setup_intent?.payment_method;
      // A card that has been removed since belongs to no customer.
      if (session.setup_intent?.status !== 'succeeded' || method.customer !== customer) {
        throw new ApiError(409, 'setup_unfinished', 'No card was saved on the card page.');
      }
      return cardOf(method);
    },

    async removeCard(ref) {
      if (!(await isCardGone(ref))) await stripe.paymentMethods.detach(ref);
    },

    async openPayment({ customer, card, brand, amount, chargeId, bookingId, slotId }) {
      try {
        const intent = await stripe.paymentIntents.create({
          amount,
          currency: 'usd',
          customer,
          payment_method: card,
          allowed_payment_method_types: brand === 'link' ? ['card', 'link'] : ['card'],
          metadata: { chargeId, bookingId, slotId },
        });
        return intent.id;
      } catch (error) {
        if (error.code === 'resource_missing' || (error.statusCode === 400 && (await isCardGone(card))))
          return null;
        throw error;
      }
    },

    async listPayments({ customer, since }) {
      const filter = customer ? { customer } : createdSince(since);
      const intents = (await listAll(stripe.paymentIntents, filter).catch(unlessMissing)) ?? [];
      // The Stripe account may also take payments that are not this program's.
      return intents
        .filter(({ status, metadata }) => metadata.chargeId && CONFIRMED_STATUSES.includes(status))
        .map(paymentOf);
    },

    async confirmPayment(ref, idempotencyKey, returnUrl) {
      const presence = returnUrl ? { return_url: returnUrl } : { off_session: true };
      try {
        return outcomeOf(await stripe.paymentIntents.confirm(ref, presence, { idempotencyKey }));
      } catch (error) {
        if (error.statusCode !== 400) return { refusal: refusalOf(error) };
        const intent = await stripe.paymentIntents.retrieve(ref);
        const outcome = outcomeOf(intent);
        const isGone = outcome.refusal && (await isCardGone(intent.payment_method));
        return isGone ? { refusal: 'payment_refused' } : outcome;
      }
    },

    readPayment: async (ref) => outcomeOf(await stripe.paymentIntents.retrieve(ref)),

    async cancelPayment(ref) {
      const { status } = await stripe.paymentIntents.retrieve(ref);
      if (status === 'succeeded') return false;
      // Stripe refuses this if the payment has gone through meanwhile, and the next try finds it paid.
      if (status !== 'canceled') await stripe.paymentIntents.cancel(ref);
      return true;
    },

    listRefunds: async (ref) => (await listAll(stripe.refunds, { payment_intent: ref })).map(refundOf),
    listRefundsSince: async (since) => (await listAll(stripe.refunds, createdSince(since))).map(refundOf),

    refundPayment: async (ref, amount, idempotencyKey) =>
      refundOf(await stripe.refunds.create({ payment_intent: ref, amount }, { idempotencyKey })),
  };
}
