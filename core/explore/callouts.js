// A callout is a label near a place, with a line to it. Labels sit in rows, each of which keeps its free stretches:
// rows waste no room between labels, and are quick to search. Boxes are as in labels.js.
export const CALLOUT_HEIGHT = 36;

const HALF_ROW = CALLOUT_HEIGHT / 2;
const EDGE = 4;
// In points of line: a label goes this much further so that no line crosses another, or passes under a label.
const TANGLE_COST = 50;

function linesCross({ from: a, to: b }, { from: c, to: d }) {
  const abX = b.x - a.x;
  const abY = b.y - a.y;
  if (abX * (c.y - a.y) > abY * (c.x - a.x) === abX * (d.y - a.y) > abY * (d.x - a.x)) return false;
  const cdX = d.x - c.x;
  const cdY = d.y - c.y;
  return cdX * (a.y - c.y) > cdY * (a.x - c.x) !== cdX * (b.y - c.y) > cdY * (b.x - c.x);
}

/** Whether a callout's line crosses the middle of another's row within that label. */
function passesUnder({ from, to }, { x, y, width }) {
  const share = (y - from.y) / (to.y - from.y);
  return share > 0 && share <= 1 && Math.abs(from.x + share * (to.x - from.x) - x) * 2 < width;
}

/** Counts a callout's tangles with those already placed, stopping once it has more than `max`. */
function countTangles(callout, placed, max) {
  let count = 0;
  for (let at = 0; at < placed.length && count <= max; at += 1) {
    const other = placed[at];
    if (other.maxY < callout.minY || other.minY > callout.maxY) continue;
    if (passesUnder(callout, other) || passesUnder(other, callout) || linesCross(callout, other)) count += 1;
  }
  return count;
}

/** Rows from `top` down. Each has its middle, and its free stretches as [left, right, left, right…]. */
function emptyRows(top, { width, height }) {
  const rows = [];
  for (let y = top + HALF_ROW; y + HALF_ROW <= height; y += CALLOUT_HEIGHT)
    rows.push({ y, free: [EDGE, width - EDGE] });
  return rows;
}

function takeStretch(free, left, right) {
  for (let at = free.length - 2; at >= 0; at -= 2) {
    const start = free[at];
    const end = free[at + 1];
    if (end <= left || start >= right) continue;
    // What is too short for the smallest label is dropped.
    const keepsStart = left - start >= CALLOUT_HEIGHT;
    const keepsEnd = end - right >= CALLOUT_HEIGHT;
    if (keepsStart && keepsEnd) free.splice(at + 1, 0, left, right);
    else if (keepsStart) free[at + 1] = left;
    else if (keepsEnd) free[at] = right;
    else free.splice(at, 2);
  }
}

// Rows are tried outward from the place, until none could beat the best so far.
function bestCallout(from, maxCost, rows, nearest, placed) {
  const { width } = from;
  const half = width / 2;
  let best = null;
  let bestCost = maxCost;
  for (let step = 0; step <= 2 * rows.length; step += 1) {
    const away = (step + 1) >> 1;
    if (away * CALLOUT_HEIGHT - HALF_ROW >= bestCost) break;
    const row = rows[step % 2 ? nearest - away : nearest + away];
    if (!row) continue;
    const { y, free } = row;
    for (let at = 0; at < free.length; at += 2) {
      const min = free[at] + half;
      const max = free[at + 1] - half;
      if (min > max) continue;
      const x = from.x < min ? min : from.x > max ? max : from.x;
      // The line ends under the label's nearer end or, from just above or below, near its middle.
      const end =
        Math.abs(from.x - x) < half - HALF_ROW
          ? (from.x + x) / 2
          : x + Math.sign(from.x - x) * (half - HALF_ROW);
      const length = Math.hypot(end - from.x, y - from.y);
      if (length >= bestCost) continue;
      const minY = Math.min(y, from.y);
      const maxY = Math.max(y, from.y);
      const callout = { x, y, width, height: CALLOUT_HEIGHT, from, to: { x: end, y }, minY, maxY };
      const cost = length + TANGLE_COST * countTangles(callout, placed, (bestCost - length) / TANGLE_COST);
      if (cost >= bestCost) continue;
      best = callout;
      bestCost = cost;
    }
  }
  return best;
}

/**
 * `find` takes a box on a place, and gives the nearest one as wide that is in view and covers none of those
 * `occupied` or since given to `take`, with its line's end as `to`; or null if none is within `maxDistance`.
 * One row starts at `rowStart`: if that moves with the map, a drag leaves labels where they were.
 */
export function calloutFinder(occupied, size, rowStart) {
  const top = rowStart - Math.floor(rowStart / CALLOUT_HEIGHT) * CALLOUT_HEIGHT;
  const rows = emptyRows(top, size);
  const placed = [];
  function take(box) {
    const { x, y, width } = box;
    // A hair less, so that a box that fills one row takes nothing from the next.
    const reach = box.height / 2 - 0.001;
    const first = Math.max(0, Math.floor((y - reach - top) / CALLOUT_HEIGHT));
    const past = Math.min(rows.length, (y + reach - top) / CALLOUT_HEIGHT);
    for (let at = first; at < past; at += 1) takeStretch(rows[at].free, x - width / 2, x + width / 2);
    if (box.to) placed.push(box);
  }
  occupied.forEach(take);
  const find = (from, maxDistance = Infinity) =>
    bestCallout(from, maxDistance, rows, Math.floor((from.y - top) / CALLOUT_HEIGHT), placed);
  return { find, take };
}
