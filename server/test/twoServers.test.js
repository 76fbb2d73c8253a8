// Two processes of the real command on one PostgreSQL database, or on one SQLite file.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { unpackCatalog } from '#core/catalog/pack.js';
import { addDays, toIso, valleyDate } from '#core/valley/time.js';
import { seatsBooked, slotAt } from './support/bookings.js';
import { apiClient } from './support/client.js';
import { anOffering, saveCatalog } from './support/factories.js';
import { addStripeCard } from './support/fakeStripe.js';
import { eventually, startFleet } from './support/fleet.js';

// Longer than the pause between two runs of a job, so each server looks for work while the other is at it.
const SLOW_PROCESSOR_MS = 1500;

let smtp;
let fleet;
let guests;

before(async () => {
  fleet = await startFleet({});
  smtp = fleet.smtp;
  guests = fleet.servers.map(({ url }) => apiClient(url));
});

after(() => fleet?.stop());

const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const countOf = (records, status) => records.filter((record) => record.status === status).length;
const slotOn = (day, offeringId) => slotAt(offeringId, addDays(valleyDate(Date.now()), day), '10:00');
const onBoth = (clients, check) => Promise.all(clients.map((client) => eventually(() => check(client))));

/** `book(turn, slotId)` goes to the two servers by turns. */
async function aPayer() {
  const { on } = await fleet.signIn();
  const { paymentMethodId } = await addStripeCard(on[0]);
  const book = (turn, slotId, headers) =>
    on[turn % 2].post('/bookings', { slotId, partySize: 1, paymentMethodId }, headers);
  return { on, book };
}

test('200 bookings for 10 seats, split between two servers, give 10 bookings and 10 charges', async () => {
  await saveCatalog(fleet.db, { offerings: [anOffering({ id: 'ten', providerId: 'quail', capacity: 10 })] });
  const slotId = slotOn(5, 'ten');
  const payers = await times(5, aPayer);
  const replies = await times(200, (turn) => payers[turn % 5].book(turn, slotId));
  assert.deepEqual([countOf(replies, 201), countOf(replies, 409)], [10, 190]);
  const payments = [...fleet.stripe.intents.values()];
  assert.deepEqual([await seatsBooked(fleet, slotId), countOf(payments, 'succeeded')], [10, 10]);
});

test('a repeated tap that reaches both servers pays once and is refunded once', async () => {
  const { stripe } = fleet;
  const [payer, slotId] = [await aPayer(), slotOn(6, 'larkspur-tasting')];
  const paid = () => countOf([...stripe.intents.values()], 'succeeded');
  const [paidBefore, refundsBefore] = [paid(), stripe.refunds.length];
  const replies = await times(4, (turn) => payer.book(turn, slotId, { 'idempotency-key': 'tap' }));
  const [id, ...others] = new Set(replies.map(({ body }) => body.booking?.id));
  assert.deepEqual([others, paid() - paidBefore, await seatsBooked(fleet, slotId)], [[], 1, 1]);
  await times(4, (turn) => payer.on[turn % 2].post(`/bookings/${id}/cancel`));
  assert.deepEqual([stripe.refunds.length - refundsBefore, await seatsBooked(fleet, slotId)], [1, 0]);
});

test("each server shows the other's catalog edits, and will not overwrite them", async () => {
  const editor = await fleet.signIn('editor');
  for (const [turn, name] of ['Quail Run', 'Quail Hollow'].entries()) {
    const path = '/console/providers/quail';
    const { record } = (await editor.on[turn].get(path)).body;
    assert.equal((await editor.on[turn].put(path, { ...record, name })).status, 200);
    assert.equal((await editor.on[1 - turn].put(path, record)).body.error.code, 'edited_elsewhere');
    await onBoth(guests, async (guest) =>
      assert.equal(unpackCatalog((await guest.get('/catalog')).body).providerById.get('quail').name, name),
    );
  }
});

test("each server learns from the other's ratings, and unlearns a deleted account's", async () => {
  const fans = await times(3, () => fleet.signIn());
  for (const [turn, { on }] of fans.entries()) {
    for (const wineId of ['quail-rose', 'fogline-pinot'])
      await on[turn % 2].post('/ratings', { wineId, stars: 5 });
  }
  await onBoth(guests, async (guest) => assert.equal((await guest.get('/crowd')).body.tallies.length, 2));
  const me = await fleet.signIn();
  const forMe = async (client) => (await client.get('/recommendations')).body;
  const isRose = ({ id }) => id === 'quail-rose';
  await onBoth(me.on, async (client) => assert.ok((await forMe(client)).wines.some(isRose)));
  await me.on[0].post('/ratings', { wineId: 'quail-rose', stars: 4 });
  assert.ok(!(await forMe(me.on[1])).wines.some(isRose));

  const assertLearned = (tallies, alsoLoved) =>
    onBoth(me.on, async (client) => {
      assert.deepEqual(Object.fromEntries((await client.get('/crowd')).body.tallies), tallies);
      assert.deepEqual(
        (await forMe(client)).alsoLoved.map(({ id }) => id),
        alsoLoved,
      );
    });
  await assertLearned({ 'quail-rose': [3, 15], 'fogline-pinot': [3, 15] }, ['fogline-pinot']);
  await fans[0].on[1].delete('/me');
  await assertLearned({}, []);
});

