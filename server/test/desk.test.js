import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#core/valley/time.js';
import { aPayer, payments, seatsBooked, slotAt } from './support/bookings.js';
import { checkout } from './support/checkout.js';
import { anOffering } from './support/factories.js';
import { serverFor } from './support/server.js';

const TASTING = slotAt('larkspur-tasting', '2027-06-11', '14:00');
const night = (day, time = '15:00') => slotAt('inn-room', `2027-06-${day}`, time);
const book = async (payer, ...order) => (await payer.book(...order)).body.booking;
const codeOf = async (reply) => (await reply).body.error?.code;

/** A server with a concierge, and `named(displayName)`, which gives a new traveler with a card. */
async function deskFor(t) {
  const server = await serverFor(t);
  async function named(displayName) {
    const payer = await aPayer(server);
    await payer.patch('/me', { displayName });
    return payer;
  }
  return { server, named, concierge: await server.signIn({ role: 'concierge' }) };
}

test('canceling a night shows every stay over it, and refunds only the nights not slept', async (t) => {
  const { server, concierge, named } = await deskFor(t);
  const [ana, ben] = [await named('Ana'), await named('Ben')];
  const long = await book(ben, night(11), { nights: 4 });
  await book(ana, night(13), { nights: 2 });
  await book(ana, night(12));
  server.clock.set('2027-06-14T01:00:00Z');

  const path = `/desk/slots/${night(13)}`;
  const { affected, refund, fingerprint } = (await concierge.get(`${path}/cancellation`)).body;
  assert.deepEqual(
    affected.map((stay) => [stay.travellerName, stay.nightsSlept, stay.refund]),
    [
      ['Ana', 0, 64000],
      ['Ben', 2, 64000],
    ],
  );
  assert.equal(refund, 128000);
  const { bookings } = (await concierge.post(`${path}/cancel`, { expectedFingerprint: fingerprint })).body;
  assert.deepEqual(
    bookings.map(({ refundedAmount }) => refundedAmount),
    [64000, 64000],
  );
  const { amount, refundedAmount } = (await ben.get(`/bookings/${long.id}`)).body.booking;
  assert.deepEqual([amount, refundedAmount, await seatsBooked(server, night(14))], [128000, 64000, 0]);
  assert.equal(await codeOf(ana.book(night(13))), 'slot_full');
});

test('a cancellation does nothing if a party came or went, or a night was slept, since its preview', async (t) => {
  const { server, concierge, named } = await deskFor(t);
  const ana = await named('Ana');
  const path = `/desk/slots/${night(13)}`;
  await book(ana, night(11), { nights: 3 });
  let second;
  const changes = [
    async () => (second = await book(ana, night(13))),
    () => ana.post(`/bookings/${second.id}/cancel`),
    () => server.clock.set('2027-06-12T07:00:00Z'),
  ];
  for (const change of changes) {
    const { fingerprint } = (await concierge.get(`${path}/cancellation`)).body;
    await change();
    const reply = concierge.post(`${path}/cancel`, { expectedFingerprint: fingerprint });
    assert.equal(await codeOf(reply), 'cancellation_changed');
  }
  const [slot] = (await concierge.get('/desk/slots?providerId=inn&date=2027-06-13')).body.slots;
  assert.deepEqual([slot.closedBy, slot.booked, await payments(server)], [null, 1, [96000]]);
});

test('a booking that has taken place is named and left alone, even before it is marked completed', async (t) => {
  const { server, concierge, named } = await deskFor(t);
  const { id, end } = await book(await named('Ana'), TASTING);
  server.clock.set(Date.parse(end) - MINUTE);
  assert.equal((await concierge.get(`/desk/bookings/${id}/cancellation`)).body.refund, 17000);
  server.clock.set(end);
  for (const step of [() => {}, server.runJobs]) {
    await step();
    const { affected, used, refund } = (await concierge.get(`/desk/slots/${TASTING}/cancellation`)).body;
    assert.deepEqual([affected, used.map((booking) => booking.id), refund], [[], [id], 0]);
    assert.deepEqual((await concierge.post(`/desk/slots/${TASTING}/cancel`)).body.bookings, []);
    assert.equal(await codeOf(concierge.post(`/desk/bookings/${id}/cancel`)), 'already_handled');
  }
  assert.deepEqual(await payments(server), [17000]);
});

