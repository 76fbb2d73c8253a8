import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seededRandom } from '../random.js';
import { BANDS, suits } from '../taste/bands.js';
import { VALLEY_CENTER } from '../valley/distance.js';
import { cameraOf, MIN_ZOOM, LEVEL_STEP, levelOf, MAX_ZOOM, regionOf, scaleAt, viewTest } from './camera.js';
import { groupWineries, MIN_GAP } from './clusters.js';
import { layOutMarkers, MAX_MARKERS_ON_A_PHONE } from './markers.js';
import { cameraForAll, cameraForCluster, cameraForWinery, initialCamera } from './moves.js';

const PHONE = { width: 430, height: 780 };
const COVER = { top: 24, right: 24, bottom: 150, left: 24 };
const LEVELS = Array.from(
  { length: (MAX_ZOOM - MIN_ZOOM) / LEVEL_STEP + 1 },
  (_, index) => MIN_ZOOM + index * LEVEL_STEP,
);

const wineriesAt = (positions) =>
  positions.map(([lat, lng], at) => ({ id: `w${at}`, name: `Estate ${at}`, lat, lng, at }));

function scattered(count) {
  const { between } = seededRandom(count);
  return wineriesAt(Array.from({ length: count }, () => [between(38.2, 38.7), between(-122.6, -122.2)]));
}

const VALLEY = scattered(450);
const bandFor = ({ at }) => BANDS[at % 5] ?? null;
const sceneOf = (wineries, camera, results = wineries) => ({
  wineries,
  results,
  camera,
  size: PHONE,
  cover: COVER,
});
const markersOf = (scene, chosen) => layOutMarkers(scene, { bandFor, chosen });

const someResults = fc
  .integer({ min: 1, max: 6 })
  .chain((one) => fc.nat(one - 1).map((rest) => VALLEY.filter(({ at }) => at % one === rest)));
const anyCamera = fc.record({
  lat: fc.double({ min: 38.3, max: 38.6, noNaN: true }),
  lng: fc.double({ min: -122.5, max: -122.3, noNaN: true }),
  zoom: fc.integer({ min: 36, max: 60 }).map((quarters) => quarters / 4),
});
const check = (...property) => fc.assert(fc.property(...property), { seed: 5, numRuns: 40 });

test('at every zoom each result is in exactly one group, and no two groups touch', () => {
  check(someResults, fc.constantFrom(...LEVELS), (results, level) => {
    const groups = groupWineries(VALLEY, results, level);
    assert.deepEqual(
      groups.flatMap(({ members }) => members).sort((a, b) => a.at - b.at),
      results,
    );
    assert.equal(new Set(groups.map(({ key }) => key)).size, groups.length);
    for (const [at, a] of groups.entries())
      for (const b of groups.slice(0, at))
        assert.ok(Math.hypot(a.x - b.x, a.y - b.y) * scaleAt(level) >= MIN_GAP - 1e-6);
  });
});

test('counts and pins add up to the results, and a cluster counts those that suit', () => {
  check(someResults, fc.boolean(), (results, choosing) => {
    const chosen = choosing ? results[0] : undefined;
    const markers = markersOf(sceneOf(VALLEY, initialCamera(sceneOf(VALLEY)), results), chosen);
    assert.equal(markers.flatMap(({ members }) => members).length, results.length);
    for (const { members, suited } of markers.filter(({ place }) => !place))
      assert.equal(suited, members.filter((winery) => suits({ band: bandFor(winery) })).length);
    if (chosen) assert.ok(markers.some(({ place }) => place === chosen));
  });
});

test('markers that stay keep their keys across a pan and a change of filter', () => {
  const keysByMembers = (markers) =>
    new Map(markers.map(({ key, members }) => [members.map(({ id }) => id).join(), key]));
  check(anyCamera, (camera) => {
    const before = keysByMembers(markersOf(sceneOf(VALLEY, camera)));
    const panned = { ...camera, lng: camera.lng + (20 * 360) / scaleAt(camera.zoom) };
    const fewer = VALLEY.filter(({ at }) => at % 10);
    for (const scene of [sceneOf(VALLEY, panned), sceneOf(VALLEY, camera, fewer)])
      for (const [members, key] of keysByMembers(markersOf(scene)))
        assert.equal(key, before.get(members) ?? key);
  });

  const camera = { ...VALLEY_CENTER, zoom: 10 };
  const largest = markersOf(sceneOf(VALLEY, camera)).sort((a, b) => b.members.length - a.members.length)[0];
  const [thinned] = markersOf(sceneOf(VALLEY, camera, largest.members.slice(1)));
  assert.equal(thinned.key, largest.key);
});

