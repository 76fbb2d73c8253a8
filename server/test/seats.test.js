// No edit resells a held seat or room, or reopens a closed slot.
import assert from 'node:assert/strict';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { seatsLeft } from '#core/booking/schedule.js';
import { EVERY_DAY } from '#core/catalog/vocabulary.js';
import { aPayer, slotAt } from './support/bookings.js';
import { consoleFor } from './support/editor.js';

const DATE = '2027-06-20';
const [ROOM, FLIGHT, TASTING] = ['inn-room', 'aloft-sunrise', 'fogline-tasting'];

const templatesOf = (times, capacity) => [{ days: EVERY_DAY, times, capacity }];
const outcomeOf = ({ body }) => body.error?.code ?? body.booking.status;

async function valleyFor(t, options) {
  const { server, edit } = await consoleFor(t, options);
  const payer = await aPayer(server);
  return {
    server,
    payer,
    edit,
    schedule: (id, times, capacity, more) =>
      edit(`offerings/${id}`, { slotTemplates: templatesOf(times, capacity), ...more }),
    book: (id, time, { date = DATE, ...fields } = {}) => payer.book(slotAt(id, date, time), fields),
    left: async (id, date = DATE) =>
      (await server.guest.get(`/slots?offeringId=${id}&date=${date}`)).body.slots.map(seatsLeft),
  };
}

test('moving check-in does not resell the only room, and a cancellation frees it', async (t) => {
  const { payer, schedule, book, left } = await valleyFor(t);
  await schedule(ROOM, ['15:00'], 1);
  const { booking } = (await book(ROOM, '15:00', { nights: 2 })).body;
  await schedule(ROOM, ['16:00'], 1);

  assert.deepEqual(await left(ROOM), [0]);
  const { error } = (await book(ROOM, '16:00', { date: '2027-06-19', nights: 3 })).body;
  assert.deepEqual([error.code, error.date], ['slot_full', DATE]);
  assert.deepEqual(await left(ROOM, '2027-06-19'), [1]);

  await payer.post(`/bookings/${booking.id}/cancel`);
  assert.equal(outcomeOf(await book(ROOM, '16:00', { nights: 2 })), 'confirmed');
});

test('one room with two check-in times is sold once, also to two guests at once', async (t) => {
  const { server, schedule, left } = await valleyFor(t);
  await schedule(ROOM, ['15:00', '18:00'], 1);
  const guests = [await aPayer(server), await aPayer(server)];
  const answers = await Promise.all(
    ['15:00', '18:00'].map((time, index) => guests[index].book(slotAt(ROOM, DATE, time))),
  );
  assert.deepEqual(answers.map(outcomeOf).sort(), ['confirmed', 'slot_full']);
  assert.deepEqual(await left(ROOM), [0, 0]);
});

test('a moved flight keeps its passengers, through every further move', async (t) => {
  const { schedule, book, left } = await valleyFor(t);
  await book(FLIGHT, '06:30', { partySize: 6 });
  await schedule(FLIGHT, ['06:45'], 8);
  assert.deepEqual(await left(FLIGHT), [0, 2]);
  assert.equal(outcomeOf(await book(FLIGHT, '06:45', { partySize: 3 })), 'slot_full');
  assert.equal(outcomeOf(await book(FLIGHT, '06:45')), 'confirmed');

  await schedule(FLIGHT, [], 8, { slotTemplates: [] });
  await schedule(FLIGHT, ['18:00'], 8);
  assert.equal(outcomeOf(await book(FLIGHT, '18:00', { partySize: 1 })), 'slot_full');
  await schedule(FLIGHT, ['06:30'], 9);
  assert.equal(outcomeOf(await book(FLIGHT, '06:30')), 'slot_full');
  assert.equal(outcomeOf(await book(FLIGHT, '06:30', { partySize: 1 })), 'confirmed');
});

test('a flight that was closed for weather stays closed when it is moved', async (t) => {
  const { server, schedule, book, left } = await valleyFor(t);
  const concierge = await server.signIn({ role: 'concierge' });
  await concierge.post(`/desk/slots/${slotAt(FLIGHT, DATE, '06:30')}/cancel`, {});
  await schedule(FLIGHT, ['06:45'], 8);
  assert.deepEqual([await left(FLIGHT), await left(FLIGHT, '2027-06-21')], [[], [8]]);
  assert.equal(outcomeOf(await book(FLIGHT, '06:45')), 'slot_full');
});

