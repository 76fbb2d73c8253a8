// Two real server processes on one database book, confirm and cancel while they are killed and the processor fails.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSecretKey } from 'node:crypto';
import { sum } from '#core/collections.js';
import { seededRandom } from '#core/random.js';
import { addDays, valleyDate } from '#core/valley/time.js';
import { connect } from '../../db/connect.js';
import { migrate } from '../../db/migrate.js';
import { openSession } from '../../lib/accounts/sessions.js';
import { ensureUser } from '../../lib/accounts/users.js';
import { slotAt } from './bookings.js';
import { scratchInstallation } from './cli.js';
import { apiClient } from './client.js';
import { anOffering, aWinery, saveCatalog } from './factories.js';
import { startFakeStripe } from './fakeStripe.js';
import { PRODUCTION_SETTINGS } from './production.js';

const TRAVELLERS = 3;
const SETTLE_LOOKS = 300;
const LIVE = ['requested', 'confirmed'];
const CATALOG = {
  providers: [aWinery({ id: 'host' })],
  offerings: [true, false].map((instantBook) =>
    anOffering({ id: String(instantBook), providerId: 'host', instantBook }),
  ),
};

async function tokenFor(db, role) {
  const context = {
    db,
    now: Date.now,
    secret: createSecretKey(Buffer.from(PRODUCTION_SETTINGS.SESSION_SECRET)),
  };
  const user = await ensureUser(context, { email: `${role}@example.com`, birthDate: '1990-01-01', role });
  return (await openSession(context, user)).token;
}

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
  const stripe = await startFakeStripe();
  const installation = await scratchInstallation({
    ...PRODUCTION_SETTINGS,
    STRIPE_API_URL: stripe.url,
    STRIPE_TIMEOUT_MS: '400',
    REQUESTS_PER_MINUTE: '1000000',
  });
  const db = connect(installation);
  let running = true;
  try {
    await migrate(db);
    await saveCatalog(db, CATALOG);
    const [traveller, concierge] = [await tokenFor(db, 'traveller'), await tokenFor(db, 'concierge')];
    const servers = [await installation.serve([]), await installation.serve([])];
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
    await db.destroy();
    await installation.remove();
    stripe.stop();
  }
}
