// A first draft of a wine that we do not list, from its label or from what was typed. The person corrects it.
import { grapeOf } from '../taste/grapeOf.js';
import { findVarietal } from '../taste/varietals.js';
import { fold } from '../text.js';
import { producerOn } from './label.js';
import { COMPANY_WORDS, DESIGNATIONS, PLACES, SMALL_PRINT } from './labelPhrases.js';
import { legibleLines } from './labelWords.js';
import { wordsOf } from './words.js';

const MAX_PHRASE_WORDS = 3;
const MAX_NAME_WORDS = 8;
const JOINING_WORDS = new Set(['of', 'and', 'de', 'du', 'di', 'del', 'des']);
const phraseSet = (phrases) => new Set(phrases.map((words) => words.join(' ')));
const [PLACE_PHRASES, SMALL_PRINT_PHRASES] = [PLACES, SMALL_PRINT].map(phraseSet);

const phrasesAt = (words, at) =>
  Array.from({ length: MAX_PHRASE_WORDS }, (_, more) => fold(words.slice(at, at + more + 1).join(' ')));

/** The words before the first phrase that passes the test. */
function before(words, test) {
  const end = words.findIndex((_, at) => phrasesAt(words, at).some(test));
  return end < 0 ? words : words.slice(0, end);
}

const isKindOfWine = (phrase) => DESIGNATIONS.has(phrase) || Boolean(findVarietal(phrase));
const joined = (text) => wordsOf(text).join('');
const isCompanyWord = (word) => COMPANY_WORDS.has(fold(word));

/** The lines that may name the producer or the wine, each as its words. */
const namingLinesOf = (text) =>
  legibleLines(text.replace(/\b(napa valley|california)\b|\b(18|19|20)\d\d\b|[\d.]+ ?(%|ml\b)/gi, ' '))
    .map((line) => before(line.split(' '), (phrase) => SMALL_PRINT_PHRASES.has(phrase)))
    .filter((words) => words.length > 0 && !PLACE_PHRASES.has(fold(words.join(' '))));

/** The first words that are not a kind of wine, down to "Cellars" or the like if that follows. */
function leadingWordsOf(lines) {
  const at = lines.findIndex((words) => before(words, isKindOfWine).length > 0);
  if (at < 0) return [];
  const words = before(lines[at], isKindOfWine).concat(
    lines[at + 1]?.every(isCompanyWord) ? lines[at + 1] : [],
  );
  const last = words.map((word) => isCompanyWord(word) && fold(word) !== 'and').lastIndexOf(true);
  return last > 0 ? words.slice(0, last + 1) : words;
}

function titleCase(words) {
  const cased = words.map((word, at) => {
    const lower = word.toLowerCase();
    if (at > 0 && JOINING_WORDS.has(lower)) return lower;
    return word === lower || word === word.toUpperCase() ? word[0].toUpperCase() + lower.slice(1) : word;
  });
  return cased.join(' ') || undefined;
}

/** The lines down to the last that names a kind of wine, or else the first, without the producer's words. */
function nameWordsOf(lines, producer) {
  const unspent = wordsOf(producer ?? '');
  const spend = (word) => unspent.includes(fold(word)) && unspent.splice(unspent.indexOf(fold(word)), 1);
  const rest = lines
    .map((words) => words.filter((word) => word !== '&' && !spend(word)))
    .filter(
      (words) => !words.every(isCompanyWord) && !joined(producer ?? '').startsWith(joined(words.join(' '))),
    );
  const last = rest.map((words) => before(words, isKindOfWine).length < words.length).lastIndexOf(true);
  return rest
    .slice(0, Math.max(last, 0) + 1)
    .flat()
    .slice(-MAX_NAME_WORDS);
}

function vintageOf(text, thisYear) {
  const years =
    text.replace(/\b(est|established|since|founded)\W*\d{4}/gi, '').match(/\b(19|20)\d\d\b/g) ?? [];
  return Math.max(0, ...years.map(Number).filter((year) => year <= thisYear)) || undefined;
}

function printedStyleOf(name, text) {
  const words = wordsOf(name ?? '');
  const phrases = words.flatMap((_, at) => phrasesAt(words, at));
  // A Brut Rosé is a sparkling wine.
  const implied = ['sparkling', 'dessert', 'rosé'].find((style) =>
    phrases.some((phrase) => DESIGNATIONS.get(phrase) === style),
  );
  return implied ?? fold(text).match(/\b(red|white) (table )?(wine|blend)\b/)?.[1];
}

/** Gives { producer, name, vintage, varietal, style }, each undefined where the text does not say. */
export function guessWine(catalog, text, thisYear) {
  const lines = namingLinesOf(text);
  const producer = producerOn(catalog, text) ?? titleCase(leadingWordsOf(lines));
  const name = titleCase(nameWordsOf(lines, producer));
  const style = printedStyleOf(name, text);
  const varietal = findVarietal(name ?? '')?.name ?? grapeOf({ name: name ?? '', style }) ?? undefined;
  return {
    producer,
    name: name ?? varietal,
    vintage: vintageOf(text, thisYear),
    varietal,
    style: style ?? findVarietal(varietal ?? '')?.style,
  };
}
