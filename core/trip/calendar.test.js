import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { DateTime } from 'luxon';
import { toIso, valleyInstant } from '../valley/time.js';
import { calendarFile, eventsOf } from './calendar.js';

const WORDS = { checkIn: 'Check-in', checkOut: 'Check-out' };

const at = (date, time) => toIso(valleyInstant(date, time));
const fileOf = (item) => calendarFile(eventsOf({ id: 'one', title: 'Visit', ...item }, WORDS), { now: 0 });
const valuesOf = (file, name) =>
  [...file.matchAll(new RegExp(`^${name}:(.*)`, 'gm'))].map(([, value]) => value);
const inNewYork = (stamp) => DateTime.fromISO(stamp, { zone: 'America/New_York' }).toFormat('MM-dd HH:mm');

test('10:00 in the valley is 13:00 in New York, also on the days that the clocks change', () => {
  for (const date of ['2027-03-13', '2027-03-14', '2027-06-20', '2027-11-07']) {
    const file = fileOf({ kind: 'winery', startsAt: at(date, '10:00'), endsAt: at(date, '11:30') });
    const stamps = [...valuesOf(file, 'DTSTART'), ...valuesOf(file, 'DTEND')];
    assert.ok(stamps.every((stamp) => /^\d{8}T\d{6}Z$/.test(stamp)));
    assert.deepEqual(stamps.map(inNewYork), [`${date.slice(5)} 13:00`, `${date.slice(5)} 14:30`]);
    assert.deepEqual(valuesOf(file, 'TRANSP'), ['OPAQUE']);
  }
});

test('a stay is a check-in and a check-out, and takes up no time', () => {
  const file = fileOf({
    kind: 'lodging',
    startsAt: at('2027-03-12', '15:00'),
    endsAt: at('2027-03-15', '11:00'),
  });
  assert.deepEqual(valuesOf(file, 'SUMMARY'), ['Check-in: Visit', 'Check-out: Visit']);
  assert.deepEqual(valuesOf(file, 'DTSTART').map(inNewYork), ['03-12 18:00', '03-15 14:00']);
  assert.deepEqual([valuesOf(file, 'DTEND'), valuesOf(file, 'TRANSP')], [[], ['TRANSPARENT', 'TRANSPARENT']]);
});

test('any title stays the text of one property', () => {
  const visit = { kind: 'winery', startsAt: at('2027-06-20', '10:00'), endsAt: at('2027-06-20', '11:00') };
  const namesIn = (file) => file.split(/\r\n(?! )/).map((line) => line.split(':')[0]);
  const pieces = fc.constantFrom('\r', '\n', '\0', '\u2028', 'END:VEVENT', ';', ',', '\\', 'n', '"', 'é🍇');
  const isText = (title) => {
    const file = fileOf({ ...visit, title });
    assert.deepEqual(namesIn(file), namesIn(fileOf(visit)));
    assert.doesNotMatch(file.replaceAll('\r\n', ''), /[\p{Cc}\u2028]/u);
    const [event] = ICAL.Component.fromString(file).getAllSubcomponents();
    const printed = (text) => text.replace(/[\s\0]/g, '');
    assert.equal(printed(event.getFirstPropertyValue('summary')), printed(title));
  };
  fc.assert(fc.property(fc.string({ unit: pieces, minLength: 1, size: 'medium' }), isText), { seed: 1 });
});
