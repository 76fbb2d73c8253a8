import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '#core/random.js';
import { addDays } from '#core/valley/time.js';
import { listSlots } from '../lib/slots/slots.js';
import { aPayer } from './support/bookings.js';
import {
  assertDrivable,
  everyDay,
  FREE_HOUR,
  randomValley,
  randomWishes,
  totalOfStops,
} from './support/dayPlans.js';
import { serverFor } from './support/server.js';

const VALLEYS = 200;

async function slotsOn({ context }, date) {
  const { offerings } = context.catalog.current;
  return (
    await Promise.all(offerings.map((offering) => listSlots(context, offering, { date, days: 1 })))
  ).flat();
}

async function bookAndCancel(me, { stops }, partySize) {
  for (const { slotId, amount, isRequest, start, end, cancelDeadline } of stops) {
    const { status, body } = await me.book(slotId, { partySize, expectedAmount: amount });
    assert.equal(status, 201, JSON.stringify(body));
    const { booking } = body;
    assert.deepEqual(
      [booking.status, booking.start, booking.end, booking.cancelDeadline],
      [isRequest ? 'requested' : 'confirmed', start, end, cancelDeadline],
    );
    await me.post(`/bookings/${booking.id}/cancel`, {});
  }
}

test('in 200 small valleys the best plan equals exhaustive search, and every plan can be driven and booked', async (t) => {
  const server = await serverFor(t, { catalog: {} });
  const seen = { planned: 0, impossible: 0, plans: 0 };

  for (let seed = 0; seen.planned < VALLEYS; seed += 1) {
    const random = seededRandom(`valley ${seed}`);
    await server.addToCatalog(randomValley(random));
    const wishes = randomWishes(random, addDays('2027-06-20', seed));
    const me = await aPayer(server);
    const held = random.pick((await slotsOn(server, wishes.date)).filter(({ id }) => id.startsWith('w')));
    const booking =
      wishes.stops > 1 && random.chance(0.3) ? (await me.book(held.id)).body.booking : undefined;

    const days = everyDay(
      server.context.catalog.current,
      await slotsOn(server, wishes.date),
      wishes,
      booking,
    );
    const { plans, reason, relax } = (await me.post('/day-plans', wishes)).body;
    seen[days.size ? 'planned' : 'impossible'] += 1;
    seen.plans += plans.length;
    if (!days.size) {
      assert.deepEqual([plans, typeof reason], [[], 'string'], `valley ${seed}`);
      if (relax) assert.ok((await me.post('/day-plans', { ...wishes, ...relax })).body.plans.length);
      continue;
    }

    const idOf = ({ kind, slotId }) => slotId ?? (kind === 'booked' ? booking.slotId : FREE_HOUR);
    const worths = plans.map(({ timeline }) => days.get(timeline.map(idOf).join()));
    assert.ok(Math.abs(worths[0] - Math.max(...days.values())) < 1e-5, `valley ${seed}`);
    for (const [rank, plan] of plans.entries()) {
      assert.ok(worths[rank] <= (worths[rank - 1] ?? Infinity) + 1e-5, `valley ${seed}, plan ${rank}`);
      assert.equal(plan.amount, totalOfStops(plan, 'amount'));
      assertDrivable(plan, wishes.start);
      await bookAndCancel(me, plan, wishes.partySize);
    }
  }
  t.diagnostic(JSON.stringify(seen));
  assert.ok(seen.impossible > 0, 'some valleys have no day at all');
});
