// Works out a wine's grape from its name and where it is from, and gives null rather than guess.
import { fold } from '../text.js';
import { MORE_EXACT, REGIONS } from './regions.js';
import { ALL_VARIETALS, findVarietal } from './varietals.js';
import { OTHER_GRAPES } from './worldVarietals.js';

const MAX_PHRASE_WORDS = 4;
const BLEND_OF = { red: 'Red Blend', white: 'White Blend', rosé: 'Rosé Blend', sparkling: 'Sparkling Blend' };
// Good as the answer to "which grape?", but in a wine's name these are as often a word, a place or a person.
const NOT_IN_NAMES = ['Cab', 'Chard', 'País', 'St. Laurent', 'Vidal', 'Bacchus'];

const wordsOf = (text) =>
  fold(text ?? '')
    .replace(/\bst\b/g, 'saint')
    .split(' ');
const keyOf = (phrase) => wordsOf(phrase).join(' ');

// Grapes and regions share one dictionary, so that "Nobile di Montepulciano" is never read as the grape.
const PHRASES = new Map([
  ...[...ALL_VARIETALS, ...OTHER_GRAPES.map((name) => ({ name, aliases: [] }))].flatMap(({ name, aliases }) =>
    [name, ...aliases]
      .filter((spelling) => !NOT_IN_NAMES.includes(spelling))
      .map((spelling) => [keyOf(spelling), { grape: name }]),
  ),
  ['sauvignon', { grape: 'Sauvignon Blanc' }],
  ...['tinta roriz', 'aragonez', 'tinto fino'].map((name) => [name, { grape: 'Tempranillo' }]),
  ['chenin', { grape: 'Chenin Blanc' }],
  // Three grapes go by this name, and only Argentina's is Charbono.
  ['bonarda', { grape: 'Bonarda', onlyIn: 'argentina' }],
  ...Object.entries(REGIONS).flatMap(([country, regions]) =>
    regions.flatMap(([byStyle, names]) =>
      names.split(/,\s+/).map((name) => [keyOf(name), { byStyle, onlyIn: fold(country) }]),
    ),
  ),
]);

/** The known phrases in a text, the longest at each word. A grape has `isBlend` when the word "blend" follows it. */
function phrasesIn(text) {
  const words = wordsOf(text);
  const found = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = Math.min(words.length, start + MAX_PHRASE_WORDS); end > start; end -= 1) {
      const phrase = PHRASES.get(words.slice(start, end).join(' '));
      if (!phrase) continue;
      found.push({ ...phrase, isBlend: words[end] === 'blend' });
      start = end - 1;
      break;
    }
  }
  return found;
}

const listedName = (grape) => findVarietal(grape)?.name ?? grape;

/** What the grapes that are named make: undefined if there are none, and null if they do not fit the wine. */
function fromGrapes(phrases, { style, country }) {
  const named = phrases.filter(({ grape }) => grape);
  if (!named.length) return undefined;
  const grapes = new Set(named.map(({ grape }) => listedName(grape)));
  if (grapes.size > 1 || named.some(({ isBlend }) => isBlend)) return BLEND_OF[style] ?? null;
  if (named[0].onlyIn && named[0].onlyIn !== country) return null;
  const [grape] = grapes;
  // A red Riesling is a mistake in the file, and a white Garnacha is another grape.
  const colors = [style, findVarietal(grape)?.style];
  return colors.includes('red') && colors.includes('white') ? null : grape;
}

/** What the regions that are named make: undefined if none of them says, and null if they disagree. */
function fromRegions(phrases, { style, country }) {
  const answers = phrases
    .filter(({ byStyle, onlyIn }) => byStyle && (!country || onlyIn === country))
    .map(({ byStyle }) => byStyle[style]);
  const grapes = new Set(answers.filter((answer) => answer !== undefined));
  for (const [exact, loose] of MORE_EXACT) if (grapes.has(exact)) grapes.delete(loose);
  return grapes.size > 1 ? null : [...grapes][0];
}

/**
 * A varietal's name, or null. The wine's own `name` is believed first, then its `region`, then a `regionalStyle`
 * such as "Burgundy Red". A region counts only in its own `country`, where that is known: California has made Chablis.
 */
export function grapeOf({ name, region, regionalStyle, country, style }) {
  const wine = { style, country: fold(country ?? '') };
  const [inName, inRegion, inStyle] = [name, region, regionalStyle].map(phrasesIn);
  const answers = [
    fromGrapes(inName, wine),
    fromRegions([...inName, ...inRegion], wine),
    fromGrapes([...inRegion, ...inStyle], wine),
    fromRegions(inStyle, wine),
  ];
  const grape = answers.find((answer) => answer !== undefined) ?? null;
  if (grape !== 'Sparkling Blend' || !fold(name).includes('blanc de blanc')) return grape;
  // Only in Champagne does "Blanc de Blancs" settle the grape.
  return wordsOf(`${name} ${region}`).includes('champagne') ? 'Chardonnay' : null;
}
