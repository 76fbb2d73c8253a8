import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, toIso, valleyInstant } from '../valley/time.js';
import { JOURNAL_ORDERS, journalOf, journalRows } from './journal.js';
import { wineOf } from './test/catalogs.js';

const noon = (date) => toIso(valleyInstant(date, '12:00'));
const at = (wineryId, date) => ({ wineryId, wineryName: wineryId, date });
const rated = (id, stars, date, fields) => ({
  wineId: id,
  wine: wineOf(id, 'Merlot'),
  stars,
  note: '',
  visit: null,
  createdAt: noon(date),
  ...fields,
});

const rowsOf = (ratings, { typed = '', order = 'latest', unrated = [], bookings = [] } = {}) =>
  journalRows(journalOf({ ratings, unrated, bookings }), { typed, order });
const outline = (rows) => rows.map((row) => row.wine?.id ?? row.visit?.wineryId ?? row.kind).join();
const winesIn = (rows) => outline(rows.filter(({ kind }) => kind === 'entry'));

test('my ratings are found by the start of any word, accents aside, and sorted four ways', () => {
  const ratings = [
    rated('g', 5, '2027-01-01', {
      wine: wineOf('g', 'Gewürztraminer', { producer: 'Stag’s Run' }),
      note: 'Lychee',
    }),
    rated('own', 3, '2027-01-03', {
      wine: { id: 'own', producer: 'Perdu', name: 'Vieilles', vintage: null, varietal: null, style: null },
      note: 'Anniversary',
    }),
    rated('c', 1, '2027-01-02', { wine: wineOf('c', 'Chardonnay') }),
  ];
  assert.deepEqual(
    ['stags gewurz', 'LYCH', 'anniv', 'white 2021', 'donnay', ''].map((typed) =>
      winesIn(rowsOf(ratings, { typed })),
    ),
    ['g', 'g', 'own', 'c,g', '', 'own,c,g'],
  );
  assert.deepEqual(
    ['highest', 'lowest', 'name'].map((order) => outline(rowsOf(ratings, { order }))),
    ['g,own,c', 'c,own,g', 'c,g,own'],
  );
});

test('visits make trips, whose recap has what was liked, and a booking claims what was rated just after it', () => {
  const booking = { providerId: 'B', providerName: 'B', providerType: 'winery', status: 'completed' };
  const bookings = [
    { ...booking, start: noon('2027-06-12'), end: noon('2027-06-12'), wineIds: ['b', 'old', 'late'] },
  ];
  const ratings = [
    rated('a1', 4, '2027-06-11', { visit: at('A', '2027-06-11') }),
    rated('a2', 2, '2027-06-11', { visit: at('A', '2027-06-11') }),
    rated('b', 5, '2027-06-14'),
    rated('late', 5, '2027-07-20'),
    rated('old', 5, '2026-01-05'),
    rated('c', 3, '2026-09-01', { visit: at('C', '2026-09-01') }),
  ];
  const rows = rowsOf(ratings, { bookings, unrated: [wineOf('kept', 'Gamay')] });
  assert.equal(outline(rows), 'unrated,kept,month,late,recap,B,b,A,a1,a2,recap,C,c,month,old');
  const [june, september] = rows.filter(({ kind }) => kind === 'recap');
  assert.deepEqual(
    [june.from, june.until, june.wineryCount, june.wineCount],
    ['2027-06-11', '2027-06-12', 2, 3],
  );
  assert.deepEqual(
    june.favorites.map(({ wineryId, ratings }) => [wineryId, ratings.map(({ wineId }) => wineId)]),
    [
      ['B', ['b']],
      ['A', ['a1']],
    ],
  );
  assert.deepEqual(september.favorites, []);
});

test('every rating is listed once, under a key of its own, in every order', () => {
  const date = fc.integer({ min: 0, max: 90 }).map((days) => addDays('2027-01-01', days));
  const visit = fc.option(fc.tuple(fc.constantFrom('A', 'B'), date).map((place) => at(...place)));
  const listsAll = (given, order) => {
    const rows = rowsOf(
      given.map(([day, visit], index) => rated(`w${index}`, 4, day, { visit })),
      { order },
    );
    assert.equal(rows.filter(({ kind }) => kind === 'entry').length, given.length);
    assert.equal(new Set(rows.map(({ key }) => key)).size, rows.length);
  };
  fc.assert(
    fc.property(
      fc.array(fc.tuple(date, visit), { size: 'medium' }),
      fc.constantFrom(...JOURNAL_ORDERS),
      listsAll,
    ),
    { seed: 16 },
  );
});
