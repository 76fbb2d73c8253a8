// Where the camera goes. A scene is { wineries, results, camera, size, cover }.
import { distanceKm, VALLEY_CENTER } from '../valley/distance.js';
import { cameraAround, cameraOn, levelOf, viewTest } from './camera.js';
import { loneLevel, partingLevel } from './clusters.js';

export const TOWN_ZOOM = 13;

const VALLEY_ZOOM = 10;
const CLOSEST_UNASKED = 15;
const VALLEY_REACH_KM = 60;

/** Shows all of some wineries, or the whole valley when there are none. */
export const cameraForAll = ({ size, cover }, wineries) =>
  cameraAround(wineries, size, cover, { max: CLOSEST_UNASKED }) ??
  cameraOn(VALLEY_CENTER, VALLEY_ZOOM, cover);

/** The first view. It leaves out any winery that is far from the valley. */
export const initialCamera = (scene) =>
  cameraForAll(
    scene,
    scene.wineries.filter((winery) => distanceKm(VALLEY_CENTER, winery) <= VALLEY_REACH_KM),
  );

/** Shows a cluster's members, close enough that they part. Null if no zoom would part them. */
export function cameraForCluster({ wineries, camera, size, cover }, members) {
  const min = partingLevel(wineries, members, levelOf(camera.zoom));
  return min && cameraAround(members, size, cover, { min });
}

/**
 * Brings a winery into the uncovered part of the view and, unless told to `keepZoom`, clear of its neighbors.
 * Null if it is there already.
 */
export function cameraForWinery({ wineries, results, camera, size, cover }, winery, { keepZoom } = {}) {
  const level = levelOf(camera.zoom);
  const lone = keepZoom ? level : loneLevel(wineries, results, winery, level, CLOSEST_UNASKED);
  if (lone > level) return cameraOn(winery, lone, cover);
  return viewTest(camera, size, cover)(winery) ? null : cameraOn(winery, camera.zoom, cover);
}
