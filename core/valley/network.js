// The drawn roads, joined into a graph. A junction is wherever one road comes close to another.
import CheapRuler from 'cheap-ruler';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { sum } from '../collections.js';
import { VALLEY_CENTER } from './distance.js';
import { ROADS } from './roads.js';

// Below the posted limits, since the drawn roads leave out small bends, lights and traffic.
const KM_PER_HOUR = { highway: 62, main: 54, local: 34 };
const MAX_JUNCTION_GAP_KM = 0.15;
const MIN_JUNCTION_SPACING_KM = 0.1;

const ruler = new CheapRuler(VALLEY_CENTER.lat);
const toPoint = ({ lat, lng }) => [lng, lat];
const toPosition = ([lng, lat]) => ({ lat, lng });

function measure({ path, class: kind }) {
  const line = path.map(toPoint);
  const [lngs, lats] = [0, 1].map((axis) => line.map((point) => point[axis]));
  const box = [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
  return { line, box, minutesPerKm: 60 / KM_PER_HOUR[kind] };
}

const kmToBox = (point, [west, south, east, north]) =>
  ruler.distance(point, [
    Math.min(Math.max(point[0], west), east),
    Math.min(Math.max(point[1], south), north),
  ]);

/** Where a road comes nearest to a point: `km` along the road, and `asideKm` from the point. */
function nearestOn(road, point) {
  const nearest = ruler.pointOnLine(road.line, point);
  const km = ruler.lineDistance([...road.line.slice(0, nearest.index + 1), nearest.point]);
  return { road, km, asideKm: ruler.distance(point, nearest.point) };
}

const roadsPassing = (roads, point) =>
  roads
    .filter(({ box }) => kmToBox(point, box) <= MAX_JUNCTION_GAP_KM)
    .map((road) => nearestOn(road, point))
    .filter(({ asideKm }) => asideKm <= MAX_JUNCTION_GAP_KM);

function findJunctions(roads) {
  const junctions = [];
  for (const point of roads.flatMap(({ line }) => line)) {
    const meeting = roadsPassing(roads, point);
    if (meeting.length < 2) continue;
    if (junctions.some((other) => ruler.distance(point, other.point) < MIN_JUNCTION_SPACING_KM)) continue;
    junctions.push({ point, meeting });
  }
  return junctions;
}

/** The positions along a road between two of its marks, in that direction. */
export function pathAlong({ line }, fromKm, toKm) {
  const path = ruler.lineSliceAlong(Math.min(fromKm, toKm), Math.max(fromKm, toKm), line).map(toPosition);
  return fromKm <= toKm ? path : path.reverse();
}

export function buildNetwork() {
  const roads = ROADS.map(measure);
  const junctions = findJunctions(roads);
  const marks = junctions.flatMap(({ meeting }, junction) =>
    meeting.map(({ road, km }) => ({ road, km, junction })),
  );
  const graph = createGraph();
  const linkBetween = (a, b) => (graph.getLink(a, b) ?? graph.getLink(b, a))?.data;

  for (const road of roads) {
    road.marks = marks.filter((mark) => mark.road === road).sort((a, b) => a.km - b.km);
    road.marks.slice(1).forEach((to, index) => {
      const from = road.marks[index];
      const link = { from, to, minutes: (to.km - from.km) * road.minutesPerKm };
      // Of two roads between the same junctions, only the quicker is kept.
      const parallel = linkBetween(from.junction, to.junction);
      if (!parallel) graph.addLink(from.junction, to.junction, link);
      else if (link.minutes < parallel.minutes) Object.assign(parallel, link);
    });
  }

  const finder = aStar(graph, { distance: (from, to, { data }) => data.minutes });
  const knownMinutes = new Float64Array(junctions.length ** 2).fill(-1);
  const cellOf = (a, b) => a * junctions.length + b;

  function quickestRoute(from, to) {
    // The library lists a route from its end.
    const ids = finder.find(to, from).map(({ id }) => id);
    return { ids, links: ids.slice(1).map((id, index) => linkBetween(ids[index], id)) };
  }

  // Any part of a quickest route is itself a quickest route, so one search answers many questions.
  function remember({ ids, links }) {
    const elapsed = ids.map((_, index) => sum(links.slice(0, index).map(({ minutes }) => minutes)));
    ids.forEach((a, i) =>
      ids.forEach((b, j) => (knownMinutes[cellOf(a, b)] = Math.abs(elapsed[i] - elapsed[j]))),
    );
  }

  return {
    junctions: [...junctions.keys()],
    /** The nearest point of any road, with `exits`: the junction on each side of it, and the minutes to there. */
    nearestRoad(position) {
      const point = toPoint(position);
      let nearest = { asideKm: Infinity };
      for (const road of roads) {
        const other = kmToBox(point, road.box) < nearest.asideKm && nearestOn(road, point);
        if (other && other.asideKm < nearest.asideKm) nearest = other;
      }
      const { road, km, asideKm } = nearest;
      const exits = [road.marks.findLast((mark) => mark.km <= km), road.marks.find((mark) => mark.km > km)]
        .filter(Boolean)
        .map((mark) => ({
          junction: mark.junction,
          km: mark.km,
          minutes: Math.abs(mark.km - km) * road.minutesPerKm,
        }));
      return { road, km, asideKm, exits };
    },
    minutesBetween(from, to) {
      if (knownMinutes[cellOf(from, to)] < 0) remember(quickestRoute(from, to));
      return knownMinutes[cellOf(from, to)];
    },
    pathBetween(from, to) {
      const { ids, links } = quickestRoute(from, to);
      return links.flatMap((link, index) => {
        const [near, far] = link.from.junction === ids[index] ? [link.from, link.to] : [link.to, link.from];
        return pathAlong(near.road, near.km, far.km);
      });
    },
  };
}
