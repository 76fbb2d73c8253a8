// A stateful fake of the few Stripe calls that we make, for the real SDK to talk to on loopback.
import { once } from 'node:events';
import express from 'express';
import { newId } from '../../lib/ids.js';

/**
 * `next.confirm` may be 'decline', 'hang' (which does charge) or 'error', and `next.refund` 'fail'.
 * `next.card` may be 'authenticate', for a card whose bank asks at every payment, or 'link', for a method with no
 * `card`. The bank's page approves once it is opened, unless `next.bank` is 'refuse'.
 * With `next.setup` as 'page', a card is saved only once the Checkout session's `url` has been opened.
 * `before(call)` is awaited ahead of each answer, with a call such as 'POST /v1/refunds', and may give 'error'.
 * Lists are paged, newest first, and a repeated Idempotency-Key gets its first answer again, as at Stripe.
 */
export async function startFakeStripe() {
  const fake = {
    customers: new Set(),
    cards: new Map(),
    intents: new Map(),
    refunds: [],
    next: {},
    before: () => {},
    now: Date.now,
  };
  const sessions = new Map();
  const profiles = [];
  const answers = new Map();
  const authenticating = new Set();
  const app = express().use(express.urlencoded({ extended: true }));
  const take = (step) => [fake.next[step], delete fake.next[step]][0];
  const refuse = (res, status, type, code) =>
    res.status(status).json({ error: { type, code, message: code } });
  const unexpected = (res) => refuse(res, 400, 'invalid_request_error', 'payment_intent_unexpected_state');

  const fail = (intent, type, code) =>
    Object.assign(intent, { status: 'requires_payment_method', last_payment_error: { type, code } });
  const missing = (res) => refuse(res, 400, 'invalid_request_error', 'resource_missing');
  // Stripe gives this error no code.
  const detached = (res) => refuse(res, 400, 'invalid_request_error');
  const isDetached = ({ customer, payment_method: id }) => fake.cards.get(id).customer !== customer;

  app.use(async (req, res, next) => {
    if ((await fake.before(`${req.method} ${req.path}`)) === 'error') refuse(res, 500, 'api_error');
    else next();
  });

  app.use((req, res, next) => {
    const key = req.get('idempotency-key');
    const request = JSON.stringify([req.path, req.body]);
    const first = answers.get(key);
    if (first?.request === request) return res.status(first.status).json(first.body);
    if (first) return refuse(res, 400, 'idempotency_error');
    const send = res.json.bind(res);
    res.json = (body) => {
      if (key) answers.set(key, { request, status: res.statusCode, body: structuredClone(body) });
      return send(body);
    };
    return next();
  });

  const stamp = (prefix) => ({ id: `${prefix}_${newId()}`, created: Math.floor(fake.now() / 1000) });
  const list = (newestFirst) => (req, res) => {
    const { limit = 10, starting_after: after, 'created[gte]': since = 0, ...wanted } = req.query;
    const isWanted = (item) => Object.entries(wanted).every(([field, value]) => item[field] === value);
    const all = newestFirst().filter((item) => item.created >= since && isWanted(item));
    const rest = all.slice(all.findIndex(({ id }) => id === after) + 1);
    res.json({ object: 'list', has_more: rest.length > limit, data: rest.slice(0, limit) });
  };
  app.get(
    '/v1/customers',
    list(() => profiles.filter(({ id }) => fake.customers.has(id))),
  );
  app.get(
    '/v1/payment_intents',
    list(() => [...fake.intents.values()].reverse()),
  );
  app.get(
    '/v1/refunds',
    list(() => fake.refunds),
  );

  app.post('/v1/customers', ({ body }, res) => {
    profiles.unshift({ metadata: {}, ...body, ...stamp('cus') });
    fake.customers.add(profiles[0].id);
    res.json(profiles[0]);
  });
  app.delete('/v1/customers/:id', (req, res) =>
    fake.customers.delete(req.params.id) ? res.json({ deleted: true }) : missing(res),
  );
  app.get('/v1/payment_methods/:id', (req, res) => res.json(fake.cards.get(req.params.id)));
  app.post('/v1/checkout/sessions', ({ body }, res) => {
    const { customer } = body;
    if (!fake.customers.has(customer)) return missing(res);
    const card = { brand: 'visa', last4: '4242', exp_month: 12, exp_year: 2030 };
    const kind = take('card');
    const details = kind === 'link' ? { type: 'link', link: { email: null } } : { type: 'card', card };
    const method = { id: `pm_${newId()}`, customer, ...details };
    if (kind === 'authenticate') authenticating.add(method.id);
    fake.cards.set(method.id, method);
    const status = take('setup') === 'page' ? 'requires_payment_method' : 'succeeded';
    const id = `cs_${newId()}`;
    const setup = { status, payment_method: method };
    const session = { ...body, id, url: `${fake.url}/pay/${id}`, setup_intent: setup };
    sessions.set(session.id, session);
    return res.json(session);
  });
  app.get('/pay/:id', (req, res) => {
    const session = sessions.get(req.params.id);
    session.setup_intent.status = 'succeeded';
    res.redirect(session.success_url);
  });
  app.get('/v1/checkout/sessions/:id', (req, res) => res.json(sessions.get(req.params.id)));

  app.post('/v1/payment_intents', ({ body }, res) => {
    if (!fake.customers.has(body.customer)) return missing(res);
    if (isDetached(body)) return detached(res);
    const { type } = fake.cards.get(body.payment_method);
    if (!body.allowed_payment_method_types.includes(type)) return refuse(res, 400, 'invalid_request_error');
    const intent = {
      metadata: {},
      ...body,
      ...stamp('pi'),
      amount: Number(body.amount),
      status: 'requires_confirmation',
    };
    fake.intents.set(intent.id, intent);
    return res.json(intent);
  });
  app.get('/v1/payment_intents/:id', (req, res) => res.json(fake.intents.get(req.params.id)));
  app.post('/v1/payment_intents/:id/confirm', (req, res) => {
    const intent = fake.intents.get(req.params.id);
    const behavior = take('confirm');
    if (intent.status !== 'requires_confirmation') return unexpected(res);
    if (isDetached(intent)) return detached(res);
    if (behavior === 'error') return refuse(res, 500, 'api_error');
    const { off_session: isAway, return_url: returnUrl } = req.body;
    const mustAsk = authenticating.has(intent.payment_method);
    intent.off_session = Boolean(isAway);
    if (behavior === 'decline' || (mustAsk && isAway)) {
      const code = behavior === 'decline' ? 'card_declined' : 'authentication_required';
      fail(intent, 'card_error', code);
      return refuse(res, 402, 'card_error', code);
    }
    intent.status = mustAsk ? 'requires_action' : 'succeeded';
    if (mustAsk) {
      // Without a return_url, only Stripe's own client libraries can take the next step.
      const redirect = { url: `${fake.url}/bank/${intent.id}`, return_url: returnUrl };
      intent.next_action = returnUrl
        ? { type: 'redirect_to_url', redirect_to_url: redirect }
        : { type: 'use_stripe_sdk' };
    }
    return behavior === 'hang' ? undefined : res.json(intent);
  });
  app.get('/bank/:id', (req, res) => {
    const intent = fake.intents.get(req.params.id);
    if (intent.status === 'requires_action') {
      if (take('bank') === 'refuse')
        fail(intent, 'invalid_request_error', 'payment_intent_authentication_failure');
      else intent.status = 'succeeded';
    }
    res.redirect(intent.next_action.redirect_to_url.return_url);
  });
  app.post('/v1/payment_intents/:id/cancel', (req, res) => {
    const intent = fake.intents.get(req.params.id);
    if (['succeeded', 'canceled'].includes(intent.status)) return unexpected(res);
    return res.json(Object.assign(intent, { status: 'canceled' }));
  });

  app.post('/v1/refunds', ({ body }, res) => {
    const status = take('refund') === 'fail' ? 'failed' : 'succeeded';
    fake.refunds.unshift({
      ...body,
      ...stamp('re'),
      amount: Number(body.amount),
      status,
    });
    res.json(fake.refunds[0]);
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  fake.url = `http://127.0.0.1:${server.address().port}`;
  fake.stop = () => server.close().closeAllConnections();
  return fake;
}

/** Saves a card as the Checkout page would, for an API client of a server that uses the fake. */
export async function addStripeCard(payer) {
  const { setupId } = (await payer.post('/payment-methods/setup')).body;
  const { paymentMethod } = (await payer.post('/payment-methods', { setupId })).body;
  return { setupId, paymentMethodId: paymentMethod.id };
}
