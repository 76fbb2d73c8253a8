import assert from 'node:assert/strict';
import { test } from 'node:test';
import { itemOfBooking } from '../trip/itinerary.js';
import { toIso, valleyInstant } from '../valley/time.js';
import { dayToPlan, usualWishes, wineriesOfOtherDays } from './draft.js';

const june = (day, time = '08:00') => valleyInstant(`2027-06-${day}`, time);
const item = (from, until, fields) =>
  itemOfBooking({
    start: toIso(from),
    end: toIso(until),
    status: 'confirmed',
    lat: 38.5,
    lng: -122.4,
    ...fields,
  });
const stay = (providerName, from, until, fields) =>
  item(june(from, '15:00'), june(until, '11:00'), { providerName, nights: until - from, ...fields });
const tasting = (day, fields) =>
  item(june(day, '16:00'), june(day, '17:00'), { providerType: 'winery', ...fields });

test("the day to plan is the trip's next one with no tasting, and never what is left of an afternoon", () => {
  assert.equal(dayToPlan([], june(11)), '2027-06-12');
  assert.equal(dayToPlan([stay('Inn', 18, 21), tasting(18)], june(11)), '2027-06-19');
  assert.equal(
    dayToPlan([stay('Inn', 18, 21), tasting(18, { status: 'cancelled' })], june(11)),
    '2027-06-18',
  );
  assert.equal(dayToPlan([stay('Inn', 18, 21)], june(19)), '2027-06-19');
  assert.equal(dayToPlan([stay('Inn', 18, 21)], june(19, '14:00')), '2027-06-20');
});

test('a day starts where the night was spent, for the largest party', () => {
  const items = [stay('Inn', 18, 20, { partySize: 4 }), stay('Lodge', 20, 22)];
  const wishesOn = (day, tasters = 1) => usualWishes(`2027-06-${day}`, { items, now: june(11), tasters });
  assert.deepEqual(
    [17, 18, 20, 21, 23].map((day) => wishesOn(day).start.name),
    ['Yountville', 'Inn', 'Inn', 'Lodge', 'Yountville'],
  );
  assert.deepEqual([wishesOn(18).partySize, wishesOn(18, 5).partySize], [4, 5]);

  const carried = { start: { name: 'Napa' } };
  const startOn = (date) => usualWishes(date, { items, now: june(11), tasters: 1, carried }).start.name;
  assert.deepEqual(['2027-06-17', '2027-06-18'].map(startOn), ['Napa', 'Inn']);
});

test("a day skips the wineries of the same trip's other days, but not their tables", () => {
  const day = (date, providerId) => ({
    date,
    plan: {
      stops: [
        { kind: 'tasting', providerId },
        { kind: 'lunch', providerId: 'cafe' },
      ],
    },
  });
  const days = [
    day('2027-06-18', 'a'),
    day('2027-06-19', 'b'),
    day('2027-09-01', 'c'),
    { date: '2027-06-20' },
  ];
  assert.deepEqual(wineriesOfOtherDays(days, '2027-06-19'), ['a']);
});
