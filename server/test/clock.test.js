import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '#core/valley/time.js';
import { privateWineId } from '#core/wine/privateWine.js';
import { watchForJumps } from '../lib/clock.js';
import { startJobs } from '../scheduler.js';
import { aPayer, payments, slotAt } from './support/bookings.js';
import { checkout } from './support/checkout.js';
import { serverFor, TEST_NOW } from './support/server.js';

const JUMP = 20 * DAY;
const wineId = 'quail-zin';

const fromNow = (offset) => toIso(Date.parse(TEST_NOW) + offset);
const statusesOf = async (person) =>
  (await person.get('/bookings')).body.bookings.map(({ status }) => status);

test('a booking completed by a clock that was ahead is confirmed again, without mail, and can be canceled', async (t) => {
  const server = await serverFor(t);
  const me = await aPayer(server);
  await me.book(slotAt('larkspur-tasting', '2027-06-11', '10:00'));
  const { id, amount } = (await me.book(slotAt('larkspur-tasting', '2027-06-20', '10:00'))).body.booking;
  await server.runJobs();
  server.clock.advance(JUMP);
  await server.runJobs();
  assert.deepEqual(await statusesOf(me), ['completed', 'completed']);

  const mails = server.announced.length;
  server.clock.set(fromNow(DAY));
  await server.runJobs();
  await server.runJobs();
  assert.deepEqual([await statusesOf(me), server.announced.length], [['completed', 'confirmed'], mails]);
  await me.post(`/bookings/${id}/cancel`);
  assert.deepEqual(await payments(server, 'refunded'), [amount]);
});

test('a jump ahead expires no request and ends no session', async (t) => {
  const server = await serverFor(t);
  const me = await aPayer(server);
  await me.book(slotAt('larkspur-cave', '2027-06-20', '10:00'));
  // The jump comes just after the scheduler's first look at the clock, and so before any job's.
  let looks = 0;
  const stop = startJobs({ ...server.context, now: () => Date.parse(fromNow(looks++ && 400 * DAY)) });
  await stop();
  assert.deepEqual(await statusesOf(me), ['requested']);
  assert.ok(looks > 1);
});

test('a jump ahead is doubted until it is undone or an hour old', () => {
  let [offset, elapsed] = [0, 0];
  const hasJumpedAhead = watchForJumps(
    () => offset + elapsed,
    () => elapsed,
  );
  const steps = [
    [MINUTE, DAY, false],
    [DAY, 0, true],
    [DAY, 59 * MINUTE, true],
    [0, 0, false],
    [DAY, 0, true],
    [DAY, HOUR, false],
    [0, 0, false],
  ];
  for (const [ahead, wait, isDoubted] of steps) {
    [offset, elapsed] = [ahead, elapsed + wait];
    assert.equal(hasJumpedAhead(), isDoubted);
  }
});

test('a payment, a refund and mail that were put off while the clock was ahead go on when it is back', async (t) => {
  const { stripe, server, payer, paymentMethodId, book } = await checkout(t);
  const { id } = (await book()).body.booking;
  const order = { slotId: slotAt('larkspur-tasting', '2027-06-21', '10:00'), partySize: 2, paymentMethodId };
  server.clock.advance(5 * DAY);
  stripe.before = (call) => !call.endsWith(' /v1/payment_intents') && 'error';
  await payer.post(`/bookings/${id}/cancel`);
  assert.equal((await payer.post('/bookings', order)).body.error.code, 'payment_pending');

  stripe.before = () => {};
  server.clock.set(TEST_NOW);
  for (let round = 0; round < 2; round += 1) await server.runJobs();
  assert.deepEqual((await payer.get('/payments')).body.payments.map(({ status }) => status).sort(), [
    'failed',
    'paid',
  ]);
  assert.equal((await payer.get(`/bookings/${id}`)).body.booking.refundStatus, 'refunded');
  assert.deepEqual(await server.db.selectFrom('notices').selectAll().execute(), []);
});

test('codes, limits and sessions from a clock that was ahead do not last until that date', async (t) => {
  const server = await serverFor(t);
  const [refused, email] = [await aPayer(server, 'declined'), 'early@example.com'];
  const book = () => refused.book(slotAt('larkspur-tasting', '2027-07-20', '10:00'));
  const ask = () => server.guest.post('/auth/code/request', { email, birthDate: '1990-01-01' });
  server.clock.advance(JUMP);
  for (let count = 0; count < 10; count += 1) await Promise.all([ask(), book()]);
  assert.deepEqual([(await ask()).status, (await book()).status], [429, 429]);

  server.clock.set(TEST_NOW);
  await server.runJobs();
  assert.equal(
    (await server.guest.post('/auth/code/verify', { email, code: server.codeFor(email) })).status,
    401,
  );
  assert.deepEqual([(await ask()).body.error, (await book()).status], [undefined, 402]);
  server.clock.advance(31 * DAY);
  assert.equal((await refused.get('/me')).status, 401);
});

test("a client address's count ends when the clock goes back", async (t) => {
  const { guest } = await serverFor(t, { env: { RATE_LIMIT: 'on', REQUESTS_PER_MINUTE: '1' } });
  const statuses = async () => [(await guest.get('/health')).status, (await guest.get('/health')).status];
  assert.deepEqual(await statuses(), [200, 429]);
  const earlier = Date.now() - DAY;
  t.mock.method(Date, 'now', () => earlier);
  assert.deepEqual(await statuses(), [200, 200]);
});

for (const [name, jump] of Object.entries({ 'a second': 1000, 'an hour': HOUR, '20 days': JUMP })) {
  test(`a clock that goes back by ${name} drops no newer rating, note, label or deletion`, async (t) => {
    const server = await serverFor(t);
    const me = await server.signIn();
    const own = `/private-wines/${privateWineId('a'.repeat(24))}`;
    async function afterGoingBack(first, second) {
      server.clock.set(fromNow(jump));
      await first();
      server.clock.set(TEST_NOW);
      return (await second()).body;
    }
    const rate = (fields) => () => me.post('/ratings', { wineId, ...fields });
    const label = (wineName) => () => me.put(own, { producer: 'Perdu', name: wineName });
    const remove = (path) => () => me.delete(path);

    const { rating } = await afterGoingBack(
      rate({ stars: 1, note: 'Old' }),
      rate({ stars: 5, note: 'New', editedAt: fromNow(-500) }),
    );
    assert.deepEqual([rating.stars, rating.note], [5, 'New']);
    const stale = await afterGoingBack(rate({ stars: 2 }), rate({ stars: 3, editedAt: fromNow(-2 * jump) }));
    assert.equal(stale.rating.stars, 2);
    assert.equal((await afterGoingBack(rate({ stars: 4 }), remove(`/ratings/${wineId}`))).rating, null);
    assert.equal((await afterGoingBack(remove(`/ratings/${wineId}`), rate({ stars: 3 }))).rating.stars, 3);
    assert.equal((await afterGoingBack(label('Old'), label('New'))).wine.name, 'New');
    assert.equal((await afterGoingBack(label('Again'), remove(own))).wine, null);
  });
}
