import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sum } from '../collections.js';
import { distanceKm } from './distance.js';
import { driveMinutes, drivePath } from './driving.js';
import { ROAD_BY_NAME, ROADS } from './roads.js';
import { TOWNS } from './towns.js';

const town = (name) => TOWNS.find((other) => other.name === name);
const endOf = (name) => ROAD_BY_NAME.get(name).path.at(-1);
const kmOf = (path) => sum(path.slice(1).map((position, index) => distanceKm(path[index], position)));
const anywhere = fc.record({
  lat: fc.double({ min: 38.15, max: 38.68, noNaN: true }),
  lng: fc.double({ min: -122.65, max: -122.15, noNaN: true }),
});

test('Napa to Calistoga takes 40 to 50 minutes', () => {
  const minutes = driveMinutes(town('Napa'), town('Calistoga'));
  assert.ok(minutes >= 40 && minutes <= 50, `${minutes} minutes`);
});

test('two places with a ridge between them are not near', () => {
  const [canyon, peak] = [endOf('Soda Canyon Road'), endOf('Long Ranch Road')];
  assert.ok(distanceKm(canyon, peak) < 6);
  assert.ok(driveMinutes(canyon, peak) > 40);
  assert.ok(distanceKm(town('Rutherford'), town('St. Helena')) > 6);
  assert.ok(driveMinutes(town('Rutherford'), town('St. Helena')) < 15);
});

test('every road can be driven to, along an unbroken path', () => {
  for (const { name, path } of ROADS) {
    const route = drivePath(town('Napa'), path.at(-1));
    const longestStep = Math.max(...route.slice(1).map((at, index) => distanceKm(route[index], at)));
    assert.ok(longestStep < 3.5, `${name} has a gap of ${longestStep} km`);
    assert.ok(driveMinutes(town('Napa'), path.at(-1)) >= kmOf(route) * 0.9, name);
  }
});

test('a drive is never quicker than the crow flies, and a stop on the way never shortens it', () => {
  fc.assert(
    fc.property(anywhere, anywhere, anywhere, (a, b, c) => {
      assert.ok(driveMinutes(a, b) >= (distanceKm(a, b) / 70) * 60);
      assert.ok(Math.abs(driveMinutes(a, b) - driveMinutes(b, a)) <= 1);
      assert.ok(driveMinutes(a, c) <= driveMinutes(a, b) + driveMinutes(b, c));
      const path = drivePath(a, b);
      assert.deepEqual([path[0], path.at(-1)], [{ ...a }, { ...b }]);
    }),
    { seed: 18, numRuns: 300 },
  );
});

test('there is no drive within one building, and a long one from San Francisco', () => {
  assert.equal(driveMinutes(town('Napa'), { ...town('Napa') }), 0);
  const minutes = driveMinutes({ lat: 37.775, lng: -122.419 }, town('Napa'));
  assert.ok(minutes > 70 && minutes < 110, `${minutes} minutes`);
});
