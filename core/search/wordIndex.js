// What typed search and label search share: the wines in one order, and where each word occurs among them.
import { oncePer } from '../collections.js';
import { compareText, fold } from '../text.js';

export const wordsOf = (text) => fold(text).split(' ').filter(Boolean);

export const joinSpacedLetters = (text) =>
  text.replace(/(?<!\S)\S( \S(?!\S)){2,}/g, (letters) => letters.replaceAll(' ', ''));

export const isYear = (word) => /^(18|19|20)\d\d$/.test(word);

/** A word that few of the wines carry says more than one that most do. */
export const rarity = (holders, wineCount) => Math.log((wineCount + 1) / Math.min(holders, wineCount));

/**
 * Each wine with the words of its producer, name and varietal. A wine's place in this list stands for it,
 * and breaks ties: by producer, then by name, then newest first.
 */
export const shelve = oncePer(({ wines }) => {
  const folded = new Map();
  const foldOnce = (text) => folded.get(text) ?? folded.set(text, wordsOf(text)).get(text);
  return wines
    .map((wine) => ({
      wine,
      words: [wine.producer, wine.name, wine.varietal].flatMap(foldOnce),
      family: `${wine.producer}\n${wine.name}`,
    }))
    .sort((a, b) => compareText(a.family, b.family) || b.wine.vintage - a.wine.vintage);
});

/** From the words of each place to the places of each word. */
export function invert(wordLists) {
  const placesOf = new Map();
  wordLists.forEach((words, place) => {
    for (const word of words) {
      const places = placesOf.get(word);
      if (!places) placesOf.set(word, [place]);
      else if (places.at(-1) !== place) places.push(place);
    }
  });
  return placesOf;
}

/** The best `limit` places, without sorting the rest: "cab" matches a third of the valley. */
export function bestPlaces(places, scoreOf, limit) {
  const best = [];
  const beats = (score, place, other) =>
    score > other.score || (score === other.score && place < other.place);
  for (const place of places) {
    const score = scoreOf(place);
    let at = best.length;
    while (at > 0 && beats(score, place, best[at - 1])) at -= 1;
    if (at === limit) continue;
    best.splice(at, 0, { place, score });
    if (best.length > limit) best.pop();
  }
  return best.map(({ place }) => place);
}
