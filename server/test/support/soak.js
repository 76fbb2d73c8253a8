// Two real server processes on one database book, confirm and cancel while they are killed and the processor fails.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { sum } from '#core/collections.js';
import { seededRandom } from '#core/random.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { slotAt } from './bookings.js';
import { apiClient } from './client.js';
import { anOffering, aWinery } from './factories.js';
import { startFleet } from './fleet.js';

const TRAVELLERS = 3;
const SETTLE_LOOKS = 300;
const LIVE = ['requested', 'confirmed'];
const CATALOG = {
  providers: [aWinery({ id: 'host' })],
  offerings: [true, false].map((instantBook) =>
    anOffering({ id: String(instantBook), providerId: 'host', instantBook }),
  ),
};

async function checkBooks(db, stripe, acknowledged) {
  const all = (table) => db.selectFrom(table).selectAll().execute();
  const unsettled = async () =>
    (await all('charges')).some(({ status }) => status === 'open') ||
    (await all('refunds')).some(({ status }) => status !== 'refunded');
  for (let look = 0; look < SETTLE_LOOKS && (await unsettled()); look += 1) await sleep(200);

  const bookings = await all('bookings');
  const stored = new Set(bookings.map(({ id }) => id));
  assert.deepEqual(
    acknowledged.filter((id) => !stored.has(id)),
    [],
  );
  for (const slot of await all('slots')) {
    const holders = bookings.filter(({ slotId, status }) => slotId === slot.id && LIVE.includes(status));
    assert.equal(slot.booked, sum(holders.map(({ partySize }) => partySize)));
  }
  const total = (records, status) =>
    sum(records.filter((record) => record.status === status).map(({ amount }) => amount));
  assert.equal(
    total([...stripe.intents.values()], 'succeeded') - total(stripe.refunds, 'succeeded'),
    total(bookings, 'confirmed'),
  );
}

/** Throws unless the books balance afterwards, and gives what was done. */
export async function soak({ kills, seed }) {
  const random = seededRandom(seed);
  const { stripe, installation, db, servers, signIn, stop } = await startFleet({
    catalog: CATALOG,
    env: { STRIPE_TIMEOUT_MS: '400' },
  });
  let running = true;
  try {
    const [{ token: traveller }, { token: concierge }] = [await signIn(), await signIn('concierge')];
    // A call to a server that has just been killed has no answer.
    const post = (token, ...call) =>
      apiClient(random.pick(servers).url, token)
        .post(...call)
        .then(
          ({ body }) => body,
          () => ({}),
        );

    let paymentMethodId;
    for (let tries = 0; tries < 10 && !paymentMethodId; tries += 1) {
      const { setupId } = await post(traveller, '/payment-methods/setup');
      paymentMethodId = (await post(traveller, '/payment-methods', { setupId })).paymentMethod?.id;
    }

    const acknowledged = [];
    async function travel() {
      while (running) {
        if (random.chance(0.25)) stripe.next.confirm = random.pick(['hang', 'error', 'decline']);
        if (random.chance(0.05)) stripe.next.refund = 'fail';
        const date = addDays(valleyDate(Date.now()), random.integer(5, 5 + kills * 2));
        const slotId = slotAt(String(random.chance(0.6)), date, '10:00');
        const { booking } = await post(traveller, '/bookings', {
          slotId,
          partySize: random.integer(1, 3),
          paymentMethodId,
        });
        if (booking) acknowledged.push(booking.id);
        if (booking?.status === 'requested') await post(concierge, `/bookings/${booking.id}/confirm`);
        if (booking && random.chance(0.6)) await post(traveller, `/bookings/${booking.id}/cancel`);
        await sleep(30);
      }
    }
    const travelling = Promise.all(Array.from({ length: TRAVELLERS }, travel));
    for (let kill = 0; kill < kills; kill += 1) {
      await sleep(random.integer(100, 400));
      await servers[kill % 2].stop('SIGKILL');
      servers[kill % 2] = await installation.serve([]);
    }
    running = false;
    await travelling;
    stripe.next = {};

    await checkBooks(db, stripe, acknowledged);
    return {
      kills,
      bookings: acknowledged.length,
      payments: stripe.intents.size,
      refunds: stripe.refunds.length,
    };
  } finally {
    running = false;
    await stop();
  }
}
