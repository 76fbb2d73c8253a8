import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, valleyDate } from '#core/valley/time.js';
import { seatsBooked, slotAt } from './support/bookings.js';
import { onPostgres } from './support/database.js';
import { addStripeCard } from './support/fakeStripe.js';
import { eventually, startFleet } from './support/fleet.js';
import { startRelay } from './support/relay.js';

// A request that waits on the database for ever fails its test here.
const OPTIONS = { timeout: 120_000 };

const slotOn = (day) => slotAt('larkspur-tasting', addDays(valleyDate(Date.now()), day), '10:00');
const assertUnavailable = ({ status, body }) =>
  assert.deepEqual([status, body.error?.code], [503, 'database_unavailable']);

async function oneServer(t, envFor) {
  const fleet = await startFleet({ size: 1, env: { DATABASE_TIMEOUT_MS: '1500' }, envFor });
  t.after(fleet.stop);
  const [traveller] = (await fleet.signIn()).on;
  const { paymentMethodId } = await addStripeCard(traveller);
  const book = (slotId) =>
    traveller.post('/bookings', { slotId, partySize: 2, paymentMethodId }, { 'idempotency-key': slotId });

  let paid = 0;
  async function assertBooksOnce(slotId) {
    await eventually(async () => assert.equal((await book(slotId)).body.booking?.status, 'confirmed'));
    const payments = [...fleet.stripe.intents.values()].filter(({ status }) => status === 'succeeded');
    assert.deepEqual([await seatsBooked(fleet, slotId), payments.length], [2, (paid += 1)]);
  }
  return { ...fleet, traveller, book, assertBooksOnce };
}

test('one server process outlives a PostgreSQL that is', { ...OPTIONS, skip: !onPostgres }, async (t) => {
  let relay;
  const { stripe, servers, traveller, book, assertBooksOnce } = await oneServer(
    t,
    async ({ databaseUrl }) => {
      relay = await startRelay(databaseUrl);
      t.after(relay.stop);
      return { DATABASE_URL: relay.url };
    },
  );
  const recover = (slotId) => (relay.mend(), assertBooksOnce(slotId));
  async function interruptedBooking(slotId) {
    // On a busy machine a try may time out before it reaches the fault.
    await eventually(async () => {
      assertUnavailable(await book(slotId));
      assert.ok(!relay.isUp());
    });
    await recover(slotId);
  }

  for (const [day, state, fail] of [
    [5, 'cut off', relay.cut],
    [6, 'silent', relay.hang],
  ]) {
    await t.test(state, async () => {
      await eventually(async () => assert.equal((await traveller.get('/wineries')).body.wineries.length, 4));
      fail();
      // More requests than the pool has connections.
      const reads = Array.from({ length: 15 }, () => traveller.get('/itinerary'));
      const replies = await Promise.all([traveller.get('/health'), book(slotOn(day)), ...reads]);
      replies.forEach(assertUnavailable);
      assert.equal((await traveller.get('/wineries')).body.wineries.length, 4);
      await recover(slotOn(day));
    });
  }

  await t.test('silent from the middle of a booking, with its rows locked', async () => {
    relay.hang({ at: /insert into "heldSeats"/ });
    await interruptedBooking(slotOn(7));
  });

  await t.test('cut off while a card is being charged', async () => {
    stripe.before = (call) => {
      if (!call.endsWith('/confirm')) return;
      stripe.before = () => {};
      relay.cut();
    };
    await interruptedBooking(slotOn(8));
  });

  await t.test('silent when the server is told to stop', async () => {
    relay.hang();
    assert.deepEqual(await servers[0].stop(), [0, null]);
  });
});

test(
  'a SQLite file that another program keeps locked refuses writes until it is let go',
  { ...OPTIONS, skip: onPostgres },
  async (t) => {
    const { db, book, assertBooksOnce } = await oneServer(t);
    await db.transaction().execute(async () => assertUnavailable(await book(slotOn(5))));
    await assertBooksOnce(slotOn(5));
  },
);
