// What the map draws in and around the view: callouts for the places that stand out, and pins and clusters for the rest.
import { BANDS } from '../taste/bands.js';
import { CALLOUT_HEIGHT } from './callouts.js';
import { clamp, levelOf, project, screenProjector, screenUnprojector, unproject } from './camera.js';
import { groupWineries } from './clusters.js';
import { roomFinder } from './labels.js';
import { DOT_SIZE, placeMarkers } from './placement.js';
import { BEST_COUNT, firstPassing, shortName } from './standouts.js';

export const MAX_MARKERS_ON_A_PHONE = 100;
/** Any more in one view stay in their clusters, which wear a heart. */
export const MAX_SAVED_PINS = 20;
export const NAME = { width: 112, lineHeight: 13, gap: 16 };

const PHONE_AREA = 440 * 960;
const BEYOND_THE_EDGE = 160;
// Wide enough to hold every member of a cluster that is just beyond the edge.
const GROUPING_MARGIN = 340;
const LETTER_WIDTH = 6.4;
const PIN_SIZE = 30;
const CLUSTER_SIZE = 34;
// A longer name is cut short.
const CALLOUT = { padding: 22, letter: 6.2, symbol: 16, minLetters: 9, maxLetters: 19, bookedWidth: 92 };
const NONE = [];

/** A cluster counts its members that are `suited`: Good or Top. */
function markerOf({ key, members, x, y }, bandFor) {
  if (members.length === 1) {
    const [place] = members;
    const { id, lat, lng } = place;
    return { key: `pin:${id}`, members, place, lat, lng, band: bandFor(place) };
  }
  let suited = 0;
  for (let at = 0; at < members.length; at += 1) {
    const band = bandFor(members[at]);
    if (band === 'top' || band === 'good') suited += 1;
  }
  const { lat, lng } = unproject({ x, y });
  return { key: `cluster:${key}`, members, lat, lng, suited };
}

function nameBoxes({ place, price, box: { x, y } }) {
  const length = shortName(place.name).length * LETTER_WIDTH;
  const width = Math.min(Math.max(length, PIN_SIZE), NAME.width);
  const height = ((length > NAME.width ? 2 : 1) + (price ? 1 : 0)) * NAME.lineHeight;
  const away = NAME.gap + height / 2;
  return [
    { side: 'below', x, y: y + away, width, height },
    { side: 'above', x, y: y - away, width, height },
  ];
}

function nameWhereThereIsRoom(pins, occupied) {
  const { claim } = roomFinder(occupied);
  const rank = ({ band, saved }) => (saved ? -1 : band ? BANDS.indexOf(band) : BANDS.length);
  for (const pin of pins.sort((a, b) => rank(a) - rank(b))) pin.nameBox = claim(nameBoxes(pin));
}

const squareAt = ({ x, y }, side) => ({ x, y, width: side, height: side });
const covers = (box, { x, y }) => Math.abs(box.x - x) * 2 < box.width && Math.abs(box.y - y) * 2 < box.height;

/** A test of whether a position is within `margin` points of the view. It compares degrees, which is quick. */
function areaTest({ toPosition, size }, margin) {
  const { lat: north, lng: west } = toPosition({ x: -margin, y: -margin });
  const { lat: south, lng: east } = toPosition({ x: size.width + margin, y: size.height + margin });
  return ({ lat, lng }) => lat <= north && lat >= south && lng >= west && lng <= east;
}

function isUnderControl(position, { toScreen, controls }) {
  const spot = toScreen(project(position));
  return controls.some((control) => covers(control, spot));
}

// The limit on markers is filled from just out of view, so that a short drag shows no gap.
function groupMarkers(groups, max, { toScreen, size }, { bandFor, priceFor }) {
  const inView = [];
  const outside = [];
  for (const group of groups) {
    const { x, y } = toScreen(group);
    const beyond = Math.max(-x, -y, x - size.width, y - size.height);
    if (beyond <= BEYOND_THE_EDGE) (beyond <= 0 ? inView : outside).push(group);
  }
  return inView.concat(outside.slice(0, Math.max(0, max - inView.length))).map((group) => {
    const marker = markerOf(group, bandFor);
    marker.box = squareAt(toScreen(group), marker.place ? PIN_SIZE : CLUSTER_SIZE);
    marker.price = marker.place && priceFor(marker.place);
    return marker;
  });
}

