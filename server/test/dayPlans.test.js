import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { TOWNS } from '#core/valley/towns.js';
import { generateValley } from '../demo/generate.js';
import { saveValley } from '../demo/seed.js';
import { aPayer, slotAt } from './support/bookings.js';
import { assertDrivable, totalOfStops } from './support/dayPlans.js';
import { anOffering, aWine, aWinery } from './support/factories.js';
import { serverFor, startTestServer } from './support/server.js';

const DATE = '2027-06-19';
const start = TOWNS.find(({ name }) => name === 'Yountville');
const BOLD = {
  id: 'ana',
  name: 'Ana',
  sweetness: 1,
  body: 5,
  acidity: 3,
  tannin: 4,
  oak: 4,
  styles: ['red'],
};
const CRISP = { id: 'ben', name: 'Ben', sweetness: 1, body: 2, acidity: 5, oak: 1, styles: ['white'] };

const ask = async (client, wishes) =>
  (await client.post('/day-plans', { date: DATE, partySize: 2, start, ...wishes })).body;
const tastingsOf = ({ stops }) => stops.filter(({ kind }) => kind === 'tasting');
const wineriesOf = (plan) => tastingsOf(plan).map(({ providerId }) => providerId);
const slotsOf = ({ stops }) => stops.map(({ slotId }) => slotId);
const kindsOf = ({ timeline }) => timeline.map(({ kind }) => kind);

let demo;
before(async () => {
  demo = await startTestServer({ seed: ({ db }) => saveValley(db, { ...generateValley(), ratings: [] }) });
});
after(() => demo.stop());

test('a guest with no palate gets three days that share no winery', async () => {
  const { plans, reason } = await ask(demo.guest);
  assert.equal(reason, undefined);
  assert.equal(new Set(plans.flatMap(wineriesOf)).size, 9);
  for (const plan of plans) {
    assertDrivable(plan, start);
    assert.equal(plan.driveMinutes, totalOfStops(plan, 'driveMinutes'));
    assert.ok(plan.stops.every(({ score }) => score === null));
  }
});

test('each person is named wines that the tasting pours, and the least happy gives the score', async () => {
  const [plan] = (await ask(demo.guest, { palates: [BOLD, CRISP], lunch: 'table' })).plans;
  assert.equal(kindsOf(plan).filter((kind) => kind === 'lunch').length, 1);
  const { offeringById, wineById } = demo.context.catalog.current;
  for (const { offeringId, tasters, score } of tastingsOf(plan)) {
    const bestPours = tasters.map(({ name, wineIds }) => [name, wineById.get(wineIds[0]).style]);
    assert.deepEqual(bestPours, [
      ['Ana', 'red'],
      ['Ben', 'white'],
    ]);
    assert.ok(
      tasters
        .flatMap(({ wineIds }) => wineIds)
        .every((id) => offeringById.get(offeringId).wineIds.includes(id)),
    );
    assert.equal(score, Math.min(...tasters.map((taster) => taster.score)));
  }
});

test("the caller's palate and ratings count, alone or with companions", async () => {
  const me = await demo.signIn();
  await me.put('/taste-profile', BOLD);
  const tastersOf = async (wishes) => (await ask(me, wishes)).plans[0].stops[0].tasters;
  const idsOf = async (wishes) => (await tastersOf(wishes)).map(({ id }) => id);
  assert.deepEqual(await idsOf(), ['me']);
  assert.deepEqual(await idsOf({ palates: [CRISP] }), ['ben']);
  assert.deepEqual(await idsOf({ palates: [CRISP], withMe: true }), ['me', 'ben']);

  const [
    {
      wineIds: [wineId],
    },
  ] = await tastersOf();
  await me.post('/ratings', { wineId, stars: 1 });
  assert.ok(!JSON.stringify(await ask(me)).includes(`"${wineId}"`));
});

