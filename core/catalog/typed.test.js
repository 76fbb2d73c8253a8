import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseDollars, parseTime } from './typed.js';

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
