import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIso, valleyInstant } from '../valley/time.js';
import { itemOfBooking } from './itinerary.js';
import { tastingToRate } from './ratePrompt.js';
import { currentTasting, nextStop } from './table.js';

const at = (time, date = '2027-06-11') => valleyInstant(date, time);
const tasting = (id, from, until, fields) => ({
  id,
  providerType: 'winery',
  status: 'confirmed',
  start: toIso(at(from)),
  end: toIso(at(until)),
  wineIds: ['archived'],
  wines: [{ id: 'archived' }],
  ...fields,
});

const DAY = [
  tasting('first', '10:00', '11:30'),
  tasting('second', '11:45', '13:00'),
  tasting('lunch', '13:30', '14:30', { providerType: 'dining', wineIds: [] }),
  tasting('canceled', '15:00', '16:00', { status: 'cancelled' }),
  tasting('requested', '17:00', '18:00', { status: 'requested' }),
];

test('a tasting leads from half an hour before it until the next or midnight, and is never cut short', () => {
  const times = ['09:29', '09:30', '11:29', '11:30', '13:45', '15:30', '17:30', '23:59'];
  assert.deepEqual(
    times.map((time) => currentTasting(DAY, at(time))?.id),
    [undefined, 'first', 'first', 'second', 'second', 'second', 'second', 'second'],
  );
  assert.equal(currentTasting(DAY, at('00:00', '2027-06-12')), undefined);
});

test('the next stop is today’s, is not the tasting itself, and is not called off', () => {
  const next = (now) => nextStop(DAY.map(itemOfBooking), now, currentTasting(DAY, now))?.id;
  assert.deepEqual(
    [at('20:00', '2027-06-10'), at('09:45'), at('11:35'), at('14:00'), at('17:01')].map(next),
    [undefined, 'second', 'lunch', 'requested', undefined],
  );
});

test('the prompt asks about archived wines too, and leaves the tasting that leads to its own card', () => {
  const asked = (now) =>
    tastingToRate(DAY, { catalog: { wineById: new Map() }, ratings: [], answeredIds: [], now }).id;
  assert.deepEqual([asked(at('20:00')), asked(at('08:00', '2027-06-12'))], ['first', 'second']);
});
