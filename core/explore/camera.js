// Web Mercator arithmetic for both maps. A camera is { lat, lng, zoom }, a size is { width, height } in points,
// and `cover` is how many points of each edge lie under something else: { top, right, bottom, left }.
export const MIN_ZOOM = 4;
export const MAX_ZOOM = 17;
export const LEVEL_STEP = 0.5;
export const WORLD_SIZE = 256;

const RADIANS = Math.PI / 180;
const MAX_LATITUDE = 85;
// A phone reports its zoom back through a region, a little off from what it was asked for.
const ZOOM_SLACK = 0.05;

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
export const clampZoom = (zoom) => clamp(zoom, MIN_ZOOM, MAX_ZOOM);
export const scaleAt = (zoom) => WORLD_SIZE * 2 ** zoom;

/** The zoom, in steps of LEVEL_STEP, whose clusters a camera shows. */
export const levelOf = (zoom) => clampZoom(Math.floor((zoom + ZOOM_SLACK) / LEVEL_STEP) * LEVEL_STEP);

/** A position on the unit square. */
export const project = ({ lat, lng }) => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.atanh(Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS)) / (2 * Math.PI),
});

export const unproject = ({ x, y }) => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lng: (x - 0.5) * 360,
});

/** A function from a projected position to its place on the screen. */
export function screenProjector(camera, { width, height }) {
  const center = project(camera);
  const scale = scaleAt(camera.zoom);
  return ({ x, y }) => ({ x: (x - center.x) * scale + width / 2, y: (y - center.y) * scale + height / 2 });
}

/** A function from a place on the screen to its position. */
export function screenUnprojector(camera, { width, height }) {
  const center = project(camera);
  const scale = scaleAt(camera.zoom);
  return ({ x, y }) =>
    unproject({ x: center.x + (x - width / 2) / scale, y: center.y + (y - height / 2) / scale });
}

export const isWithin = ({ x, y }, { width, height }, { top = 0, right = 0, bottom = 0, left = 0 } = {}) =>
  x >= left && x <= width - right && y >= top && y <= height - bottom;

/** A test of whether a position is in the uncovered part of the view. */
export function viewTest(camera, size, cover) {
  const toScreen = screenProjector(camera, size);
  return (position) => isWithin(toScreen(project(position)), size, cover);
}

/** The camera that shows a position in the middle of the uncovered part. */
export function cameraOn(position, zoom, { top = 0, right = 0, bottom = 0, left = 0 } = {}) {
  const { x, y } = project(position);
  const scale = scaleAt(zoom);
  return { ...unproject({ x: x + (right - left) / 2 / scale, y: y + (bottom - top) / 2 / scale }), zoom };
}

function spanOf(values) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, length: max - min };
}

/** The closest camera, within `zooms`, that shows every position uncovered. With none it gives null. */
export function cameraAround(positions, size, cover, { min = MIN_ZOOM, max = MAX_ZOOM } = {}) {
  if (!positions.length) return null;
  const points = positions.map(project);
  const across = spanOf(points.map(({ x }) => x));
  const down = spanOf(points.map(({ y }) => y));
  const width = Math.max(1, size.width - cover.left - cover.right);
  const height = Math.max(1, size.height - cover.top - cover.bottom);
  const fitting = Math.log2(Math.min(width / across.length, height / down.length) / WORLD_SIZE);
  const zoom = clamp(Math.floor(fitting * 4) / 4, min, max);
  return cameraOn(unproject({ x: across.middle, y: down.middle }), zoom, cover);
}

/** A camera as react-native-maps takes it. */
export function regionOf(camera, { width, height }) {
  const { x, y } = project(camera);
  const scale = scaleAt(camera.zoom);
  const [north, south] = [-1, 1].map((side) => unproject({ x, y: y + (side * height) / 2 / scale }).lat);
  return {
    latitude: (north + south) / 2,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: (360 * width) / scale,
  };
}

export function cameraOf({ latitude, longitude, latitudeDelta, longitudeDelta }, { width }) {
  const [north, south] = [1, -1].map((side) =>
    project({ lat: latitude + (side * latitudeDelta) / 2, lng: longitude }),
  );
  return {
    ...unproject({ x: north.x, y: (north.y + south.y) / 2 }),
    zoom: clampZoom(Math.log2((360 * width) / longitudeDelta / WORLD_SIZE)),
  };
}
