// The hills. Their positions are real; their ridges are generated noise.
import { blur2, range } from 'd3-array';
import { contours } from 'd3-contour';
import { createNoise2D } from 'simplex-noise';
import { memoize } from '#core/collections.js';
import { clamp } from '#core/explore/camera.js';
import { seededRandom } from '#core/random.js';
import { APPELLATIONS } from '#core/valley/appellations.js';
import { HILLS, PEAKS, RIVERS, VALLEY_FLOORS, WATERS } from '#core/valley/terrain.js';
import { inPieces, lineThrough, onSheet, roundedShape, SHEET_HEIGHT, SHEET_WIDTH } from './sheet';

const CELL = 1.6;
const COLUMNS = Math.ceil(SHEET_WIDTH / CELL);
const ROWS = Math.ceil(SHEET_HEIGHT / CELL);
const CONTOUR_STEP = 0.06;
const FEET_PER_UNIT_OF_GIRTH = 130;
const STEEPNESS = 9;

export const RELIEF_BOX = [0, 0, COLUMNS * CELL, ROWS * CELL];
export const noise = createNoise2D(seededRandom('relief').next);

const newCanvas = () => new OffscreenCanvas(COLUMNS, ROWS);
const fillAll = (pen, shapes) =>
  shapes.forEach(({ outline }) => pen.fill(roundedShape(outline.map(onSheet))));

/** How much of each cell, from 0 to 1, is covered by what `draw` paints, blurred by each radius in turn. */
function coverage(draw, ...radii) {
  const pen = newCanvas().getContext('2d', { willReadFrequently: true });
  pen.scale(1 / CELL, 1 / CELL);
  draw(pen);
  const { data } = pen.getImageData(0, 0, COLUMNS, ROWS);
  const sharp = new Float32Array(COLUMNS * ROWS).map((_, cell) => data[cell * 4 + 3] / 255);
  return radii.map((radius) => blur2({ data: sharp.slice(), width: COLUMNS }, radius).data);
}

function drawLowland(pen) {
  fillAll(pen, [...VALLEY_FLOORS, ...WATERS]);
  pen.lineWidth = 1.5;
  for (const { path } of RIVERS) pen.stroke(lineThrough(path.map(onSheet)).path);
}

function drawHighland(pen) {
  pen.globalAlpha = 0.55;
  fillAll(pen, HILLS);
  pen.globalAlpha = 1;
  for (const peak of PEAKS) {
    pen.beginPath();
    pen.arc(...onSheet(peak), peak.feet / FEET_PER_UNIT_OF_GIRTH, 0, 2 * Math.PI);
    pen.fill();
  }
}

// Ridges run north-west to south-east, as the ranges do.
function folds(column, row) {
  const along = (column * 0.57 + row * 0.82) / 62;
  const across = (column * 0.82 - row * 0.57) / 40;
  const ridge = (times) => 1 - Math.abs(noise(along * times + times, across * times));
  return 0.5 * ridge(1) + 0.28 * ridge(2.1) + 0.15 * ridge(4.3) + 0.07 * ridge(8.5);
}

const ease = (share) => clamp(share, 0, 1) ** 2 * (3 - 2 * clamp(share, 0, 1));

function survey() {
  const [shore, plain] = coverage(drawLowland, 2, 9);
  const [highland] = coverage(drawHighland, 11);
  const [county] = coverage((pen) => fillAll(pen, [APPELLATIONS[0], ...HILLS]), 20);
  const presence = county.map((share) => ease(share * 1.9));
  const heights = presence.map((present, cell) => {
    if (!present) return 0;
    const rise = ease(1 - 1.7 * shore[cell]) * (1 - plain[cell]) ** 2;
    const fold = folds(cell % COLUMNS, Math.floor(cell / COLUMNS));
    return present * rise * (0.36 + 0.64 * highland[cell]) * (0.3 + 0.85 * fold);
  });
  blur2({ data: heights, width: COLUMNS }, 0.5);
  return { heights, presence };
}

// As soon as the worker starts, which is well before the map is opened.
const { heights, presence } = survey();
let traced;

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
const mix = (from, to, share) => from + (to - from) * share;

/** The hills as one picture for RELIEF_BOX, lit from the north-west and fading out beyond the county. */
export const reliefPicture = memoize((land) => {
  const [low, high, shade, sunlit] = [land.foothill, land.summit, land.shade, land.sunlit].map(channelsOf);
  const picture = new ImageData(COLUMNS, ROWS);
  heights.forEach((height, cell) => {
    const slope = ((heights[cell + COLUMNS + 1] ?? 0) - (heights[cell - COLUMNS - 1] ?? 0)) * STEEPNESS;
    const light = slope > 0 ? sunlit : shade;
    const strength = 0.42 * Math.tanh(Math.abs(slope));
    for (let channel = 0; channel < 3; channel += 1) {
      const tint = mix(low[channel], high[channel], Math.min(1, height * 1.35));
      picture.data[cell * 4 + channel] = mix(tint, light[channel], strength);
    }
    picture.data[cell * 4 + 3] = 255 * presence[cell];
  });
  const canvas = newCanvas();
  canvas.getContext('2d').putImageData(picture, 0, 0);
  return canvas;
});

function trace() {
  return contours()
    .size([COLUMNS, ROWS])
    .thresholds(range(CONTOUR_STEP, 1, CONTOUR_STEP))(heights)
    .flatMap(({ coordinates }) => coordinates.flat())
    .flatMap((ring) => inPieces(ring.map(([column, row]) => [column * CELL, row * CELL])));
}

export const contourLines = () => (traced ??= trace());
