// Clustering. Supercluster divides the whole catalog into cells once for each zoom, and a filter only decides
// which wineries of each cell are shown. So no index is rebuilt, and a cluster keeps its key as its members come and go.
import Supercluster from 'supercluster';
import { memoize } from '../collections.js';
import { clamp, LEVEL_STEP, MAX_ZOOM, project, scaleAt, WORLD_SIZE } from './camera.js';

// From afar, fewer clusters leave room for the callouts between them.
const cellRadiusAt = (level) => clamp(46 + (13 - level) * 8, 46, 66);
/** No two groups are nearer than this many points, so every marker can be tapped. */
export const MIN_GAP = 46;

const WHOLE_WORLD = [-180, -90, 180, 90];
const ROWS = 2 ** 20;

const pointsOf = memoize((wineries) =>
  wineries.map(({ lat, lng }, at) => ({
    type: 'Feature',
    properties: { at },
    geometry: { type: 'Point', coordinates: [lng, lat] },
  })),
);

// An index of one zoom, with the radius scaled to the level: the map then opens without waiting for the others.
function cellsAt(wineries, level) {
  const index = new Supercluster({
    radius: cellRadiusAt(level) / 2 ** level,
    extent: WORLD_SIZE,
    maxZoom: 0,
  });
  const cellByWinery = new Map();
  index.load(pointsOf(wineries));
  index.getClusters(WHOLE_WORLD, 0).forEach((feature, cell) => {
    const leaves = feature.properties.cluster ? index.getLeaves(feature.id, Infinity) : [feature];
    const members = leaves.map((leaf) => wineries[leaf.properties.at]);
    for (const winery of members) cellByWinery.set(winery, { cell, key: members[0].id, ...project(winery) });
  });
  return cellByWinery;
}

/** For a catalog's wineries, a function from a zoom level to each winery's cell and projected position. */
const cellsOf = memoize((wineries) => {
  const levels = {};
  return (level) => (levels[level] ??= cellsAt(wineries, level));
});

function occupiedCells(cellByWinery, results) {
  const cells = [];
  // Indexed, because without a JIT an iterator costs more than the rest of the loop.
  for (let at = 0; at < results.length; at += 1) {
    const winery = results[at];
    const home = cellByWinery.get(winery);
    const group = (cells[home.cell] ??= { key: home.key, members: [], x: 0, y: 0 });
    group.members.push(winery);
    group.x += home.x;
    group.y += home.y;
  }
  const groups = cells.filter(Boolean);
  for (const group of groups) {
    group.x /= group.members.length;
    group.y /= group.members.length;
  }
  return groups;
}

// After filtering, two cells' groups can overlap on the screen. They are then merged.
function joinCrowded(groups, gap) {
  // Squares are two gaps wide, so whatever is within a gap lies in the four squares around the nearest corner.
  const squares = new Map();
  const side = 2 * gap;
  const neighborOf = ({ x, y }) => {
    const corner = Math.round(x / side) * ROWS + Math.round(y / side);
    for (let step = 0; step < 4; step += 1) {
      const square = squares.get(corner - (step >> 1) * ROWS - (step & 1));
      const near = square?.find((other) => Math.hypot(other.x - x, other.y - y) < gap);
      if (near) return near;
    }
    return null;
  };

  return groups.filter((group) => {
    const neighbor = neighborOf(group);
    if (neighbor) {
      neighbor.members = neighbor.members.concat(group.members);
      return false;
    }
    const square = Math.floor(group.x / side) * ROWS + Math.floor(group.y / side);
    squares.set(square, squares.get(square)?.concat(group) ?? [group]);
    return true;
  });
}

/** Divides `results`, which are some of `wineries`, into groups { key, members, x, y } at a zoom level. */
export const groupWineries = (wineries, results, level) =>
  joinCrowded(occupiedCells(cellsOf(wineries)(level), results), MIN_GAP / scaleAt(level));

/** The first level past `level` at which a group comes apart, or null if it never does. */
export function partingLevel(wineries, members, level) {
  for (let closer = level + LEVEL_STEP; closer <= MAX_ZOOM; closer += LEVEL_STEP)
    if (groupWineries(wineries, members, closer).length > 1) return closer;
  return null;
}

/** The first level from `level` on, but not past `most`, at which a result has a pin to itself. */
export function loneLevel(wineries, results, winery, level, max) {
  const isAlone = (at) =>
    groupWineries(wineries, results, at).some(({ members }) => members.length === 1 && members[0] === winery);
  let lone = level;
  while (lone < max && !isAlone(lone)) lone += LEVEL_STEP;
  return lone;
}