test('a phone mounts at most 100 markers, and they hold every result that is well in view', () => {
  const crowded = scattered(4500);
  check(anyCamera, (camera) => {
    const markers = markersOf(sceneOf(crowded, camera));
    assert.ok(markers.length <= MAX_MARKERS_ON_A_PHONE, `${markers.length} markers`);
    const shown = new Set(markers.flatMap(({ members }) => members));
    const inside = viewTest(camera, PHONE, { top: 150, right: 150, bottom: 150, left: 150 });
    assert.ok(crowded.filter(inside).every((winery) => shown.has(winery)));
  });
});

test('a name never covers a marker or another name', () => {
  let named = 0;
  check(anyCamera, (camera) => {
    const markers = markersOf(sceneOf(VALLEY, camera));
    const names = markers.map(({ nameBox }) => nameBox).filter(Boolean);
    named += names.length;
    for (const a of names)
      for (const b of [...names, ...markers.map(({ box }) => box)].filter((box) => box !== a))
        assert.ok(
          Math.abs(a.x - b.x) >= (a.width + b.width) / 2 || Math.abs(a.y - b.y) >= (a.height + b.height) / 2,
        );
  });
  assert.ok(named > 100);
});

test('a tap on a cluster comes closer and parts its members', () => {
  check(anyCamera, (camera) => {
    const scene = sceneOf(VALLEY, camera);
    for (const { members } of markersOf(scene).filter(({ place }) => !place)) {
      const closer = cameraForCluster(scene, members);
      assert.equal(
        groupWineries(VALLEY, members, closer ? levelOf(closer.zoom) : MAX_ZOOM).length > 1,
        Boolean(closer),
      );
      if (closer) assert.ok(closer.zoom > camera.zoom && members.every(viewTest(closer, PHONE)));
    }
  });
});

test('tasting rooms on one spot cannot be parted', () => {
  for (const count of [3, 43]) {
    const rooms = wineriesAt(Array(count).fill([38.299, -122.286]));
    const scene = sceneOf(rooms, { lat: 38.299, lng: -122.286, zoom: 12 });
    const [{ members }] = markersOf(scene);
    assert.equal(members.length, count);
    assert.equal(cameraForCluster(scene, members), null);
  }
});

test('two wineries in a line, one, or none give a finite region with some size', () => {
  const pair = wineriesAt([
    [38.4, -122.4],
    [38.4, -122.4007],
  ]);
  const scene = sceneOf(pair, { ...VALLEY_CENTER, zoom: 10 });
  const cameras = [
    cameraForCluster(scene, pair),
    ...[pair, pair.slice(1), []].map((some) => cameraForAll(scene, some)),
  ];
  for (const camera of cameras) {
    const region = regionOf(camera, PHONE);
    assert.ok(
      Object.values(region).every(Number.isFinite) && region.latitudeDelta > 0 && region.longitudeDelta > 0,
    );
    const back = cameraOf(region, PHONE);
    for (const part of ['lat', 'lng', 'zoom']) assert.ok(Math.abs(back[part] - camera[part]) < 1e-6);
  }
});

test('a chosen winery is brought clear of the card, and the map stays put if it already is', () => {
  const cover = { ...COVER, bottom: 400 };
  check(anyCamera, fc.constantFrom(...VALLEY), (camera, winery) => {
    const moved = cameraForWinery({ ...sceneOf(VALLEY, camera), cover }, winery) ?? camera;
    assert.ok(viewTest(moved, PHONE, cover)(winery));
    assert.equal(cameraForWinery({ ...sceneOf(VALLEY, moved), cover }, winery), null);
  });
});

test('one winery on another continent does not spoil the opening view', () => {
  const wineries = [...VALLEY, ...wineriesAt([[44.8, -0.6]])];
  assert.deepEqual(initialCamera(sceneOf(wineries)), initialCamera(sceneOf(VALLEY)));
});
