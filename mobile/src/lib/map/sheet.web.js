// The flat sheet that the web map's base is drawn on. One unit is a point at zoom 10, about 120 meters.
import { project, scaleAt } from '#core/explore/camera.js';

const SCALE = scaleAt(10);
const CORNER = project({ lat: 38.98, lng: -122.95 });

export const toSheet = ({ x, y }) => [(x - CORNER.x) * SCALE, (y - CORNER.y) * SCALE];
export const onSheet = (position) => toSheet(project(position));
export const pointsPerUnit = (zoom) => scaleAt(zoom) / SCALE;

export const [SHEET_WIDTH, SHEET_HEIGHT] = onSheet({ lat: 37.95, lng: -121.8 });

const halfway = ([ax, ay], [bx, by]) => [(ax + bx) / 2, (ay + by) / 2];

/** A closed shape that curves past its corners. */
export function roundedShape(corners) {
  const path = new Path2D();
  path.moveTo(...halfway(corners.at(-1), corners[0]));
  corners.forEach((corner, index) =>
    path.quadraticCurveTo(...corner, ...halfway(corner, corners[(index + 1) % corners.length])),
  );
  return path;
}

function towards([x, y], [toX, toY], max) {
  const share = Math.min(0.5, max / (Math.hypot(toX - x, toY - y) || 1));
  return [x + (toX - x) * share, y + (toY - y) * share];
}

/** A line whose bends are rounded for up to `bend` units on each side, with the box that holds it. */
export function lineThrough(points, bend = Infinity) {
  const path = new Path2D();
  path.moveTo(...points[0]);
  for (let index = 1; index < points.length - 1; index += 1) {
    path.lineTo(...towards(points[index], points[index - 1], bend));
    path.quadraticCurveTo(...points[index], ...towards(points[index], points[index + 1], bend));
  }
  path.lineTo(...points.at(-1));
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  return {
    path,
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

const PIECE = 48;

/** A long line as short ones that meet smoothly, so that a tile draws only those that cross it. */
export function inPieces(points, bend) {
  const pieces = [];
  for (let from = 0; from < points.length - 1; from += PIECE) {
    const piece = points.slice(from, from + PIECE + 2);
    if (from > 0) piece[0] = halfway(piece[0], piece[1]);
    if (piece.length === PIECE + 2) piece[PIECE + 1] = halfway(piece[PIECE], piece[PIECE + 1]);
    pieces.push(lineThrough(piece, bend));
  }
  return pieces;
}
