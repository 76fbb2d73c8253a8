// Keeps markers from covering each other. Labels choose first, and whatever they cover steps aside.
import { CALLOUT_HEIGHT, calloutFinder } from './callouts.js';
import { roomFinder } from './labels.js';

// A label goes this far from its place to leave a cluster or a pin where it is.
const MAX_DETOUR = 44;
// With more hearts in view than this, labels would have to go too far to leave them all alone.
const MAX_FIXED_HEARTS = 6;
export const DOT_SIZE = 10;

const boxesOf = (markers) => markers.map(({ box }) => box);

/**
 * Each marker comes with a `box` on its place. Every one of the `labels` that finds room is given a new box beside
 * its place, and so is any of the `others` that is then covered, by a label or by an earlier one that is `saved`.
 * A new box has `to`, where a line from the place should end. `rowStart` is as for `calloutFinder`.
 */
export function placeMarkers(labels, others, { controls, size, rowStart }) {
  const spots = labels.map(({ box: { x, y } }) => ({ x, y, width: DOT_SIZE, height: DOT_SIZE }));
  const fixed = controls.concat(
    spots,
    boxesOf(others.filter(({ saved }) => saved).slice(0, MAX_FIXED_HEARTS)),
  );
  const anywhere = calloutFinder(fixed, size, rowStart);
  const inGaps = calloutFinder(fixed.concat(boxesOf(others)), size, rowStart);
  for (const label of labels) {
    const { box } = label;
    const found =
      inGaps.find(box, MAX_DETOUR) ?? anywhere.find(box) ?? anywhere.find({ ...box, width: CALLOUT_HEIGHT });
    if (!found) continue;
    label.box = found;
    inGaps.take(found);
    anywhere.take(found);
  }

  const room = roomFinder(boxesOf(labels));
  const covered = [];
  for (const marker of others) {
    if (marker.saved ? room.claim([marker.box]) : room.isFree(marker.box)) anywhere.take(marker.box);
    else covered.push(marker);
  }
  for (const marker of covered.sort((a, b) => b.members.length - a.members.length)) {
    const found = anywhere.find({ ...marker.box, width: CALLOUT_HEIGHT });
    if (found) anywhere.take((marker.box = found));
  }
}

/** Points on the screen, each moved straight away from an earlier one that it covers until it is `gap` from all. */
export function spreadOut(points, gap) {
  const placed = [];
  const coverOf = ({ x, y }) => placed.find((other) => Math.hypot(other.x - x, other.y - y) < gap);
  for (let point of points) {
    const from = coverOf(point) ?? point;
    const angle = Math.atan2(point.y - from.y, point.x - from.x);
    while (coverOf(point)) point = { x: point.x + Math.cos(angle), y: point.y + Math.sin(angle) };
    placed.push(point);
  }
  return placed;
}
