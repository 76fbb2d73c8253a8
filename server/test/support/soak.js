// Two real server processes on one database book, confirm and cancel, while staff move times and close slots,
// the servers are killed and the processor fails.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { dateOfSlot, parseSlotId } from '#core/booking/schedule.js';
import { isCalledOff, isActive, STATUS } from '#core/booking/states.js';
import { groupBy, sum } from '#core/collections.js';
import { seededRandom } from '#core/random.js';
import { addDays, datesFrom, toIso, valleyDate } from '#core/valley/time.js';
import { slotAt } from './bookings.js';
import { apiClient } from './client.js';
import { anOffering, aWinery, EVERY_DAY } from './factories.js';
import { startFleet } from './fleet.js';

const TRAVELLERS = 3;
const ORDERS_PER_ACCOUNT = 10;
const SETTLE_LOOKS = 300;
const MAX_RETRY_WAIT_MS = 15_000;
const TIMES = ['10:00', '10:15', '14:00', '18:00'];

// Each has one start a day, or is a stay, so `capacity` is all that a date can ever hold.
const OFFERS = {
  instant: { capacity: 4 },
  request: { capacity: 4, instantBook: false },
  private: { capacity: 4, private: true },
  stay: { capacity: 1, providerId: 'inn', priceUnit: 'night' },
};
const CATALOG = {
  providers: [aWinery({ id: 'host' }), aWinery({ id: 'inn', type: 'lodging' })],
  offerings: Object.entries(OFFERS).map(([id, offer]) =>
    anOffering({ id, providerId: 'host', times: ['10:00'], ...offer }),
  ),
};

const all = (db, table) => db.selectFrom(table).selectAll().execute();

/** What a booking takes on each of its dates, worked out without the slots. */
const sharesOf = ({ offeringId, start, nights, partySize }) =>
  datesFrom(dateOfSlot({ start }), nights ?? 1).map((date) => ({
    day: `${offeringId} ${date}`,
    offer: OFFERS[offeringId],
    seats: nights ? 1 : partySize,
  }));

async function oversoldDays(db) {
  const holding = (await all(db, 'bookings')).filter((booking) => !isCalledOff(booking));
  const isOversold = (shares) =>
    sum(shares.map(({ seats }) => seats)) > shares[0].offer.capacity ||
    (shares[0].offer.private && shares.length > 1);
  return [...groupBy(holding.flatMap(sharesOf), ({ day }) => day)]
    .filter(([, shares]) => isOversold(shares))
    .map(([day]) => day);
}

async function checkBooks(db, stripe, acknowledged) {
  const unsettled = async () =>
    (await all(db, 'charges')).some(({ status }) => status === 'open') ||
    (await all(db, 'refunds')).some(({ status }) => status !== 'refunded');
  for (let look = 0; look < SETTLE_LOOKS && (await unsettled()); look += 1) {
    // A refund that failed several times waits minutes for its next try.
    await db
      .updateTable('refunds')
      .set({ dueAt: toIso(Date.now()) })
      .where('status', '=', 'failed')
      .where('dueAt', '>', toIso(Date.now() + MAX_RETRY_WAIT_MS))
      .execute();
    await sleep(200);
  }
  assert.equal(await unsettled(), false, 'A payment or refund never settled');

  const bookings = await all(db, 'bookings');
  const stored = new Set(bookings.map(({ id }) => id));
  assert.deepEqual(
    acknowledged.filter((id) => !stored.has(id)),
    [],
  );
  const seatsByDay = (shares) =>
    new Map(
      Array.from(
        groupBy(shares, ({ day }) => day),
        ([day, own]) => [day, sum(own.map(({ seats }) => seats))],
      ),
    );
  const counted = (await all(db, 'slots'))
    .filter(({ booked }) => booked)
    .map((slot) => ({ day: `${slot.offeringId} ${dateOfSlot(slot)}`, seats: slot.booked }));
  assert.deepEqual(seatsByDay(counted), seatsByDay(bookings.filter(isActive).flatMap(sharesOf)));
  const total = (records, status) =>
    sum(records.filter((record) => record.status === status).map(({ amount }) => amount));
  assert.equal(
    total([...stripe.intents.values()], 'succeeded') - total(stripe.refunds, 'succeeded'),
    total(bookings, STATUS.CONFIRMED),
  );
}

