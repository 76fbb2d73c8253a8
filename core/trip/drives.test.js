import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TOWNS } from '../valley/towns.js';
import { toIso, valleyInstant } from '../valley/time.js';
import { drivesAmong, hurriedDrives } from './drives.js';
import { itemOfPlan } from './itinerary.js';
import { itemIfBooked } from './planning.js';

const DATE = '2027-06-19';

function hourIn(town, time, { date = DATE, ...fields } = {}) {
  const place = TOWNS.find(({ name }) => name === town);
  const offering = { providerType: 'winery', durationMin: 60, ...fields };
  return itemIfBooked(offering, toIso(valleyInstant(date, time)), null, place);
}

const morning = hourIn('Rutherford', '11:15');
const problems = (item) => hurriedDrives(item, [morning]).map(({ problem }) => problem);

test('Napa cannot be reached fifteen minutes after Rutherford, nor the other way round', () => {
  assert.deepEqual(problems(hourIn('Napa', '12:30')), ['tooFar']);
  assert.deepEqual(problems(hourIn('Napa', '10:00')), ['tooFar']);
  assert.deepEqual(problems(hourIn('Napa', '12:45')), ['tight']);
  assert.deepEqual(problems(hourIn('Napa', '13:00')), []);
});

test('a flight must be reached by its meeting time', () => {
  const flight = { providerType: 'balloon', balloon: { meetMinutesBefore: 45 } };
  assert.deepEqual(problems(hourIn('Napa', '13:15', flight)), ['tooFar']);
});

test('there is no drive to a room, a driver, an overlap, the same place, another day or what is called off', () => {
  const others = [
    hourIn('Napa', '12:30', { priceUnit: 'night' }),
    hourIn('Napa', '12:30', { providerType: 'transport' }),
    hourIn('Napa', '12:00'),
    hourIn('Rutherford', '12:15'),
    hourIn('Napa', '12:30', { date: '2027-06-20' }),
    hourIn('Napa', '12:30', { status: 'cancelled' }),
  ];
  for (const other of others) assert.deepEqual(drivesAmong([morning, other]), []);
});

test('a personal plan has no position, so the drive is from the booking before it', () => {
  const picnic = itemOfPlan({ id: 'picnic', date: DATE, start: '13:00', title: 'Picnic' });
  const later = hourIn('Calistoga', '15:00');
  const drives = drivesAmong([morning, picnic, later]);
  assert.deepEqual(
    drives.map(({ from, to }) => [from, to]),
    [[morning, later]],
  );
});
