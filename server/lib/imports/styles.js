// Reads a wine's style as shops and cellar apps write it: "White - Sparkling", "Dessert/Port", "Rosé Wine".
import { WINE_STYLES } from '#core/catalog/vocabulary.js';
import { fold } from '#core/text.js';
import { refuse } from './refusal.js';

const WORDS = {
  red: 'red rouge rosso tinto',
  white: 'white blanc bianco blanco',
  rosé: 'rose rosado rosato blush pink',
  sparkling: 'sparkling bubbles bubbly champagne cava prosecco cremant spumante sekt petnat',
  dessert: 'dessert fortified port porto tawny sherry madeira marsala sauternes icewine lateharvest',
  sweet: 'sweet',
};
const MEANINGS = new Map(
  Object.entries(WORDS).flatMap(([meaning, words]) => words.split(' ').map((word) => [word, meaning])),
);
const TWO_WORD_NAME = /\b(pet|ice|late) (nat|wine|harvest)\b/g;
const QUALIFIER =
  /\b(wines?|still|table|blend|style|brut|ruby|and|(off|semi|medium) ?dry|dry|(semi|medium) ?sweet|(light|medium|full) bodied)\b/g;

const CHOICES = `one of: ${WINE_STYLES.join(', ')}`;

export function wineStyle(cell) {
  const words = fold(cell).replace(TWO_WORD_NAME, '$1$2').replace(QUALIFIER, '').match(/\S+/g) ?? [];
  const meanings = new Set(words.map((word) => MEANINGS.get(word)));
  if (!meanings.size || meanings.has(undefined)) refuse(`must be ${CHOICES}`);

  // Bubbles or fortification decide the style whatever the color. "Sweet red" may be a table wine, so it does not.
  const deciding = ['sparkling', 'dessert'].filter((style) => meanings.has(style));
  const styles = deciding.length
    ? deciding
    : [...meanings].map((meaning) => (meaning === 'sweet' ? 'dessert' : meaning));
  return styles.length === 1 ? styles[0] : refuse(`could be ${styles.join(' or ')}; write ${CHOICES}`);
}