/** Throws if a seat was sold twice or while closed, or the books do not balance afterwards. Gives what was done. */
export async function soak({ kills, seed }) {
  const random = seededRandom(seed);
  const { stripe, installation, db, servers, signIn, stop } = await startFleet({
    catalog: CATALOG,
    env: { STRIPE_TIMEOUT_MS: '400' },
  });
  let running = true;
  const acknowledged = [];
  const closedDays = new Set();
  const faults = new Set();
  let edits = 0;

  // A call to a server that has just been killed has no answer.
  async function call({ token }, method, ...request) {
    const client = apiClient(random.pick(servers).url, token);
    const answer = await client[method](...request).catch(() => undefined);
    return answer?.status < 300 ? answer.body : undefined;
  }

  async function aSlot(account) {
    const offeringId = random.pick(Object.keys(OFFERS));
    const date = addDays(valleyDate(Date.now()), random.integer(5, 5 + kills * 2));
    const listed = await call(account, 'get', `/slots?offeringId=${offeringId}&date=${date}`);
    // Some are guesses, as from a page that was opened before an edit.
    return listed?.slots.length && random.chance(0.7)
      ? random.pick(listed.slots).id
      : slotAt(offeringId, date, random.pick(TIMES));
  }

  async function order(traveller, paymentMethodId, concierge) {
    if (random.chance(0.25)) stripe.next.confirm = random.pick(['hang', 'error', 'decline']);
    if (random.chance(0.05)) stripe.next.refund = 'fail';
    const slotId = await aSlot(traveller);
    const nights = slotId.startsWith('stay') ? random.integer(1, 3) : undefined;
    const closedBefore = new Set(closedDays);
    const fields = { slotId, nights, partySize: random.integer(1, 3), paymentMethodId };
    const booking = (await call(traveller, 'post', '/bookings', fields))?.booking;
    if (!booking) return;
    acknowledged.push(booking.id);
    for (const { day } of sharesOf(booking))
      if (closedBefore.has(day)) faults.add(`${day} sold while closed`);
    for (const day of await oversoldDays(db)) faults.add(`${day} oversold`);
    if (booking.status === STATUS.REQUESTED) await call(concierge, 'post', `/bookings/${booking.id}/confirm`);
    if (random.chance(0.5)) await call(traveller, 'post', `/bookings/${booking.id}/cancel`);
  }

  // New accounts take over, so that no limit on one account ends the booking early.
  async function travel(concierge) {
    while (running) {
      const traveller = await signIn();
      const setup = await call(traveller, 'post', '/payment-methods/setup');
      const card = setup && (await call(traveller, 'post', '/payment-methods', { setupId: setup.setupId }));
      for (let count = 0; card && running && count < ORDERS_PER_ACCOUNT; count += 1) {
        await order(traveller, card.paymentMethod.id, concierge);
        await sleep(30);
      }
    }
  }

  async function moveTimes(editor) {
    const id = random.pick(Object.keys(OFFERS));
    const path = `/console/offerings/${id}`;
    const opened = await call(editor, 'get', path);
    const times = random.shuffled(TIMES).slice(0, id === 'stay' ? random.integer(1, 2) : 1);
    const slotTemplates = [{ days: EVERY_DAY, times, capacity: OFFERS[id].capacity }];
    if (opened && (await call(editor, 'put', path, { ...opened.record, slotTemplates }))) edits += 1;
  }

  async function closeSlot(concierge) {
    const slotId = await aSlot(concierge);
    const slot = parseSlotId(slotId);
    if (await call(concierge, 'post', `/desk/slots/${slotId}/${random.pick(['cancel', 'close'])}`, {}))
      closedDays.add(`${slot.offeringId} ${dateOfSlot(slot)}`);
  }

  async function manage(editor, concierge) {
    for (let turn = 0; running; turn += 1) {
      await moveTimes(editor);
      if (turn % 4 === 0) await closeSlot(concierge);
      await sleep(150);
    }
  }

  try {
    const [editor, concierge] = [await signIn('editor'), await signIn('concierge')];
    const working = Promise.all([
      manage(editor, concierge),
      ...Array.from({ length: TRAVELLERS }, () => travel(concierge)),
    ]);
    for (let kill = 0; kill < kills; kill += 1) {
      await sleep(random.integer(100, 400));
      await servers[kill % 2].stop('SIGKILL');
      servers[kill % 2] = await installation.serve([]);
    }
    running = false;
    await working;
    stripe.next = {};

    assert.deepEqual([...faults, ...(await oversoldDays(db))], []);
    await checkBooks(db, stripe, acknowledged);
    return {
      kills,
      edits,
      closures: closedDays.size,
      bookings: acknowledged.length,
      payments: stripe.intents.size,
      refunds: stripe.refunds.length,
    };
  } finally {
    running = false;
    await stop();
  }
}
