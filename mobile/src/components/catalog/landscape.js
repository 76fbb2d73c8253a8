// The shapes of a place's drawn cover, on a 400 by 240 canvas. The same id always gives the same view.
import { seededRandom } from '#core/random.js';

export const CANVAS = { width: 400, height: 240 };

// Sky top and bottom, sun, far and near ridge, field, vines: dawn, noon, harvest, dusk, mustard season, fog.
const MOODS = [
  ['#F3C9A8', '#FBEBD0', '#FFF6DF', '#C9A3A0', '#8E8A78', '#C9B06B', '#5F7340'],
  ['#A9CBDD', '#EEF1DC', '#FFFBE8', '#93AFAE', '#628A6B', '#D3C27E', '#4C7040'],
  ['#EDB877', '#FAE6B8', '#FFF3CF', '#C2906A', '#8F6B48', '#D9A856', '#8C3F2B'],
  ['#7C6396', '#F2B48C', '#FFE2B0', '#8A6585', '#574663', '#9A7658', '#3F4136'],
  ['#B7D3DC', '#F7F0D5', '#FFFDF0', '#9BB3A2', '#6A9160', '#E6C94F', '#5A6234'],
  ['#CBD2D3', '#F4EEE2', '#FFFFFF', '#AEB8B5', '#7F958A', '#B9B583', '#55704F'],
];
const FIELD_TOP = 162;

function ridge(random, level, swing) {
  const heights = Array.from({ length: 5 }, () => Math.round(level + random.between(-swing, swing)));
  const curves = heights
    .slice(1)
    .map(
      (y, index) =>
        `C${index * 100 + 45} ${heights[index]} ${index * 100 + 55} ${y} ${index * 100 + 100} ${y}`,
    );
  return `M0 ${heights[0]}${curves.join('')}V240H0Z`;
}

function vineRows(random) {
  const vanishing = random.integer(110, 290);
  return Array.from({ length: 41 }, (_, index) => {
    const far = vanishing + (index - 20) * 15;
    const near = vanishing + (index - 20) * 52;
    return `M${far - 2.5} ${FIELD_TOP}h5L${near + 12} 240h-24Z`;
  }).join('');
}

const cypress = (x, height) =>
  `M${x - 3} ${FIELD_TOP}q-4 ${-height / 2} 3 ${-height}q7 ${height / 2} 3 ${height}Z`;

export function landscapeOf(id) {
  const random = seededRandom(id);
  const [skyTop, skyBottom, sun, far, near, field, vines] = random.pick(MOODS);
  const house = random.integer(130, 230);
  const width = random.integer(30, 48);
  const side = random.chance(0.5) ? -14 : width + 14;
  const trees = Array.from({ length: random.integer(1, 4) }, (_, index) =>
    cypress(house + side + Math.sign(side) * index * 11, random.integer(24, 40)),
  );
  return {
    sky: [skyTop, skyBottom],
    sun: { cx: random.integer(90, 310), cy: random.integer(58, 86), r: random.integer(15, 25), fill: sun },
    layers: [
      { d: ridge(random, 104, 22), fill: far },
      { d: ridge(random, 136, 13), fill: near },
      { d: `M0 ${FIELD_TOP}H400V240H0Z`, fill: field },
      { d: vineRows(random), fill: vines },
      { d: `M${house} ${FIELD_TOP}v-16h${width}v16Z`, fill: '#FAF1DF' },
      {
        d: `M${house - 4} ${FIELD_TOP - 16}l10-11h${width - 12}l10 11ZM${house + width / 2 - 4} ${FIELD_TOP}v-7a4 4 0 0 1 8 0v7Z`,
        fill: '#8A4630',
      },
      { d: trees.join(''), fill: '#33472F' },
    ],
  };
}

/** Two balloons for the sky of a flight's cover. */
export const BALLOONS = [
  { x: 205, y: 74, scale: 1.25, fill: '#8C1D40' },
  { x: 285, y: 92, scale: 0.6, fill: '#C8831F' },
].flatMap(({ x, y, scale, fill }) => {
  const transform = `translate(${x} ${y}) scale(${scale})`;
  return [
    { transform, fill, d: 'M-5 26C-10 16-22 10-22-4a22 22 0 0 1 44 0C22 10 10 16 5 26Z' },
    { transform, fill: '#FAF1DF', d: 'M-2 26C-12 0-10-26 0-26S12 0 2 26Z' },
    { transform, fill: '#5A3A22', d: 'M-4 30h8l-1 6h-6Z' },
  ];
});