test('a stop is swapped for ranked alternatives between the same neighbors', async () => {
  const wishes = { palates: [BOLD, CRISP], lunch: 'freeHour' };
  const [plan] = (await ask(demo.guest, wishes)).plans;
  const [first, replace, last] = slotsOf(plan);
  const { alternatives } = await ask(demo.guest, { ...wishes, replace, locked: [first, last] });
  assert.equal(new Set(alternatives.map(({ stop }) => stop.providerId)).size, 6);
  for (const { stop, plan: changed } of alternatives) {
    assert.notEqual(stop.slotId, replace);
    assert.deepEqual(slotsOf(changed), [first, stop.slotId, last]);
    assert.ok(kindsOf(changed).includes('freeHour'));
    assertDrivable(changed, start);
  }
});

test('locked stops stay while one is dropped or a winery is added', async () => {
  const [plan, other] = (await ask(demo.guest, { stops: 2 })).plans;
  const locked = slotsOf(plan).slice(1);
  assert.deepEqual((await ask(demo.guest, { stops: 1, locked })).plans.map(slotsOf), [locked]);
  const [added] = wineriesOf(other);
  const { plans } = await ask(demo.guest, { locked, include: [added] });
  assert.equal(plans.length, 3);
  for (const day of plans) assert.ok(slotsOf(day).includes(locked[0]) && wineriesOf(day).includes(added));
});

test('the day goes around bookings and personal plans, and later days skip its wineries', async () => {
  const me = await aPayer(demo);
  const [plan] = (await ask(me)).plans;
  const { booking } = (await me.book(plan.stops[0].slotId)).body;
  await me.post('/itinerary', { date: DATE, start: '17:00', title: 'Call home' });

  for (const day of (await ask(me, { locked: [booking.slotId] })).plans) {
    assert.deepEqual(kindsOf(day).sort(), ['booked', 'personal', 'tasting', 'tasting']);
    assert.equal(day.amount, totalOfStops(day, 'amount'));
    assertDrivable(day, start);
  }
  assert.equal((await ask(me, { stops: 1 })).reasonCode, 'dayFull');
  const nextDay = { date: '2027-06-20' };
  assert.ok((await ask(demo.guest, nextDay)).plans.flatMap(wineriesOf).includes(booking.providerId));
  assert.ok(!(await ask(me, nextDay)).plans.flatMap(wineriesOf).includes(booking.providerId));
  assert.equal((await ask(me, { date: '2027-07-17', include: [booking.providerId] })).plans.length, 3);
  assert.equal((await ask(me, { ...nextDay, include: [booking.providerId] })).reasonCode, 'include');
});

/** Wineries at one crossroads, alike but for what each is given. */
function neighbors(given) {
  const ids = Object.keys(given);
  return {
    providers: ids.map((id) => aWinery({ id })),
    wines: ids.map((id) =>
      aWine({
        id: `${id}-wine`,
        wineryId: id,
        varietal: given[id].varietal ?? 'Merlot',
        sweetness: 1,
        body: 4,
        acidity: 3,
        tannin: 3,
        oak: 3,
      }),
    ),
    offerings: ids.map((id) => anOffering({ id: `${id}-tasting`, providerId: id, ...given[id] })),
  };
}
const bestOf = async (client, wishes) =>
  wineriesOf((await ask(client, { palates: [BOLD], ...wishes })).plans[0]);

test('among equals it favors variety, a short wait and a saved winery', async (t) => {
  const server = await serverFor(t, {
    catalog: neighbors({
      first: { times: ['10:00'] },
      alike: { times: ['11:30'], price: 4000 },
      late: { times: ['16:00'], price: 4000, varietal: 'Syrah' },
      varied: { times: ['11:30'], varietal: 'Syrah' },
    }),
  });
  assert.deepEqual(await bestOf(server.guest, { stops: 2 }), ['first', 'varied']);
  const me = await server.signIn();
  await me.put('/saved-wineries/alike');
  assert.deepEqual(await bestOf(me, { stops: 2 }), ['first', 'alike']);
});

