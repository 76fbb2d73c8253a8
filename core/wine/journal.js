// Searching and sorting one person's ratings. An entry is { rating, wine }, with no wine once it is delisted.
import { wineTitle } from '../catalog/catalog.js';
import { compareText, fold } from '../text.js';

const latest = (a, b) => compareText(b.rating.editedAt, a.rating.editedAt);

const ORDERS = {
  latest,
  highest: (a, b) => b.rating.stars - a.rating.stars || latest(a, b),
  lowest: (a, b) => a.rating.stars - b.rating.stars || latest(a, b),
  name: (a, b) => Number(!a.wine) - Number(!b.wine) || compareText(a.name, b.name),
};

export const JOURNAL_ORDERS = Object.keys(ORDERS);

export const journalOf = (catalog, ratings) =>
  ratings.map((rating) => {
    const wine = catalog.wineById.get(rating.wineId);
    const name = wine ? fold(`${wineTitle(wine)} ${wine.producer}`) : '';
    const words = ` ${name} ${fold([wine?.varietal, wine?.style, rating.note].join(' '))}`;
    return { rating, wine, name, words };
  });

/** The entries in which every typed word begins a word of the wine's name, producer, grape or style, or of the note. */
export function searchJournal(journal, { typed, order }) {
  const starts = fold(typed)
    .split(' ')
    .map((word) => ` ${word}`);
  return journal.filter(({ words }) => starts.every((start) => words.includes(start))).sort(ORDERS[order]);
}