test('a new role, a lost role and a sign-out hold on both servers at once', async () => {
  const { user, on } = await fleet.signIn();
  const statuses = (path) => times(2, async (turn) => (await on[turn].get(path)).status);
  assert.deepEqual(await statuses('/desk'), [403, 403]);
  await fleet.installation.run(['grant', user.email, 'concierge']);
  assert.deepEqual(await statuses('/desk'), [200, 200]);
  await fleet.installation.run(['grant', user.email, 'traveller']);
  assert.deepEqual(await statuses('/desk'), [403, 403]);
  await on[0].post('/auth/sign-out');
  assert.deepEqual(await statuses('/me'), [401, 401]);
});

test('a code works once on either server, and its limits are counted across both', async () => {
  const email = 'guest@example.com';
  const request = (turn) => guests[turn % 2].post('/auth/code/request', { email, birthDate: '1990-01-01' });
  const verify = (turn, code) => guests[turn % 2].post('/auth/code/verify', { email, code });

  await request(0);
  assert.equal(countOf(await times(4, (turn) => verify(turn, smtp.lastCode())), 200), 1);

  await request(1);
  const wrong = smtp.lastCode() === '000000' ? '111111' : '000000';
  await times(5, (turn) => verify(turn, wrong));
  assert.equal((await verify(0, smtp.lastCode())).body.error.code, 'wrong_code');

  const more = await times(8, request);
  const codeMails = smtp.received.filter(({ message }) => /^Subject: \d{6}/m.test(message));
  assert.deepEqual([countOf(more, 200), countOf(more, 429), codeMails.length], [3, 5, 5]);
});

test('timed work that both servers find due is done once', async () => {
  const { db, stripe } = fleet;
  const payer = await aPayer();
  const [over, asked, cancelled, charged, uncharged] = [10, 11, 12, 13, 14].map((day) =>
    slotOn(day, day === 11 ? 'larkspur-cave' : 'larkspur-tasting'),
  );
  const fill = (slotId) => times(4, async (turn) => (await payer.book(turn, slotId)).body);
  await Promise.all([fill(over), fill(asked)]);
  const toCancel = await fill(cancelled);

  // The processor stops answering, having taken some payments and not others.
  stripe.before = (call) => (call.endsWith(' /v1/payment_intents') ? undefined : 'error');
  const opened = stripe.intents.size;
  const pending = [...(await fill(charged)), ...(await fill(uncharged))];
  assert.ok(pending.every(({ error }) => error.code === 'payment_pending'));
  for (const intent of [...stripe.intents.values()].slice(opened, opened + 4)) intent.status = 'succeeded';
  await times(4, (turn) => payer.on[turn % 2].post(`/bookings/${toCancel[turn].booking.id}/cancel`));

  const calls = [];
  stripe.before = (call) => {
    calls.push(call.replace(/pi_[^/]+/, ':id'));
    return call.startsWith('GET') && sleep(SLOW_PROCESSOR_MS);
  };
  const past = toIso(Date.now() - 1);
  await db.transaction().execute(async (tx) => {
    await tx.updateTable('bookings').set({ end: past }).where('slotId', '=', over).execute();
    await tx.updateTable('bookings').set({ expiresAt: past }).where('slotId', '=', asked).execute();
    await tx.updateTable('charges').set({ dueAt: past }).where('status', '=', 'open').execute();
    await tx.updateTable('refunds').set({ dueAt: past }).where('status', '=', 'failed').execute();
  });

  await eventually(async () => {
    const { bookings } = (await payer.on[0].get('/bookings')).body;
    assert.deepEqual(
      bookings.map(({ status, refundedAmount }) => (refundedAmount ? 'refunded' : status)),
      ['completed', 'declined', 'refunded', 'confirmed'].flatMap((state) => Array(4).fill(state)),
    );
    const seats = [over, asked, cancelled, charged, uncharged].map((slotId) => seatsBooked(fleet, slotId));
    assert.deepEqual(await Promise.all(seats), [4, 0, 0, 4, 0]);
    assert.deepEqual(await db.selectFrom('notices').selectAll().execute(), []);
  });
  assert.equal(smtp.received.filter(({ message }) => /^Subject: Declined/m.test(message)).length, 4);
  assert.deepEqual(
    Object.fromEntries(calls.map((call) => [call, calls.filter((other) => other === call).length])),
    {
      'GET /v1/payment_intents/:id': 8,
      'POST /v1/payment_intents/:id/cancel': 4,
      'GET /v1/refunds': 4,
      'POST /v1/refunds': 4,
    },
  );
  for (const { output } of fleet.servers) assert.doesNotMatch(output, /"level":50/);
});
