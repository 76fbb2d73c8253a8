// The names on the web map's base: towns, appellations, roads, lakes and peaks, each where no marker is.
import { sum } from '#core/collections.js';
import { isWithin, project, scaleAt, screenProjector, unproject } from '#core/explore/camera.js';
import { roomFinder } from '#core/explore/labels.js';
import { APPELLATIONS } from '#core/valley/appellations.js';
import { ROADS } from '#core/valley/roads.js';
import { PEAKS, RIVERS, WATERS } from '#core/valley/terrain.js';
import { TOWNS } from '#core/valley/towns.js';

// `letter` is the width of an average letter, and `from` the zoom at which the kind appears.
const KINDS = {
  town: { letter: 7.6, height: 18, from: 9 },
  region: { letter: 8.4, height: 16, from: 10.5 },
  route: { letter: 12, height: 20, from: 11 },
  water: { letter: 6, height: 14, from: 10.5 },
  peak: { letter: 6, height: 14, from: 11 },
  road: { letter: 6, height: 14, from: 13 },
};
const ROUTE_NUMBER = /^Highway (\d+)$/;
const HAMLETS = ['Oakville', 'Rutherford', 'Angwin', 'Pope Valley'];
const HAMLETS_FROM = 10.5;
const NAME_EVERY = 130;
const SMALL_LAKES_FROM = 12;
const LARGE_LAKE_DEGREES = 0.1;

const spotAt = (position) => ({ ...project(position), dx: 0, dy: 0, angle: 0 });

// A town's center is where its wineries cluster, so its name is moved as far as needed.
function aroundTown(town) {
  const half = (town.name.length * KINDS.town.letter) / 2;
  const steps = [8, 20, 32, 46].flatMap((gap) => [
    [0, -gap - 12],
    [-half - gap, 0],
    [0, gap + 12],
    [half + gap, 0],
    [-half - gap, gap / 2],
    [half + gap, -gap / 2],
  ]);
  return [[0, 0], ...steps].map(([dx, dy]) => ({ ...spotAt(town), dx, dy }));
}

/** Evenly spaced spots on the stretches of a line that are long enough to carry a name. */
function alongLine(path, level, length) {
  const points = path.map(project);
  return points.slice(1).flatMap((to, index) => {
    const from = points[index];
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const stretch = Math.hypot(dx, dy) * scaleAt(level);
    const count = stretch < length * 0.7 ? 0 : Math.ceil(stretch / NAME_EVERY);
    return Array.from({ length: count }, (_, step) => {
      const share = (step + 0.5) / count;
      return { x: from.x + dx * share, y: from.y + dy * share, dx: 0, dy: 0, angle: Math.atan(dy / dx) };
    });
  });
}

function roadName({ name, path }, level) {
  const [, number] = ROUTE_NUMBER.exec(name) ?? [];
  if (!number)
    return { kind: 'road', text: name, spots: alongLine(path, level, name.length * KINDS.road.letter) };
  return {
    kind: 'route',
    text: number,
    spots: alongLine(path, level, 0).map((spot) => ({ ...spot, angle: 0 })),
  };
}

function lakeName({ name, outline }, level) {
  const middle = (axis) => sum(outline.map((corner) => corner[axis])) / outline.length;
  const center = { lat: middle('lat'), lng: middle('lng') };
  const large = outline.some(({ lng }) => Math.abs(lng - center.lng) > LARGE_LAKE_DEGREES);
  return { kind: 'water', text: name, spots: large || level >= SMALL_LAKES_FROM ? [spotAt(center)] : [] };
}

// Until outlines are imported, the sketched appellations lend their names.
const regionsOf = (outlines) =>
  outlines.length
    ? outlines.map(({ name, nameSpots }) => ({ name, places: nameSpots.map(([lng, lat]) => ({ lat, lng })) }))
    : APPELLATIONS.map(({ name, label }) => ({ name, places: [label] }));

/** Every name that a zoom level could show, most important first, each with the spots that would suit it. */
export const namesAt = (level, outlines) =>
  [
    ...TOWNS.filter(({ name }) => level >= HAMLETS_FROM || !HAMLETS.includes(name)).map((town) => ({
      kind: 'town',
      text: town.name,
      spots: aroundTown(town),
    })),
    ...regionsOf(outlines)
      .filter(({ name }) => name !== APPELLATIONS[0].name)
      .map(({ name, places }) => ({ kind: 'region', text: name, spots: places.map(spotAt) })),
    ...WATERS.map((lake) => lakeName(lake, level)),
    ...ROADS.map((road) => roadName(road, level)),
    ...RIVERS.map(({ name, path }) => ({ kind: 'water', text: name, spots: alongLine(path, level, 110) })),
    ...PEAKS.map((peak) => ({ kind: 'peak', text: `▲ ${peak.name}`, spots: [spotAt(peak)] })),
  ].filter(({ kind }) => level >= KINDS[kind].from);

/** The names that fit wholly in view around the `occupied` boxes. */
export function placeNames(names, { camera, size, occupied }) {
  const place = screenProjector(camera, size);
  const { claim } = roomFinder(occupied);
  return names.flatMap(({ kind, text, spots }) => {
    const length = text.length * KINDS[kind].letter;
    const boxes = spots.map((spot) => {
      const { x, y } = place(spot);
      const width = length * Math.cos(spot.angle) + 4;
      const height = length * Math.abs(Math.sin(spot.angle)) + KINDS[kind].height;
      return { spot, x: x + spot.dx, y: y + spot.dy, width, height };
    });
    const box = claim(
      boxes.filter(({ width, height, ...center }) =>
        isWithin(center, size, { left: width / 2, right: width / 2, top: height / 2, bottom: height / 2 }),
      ),
    );
    return box ? { key: `${kind}:${text}`, kind, text, ...box.spot, ...unproject(box.spot) } : [];
  });
}
