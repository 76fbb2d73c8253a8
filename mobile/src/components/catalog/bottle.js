// The shapes and colors of a drawn bottle, on a 100-point square. It stands at x = 50, from y = 7 to y = 92.
import { seededRandom } from '#core/random.js';

const BORDEAUX = 'M46.4 8h7.2v20c0 5 7.4 5.5 7.4 14v47q0 3-3 3H42q-3 0-3-3V42c0-8.5 7.4-9 7.4-14Z';
const BURGUNDY = 'M46.4 8h7.2v15c0 13 8.4 17 8.4 31v35q0 3-3 3H41q-3 0-3-3V54c0-14 8.4-18 8.4-31Z';
const FLUTE = 'M46.8 8h6.4v12c0 16 7.3 22 7.3 37v32q0 3-3 3h-15q-3 0-3-3V57c0-15 7.3-21 7.3-37Z';
const CAPSULE = 'M46.8 7h6.4q.9 0 .9 1v13h-8.2V8q0-1 .9-1Z';
const CAGED_CORK = 'M47 6h6q2 0 2 2.5T54 12v11q0 5 1.8 10L50 37l-5.8-4Q46 28 46 23V12q-1-1-1-3.5T47 6Z';

const BURGUNDIANS = ['Pinot Noir', 'Chardonnay', 'Syrah', 'Grenache', 'Viognier', 'Roussanne', 'Gamay'];
const GERMANS = ['Riesling', 'Gewürztraminer', 'Pinot Gris', 'Muscat'];

const GLASS = { red: '#3D1220', white: '#B9B257', rosé: '#EE9F96', sparkling: '#2F452E', dessert: '#C07A22' };
// A producer's foil, label paper and label ink.
const LIVERIES = [
  ['#8C1D40', '#FBF4E4', '#8C1D40'],
  ['#C8A04A', '#FFFDF8', '#2A2118'],
  ['#C8A04A', '#22201F', '#E3C57C'],
  ['#33553A', '#F0E6CC', '#33553A'],
  ['#2B4C73', '#FFFDF8', '#2B4C73'],
  ['#B5562F', '#F6E7CF', '#8E3D1E'],
  ['#D8D2C4', '#24405F', '#F3EBD6'],
];
// A ridge, a sun, a diamond, an arch and a leaf.
const EMBLEMS = [
  'M44 68l4-6 2.5 3.4 2-2.4 3.5 5Z',
  'M45.5 67.5a4.5 4.5 0 0 1 9 0Z',
  'M50 60.5l4 4-4 4-4-4Z',
  'M46.5 68.5V64a3.5 3.5 0 0 1 7 0v4.5h-2V64a1.5 1.5 0 0 0-3 0v4.5Z',
  'M46.5 68.5q-1-8 7.5-8 .5 8-7.5 8Z',
];

const STEMWARE = {
  bowl: {
    outline: 'M-6.5 54h13q3 7 2.5 12Q8 75 0 76v14.5l6.5 1.5h-13L0 90.5V76q-8-1-9-10-.5-5 2.5-12Z',
    wine: 'M-8.3 65H8.3Q7.8 74.4 0 75.2-7.8 74.4-8.3 65Z',
  },
  flute: {
    outline: 'M-4 48h8q2 24-4 29v13.5l5.5 1.5h-11L0 90.5V77q-6-5-4-29Z',
    wine: 'M-3.7 55h7.4Q4 72 0 76q-4-4-3.7-21Z',
  },
};

function outlineOf({ style, varietal }) {
  if (style === 'sparkling' || BURGUNDIANS.includes(varietal)) return BURGUNDY;
  return GERMANS.includes(varietal) ? FLUTE : BORDEAUX;
}

/** The shape follows the grape and the glass follows the style. A producer's bottles share their colors. */
export function bottleOf(wine) {
  const random = seededRandom(wine.producer);
  const [foil, paper, ink] = random.pick(LIVERIES);
  const sparkling = wine.style === 'sparkling';
  return {
    outline: outlineOf(wine),
    glass: GLASS[wine.style ?? 'red'],
    capsule: { d: sparkling ? CAGED_CORK : CAPSULE, fill: sparkling ? '#D2AE58' : foil },
    emblem: random.pick(EMBLEMS),
    paper,
    ink,
    stemware: sparkling ? STEMWARE.flute : STEMWARE.bowl,
  };
}
