// A stateful fake of the few Stripe calls that we make, for the real SDK to talk to on loopback.
import { once } from 'node:events';
import express from 'express';
import { newId } from '../../lib/ids.js';

const REFUSALS = { decline: 'card_declined', authenticate: 'authentication_required' };

/** `next.confirm` may be 'decline', 'authenticate', 'hang' (which does charge) or 'error'; `next.refund` may be 'fail'. */
export async function startFakeStripe() {
  const fake = { intents: new Map(), refunds: [], next: {} };
  const sessions = new Map();
  const app = express().use(express.urlencoded({ extended: true }));
  const take = (step) => [fake.next[step], delete fake.next[step]][0];
  const refuse = (res, status, type, code) =>
    res.status(status).json({ error: { type, code, message: code } });
  const unexpected = (res) => refuse(res, 400, 'invalid_request_error', 'payment_intent_unexpected_state');

  app.post('/v1/customers', (req, res) => res.json({ id: `cus_${newId()}` }));
  app.post('/v1/checkout/sessions', ({ body: { customer } }, res) => {
    const card = { brand: 'visa', last4: '4242', exp_month: 12, exp_year: 2030 };
    const setup = { status: 'succeeded', payment_method: { id: `pm_${newId()}`, customer, card } };
    const session = { id: `cs_${newId()}`, url: fake.url, customer, setup_intent: setup };
    sessions.set(session.id, session);
    res.json(session);
  });
  app.get('/v1/checkout/sessions/:id', (req, res) => res.json(sessions.get(req.params.id)));

  app.post('/v1/payment_intents', ({ body }, res) => {
    const intent = { id: `pi_${newId()}`, amount: Number(body.amount), status: 'requires_confirmation' };
    fake.intents.set(intent.id, intent);
    res.json(intent);
  });
  app.get('/v1/payment_intents/:id', (req, res) => res.json(fake.intents.get(req.params.id)));
  app.post('/v1/payment_intents/:id/confirm', (req, res) => {
    const intent = fake.intents.get(req.params.id);
    const behaviour = take('confirm');
    if (intent.status !== 'requires_confirmation') return unexpected(res);
    if (behaviour === 'error') return refuse(res, 500, 'api_error');
    intent.status = REFUSALS[behaviour] ? 'requires_payment_method' : 'succeeded';
    if (REFUSALS[behaviour]) return refuse(res, 402, 'card_error', REFUSALS[behaviour]);
    return behaviour === 'hang' ? undefined : res.json(intent);
  });
  app.post('/v1/payment_intents/:id/cancel', (req, res) => {
    const intent = fake.intents.get(req.params.id);
    if (['succeeded', 'canceled'].includes(intent.status)) return unexpected(res);
    return res.json(Object.assign(intent, { status: 'canceled' }));
  });

  app.get('/v1/refunds', ({ query }, res) =>
    res.json({
      object: 'list',
      has_more: false,
      data: fake.refunds.filter((refund) => refund.payment_intent === query.payment_intent),
    }),
  );
  app.post('/v1/refunds', ({ body }, res) => {
    const status = take('refund') === 'fail' ? 'failed' : 'succeeded';
    fake.refunds.unshift({
      ...body,
      id: `re_${newId()}`,
      amount: fake.intents.get(body.payment_intent).amount,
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
