// What labels print besides a wine's own name.
import { APPELLATIONS } from '../valley/appellations.js';
import { TOWNS } from '../valley/towns.js';
import { spellingsOf } from './words.js';

const listOf = (text) => text.split(/,\s+/);

const NAPA_PLACES = [...APPELLATIONS, ...TOWNS].map(({ name }) => name);

/** Each place and each piece of small print, as the lists of words that spell it. */
export const PLACES = [
  ...NAPA_PLACES.flatMap((name) => [name, name.replace(/^Los | District$/, '')]),
  ...listOf('Napa County, Sonoma, Sonoma County, North Coast, California, USA'),
].flatMap(spellingsOf);

export const SMALL_PRINT = listOf(`estate bottled, estate grown, grown, produced, bottled, cellared, vinted,
  family owned, red wine, white wine, table wine, red table wine, white table wine, established, est, since,
  alcohol, alc, volume, vol, contains, sulfites, net contents, product of, government warning`).flatMap(
  spellingsOf,
);

/** Words that many producers' names end or begin with, and that people leave out. */
export const COMPANY_WORDS = new Set(
  listOf(`winery, wine, wines, vineyard, vineyards, estate, estates, cellar, cellars, family, company, co,
    chateau, domaine, the, and`),
);

/** Words that set a wine apart from its producer's other wines, with the style that they imply. */
export const DESIGNATIONS = new Map(
  [
    [
      undefined,
      'reserve, reserva, riserva, old vine, old vines, unoaked, kabinett, spatlese, auslese, cuvee',
    ],
    ['rosé', 'rose, rosato, rosado, vin gris'],
    [
      'sparkling',
      'sparkling, brut, extra dry, demi sec, blanc de blancs, blanc de noirs, champagne, prosecco, cava',
    ],
    ['dessert', 'dessert, late harvest, fortified, port, ice wine, eiswein'],
  ].flatMap(([style, phrases]) => listOf(phrases).map((phrase) => [phrase, style])),
);
