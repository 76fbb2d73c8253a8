// Paints one square of the web map's base, from the facts in core/valley.
import { range } from 'd3-array';
import { memoize } from '#core/collections.js';
import { clamp, WORLD_SIZE } from '#core/explore/camera.js';
import { ROADS } from '#core/valley/roads.js';
import { RIVERS, TOWN_FOOTPRINTS, VALLEY_FLOORS, WATERS } from '#core/valley/terrain.js';
import { contourLines, noise, RELIEF_BOX, reliefPicture } from './relief';
import {
  inPieces,
  lineThrough,
  onSheet,
  pointsPerUnit,
  roundedShape,
  SHEET_HEIGHT,
  SHEET_WIDTH,
  toSheet,
} from './sheet';

const SHOWN_FROM = { localRoads: 11, contours: 12, plots: 13, vines: 15 };
const ROAD_BEND = 0.8;
const VALLEY_TILT = -0.63;
const [COS, SIN] = [Math.cos(VALLEY_TILT), Math.sin(VALLEY_TILT)];
const BLOCK = { pitch: 0.9, side: 0.76, greensAbove: 0.68 };
const PLOT = { width: 1.7, length: 2.1, headland: 0.07, vineGap: 0.11 };

const rowOf = (lat) => onSheet({ lat, lng: 0 })[1];
const MARSH_BEGINS = rowOf(38.215);
const BAY_FADES = [38.14, 38.04].map(rowOf);

function shapesOf(features) {
  const all = new Path2D();
  for (const { outline } of features) all.addPath(roundedShape(outline.map(onSheet)));
  return all;
}

const roadsOf = (kind) =>
  ROADS.filter((road) => road.class === kind).map(({ path }) => lineThrough(path.map(onSheet), ROAD_BEND));

const FLOORS = shapesOf(VALLEY_FLOORS);
const TOWNS = shapesOf(TOWN_FOOTPRINTS);
const LAKES = shapesOf(WATERS);
const [RIVER, ...CREEKS] = RIVERS.map(({ path }) => lineThrough(path.map(onSheet)));
const ROAD_KINDS = [
  { lines: roadsOf('local'), width: 0.7, from: SHOWN_FROM.localRoads, fill: 'road', edge: 'roadEdge' },
  { lines: roadsOf('main'), width: 1.3, from: 0, fill: 'road', edge: 'roadEdge' },
  { lines: roadsOf('highway'), width: 1.8, from: 0, fill: 'highway', edge: 'highwayEdge' },
];

const boundariesOf = memoize((outlines) =>
  outlines
    .flatMap(({ rings }) => rings)
    .flatMap((ring) =>
      inPieces(
        ring.map(([lng, lat]) => onSheet({ lat, lng })),
        ROAD_BEND,
      ),
    ),
);

function fill({ pen }, shape, color) {
  pen.fillStyle = color;
  pen.fill(shape);
}

// As one path, so that where translucent lines meet they do not darken.
function stroke({ pen, left, top, side, scale }, lines, color, width) {
  const reach = width / scale;
  const crossing = new Path2D();
  for (const line of lines) {
    const across = line.right > left - reach && line.left < left + side + reach;
    if (across && line.bottom > top - reach && line.top < top + side + reach) crossing.addPath(line.path);
  }
  Object.assign(pen, { strokeStyle: color, lineWidth: reach });
  pen.stroke(crossing);
}

function paintVines(pen, [x, y, width, length], lengthwise) {
  pen.beginPath();
  for (
    let index = PLOT.vineGap;
    index < (lengthwise ? width : length) - PLOT.headland;
    index += PLOT.vineGap
  ) {
    pen.moveTo(...(lengthwise ? [x + index, y + PLOT.headland] : [x + PLOT.headland, y + index]));
    pen.lineTo(
      ...(lengthwise ? [x + index, y + length - PLOT.headland] : [x + width - PLOT.headland, y + index]),
    );
  }
  pen.stroke();
}

/** Calls `paint` with the context rotated along the valley and clipped to `shape`, and with the tile's bounds. */
function alongTheValley(tile, shape, paint) {
  const { pen, left, top, side } = tile;
  const [x, y] = [left + side / 2, top + side / 2];
  pen.save();
  pen.clip(shape);
  pen.rotate(VALLEY_TILT);
  paint({ ...tile, across: x * COS + y * SIN, along: y * COS - x * SIN, reach: side * 0.75 });
  pen.restore();
}

// Plots and blocks are symbols for vineyard and town, and show no real parcel or street.
function paintBlocks({ pen, across, along, reach }, land) {
  const startsNear = (middle) =>
    range(Math.floor((middle - reach) / BLOCK.pitch), (middle + reach) / BLOCK.pitch).map(
      (at) => at * BLOCK.pitch,
    );
  pen.beginPath();
  for (const x of startsNear(across))
    for (const y of startsNear(along))
      if (noise(x * 1.7, y * 1.7) < BLOCK.greensAbove) pen.rect(x, y, BLOCK.side, BLOCK.side);
  pen.fillStyle = land.block;
  pen.fill();
}

