// One list of grapes and blends, with other names for each and how it typically tastes in Napa.
import { ATTRIBUTES } from '../catalog/vocabulary.js';
import { fold } from '../text.js';
import { WORLD_TABLE } from './worldVarietals.js';

// Name, usual style, then sweetness, body, acidity, tannin and oak, then other names.
const TABLE = [
  ['Cabernet Sauvignon', 'red', [1, 5, 3, 5, 4], 'Cabernet', 'Cab', 'Cab Sauv'],
  ['Cabernet Franc', 'red', [1, 4, 4, 4, 3], 'Cab Franc'],
  ['Merlot', 'red', [1, 4, 3, 3, 3]],
  ['Malbec', 'red', [1, 4, 3, 4, 3]],
  ['Petit Verdot', 'red', [1, 5, 3, 5, 4]],
  ['Red Blend', 'red', [1, 4, 3, 4, 4], 'Meritage', 'Bordeaux Blend', 'Proprietary Red'],
  ['Pinot Noir', 'red', [1, 2, 4, 2, 3], 'Pinot Nero', 'Spätburgunder', 'Blauburgunder'],
  ['Zinfandel', 'red', [2, 4, 3, 3, 3], 'Zin', 'Primitivo'],
  ['Syrah', 'red', [1, 5, 3, 4, 3], 'Shiraz', 'Syrah/Shiraz'],
  ['Petite Sirah', 'red', [1, 5, 3, 5, 3], 'Durif', 'Petite Syrah'],
  ['Grenache', 'red', [2, 3, 3, 2, 2], 'Garnacha', 'Garnatxa', 'Cannonau'],
  ['Mourvèdre', 'red', [1, 4, 3, 4, 2], 'Monastrell', 'Mataro'],
  ['Sangiovese', 'red', [1, 3, 5, 4, 2]],
  ['Barbera', 'red', [1, 3, 5, 2, 2]],
  ['Nebbiolo', 'red', [1, 4, 5, 5, 3]],
  ['Tempranillo', 'red', [1, 4, 3, 4, 4]],
  ['Charbono', 'red', [1, 3, 4, 3, 2], 'Bonarda'],
  ['Gamay', 'red', [1, 2, 4, 1, 1], 'Gamay Noir'],
  ['Chardonnay', 'white', [1, 4, 3, 1, 4], 'Chard'],
  ['Sauvignon Blanc', 'white', [1, 2, 5, 1, 1], 'Fumé Blanc', 'Sauv Blanc'],
  ['Pinot Gris', 'white', [1, 2, 4, 1, 1], 'Pinot Grigio', 'Grauburgunder'],
  ['Pinot Blanc', 'white', [1, 2, 4, 1, 2], 'Pinot Bianco', 'Weissburgunder', 'Weißburgunder'],
  ['Riesling', 'white', [3, 2, 5, 1, 1], 'White Riesling', 'Johannisberg Riesling'],
  ['Gewürztraminer', 'white', [3, 3, 2, 1, 1]],
  ['Chenin Blanc', 'white', [2, 2, 5, 1, 1]],
  ['Viognier', 'white', [2, 4, 2, 1, 2]],
  ['Sémillon', 'white', [2, 3, 3, 1, 2]],
  ['Roussanne', 'white', [1, 4, 3, 1, 3]],
  ['Albariño', 'white', [1, 2, 5, 1, 1], 'Alvarinho'],
  ['White Blend', 'white', [2, 3, 4, 1, 2], 'Proprietary White'],
  [
    'Muscat',
    'dessert',
    [4, 2, 3, 1, 1],
    'Moscato',
    'Muscat Canelli',
    'Muscat/Moscato',
    'Moscatel',
    'Muskateller',
  ],
  ['Sparkling Blend', 'sparkling', [2, 2, 5, 1, 1], 'Champagne Blend'],
];

// The style overrides the grape: a rosé of Cabernet has none of its tannin.
const SET_BY_STYLE = {
  white: { tannin: 1 },
  rosé: { body: 2, acidity: 4, tannin: 1, oak: 1 },
  sparkling: { body: 2, acidity: 5, tannin: 1, oak: 1 },
  dessert: { sweetness: 5 },
};

const fromRow = ([name, style, levels, ...aliases]) => ({
  name,
  style,
  aliases,
  typical: Object.fromEntries(ATTRIBUTES.map((attribute, index) => [attribute, levels[index]])),
});

/** Those that are common in Napa, which are few enough to offer as a list. */
export const VARIETALS = TABLE.map(fromRow);
export const ALL_VARIETALS = [...VARIETALS, ...WORLD_TABLE.map(fromRow)];

const BY_NAME = new Map(
  ALL_VARIETALS.flatMap((varietal) =>
    [varietal.name, ...varietal.aliases].map((name) => [fold(name), varietal]),
  ),
);

export const findVarietal = (name) => BY_NAME.get(fold(name));

/** Gives a wine its varietal's listed name, and fills each missing attribute, noting it in `estimated`. */
export function completeWine(wine) {
  const varietal = findVarietal(wine.varietal);
  const typical = varietal ? { ...varietal.typical, ...SET_BY_STYLE[wine.style] } : {};
  const estimated = ATTRIBUTES.filter((attribute) => wine[attribute] == null && attribute in typical);
  const levels = ATTRIBUTES.map((attribute) => [attribute, wine[attribute] ?? typical[attribute] ?? null]);
  return { ...wine, ...Object.fromEntries(levels), varietal: varietal?.name ?? wine.varietal, estimated };
}
