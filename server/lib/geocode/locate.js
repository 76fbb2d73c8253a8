// Places a parsed address, from the gazetteer and from addresses whose positions are known.
import { distanceKm } from '#core/valley/distance.js';
import { nearestTown } from '#core/valley/towns.js';
import { withoutKind } from './address.js';
import { STRETCHES } from './gazetteer.js';
import { interpolate, positionAt, project, setbackOf, townOn } from './stretch.js';

// Two known addresses this close have only a straight line between them.
const NEXT_DOOR_KM = 0.4;
// On a road that the gazetteer lacks, a straight line must serve for longer.
const SAME_STREET_KM = 2;
// A known address belongs to a stretch if it lies this near to where the anchors would put it.
const SAME_STRETCH_KM = 1.5;
const MAX_PAST_LAST_MARK_KM = 1.5;
const MAX_PAST_ROAD_END_KM = 0.3;
const SAME_ANSWER_KM = 1.5;

const SIDE_NAMES = { n: 'North', s: 'South', e: 'East', w: 'West' };

const agree = (a, b) => !a || !b || a === b;
const isNamed = (stretch, street) =>
  stretch.streets.some((name) => [name, withoutKind(name)].includes(street));

/** Every key under which an address's street may have been recorded. */
export const streetKeysFor = ({ street }) => [
  ...new Set([
    street,
    ...STRETCHES.filter((stretch) => isNamed(stretch, street)).map(({ streets }) => streets[0]),
  ]),
];

const stretchesFor = ({ street, side, town }) =>
  STRETCHES.filter(
    (stretch) =>
      isNamed(stretch, street) && agree(stretch.side, side) && (!town || stretch.towns.includes(town)),
  );

/** On the line between the nearest known numbers either side, where those stand within `maxKm`. */
function betweenNeighbors(number, known, maxKm) {
  const byGap = known.toSorted((a, b) => Math.abs(a.number - number) - Math.abs(b.number - number));
  const [nearest] = byGap;
  const other = byGap.find(
    (point) => (point.number - number) * (nearest.number - number) < 0 && distanceKm(point, nearest) <= maxKm,
  );
  const read = (field) => interpolate([nearest, other], 'number', number, field);
  return other && { lat: read('lat'), lng: read('lng') };
}

function alongRoad(stretch, number, marks) {
  const km = interpolate(marks, 'number', number, 'km');
  const distances = marks.map((mark) => mark.km);
  const from = Math.max(Math.min(...distances) - MAX_PAST_LAST_MARK_KM, -MAX_PAST_ROAD_END_KM);
  const to = Math.min(
    Math.max(...distances) + MAX_PAST_LAST_MARK_KM,
    stretch.lengthKm + MAX_PAST_ROAD_END_KM,
  );
  return km >= from && km <= to ? positionAt(stretch, km, setbackOf(marks, number)) : undefined;
}

function onStretch(stretch, number, known) {
  const expectedAt = (point) => positionAt(stretch, interpolate(stretch.marks, 'number', point.number, 'km'));
  const learned = known
    .filter((point) => stretch.streets.includes(point.street) && agree(stretch.side, point.side))
    .filter((point) => distanceKm(point, expectedAt(point)) <= SAME_STRETCH_KM)
    .map((point) => ({ ...point, ...project(stretch, point) }));
  const marks = [...learned, ...stretch.marks];
  const exact = marks.find((mark) => mark.number === number);
  const position =
    exact ?? betweenNeighbors(number, marks, NEXT_DOOR_KM) ?? alongRoad(stretch, number, marks);
  const numberGap = Math.min(...marks.map((mark) => Math.abs(mark.number - number)));
  return position && { ...position, stretch, numberGap, exact: learned.includes(exact) };
}

function nameOf({ street, side }) {
  const words = street.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
  return side ? `${words} ${SIDE_NAMES[side]}` : words;
}

/**
 * Candidates for an address, best first; none if it is unknown.
 * `known` holds { number, street, side, town, lat, lng }, the most trusted first.
 */
export function locate(address, known) {
  const { number, street, side, town } = address;
  const neighbors = known.filter(
    (point) => point.street === street && agree(point.side, side) && agree(point.town, town),
  );
  const recorded = neighbors
    .filter((point) => point.number === number)
    .map((point) => ({ ...point, exact: true }));
  const misnamed = ({ stretch }) =>
    Number(stretch.streets[0] !== street) + Number(side !== '' && side !== stretch.side);
  const onRoads = stretchesFor(address)
    .map((stretch) => onStretch(stretch, number, known))
    .filter(Boolean)
    // The name as given, side and all, comes first. After that, as numbering skips most of each thousand,
    // the stretch with the nearest known number is the likeliest.
    .sort((a, b) => misnamed(a) - misnamed(b) || a.numberGap - b.numberGap);
  const offRoads = onRoads.length ? undefined : betweenNeighbors(number, neighbors, SAME_STREET_KM);

  const places = [...recorded, ...onRoads, offRoads]
    .filter(Boolean)
    .sort((a, b) => Boolean(b.exact) - Boolean(a.exact));
  const sameAs = (place) => (other) => distanceKm(place, other) <= SAME_ANSWER_KM;
  return places
    .filter((place) => places.find(sameAs(place)) === place)
    .map((place) => {
      const road = onRoads.find(sameAs(place));
      const postalTown = road ? town || townOn(road.stretch, road) : nearestTown(place)?.name;
      return {
        label: [`${number} ${road?.stretch.name ?? nameOf(address)}`, postalTown].filter(Boolean).join(', '),
        lat: Number(place.lat.toFixed(5)),
        lng: Number(place.lng.toFixed(5)),
        precision: place.exact ? 'exact' : 'estimated',
      };
    });
}
