// What the map draws: the groups in and around the view, as pins and clusters.
import { BANDS } from '../taste/bands.js';
import { isWithin, project, screenProjector, unproject } from './camera.js';
import { roomFinder } from './labels.js';

export const MAX_MARKERS_ON_A_PHONE = 100;
export const NAME = { width: 112, lineHeight: 13, gap: 16 };

const PHONE_AREA = 440 * 960;
const BEYOND_THE_EDGE = { top: -160, right: -160, bottom: -160, left: -160 };
const LETTER_WIDTH = 6.4;
const PIN_SIZE = 30;
const CLUSTER_SIZE = 44;

/** A cluster has `counts`, its members in each of BANDS. `band` is the best one, or null when none has a match. */
function markerOf({ key, members, x, y }, bandFor) {
  if (members.length === 1) {
    const [winery] = members;
    const { id, lat, lng } = winery;
    return { key: `pin:${id}`, members, winery, lat, lng, band: bandFor(winery) };
  }
  const counts = BANDS.map(() => 0);
  for (const winery of members) {
    const band = bandFor(winery);
    if (band) counts[BANDS.indexOf(band)] += 1;
  }
  const band = BANDS[counts.findIndex(Boolean)] ?? null;
  return { key: `cluster:${key}`, members, ...unproject({ x, y }), band, counts };
}

// The chosen winery always has a pin of its own, even where others share its position.
const setApart = (groups, chosen) =>
  groups.flatMap((group) => {
    if (group.members.length === 1 || !group.members.includes(chosen)) return group;
    return [
      { ...group, members: group.members.filter((winery) => winery !== chosen) },
      { members: [chosen], ...project(chosen) },
    ];
  });

function nameBoxes({ winery, box: { x, y } }) {
  const length = winery.name.length * LETTER_WIDTH;
  const width = Math.min(length, NAME.width);
  const height = (length > NAME.width ? 2 : 1) * NAME.lineHeight;
  const away = NAME.gap + height / 2;
  return [
    { side: 'below', x, y: y + away, width, height },
    { side: 'above', x, y: y - away, width, height },
  ];
}

function nameWhereThereIsRoom(markers, chosen, controls) {
  const claim = roomFinder([...controls, ...markers.map(({ box }) => box)]);
  const rank = ({ winery, band }) => (winery === chosen ? -1 : band ? BANDS.indexOf(band) : BANDS.length);
  const pins = markers.filter(({ winery }) => winery).sort((a, b) => rank(a) - rank(b));
  for (const pin of pins) pin.nameBox = claim(nameBoxes(pin));
}

/**
 * The markers to mount. Each has its `box` on the screen, and a pin whose name fits, clear of the
 * boxes of the `controls`, has a `nameBox` too. Those just out of view come along, so that a short drag shows no
 * gap, until the limit is reached.
 */
export function markersInView(groups, { camera, size, bandFor, chosen, controls = [] }) {
  const toScreen = screenProjector(camera, size);
  // One marker is kept for the traveler's own dot.
  const max = MAX_MARKERS_ON_A_PHONE * Math.max(1, (size.width * size.height) / PHONE_AREA) - 1;
  const near = groups.filter((group) => isWithin(toScreen(group), size, BEYOND_THE_EDGE));
  const inView = [];
  const outside = [];
  for (const group of chosen ? setApart(near, chosen) : near)
    (isWithin(toScreen(group), size) ? inView : outside).push(group);

  const markers = [...inView, ...outside.slice(0, Math.max(0, max - inView.length))].map((group) => {
    const marker = markerOf(group, bandFor);
    const side = marker.winery ? PIN_SIZE : CLUSTER_SIZE;
    const { x, y } = toScreen(group);
    marker.box = { x, y, width: side, height: side };
    return marker;
  });
  nameWhereThereIsRoom(markers, chosen, controls);
  return markers;
}
