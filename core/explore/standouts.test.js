import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seededRandom } from '../random.js';
import { VALLEY_CENTER } from '../valley/distance.js';
import { isWithin, project, screenProjector } from './camera.js';
import { layOutMarkers, MAX_MARKERS_ON_A_PHONE, MAX_SAVED_PINS } from './markers.js';
import { BEST_COUNT, rankWineries, shortName } from './standouts.js';

const PHONE = { width: 390, height: 640 };
const CONTROLS = [
  { x: 356, y: 108, width: 48, height: 196 },
  { x: 195, y: 590, width: 390, height: 100 },
];
const random = seededRandom('standouts');

// Along one diagonal strip, as in the valley.
function placeNumbered(at) {
  const along = random.between(0, 1);
  return {
    id: `w${at}`,
    name: `${'Longer Name Than Most Have'.slice(0, 5 + (at % 14)).trim()} Cellars`,
    lat: 38.25 + 0.35 * along + random.between(-0.03, 0.03),
    lng: -122.27 - 0.32 * along + random.between(-0.03, 0.03),
  };
}
const VALLEY = Array.from({ length: 450 }, (_, at) => placeNumbered(at));
const HOTEL = { ...VALLEY[0], id: 'hotel', name: 'Millrace Inn' };
const WHOLE_VALLEY = { lat: 38.38, lng: -122.42, zoom: 9.75 };

const anyCase = fc.record({
  camera: fc.record({
    lat: fc.double({ min: 38.35, max: 38.5, noNaN: true }),
    lng: fc.double({ min: -122.48, max: -122.36, noNaN: true }),
    zoom: fc.integer({ min: 28, max: 60 }).map((quarters) => quarters / 4),
  }),
  results: fc.integer({ min: 1, max: 5 }).map((step) => VALLEY.filter((_, at) => at % step === 0)),
  ranked: fc.nat().map((seed) => seededRandom(seed).shuffled(VALLEY).slice(0, 200)),
  saved: fc.subarray(VALLEY.slice(20, 26)),
  booked: fc.subarray([HOTEL, VALLEY[7], VALLEY[10]]),
});
const check = (holds) => fc.assert(fc.property(anyCase, holds), { seed: 17, numRuns: 150 });

const layOut = ({ camera = WHOLE_VALLEY, results = VALLEY, ...marks }) =>
  layOutMarkers(
    { wineries: VALLEY, results, camera, size: PHONE },
    { controls: CONTROLS, bandFor: () => 'good', priceFor: () => '$120', ...marks },
  );
const overlap = (a, b) =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width - 0.01 && Math.abs(a.y - b.y) * 2 < a.height + b.height - 0.01;
const inSightOf = (camera) => (place) => {
  const spot = { ...screenProjector(camera, PHONE)(project(place)), width: 0.02, height: 0.02 };
  return isWithin(spot, PHONE) && !CONTROLS.some((control) => overlap(control, spot));
};

test('at every zoom the ten best results in sight are named, and every saved or booked place has its own marker', () => {
  check((given) => {
    const { camera, results, ranked, saved, booked } = given;
    const markers = layOut(given);
    const isInSight = inSightOf(camera);
    const best = ranked.filter((winery) => results.includes(winery) && isInSight(winery));
    assert.deepEqual(
      markers.filter((marker) => marker.best && marker.named).map(({ place }) => place),
      best.slice(0, BEST_COUNT),
    );
    for (const place of [...saved, ...booked].filter(isInSight))
      assert.ok(markers.find((marker) => marker.place === place));

    const members = markers.flatMap((marker) => marker.members);
    assert.equal(new Set(members).size, members.length);
    assert.ok(members.every((winery) => results.includes(winery)));
  });
});

test('a callout, and a marker that made way for one, is whole on the screen and covers nothing', () => {
  check((given) => {
    const markers = layOut(given);
    const boxes = [...CONTROLS, ...markers.flatMap(({ box, nameBox }) => (nameBox ? [box, nameBox] : box))];
    for (const { box } of markers.filter((marker) => marker.named || marker.box.to)) {
      assert.ok(
        isWithin(box, PHONE, {
          left: box.width / 2,
          right: box.width / 2,
          top: box.height / 2,
          bottom: box.height / 2,
        }),
      );
      assert.deepEqual(
        boxes.filter((other) => other !== box && overlap(box, other)),
        [],
      );
    }
  });
});

test('with the whole valley in view, labels stay near their places', () => {
  const distances = Array.from({ length: 50 }, (_, seed) =>
    layOut({ ranked: seededRandom(seed).shuffled(VALLEY) })
      .filter(({ best }) => best)
      .map(({ box: { from, to } }) => Math.hypot(to.x - from.x, to.y - from.y)),
  )
    .flat()
    .sort((a, b) => a - b);
  assert.ok(distances[250] < 45 && distances[475] < 120, `${distances[250]} and ${distances[475]} points`);
});

test('ten best wineries at one address are all named', () => {
  const rooms = VALLEY.slice(0, 43).map((room) => ({ ...room, ...VALLEY_CENTER }));
  const scene = { wineries: rooms, results: rooms, camera: WHOLE_VALLEY, size: PHONE };
  const markers = layOutMarkers(scene, { ranked: rooms, bandFor: () => 'top' });
  assert.deepEqual(
    markers.map(({ named, members }) => named ?? members.length),
    [...Array(BEST_COUNT).fill(true), 33],
  );
});

test('with every winery saved, the limit on markers still holds', () => {
  const markers = layOut({ camera: { ...VALLEY_CENTER, zoom: 12 }, ranked: VALLEY, saved: VALLEY });
  const dots = markers.filter(({ leaderEnd }) => leaderEnd).length;
  assert.equal(markers.filter(({ saved }) => saved).length, BEST_COUNT + MAX_SAVED_PINS);
  assert.ok(markers.length + dots < MAX_MARKERS_ON_A_PHONE);
});

test('wineries are ranked by match, or with no palate by rating, or with no ratings by their lists', () => {
  const [few, many, none, poor] = VALLEY;
  const wines = { [few.id]: [{ id: 'a' }], [many.id]: [{ id: 'b' }, { id: 'c' }] };
  const catalog = { wineries: [few, many, none, poor], winesOf: (id) => wines[id] ?? [] };
  const rank = (taste, tallies) =>
    rankWineries(catalog, { ...taste, tallies: new Map(tallies), origin: few });

  const matches = new Map([
    [few, { band: 'good', score: 5 }],
    [many, { band: 'top', score: 4 }],
    [poor, { band: 'stretch', score: 1 }],
  ]);
  const matchFor = (winery) => matches.get(winery) ?? null;
  assert.deepEqual(rank({ personalized: true, matchFor }), { basis: 'match', wineries: [many, few] });
  const tallies = Object.entries({ a: [10, 48], b: [10, 30] });
  assert.deepEqual(rank({}, tallies), { basis: 'rating', wineries: [few, many] });
  assert.deepEqual(rank({}), { basis: 'wines', wineries: [many, few] });
});

test('a name on the map drops the kind of business, unless nothing else is left', () => {
  const names = {
    'Larkspur Bench Cellars': 'Larkspur Bench',
    'Stag’s Leap Wine Cellars': 'Stag’s Leap',
    'Garrow Family Vineyards & Winery, LLC': 'Garrow',
    'Finch & Sorrel': 'Finch & Sorrel',
    'B Cellars': 'B Cellars',
    'The Winery': 'The Winery',
  };
  for (const [name, short] of Object.entries(names)) assert.equal(shortName(name), short);
});