// The symbols go under the name, beside the price or the time. With neither, they share the name's line.
function calloutWidth({ place, price, saved, booked }) {
  const letters = clamp(
    shortName(place.name).length,
    price || booked ? CALLOUT.minLetters : 0,
    CALLOUT.maxLetters,
  );
  const symbols = price || booked ? 0 : 1 + Number(saved);
  return Math.max(
    booked ? CALLOUT.bookedWidth : 0,
    Math.ceil(CALLOUT.padding + letters * CALLOUT.letter + symbols * CALLOUT.symbol),
  );
}

/** The marker of a place that is in no cluster. It has no members unless it `isResult`. */
function loneMarker(place, isResult, { toScreen }, { bandFor, priceFor }) {
  return {
    key: `pin:${place.id}`,
    place,
    lat: place.lat,
    lng: place.lng,
    members: isResult ? [place] : NONE,
    band: isResult ? bandFor(place) : null,
    price: isResult ? priceFor(place) : null,
    box: squareAt(toScreen(project(place)), PIN_SIZE),
  };
}

/**
 * The markers to mount for a scene, each with its `box` on the screen. One that is not a cluster has a `place`, and
 * if it stands beside that, a `leaderEnd` to draw a line to. A pin whose name fits has a `nameBox`.
 *
 * A `callout` is one of the `booked` places, the `chosen` winery, or one of the ten results in sight that come first
 * in `ranked`, which are `best`. It is `named`, unless out of sight or out of room, and keeps clear of the `controls`
 * and of the traveler's position, `here`. A `saved` winery has a pin of its own. `priceFor` gives a price as text.
 */
export function layOutMarkers(
  { wineries, results, camera, size },
  {
    ranked = NONE,
    booked = NONE,
    saved = NONE,
    controls = NONE,
    chosen,
    here,
    bandFor,
    priceFor = () => null,
  },
) {
  const view = {
    toScreen: screenProjector(camera, size),
    toPosition: screenUnprojector(camera, size),
    size,
    controls,
  };
  const facts = { bandFor, priceFor };
  const isInView = areaTest(view, 0);
  const isInSight = (place) => isInView(place) && !isUnderControl(place, view);
  const rest = results.filter(areaTest(view, GROUPING_MARGIN));
  function takeOut(place) {
    const at = rest.indexOf(place);
    if (at >= 0) rest.splice(at, 1);
    return loneMarker(place, at >= 0, view, facts);
  }

  const best = firstPassing(
    ranked,
    BEST_COUNT,
    (winery) => isInView(winery) && rest.includes(winery) && !isUnderControl(winery, view),
  );
  const called = new Set(
    [...best, ...booked, ...(chosen ? [chosen] : [])].filter(areaTest(view, BEYOND_THE_EDGE)),
  );
  const callouts = [...called].map(takeOut);
  const labels = callouts.filter(({ place }) => isInSight(place));
  for (const marker of callouts) {
    marker.callout = true;
    marker.best = best.includes(marker.place);
    marker.booked = booked.includes(marker.place);
    marker.saved = saved.includes(marker.place);
  }
  for (const marker of labels) marker.box.width = calloutWidth(marker);
  const hearts = firstPassing(
    saved,
    MAX_SAVED_PINS,
    (winery) => !called.has(winery) && isInSight(winery),
  ).map(takeOut);
  for (const marker of hearts) marker.saved = true;

  // A marker that stands beside its place also has a dot there, and the traveler has one.
  const limit = MAX_MARKERS_ON_A_PHONE * Math.max(1, (size.width * size.height) / PHONE_AREA);
  const groups = groupWineries(wineries, rest, levelOf(camera.zoom));
  const others = hearts.concat(
    groupMarkers(groups, limit - 3 * (callouts.length + hearts.length) - 1, view, facts),
  );
  const fixed = here ? [...controls, squareAt(view.toScreen(project(here)), PIN_SIZE)] : controls;
  placeMarkers(labels, others, { controls: fixed, size, rowStart: view.toScreen({ x: 0, y: 0 }).y });

  const markers = callouts.concat(others);
  for (const marker of markers) {
    const { box, place, callout } = marker;
    if (callout) marker.named = box.width > CALLOUT_HEIGHT;
    if (!box.to) continue;
    Object.assign(marker, view.toPosition(box));
    marker.leaderEnd = place && view.toPosition(box.to);
  }
  nameWhereThereIsRoom(
    others.filter(({ place }) => place),
    fixed.concat(
      markers.map(({ box }) => box),
      labels.map(({ box }) => squareAt(box.from ?? box, DOT_SIZE)),
    ),
  );
  return markers;
}
