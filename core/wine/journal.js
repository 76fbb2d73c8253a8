// One person's ratings as a list to read. An entry is { wine, rating, visit, date }; a private wine that has no
// stars yet has only its `wine`.
import { wineTitle } from '../catalog/catalog.js';
import { memoize } from '../collections.js';
import { createFinder } from '../search/finder.js';
import { compareText, fold } from '../text.js';
import { valleyDate } from '../valley/time.js';
import { recapOf, tripsOf, visitFinder, visitKey } from './visits.js';

const nameOf = memoize((wine) => fold(`${wineTitle(wine)} ${wine.producer}`));

const latest = (a, b) =>
  compareText(b.date, a.date) ||
  compareText(b.rating.createdAt, a.rating.createdAt) ||
  compareText(a.wine.id, b.wine.id);

const ORDERS = {
  latest,
  highest: (a, b) => b.rating.stars - a.rating.stars || latest(a, b),
  lowest: (a, b) => a.rating.stars - b.rating.stars || latest(a, b),
  name: (a, b) => compareText(nameOf(a.wine), nameOf(b.wine)),
};

export const JOURNAL_ORDERS = Object.keys(ORDERS);

const textsOf = ({ wine, rating, visit }) => [
  ...[wine.producer, wine.name, String(wine.vintage ?? ''), wine.varietal, wine.style],
  ...[rating?.note, visit?.wineryName],
];

/** Gives a function from typed text to the entries that have every word of it. */
export function journalOf({ ratings, unrated, bookings }) {
  const visitOf = visitFinder(bookings);
  const entries = ratings.map((rating) => {
    const visit = visitOf(rating);
    return {
      wine: rating.wine,
      rating,
      visit,
      date: visit?.date ?? valleyDate(Date.parse(rating.createdAt)),
    };
  });
  return createFinder([...unrated.map((wine) => ({ wine })), ...entries], textsOf);
}

const entryRow = (entry) => ({ kind: 'entry', key: `wine ${entry.wine.id}`, ...entry });

const tripRows = (trip, withRecap) => [
  ...(withRecap
    ? [{ kind: 'recap', key: `trip ${trip.from}`, from: trip.from, until: trip.until, ...recapOf(trip) }]
    : []),
  ...trip.visits.flatMap(({ visit, entries }) => [
    { kind: 'visit', key: `visit ${visitKey(visit)}`, visit },
    ...entries.map(entryRow),
  ]),
];

/** Trips, and between them whatever was rated elsewhere, month by month. */
function byVisit(entries, withRecaps) {
  const trips = tripsOf(entries.filter(({ visit }) => visit));
  const rows = [];
  let month = null;
  for (const entry of entries) {
    if (entry.visit) {
      if (entry !== trips[0]?.visits[0].entries[0]) continue;
      rows.push(...tripRows(trips.shift(), withRecaps));
      month = null;
    } else {
      if (month !== entry.date.slice(0, 7))
        rows.push({ kind: 'month', key: `month ${entry.wine.id}`, date: entry.date });
      month = entry.date.slice(0, 7);
      rows.push(entryRow(entry));
    }
  }
  return rows;
}

/**
 * The list's rows, each with a `key` and a `kind`: 'entry', 'recap', or the headings 'visit', 'month' and 'unrated'.
 * A search leaves out the recaps, which would count only what it found.
 */
export function journalRows(find, { typed, order }) {
  const found = find(typed);
  const rated = found.filter(({ rating }) => rating).sort(ORDERS[order]);
  const kept = found.filter(({ rating }) => !rating).map(entryRow);
  const unrated = kept.length ? [{ kind: 'unrated', key: 'unrated' }, ...kept] : [];
  return order === 'latest'
    ? [...unrated, ...byVisit(rated, !typed.trim())]
    : [...rated.map(entryRow), ...unrated];
}
