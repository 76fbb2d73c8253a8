// Work that spans several bookings is stopped, or raced, at every one of its database statements in turn.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '#core/collections.js';
import { addDays, HOUR } from '#core/valley/time.js';
import { deleteAccount } from '../lib/accounts/deletion.js';
import { cancelSlot } from '../lib/bookings/staffCancel.js';
import { placeBooking } from '../lib/bookings/place.js';
import { aPayer, payments, seatsBooked, slotAt } from './support/bookings.js';
import { anOffering } from './support/factories.js';
import { serverFor } from './support/server.js';

const slotOf = (round, offeringId = 'larkspur-tasting', time = '10:00') =>
  slotAt(offeringId, addDays('2027-07-01', round), time);

/** The server's context, on a database handle that calls `onStatement` with 0, 1, 2... before each statement. */
function watched({ context }, onStatement) {
  let count = 0;
  const db = context.db.withPlugin({
    transformQuery: ({ node }) => (onStatement(count++), node),
    transformResult: async ({ result }) => result,
  });
  return { ...context, db, log: { warn() {} } };
}

/** Runs `work` until its statement number `last`, as if the process died there. Gives whether it got that far. */
async function dyingAt(server, last, work) {
  let died = false;
  const context = watched(server, (statement) => {
    died ||= statement >= last;
    if (died) throw new Error('died');
  });
  await work(context).catch((error) => assert.equal(error.message, 'died'));
  server.clock.advance(HOUR);
  await server.runJobs();
  return died;
}

const bookingsIn = ({ db }, slotId) =>
  db.selectFrom('bookings').selectAll().where('slotId', '=', slotId).execute();

async function assertMoneyHeldIsOwed(server) {
  const owed = await server.db
    .selectFrom('bookings')
    .select('amount')
    .where('status', '=', 'confirmed')
    .execute();
  assert.equal(sum(await payments(server)), sum(owed.map(({ amount }) => amount)));
}

test('a crash while a slot is canceled leaves it either untouched, or closed with everyone refunded', async (t) => {
  const server = await serverFor(t);
  const payer = await aPayer(server);
  for (let round = 0, died = true; died; round += 1) {
    const slotId = slotOf(round);
    await Promise.all([payer.book(slotId, { partySize: 1 }), payer.book(slotId)]);
    died = await dyingAt(server, round, (context) => cancelSlot(context, slotId));

    const slot = await server.db.selectFrom('slots').selectAll().where('id', '=', slotId).executeTakeFirst();
    const statuses = (await bookingsIn(server, slotId)).map(({ status }) => status);
    assert.deepEqual(
      [slot.booked, ...statuses],
      slot.closed ? [0, 'cancelled', 'cancelled'] : [3, 'confirmed', 'confirmed'],
    );
    assert.ok(died || slot.closed);
    await assertMoneyHeldIsOwed(server);
  }
});

test('a crash while an account is deleted leaves it either whole, or gone and refunded', async (t) => {
  const server = await serverFor(t);
  for (let round = 0, died = true; died; round += 1) {
    const leaver = await aPayer(server);
    await leaver.book(slotOf(round));
    died = await dyingAt(server, round, (context) => deleteAccount(context, leaver.user));

    const { status, body } = await leaver.get('/payment-methods');
    assert.deepEqual(
      [await seatsBooked(server, slotOf(round)), body.paymentMethods?.length],
      status === 401 ? [0, undefined] : [2, 1],
    );
    assert.ok(died || status === 401);
    await assertMoneyHeldIsOwed(server);
  }
});

test('a booking that races the deletion of its account keeps no seats, notes or money', async (t) => {
  const server = await serverFor(t);
  for (let round = 0, racing = []; round === 0 || racing.length; round += 1) {
    const leaver = await aPayer(server);
    const slots = [slotOf(round), slotOf(round, 'quail-bar')];
    const order = { userId: leaver.user.id, paymentMethodId: leaver.paymentMethodId, partySize: 2 };
    racing = [];
    const context = watched(server, (statement) => {
      if (statement !== round) return;
      const place = (slotId) => placeBooking(server.context, { ...order, slotId, notes: 'private-words' });
      racing = slots.map((slotId) => place(slotId).catch((error) => assert.ok(error.status < 500, error)));
    });
    await deleteAccount(context, leaver.user);
    await Promise.all(racing);

    for (const slotId of slots) {
      assert.equal(await seatsBooked(server, slotId), 0);
      assert.doesNotMatch(JSON.stringify(await bookingsIn(server, slotId)), /private-words/);
    }
    assert.deepEqual(await payments(server), []);
  }
});

test('stays that are canceled while one of their nights is closed all end, and are refunded once', async (t) => {
  const server = await serverFor(t);
  const lodge = { id: 'lodge', providerId: 'inn', priceUnit: 'night', times: ['15:00'], capacity: 20 };
  await server.addToCatalog({ offerings: [anOffering(lodge)] });
  const [payer, concierge] = [await aPayer(server), await server.signIn({ role: 'concierge' })];
  const night = (number) => slotOf(number, 'lodge', '15:00');
  const stays = await Promise.all(
    Array.from({ length: 16 }, (_, index) => payer.book(night(index % 4), { nights: 2 + (index % 3) })),
  );
  const replies = await Promise.all([
    ...[2, 3].map((number) => concierge.post(`/desk/slots/${night(number)}/cancel`, {})),
    ...stays.map(({ body }) => payer.post(`/bookings/${body.booking.id}/cancel`)),
  ]);
  assert.deepEqual([...new Set(replies.map(({ status }) => status))], [200]);
  assert.deepEqual(
    [(await payments(server, 'refunded')).length, await seatsBooked(server, night(2))],
    [16, 0],
  );
});

test('a slot whose template was removed does not reopen when a booking is canceled', async (t) => {
  const server = await serverFor(t);
  const offer = (times) =>
    server.addToCatalog({ offerings: [anOffering({ id: 'flight', providerId: 'quail', times })] });
  await offer(['10:00', '14:00']);
  const payer = await aPayer(server);
  const slotId = slotOf(0, 'flight');
  const booked = [await payer.book(slotId), await payer.book(slotId)];
  await offer(['14:00']);

  // The slot goes with its last booking.
  for (const code of ['slot_full', 'not_found']) {
    const { body } = booked.pop();
    assert.equal(
      (await payer.post(`/bookings/${body.booking.id}/cancel`)).body.booking.refundedAmount,
      10000,
    );
    assert.equal((await payer.book(slotId, { partySize: 1 })).body.error.code, code);
  }
  const { slots } = (await payer.get('/slots?offeringId=flight&date=2027-07-01')).body;
  assert.deepEqual(
    slots.map(({ id }) => id),
    [slotOf(0, 'flight', '14:00')],
  );
});
