import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIso, valleyInstant } from '../valley/time.js';
import { overlapsOf } from './itinerary.js';
import { firstDayOf, itemIfBooked, partyOf } from './planning.js';

const TASTING = { providerType: 'winery', priceUnit: 'person', durationMin: 90 };
const ROOM = { providerType: 'lodging', priceUnit: 'night', durationMin: 1200 };
const FLIGHT = { ...TASTING, providerType: 'balloon', balloon: { meetMinutesBefore: 45 } };

const at = (moment) => valleyInstant(...moment.split(' '));
const item = (offering, moment, { nights, ...fields } = {}) => ({
  ...itemIfBooked(offering, toIso(at(moment)), nights),
  ...fields,
});

test('the party and the first day come from what is still on', () => {
  const items = [
    item(TASTING, '2027-06-01 10:00', { partySize: 8 }),
    item(TASTING, '2027-06-17 10:00', { partySize: 6, status: 'cancelled' }),
    item(ROOM, '2027-06-18 15:00', { partySize: 2, nights: 3 }),
    item(TASTING, '2027-06-20 10:00', { partySize: 4 }),
  ];
  const seenOn = (moment) => [partyOf(items, at(moment)), firstDayOf(items, at(moment))];
  assert.deepEqual(seenOn('2027-06-11 08:00'), [4, '2027-06-18']);
  assert.deepEqual(seenOn('2027-06-19 08:00'), [4, '2027-06-19']);
  assert.deepEqual(seenOn('2027-06-22 08:00'), [2, undefined]);
});

test('a stay checks out at its usual hour, also across a change of the clocks', () => {
  assert.equal(item(ROOM, '2027-03-12 15:00', { nights: 3 }).endsAt, toIso(at('2027-03-15 11:00')));
});

test('a flight is busy from its meeting time, and a room clashes only with another room', () => {
  const flight = item(FLIGHT, '2027-06-18 18:00');
  const room = item(ROOM, '2027-06-17 15:00', { nights: 2 });
  const clashes = (...booking) => overlapsOf(item(...booking), [room, flight]);
  assert.deepEqual(clashes(TASTING, '2027-06-18 15:45'), []);
  assert.deepEqual(clashes(TASTING, '2027-06-18 16:00'), [flight]);
  assert.deepEqual(clashes(ROOM, '2027-06-18 15:00'), [room]);
  assert.deepEqual(clashes(ROOM, '2027-06-19 15:00'), []);
});