test('canceling a moved flight by its former time closes the new time too', async (t) => {
  const { server, schedule, book, left } = await valleyFor(t);
  const concierge = await server.signIn({ role: 'concierge' });
  await book(FLIGHT, '06:30');
  await schedule(FLIGHT, ['06:45'], 8);
  await concierge.post(`/desk/slots/${slotAt(FLIGHT, DATE, '06:30')}/cancel`, {});
  assert.deepEqual(await left(FLIGHT), []);

  await concierge.post(`/desk/slots/${slotAt(FLIGHT, DATE, '06:45')}/reopen`, {});
  assert.deepEqual(await left(FLIGHT), [8]);
});

test('a private tasting goes whole to its first party, in every list of free times', async (t) => {
  const { server, payer, schedule, book, left } = await valleyFor(t);
  const openings = async () =>
    (await server.guest.get(`/availability?date=${DATE}`)).body.openings.filter(
      ({ offeringId }) => offeringId === TASTING,
    );
  await schedule(TASTING, ['11:00'], 8, { private: true });
  const { booking } = (await book(TASTING, '11:00', { partySize: 1 })).body;
  assert.equal(outcomeOf(await book(TASTING, '11:00', { partySize: 1 })), 'slot_full');
  assert.deepEqual([await left(TASTING), await openings()], [[0], []]);

  await schedule(TASTING, ['12:00'], 8);
  assert.deepEqual([await left(TASTING), await openings()], [[0, 0], []]);
  await payer.post(`/bookings/${booking.id}/cancel`);
  assert.deepEqual([await left(TASTING), (await openings()).length], [[8], 1]);
});

test('a flight is sold until its meeting time, and a room until midnight', async (t) => {
  const { server, book, left } = await valleyFor(t);
  server.clock.set('2027-06-20T05:44:59-07:00');
  assert.equal(outcomeOf(await book(FLIGHT, '06:30')), 'confirmed');
  server.clock.advance(1000);
  assert.deepEqual([outcomeOf(await book(FLIGHT, '06:30')), await left(FLIGHT)], ['slot_started', []]);

  server.clock.set('2027-06-20T23:59:59-07:00');
  assert.deepEqual(await left(ROOM), [2]);
  const { booking } = (await book(ROOM, '15:00')).body;
  assert.deepEqual([booking.status, booking.end], ['confirmed', '2027-06-21T18:00:00.000Z']);
  server.clock.advance(1000);
  assert.deepEqual([outcomeOf(await book(ROOM, '15:00')), await left(ROOM)], ['slot_started', []]);
});

test('a request for tonight’s room can be answered until midnight', async (t) => {
  const { server, edit, book } = await valleyFor(t);
  await edit(`offerings/${ROOM}`, { instantBook: false });
  server.clock.set('2027-06-20T20:00:00-07:00');
  const { booking } = (await book(ROOM, '15:00')).body;
  assert.equal(booking.expiresAt, '2027-06-21T07:00:00.000Z');
  const concierge = await server.signIn({ role: 'concierge' });
  assert.equal(outcomeOf(await concierge.post(`/bookings/${booking.id}/confirm`)), 'confirmed');
});

test('times that were moved under version 1 are not resold, and its short stays end at check-out', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'wine-test-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const databaseFile = join(folder, 'edited.sqlite');
  copyFileSync(new URL('../../fixtures/v1/database.sqlite', import.meta.url), databaseFile);
  const sqlite = new Sqlite(databaseFile);
  const move = sqlite.prepare('update offerings set slotTemplates = ?, durationMin = 60 where id = ?');
  move.run(JSON.stringify(templatesOf(['16:00'], 1)), ROOM);
  move.run(JSON.stringify(templatesOf(['06:45'], 8)), FLIGHT);
  sqlite.exec(`update bookings set "end" = '2027-06-20T23:00:00.000Z' where nights = 2`);
  sqlite.close();

  const { server, schedule, book, left } = await valleyFor(t, { databaseFile });
  assert.equal(outcomeOf(await book(ROOM, '16:00')), 'slot_full');
  assert.deepEqual([await left(FLIGHT, '2027-06-12'), await left(FLIGHT, '2027-06-24')], [[0, 7], []]);
  const stay = await server.db.selectFrom('bookings').select('end').where('nights', '=', 2).execute();
  assert.deepEqual(stay, [{ end: '2027-06-21T18:00:00.000Z' }]);

  await schedule('larkspur-tasting', ['14:00'], 4);
  assert.deepEqual(await left('larkspur-tasting'), [0, 4]);
});