test('it never offers a closed day, a private tasting that is taken, or a time that cannot be reached today', async (t) => {
  const server = await serverFor(t, {
    catalog: neighbors({
      closed: { closedDates: [DATE] },
      taken: { private: true, times: ['10:00'] },
      open: { times: ['10:00'] },
    }),
  });
  await (await aPayer(server)).book(slotAt('taken-tasting', DATE, '10:00'));
  assert.deepEqual((await ask(server.guest, { stops: 1 })).plans.map(wineriesOf), [['open']]);
  server.clock.set('2027-06-19T16:45:00Z');
  assert.equal((await ask(server.guest, { stops: 1 })).reasonCode, 'date');
});

test('a table is swapped for another or for a free hour', async (t) => {
  const catalog = neighbors({ morning: {}, cafe: { times: ['12:00'] }, grill: { times: ['12:30'] } });
  for (const provider of catalog.providers.slice(1)) provider.type = 'dining';
  const { guest } = await serverFor(t, { catalog: { ...catalog, wines: [] } });
  const [kept, replace] = [slotAt('morning-tasting', DATE, '10:00'), slotAt('cafe-tasting', DATE, '12:00')];
  const { alternatives } = await ask(guest, { lunch: 'table', replace, locked: [kept] });
  assert.deepEqual(
    alternatives.map(({ stop, plan }) => [stop.kind, slotsOf(plan)]),
    [
      ['lunch', [kept, slotAt('grill-tasting', DATE, '12:30')]],
      ['freeHour', [kept]],
    ],
  );
});

test('two bookings that clash do not stop the rest of the day from being planned', async (t) => {
  const server = await serverFor(t, { catalog: neighbors({ a: {}, b: {}, c: {} }) });
  const me = await aPayer(server);
  for (const id of ['a', 'b']) await me.book(slotAt(`${id}-tasting`, DATE, '10:00'));
  assert.deepEqual(slotsOf((await ask(me)).plans[0]), [slotAt('c-tasting', DATE, '14:00')]);
});

test('when nothing fits, it names the wish to relax and a change that works', async (t) => {
  const server = await serverFor(t, { catalog: neighbors({ a: {}, b: {} }) });
  const cases = [
    [{ stops: 3 }, 'stops', { stops: 2 }],
    [{ maxPrice: 3000 }, 'maxPrice', { maxPrice: 6000 }],
    [{ amenities: ['cave'] }, 'amenities', { amenities: [] }],
    [{ lunch: 'table' }, 'lunch', { lunch: 'freeHour' }],
    [{ from: '15:00' }, 'hours', { from: '09:00', until: '19:00' }],
    [{ exclude: ['a', 'b'] }, 'exclude', { exclude: [] }],
    [{ partySize: 10 }, 'partySize', { partySize: 5 }],
    [{ locked: [slotAt('a-tasting', DATE, '11:00')] }, 'locked', { locked: [] }],
    [{ maxPrice: 0, amenities: ['cave'] }, 'several', { maxPrice: null, amenities: [] }],
    [{ date: '2027-06-01' }, 'date', null],
  ];
  for (const [wishes, code, change] of cases) {
    const { plans, reasonCode, relax } = await ask(server.guest, { stops: 1, ...wishes });
    assert.deepEqual({ plans, reasonCode, relax }, { plans: [], reasonCode: code, relax: change });
  }
});

test('bad wishes are refused by name', async () => {
  const cases = {
    stops: 5,
    until: '09:00',
    start: { lat: 40.7, lng: -74 },
    include: ['nowhere'],
    replace: 'x',
  };
  for (const [field, value] of Object.entries(cases)) {
    const { error } = await ask(demo.guest, { [field]: value });
    assert.equal(error.code, 'invalid_input');
    assert.match(error.message, new RegExp(field));
  }
});

test('the route has a rate limit of its own', async (t) => {
  const { guest } = await serverFor(t, { env: { RATE_LIMIT: undefined } });
  for (let call = 0; call < 60; call += 1) assert.ok((await ask(guest)).plans);
  assert.equal((await ask(guest)).error.code, 'rate_limited');
  assert.equal((await guest.get('/health')).status, 200);
});