test('one booking is canceled and refunded once, past its deadline, and its slot stays on sale', async (t) => {
  const { server, concierge, named } = await deskFor(t);
  const ana = await named('Ana');
  const [{ id }] = [await book(ana, TASTING), await book(ana, TASTING, { partySize: 1 })];
  const replies = await Promise.all(
    [1, 2, 3].map(() => concierge.post(`/desk/bookings/${id}/cancel`, { note: 'Ill' })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  const { cancelledBy, staffNote } = (await ana.get(`/bookings/${id}`)).body.booking;
  assert.deepEqual([cancelledBy, staffNote, await payments(server, 'refunded')], ['staff', 'Ill', [17000]]);
  assert.equal((await ana.book(TASTING, { partySize: 3 })).status, 201);
});

test('a slot closes and reopens, booked or not, and its bookings stand', async (t) => {
  const { server, concierge, named } = await deskFor(t);
  const ana = await named('Ana');
  for (const booked of [0, 2]) {
    await concierge.post(`/desk/slots/${TASTING}/close`);
    assert.deepEqual(
      [await codeOf(ana.book(TASTING)), await seatsBooked(server, TASTING)],
      ['slot_full', booked],
    );
    await concierge.post(`/desk/slots/${TASTING}/reopen`);
    assert.equal((await ana.book(TASTING)).status, 201);
  }
});

test("a provider's day is by time and then name, and a hotel night is one slot whatever the check-in", async (t) => {
  const { server, concierge, named } = await deskFor(t);
  const [zoe, emile] = [await named('Zoe'), await named('Émile')];
  const dayOf = async (providerId, date) =>
    (await concierge.get(`/desk/slots?providerId=${providerId}&date=${date}`)).body.slots.map(
      ({ booked, capacity, bookings }) => [booked, capacity, ...bookings.map(({ reference }) => reference)],
    );
  const [last, first] = [await book(zoe, TASTING), await book(emile, TASTING)];
  assert.deepEqual(await dayOf('larkspur', '2027-06-11'), [
    [0, 4],
    [0, 8],
    [4, 4, first.reference, last.reference],
    [0, 8],
  ]);

  const room = {
    id: 'inn-room',
    providerId: 'inn',
    priceUnit: 'night',
    times: ['15:00', '18:00'],
    capacity: 3,
  };
  await server.addToCatalog({ offerings: [anOffering(room)] });
  const stays = [await book(emile, night(12, '18:00'), { nights: 2 }), await book(zoe, night(13))];
  assert.deepEqual(await dayOf('inn', '2027-06-13'), [[2, 3, ...stays.map(({ reference }) => reference)]]);
  assert.equal((await concierge.get('/desk/bookings?date=2027-06-13')).body.bookings.length, 2);
  assert.equal((await concierge.post(`/desk/slots/${night(13)}/cancel`)).body.bookings.length, 2);
});

test('the log names each booking, slot and proposal, and no traveler', async (t) => {
  const { server, concierge, named } = await deskFor(t);
  const ana = await named('Ana');
  const act = async (path, body) => {
    server.clock.advance(1000);
    return (await concierge.post(path, body)).body;
  };
  const { id, reference } = await book(ana, slotAt('larkspur-cave', '2027-06-20', '10:00'));
  const tasting = await book(ana, TASTING);
  await act(`/bookings/${id}/confirm`);
  await act(`/desk/bookings/${id}/cancel`);
  const messages = `/threads/${(await act('/desk/threads', { travellerId: ana.user.id })).thread.id}/messages`;
  await act(messages, { body: 'Hello' });
  const { message } = await act(messages, { proposalSlotId: TASTING, proposalPartySize: 1 });
  await act(`/messages/${message.id}/withdraw`);
  await act(`/desk/slots/${TASTING}/cancel`);
  await act(`/desk/slots/${TASTING}/reopen`);

  const { entries } = (await (await server.signIn({ role: 'editor' })).get('/console/log')).body;
  const [cave, bench] = ['Cave and Library Tour', 'Bench Tasting'].map(
    (title) => `${title} · Larkspur Bench Cellars`,
  );
  assert.deepEqual(
    entries
      .reverse()
      .map(({ change }) => [
        change.action,
        change.name,
        change.reference ?? change.references,
        change.refund ?? change.amount,
      ]),
    [
      ['confirm', cave, reference, undefined],
      ['cancel', cave, reference, 30000],
      ['propose', bench, undefined, 8500],
      ['withdraw', bench, undefined, 8500],
      ['cancel', bench, [tasting.reference], 17000],
      ['reopen', bench, undefined, undefined],
    ],
  );
  assert.doesNotMatch(JSON.stringify(entries), new RegExp(`"Ana"|${ana.user.id}`));
});

test('the log names a Confirm that leaves a payment to be checked, and none that did nothing', async (t) => {
  const { stripe, server, payer, paymentMethodId } = await checkout(t, { LOG_LEVEL: 'silent' });
  const order = { slotId: slotAt('larkspur-cave', '2027-06-20', '10:00'), partySize: 2, paymentMethodId };
  const { id, reference } = (await payer.post('/bookings', order)).body.booking;
  const concierge = await server.signIn({ role: 'concierge' });
  const confirmWhileFailing = (calls) => {
    stripe.before = (call) => calls.test(call) && 'error';
    return codeOf(concierge.post(`/bookings/${id}/confirm`));
  };
  assert.equal(await confirmWhileFailing(/confirm$/), 'payment_unavailable');
  assert.equal(await confirmWhileFailing(/(confirm|cancel)$/), 'payment_pending');
  assert.equal(await confirmWhileFailing(/(confirm|cancel)$/), 'already_handled');

  const { entries } = (await (await server.signIn({ role: 'editor' })).get('/console/log')).body;
  assert.deepEqual(
    entries.map(({ email, change }) => [email, change.action, change.reference]),
    [[concierge.user.email, 'charge', reference]],
  );
});

test('the log names the fields of an edit, and the record as it was then called', async (t) => {
  const { server } = await deskFor(t);
  const editor = await server.signIn({ role: 'editor' });
  for (const fields of [{ phone: '707 555 0100', isPartner: true }, { name: 'Quail Run' }]) {
    server.clock.advance(1000);
    const { record } = (await editor.get('/console/providers/quail')).body;
    await editor.put('/console/providers/quail', { ...record, ...fields });
  }
  const { entries } = (await editor.get('/console/log')).body;
  assert.deepEqual(
    entries.map(({ change }) => [change.name, ...change.fields]),
    [
      ['Quail Run', 'name'],
      ['Quail Gate Winery', 'phone', 'isPartner'],
    ],
  );
});