function paintPlots({ pen, across, along, reach, scale, zoom }, land) {
  Object.assign(pen, { strokeStyle: land.vines, lineWidth: (zoom - 14) / 1.5 / scale });
  for (
    let strip = Math.floor((across - reach) / PLOT.width);
    strip * PLOT.width < across + reach;
    strip += 1
  ) {
    const endOf = (plot) => (plot + 0.4 * noise(strip * 7.3, plot * 5.1)) * PLOT.length;
    for (let plot = Math.floor((along - reach) / PLOT.length) - 1; endOf(plot) < along + reach; plot += 1) {
      const luck = Math.floor(Math.abs(noise(strip * 3.7 + 0.5, plot * 9.1)) * 1000);
      const box = [strip * PLOT.width, endOf(plot), PLOT.width, endOf(plot + 1) - endOf(plot)];
      if (luck % 7 === 0 || box[0] * SIN + box[1] * COS > MARSH_BEGINS) continue;
      pen.fillStyle = land.plots[luck % land.plots.length];
      pen.fillRect(box[0], box[1], box[2] - PLOT.headland, box[3] - PLOT.headland);
      if (zoom >= SHOWN_FROM.vines) paintVines(pen, box, luck % 3 === 0);
    }
  }
}

function paintLand(tile, land) {
  const { pen, zoom } = tile;
  // Close up the picture is only a blur, so it pales and the contours take over.
  pen.globalAlpha = clamp(1 - (zoom - 11) * 0.13, 0.6, 1);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(reliefPicture(land), ...RELIEF_BOX);
  pen.globalAlpha = 1;
  if (zoom >= SHOWN_FROM.contours)
    stroke(tile, contourLines(), land.contour, Math.min(1.4, 0.4 * tile.weight));
  fill(tile, FLOORS, land.floor);
  if (zoom >= SHOWN_FROM.plots) alongTheValley(tile, FLOORS, (turned) => paintPlots(turned, land));
  fill(tile, TOWNS, land.town);
  if (zoom >= SHOWN_FROM.plots) alongTheValley(tile, TOWNS, (turned) => paintBlocks(turned, land));
}

function paintWater(tile, land) {
  stroke(tile, CREEKS, land.water, 0.7 * tile.weight);
  stroke(tile, [RIVER], land.water, 1.5 * tile.weight);
  fill(tile, LAKES, land.water);
  Object.assign(tile.pen, { strokeStyle: land.shore, lineWidth: 0.75 / tile.scale });
  tile.pen.stroke(LAKES);

  // The bay continues past the mapped area, so it fades out as the hills do.
  const mist = tile.pen.createLinearGradient(0, BAY_FADES[0], 0, BAY_FADES[1]);
  mist.addColorStop(0, `${land.paper}00`);
  mist.addColorStop(1, land.paper);
  tile.pen.fillStyle = mist;
  tile.pen.fillRect(0, BAY_FADES[0], SHEET_WIDTH, SHEET_HEIGHT);
}

function paintBoundaries(tile, land, outlines) {
  const strength = clamp((tile.zoom - 9) / 3, 0.3, 1);
  tile.pen.globalAlpha = 0.07 * strength;
  stroke(tile, boundariesOf(outlines), land.boundary, 2.6 * tile.weight);
  tile.pen.globalAlpha = 0.55 * strength;
  stroke(tile, boundariesOf(outlines), land.boundary, 0.9);
  tile.pen.globalAlpha = 1;
}

function paintRoads(tile, land) {
  const kinds = ROAD_KINDS.filter(({ from }) => tile.zoom >= from);
  for (const { lines, width, edge } of kinds) stroke(tile, lines, land[edge], width * tile.weight + 1.3);
  for (const kind of kinds) stroke(tile, kind.lines, land[kind.fill], kind.width * tile.weight);
}

/** A picture of tile { x, y, z }, `side` points wide with `density` pixels to the point. */
export function paintTile({ x, y, z: zoom }, { land, outlines, side, density }) {
  const canvas = new OffscreenCanvas(side * density, side * density);
  const pen = canvas.getContext('2d', { alpha: false });
  pen.fillStyle = land.paper;
  pen.fillRect(0, 0, canvas.width, canvas.height);

  const scale = pointsPerUnit(zoom);
  const [left, top] = toSheet({ x: x / 2 ** zoom, y: y / 2 ** zoom });
  pen.scale(scale * density, scale * density);
  pen.translate(-left, -top);
  Object.assign(pen, { lineCap: 'round', lineJoin: 'round' });

  // Lines thicken as the map comes closer, but more slowly than the land grows.
  const tile = { pen, zoom, scale, left, top, side: WORLD_SIZE / scale, weight: 1.4 ** (zoom - 10) };
  paintLand(tile, land);
  paintWater(tile, land);
  paintBoundaries(tile, land, outlines);
  paintRoads(tile, land);
  return canvas.transferToImageBitmap();
}
