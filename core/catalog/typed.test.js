import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseDollars, parseTime, parseTimes } from './typed.js';

test('every price reads back to the cent, as Americans and as Germans write it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 5_000_000 }),
      fc.constantFrom('en-US', 'de-DE'),
      (cents, locale) => {
        const typed = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'USD' });
        assert.equal(parseDollars(typed, { decimalComma: locale === 'de-DE' }), cents);
      },
    ),
    { seed: 1 },
  );
});

test('a price that is unclear, or not in dollars, is not read', () => {
  for (const typed of ['', '1.250', '-5', '€45', '45-60', '4,5,6', '1.2.3'])
    assert.equal(parseDollars(typed), undefined, typed);
  assert.deepEqual(
    [parseDollars('1,250'), parseDollars('1,250', { decimalComma: true })],
    [125_000, undefined],
  );
});

test('times are read on either clock', () => {
  const read = {
    '9:05': '09:05',
    '12am': '00:00',
    '12:30 p.m.': '12:30',
    '2 PM': '14:00',
    '16:00:00': '16:00',
    '02:30': '02:30',
  };
  for (const [typed, time] of Object.entries(read)) assert.equal(parseTime(typed), time);
  for (const typed of ['2:30', '24:00', '13pm', '10:60', '10:5', 'noonish', ''])
    assert.equal(parseTime(typed), undefined, typed);
});

test('a chosen half of the day settles a bare hour, and only that', () => {
  const read = (typed) => parseTime(typed, 'pm');
  assert.deepEqual(['2', '230', '2 30', '12', '14:30', '0:15', '9 am', '25'].map(read), [
    ...['14:00', '14:30', '14:30', '12:00', '14:30', '00:15', '09:00'],
    undefined,
  ]);
});

test('a list is not read if one of its times may have lost its "pm"', () => {
  for (const typed of ['2:30 pm, 5:30', '5:30, 7 pm', '11:00, 5:30', '14:30;5:30', '7 pm, 10', '10, soon'])
    assert.equal(parseTimes(typed), undefined, typed);
  const read = {
    '10:00, 2:30 pm': '10:00 14:30',
    '6:30;18:00': '06:30 18:00',
    '14:00|9:00': '14:00 09:00',
    '5 pm, 06:30': '17:00 06:30',
  };
  for (const [typed, times] of Object.entries(read)) assert.equal(parseTimes(typed).join(' '), times);
});
