// Production is backed up, goes on working, and is then replaced by its backup, while Stripe remembers everything.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { addDays, valleyDate } from '#core/valley/time.js';
import { connect } from '../db/connect.js';
import { issueTicket } from '../lib/accounts/tickets.js';
import { slotAt } from './support/bookings.js';
import { installationFor, signInThrough } from './support/cli.js';
import { apiClient } from './support/client.js';
import { addStripeCard } from './support/fakeStripe.js';
import { eventually, startFleet } from './support/fleet.js';

const slotOn = (day, offering = 'larkspur-tasting') =>
  slotAt(offering, addDays(valleyDate(Date.now()), day), '10:00');
const statusOf = ({ body }) => body.booking?.status ?? body.error.code;

test('after an older backup is restored', async (t) => {
  const fleet = await startFleet({ size: 1 });
  t.after(fleet.stop);
  const { stripe, smtp, installation } = fleet;
  const guest = apiClient(fleet.servers[0].url);
  const desk = await fleet.signIn('concierge');
  const [staff] = desk.on;
  await eventually(async () => assert.equal((await guest.get('/wineries')).body.wineries.length, 4));

  const askForCode = async (client, email, more) => {
    const { status } = await client.post('/auth/code/request', { email, birthDate: '1990-01-01', ...more });
    const codeIn = ({ message }) => message.includes(email) && message.match(/^Subject: (\d{6})/m)?.[1];
    return status < 300 && codeIn(smtp.received.findLast(codeIn));
  };
  async function aTraveller({ hasCard = true } = {}) {
    const { user, token, on } = await fleet.signIn();
    const paymentMethodId = hasCard ? (await addStripeCard(on[0])).paymentMethodId : undefined;
    return { ...on[0], user, token, paymentMethodId };
  }
  const book = (payer, slotId, key) =>
    payer.post(
      '/bookings',
      { slotId, partySize: 2, paymentMethodId: payer.paymentMethodId },
      key && { 'idempotency-key': key },
    );
  const request = async (payer, day) => (await book(payer, slotOn(day, 'larkspur-cave'))).body.booking;
  const lastIntent = () => [...stripe.intents.values()].at(-1);

  const [payer, early, leaver, newcomer] = [
    await aTraveller(),
    await aTraveller(),
    await aTraveller(),
    await aTraveller({ hasCard: false }),
  ];
  stripe.next.card = 'authenticate';
  const asked = await aTraveller();
  const [confirmed, calledOff, ofVersion1] = [
    await request(payer, 10),
    await request(payer, 11),
    await request(early, 12),
  ];
  const refunded = (await book(payer, slotOn(10))).body.booking;
  const { thread } = (await newcomer.post('/threads')).body;
  const proposed = { body: 'This one?', proposalSlotId: slotOn(11), proposalPartySize: 2 };
  const proposal = (await staff.post(`/threads/${thread.id}/messages`, proposed)).body.message;
  const accept = async (client) =>
    client.post(`/messages/${proposal.id}/accept`, await addStripeCard(client));
  const code = await askForCode(guest, leaver.user.email);
  const { deviceToken } = (await payer.get('/me')).body;
  await issueTicket({ db: fleet.db, now: Date.now }, 'a secret', { purpose: 'handback' });

  const file = join(installation.dataDir, 'backup.sqlite');
  assert.match((await installation.run(['backup', file])).stdout, /^Wrote/);

  for (const { id } of [confirmed, calledOff, ofVersion1]) await staff.post(`/bookings/${id}/confirm`);
  lastIntent().metadata = { chargeId: lastIntent().metadata.chargeId };
  for (const { id } of [calledOff, refunded]) await payer.post(`/bookings/${id}/cancel`);
  await book(payer, slotOn(12), 'retried');
  await book(payer, slotOn(13));
  await accept(newcomer);
  const { authenticationUrl } = (await book(asked, slotOn(14))).body.error;
  const atTheBank = lastIntent();
  await leaver.delete('/me');
  // More than a page of payments that are not this program's.
  for (let count = 0; count < 120; count += 1)
    stripe.intents.set(`pi_other${count}`, {
      id: `pi_other${count}`,
      created: atTheBank.created,
      amount: 1,
      status: 'succeeded',
      metadata: {},
    });
  await fleet.servers[0].stop();

  const { DATA_DIR, DATABASE_URL, ...settings } = installation.env;
  const restored = await installationFor(t, settings);
  const restoring = await restored.run(['restore', file]);
  const { url } = await restored.serve([]);
  async function signInAgain({ user: { email }, paymentMethodId }) {
    const entry = { email, code: await askForCode(apiClient(url), email) };
    const { token } = (await apiClient(url).post('/auth/code/verify', entry)).body;
    return { ...apiClient(url, token), paymentMethodId };
  }
  const moneyMoves = () => [
    [...stripe.intents.values()].filter(({ status }) => status === 'succeeded').length,
    stripe.refunds.length,
  ];
  const before = moneyMoves();

  await t.test('the command reports each payment and refund that the backup lacks', () => {
    assert.deepEqual([restoring.code, restoring.stderr], [0, '']);
    assert.equal(restoring.stdout.match(/ {2}(payment|refund) {2}\$/g).length, 7);
    for (const advice of [
      `${payer.user.email}\n  Confirm request ${confirmed.reference} again`,
      `Confirm request ${ofVersion1.reference} again`,
      `Refunded in full. Decline request ${calledOff.reference}.`,
      `Its booking of ${slotOn(12)} is lost`,
      `Booking ${refunded.reference} still stands`,
    ])
      assert.ok(restoring.stdout.includes(advice), `${advice} is not in ${restoring.stdout}`);
  });

  await t.test('no session, code, ticket or device token works', async () => {
    for (const { token } of [leaver, payer, desk])
      assert.equal((await apiClient(url, token).get('/me')).status, 401);
    const db = connect(restored);
    assert.deepEqual(
      await db
        .selectFrom('tickets')
        .selectAll()
        .execute()
        .finally(() => db.destroy()),
      [],
    );
    assert.equal(
      (await apiClient(url).post('/auth/code/verify', { email: leaver.user.email, code })).status,
      401,
    );
    // A code that is sent to a known device works only there.
    const { email } = payer.user;
    const sent = await askForCode(apiClient(url), email, { deviceTokens: [deviceToken] });
    assert.equal((await apiClient(url).post('/auth/code/verify', { email, code: sent })).status, 200);
  });

  const [me, concierge] = [await signInAgain(payer), await signInAgain(desk)];

  await t.test('nothing is charged while Stripe cannot say what has been paid', async () => {
    stripe.before = (call) => call === 'GET /v1/payment_intents' && 'error';
    assert.equal(statusOf(await concierge.post(`/bookings/${confirmed.id}/confirm`)), 'payment_unavailable');
    assert.match((await restored.run(['check-payments'])).stderr, /^Stripe did not answer[^\n]*\n$/);
    stripe.before = () => {};
    assert.deepEqual(moneyMoves(), before);
  });

  await t.test(
    'a request, a repeated key, a new order and a proposal each take their first payment',
    async () => {
      const replies = [
        await concierge.post(`/bookings/${confirmed.id}/confirm`),
        await concierge.post(`/bookings/${ofVersion1.id}/confirm`),
        await book(me, slotOn(12), 'retried'),
        await accept(await signInAgain(newcomer)),
      ];
      assert.deepEqual([replies.map(statusOf), moneyMoves()], [Array(4).fill('confirmed'), before]);
    },
  );

  await t.test('what was canceled and refunded is neither charged nor refunded again', async () => {
    const replies = [
      await concierge.post(`/bookings/${calledOff.id}/confirm`),
      await me.post(`/bookings/${refunded.id}/cancel`),
    ];
    assert.deepEqual(
      replies.map(({ body: { booking } }) => [booking.status, booking.refundedAmount]),
      [
        ['cancelled', calledOff.amount],
        ['cancelled', refunded.amount],
      ],
    );
    assert.deepEqual(moneyMoves(), before);
  });

  await t.test(
    "a bank's page from before can no longer take money once the order is made again",
    async () => {
      assert.equal(statusOf(await book(await signInAgain(asked), slotOn(14))), 'authentication_required');
      await fetch(authenticationUrl, { redirect: 'manual' });
      assert.deepEqual([atTheBank.status, moneyMoves()], ['canceled', before]);
    },
  );

  await t.test('one lost payment pays for one booking only, and nothing is then left to report', async () => {
    const replies = await Promise.all([book(me, slotOn(13)), book(me, slotOn(13))]);
    assert.deepEqual(
      [replies.map(statusOf), moneyMoves()],
      [
        ['confirmed', 'confirmed'],
        [before[0] + 1, before[1]],
      ],
    );
    assert.match((await restored.run(['check-payments'])).stdout, /^Stripe has no payment or refund/);
  });

  await t.test('a restore without Stripe is whole, and says what is left to do', async () => {
    const { code: exit, stdout, stderr } = await (await installationFor(t)).run(['restore', file]);
    assert.deepEqual([exit, stdout.startsWith('Restored')], [0, true]);
    assert.match(stderr, /STRIPE_SECRET_KEY: is missing\n.*Run check-payments/);
  });
});

test("version 1's database restores, and its people sign in to what they had", async (t) => {
  const installation = await installationFor(t);
  const file = fileURLToPath(new URL('../../fixtures/v1/database.sqlite', import.meta.url));
  assert.match((await installation.run(['restore', file])).stdout, /^Restored/);
  const { tokens, answers } = JSON.parse(
    readFileSync(new URL('../../fixtures/v1/answers.json', import.meta.url)),
  );
  const server = await installation.serve();
  assert.equal((await apiClient(server.url, tokens.traveller).get('/me')).status, 401);
  const me = await signInThrough(installation, server, answers.traveller['/me'].user.email);
  const idsOf = ({ paymentMethods }) => paymentMethods.map(({ id }) => id);
  assert.deepEqual(
    idsOf((await me.get('/payment-methods')).body),
    idsOf(answers.traveller['/payment-methods']),
  );
});
