import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { ErrorBoundary } from 'react-error-boundary';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { animateToRegion, redraw } from 'react-native-maps';
import { wineTitle } from '#core/catalog/catalog.js';
import { regionOf } from '#core/explore/camera.js';
import { aWinery } from '../../server/test/support/factories';
import { NumberedFace } from '../src/components/explore/faces';
import { MapSurface } from '../src/components/explore/MapSurface';
import { largeStorage } from '../src/lib/largeStorage';
import { queryClient } from '../src/data/queryClient';
// Loaded here, so that compiling them on a cold cache does not count against a test's wait.
import '../src/components/explore/SlidingSheet';
import '../src/lib/map/surface';
import '../src/screens/explore/ExplorerTab';
import { loseSignal, openApp, withStandIn } from './support/app';

const server = withStandIn();
const ANDROID_VALUE_LIMIT = 2_000_000;
const SIZE = { width: 390, height: 600 };

const NEIGHBORS = [0, 1].map((at) =>
  aWinery({ name: `Neighbor ${at}`, lat: 38.58, lng: -122.58 + at / 100 }),
);
const BOLD_REDS = { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: ['red'] };
const isAndroid = Platform.OS === 'android';
const [, setReducedMotion] = AccessibilityInfo.addEventListener.mock.calls.find(
  ([name]) => name === 'reduceMotionChanged',
);
const { hasMapsKey } = Constants.expoConfig.extra;

afterEach(() => {
  animateToRegion.mockClear();
  setReducedMotion(false);
  hasMapsKey[Platform.OS] = true;
});

const markerNames = () =>
  screen
    .queryAllByTestId('marker')
    .flatMap(({ props }) => props.title ?? [])
    .sort();
const lastRegion = () => animateToRegion.mock.lastCall[0];

async function openMap(path, account) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  await openApp(path, account);
  fireEvent(await screen.findByTestId('map-pane'), 'layout', { nativeEvent: { layout: SIZE } });
  const map = await screen.findByTestId('map');
  fireEvent(map, 'mapReady');
  return map;
}

test("Google's map draws the markers, and follows presses with its camera", async () => {
  await server.addToCatalog({ providers: NEIGHBORS });
  const map = await openMap('/explore?at=38.44,-122.4,8.5');
  expect(map.props).toMatchObject({
    provider: 'google',
    initialRegion: regionOf({ lat: 38.44, lng: -122.4, zoom: 8.5 }, SIZE),
  });
  expect(
    await screen.findByText('Location is off, so distances are from the valley center.'),
  ).toBeOnTheScreen();
  expect(animateToRegion).not.toHaveBeenCalled();

  fireEvent.press(screen.getByLabelText(/^\d wineries near/));
  expect(lastRegion().longitudeDelta).toBeLessThan(map.props.initialRegion.longitudeDelta / 2);
  expect(lastRegion().latitudeDelta).toBeGreaterThan(0);
  expect(markerNames()).toEqual(expect.arrayContaining(['Neighbor 0', 'Neighbor 1']));
  fireEvent(map, 'regionChangeComplete', regionOf({ lat: 38.44, lng: -122.4, zoom: 10 }, SIZE));

  // Android reports a marker's press to the map as well, which must not close the card.
  const coordinate = { latitude: 38.459, longitude: -122.42 };
  fireEvent.press(screen.getByLabelText('Larkspur Bench Cellars'));
  fireEvent(map, 'press', { nativeEvent: { action: 'marker-press', coordinate } });
  expect(await screen.findByText(/^Next available: Today, 10:00 AM/)).toBeOnTheScreen();
  fireEvent(map, 'press', { nativeEvent: { coordinate } });
  expect(screen.queryByText(/^Next available/)).toBeNull();

  fireEvent(map, 'regionChangeComplete', regionOf({ lat: 38.256, lng: -122.35, zoom: 15 }, SIZE));
  expect(markerNames()).toEqual(['Fog Hollow Vineyards']);
  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(lastRegion().longitudeDelta).toBeCloseTo(
    regionOf({ lat: 38.256, lng: -122.35, zoom: 16 }, SIZE).longitudeDelta,
    8,
  );
});

test('a marker is named by its title, joined to its place, and redrawn when its look changes', async () => {
  const traveller = await server.signIn();
  await traveller.http.put('/taste-profile', BOLD_REDS);
  await openMap('/explore?at=38.44,-122.4,11', traveller);
  const pin = await screen.findByLabelText('Larkspur Bench Cellars, Top match');
  expect(pin.props.description).toMatch(/^One of your best in view, \$\d+ per person$/);
  expect(screen.getAllByTestId('line').map(({ props }) => props.coordinates[0])).toContainEqual({
    latitude: 38.459,
    longitude: -122.42,
  });

  // Android takes a new zIndex only from a new marker.
  fireEvent.press(pin);
  const chosen = screen.getByLabelText('Larkspur Bench Cellars, Top match');
  expect(chosen === pin).toBe(!isAndroid);
  await waitFor(() => expect(chosen.props.tracksViewChanges).toBe(false));

  redraw.mockClear();
  await act(async () => fireEvent.press(await screen.findByLabelText('Save Larkspur Bench Cellars')));
  const saved = screen.getByLabelText('Larkspur Bench Cellars, Top match, Saved');
  expect(saved.props.tracksViewChanges).toBe(true);
  expect(redraw.mock.calls.flat().includes('pin:larkspur')).toBe(isAndroid);
});

test('a press leaves the camera where it is, and reduced motion moves it at once', async () => {
  const camera = { lat: 38.4, lng: -122.42, zoom: 11 };
  await openMap(`/explore?at=${Object.values(camera)}`);
  act(() => setReducedMotion(true));
  fireEvent.press(await screen.findByLabelText('Larkspur Bench Cellars'));
  // iOS has begun to center the marker by itself.
  expect(animateToRegion.mock.calls).toEqual(isAndroid ? [] : [[regionOf(camera, SIZE), 0]]);
  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(animateToRegion).toHaveBeenLastCalledWith(regionOf({ ...camera, zoom: 12 }, SIZE), 0);
});

test('a route is drawn through its positions, under numbered stops', async () => {
  const route = [
    { lat: 38.3, lng: -122.3 },
    { lat: 38.5, lng: -122.47 },
  ];
  const markers = route.map((position, at) => ({
    key: `${at}`,
    ...position,
    face: <NumberedFace number={at + 1} />,
  }));
  render(
    <ErrorBoundary fallback={null}>
      <MapSurface camera={{ ...route[0], zoom: 10 }} size={SIZE} {...{ route, markers }} />
    </ErrorBoundary>,
  );
  const [, line] = await screen.findAllByTestId('line');
  expect(line.props.coordinates.map(({ latitude }) => latitude)).toEqual([38.3, 38.5]);
  expect(screen.getByText('2', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a build with no Maps key shows the list, and never mounts the map', async () => {
  hasMapsKey[Platform.OS] = false;
  await openApp('/explore?view=map&winery=larkspur');
  expect(await screen.findByLabelText('Save Larkspur Bench Cellars')).toBeOnTheScreen();
  for (const name of ['Map', 'Zoom in', 'In the map’s area'])
    expect(screen.queryByLabelText(name)).toBeNull();
  expect(screen.queryByTestId('map')).toBeNull();
});

test('ten times the demo catalog is kept in a file, and the map and search open from it with no signal', async () => {
  const { count, wine } = await server.addValley(10);
  const online = await openApp('/search');
  await waitFor(async () =>
    expect((await largeStorage.read('catalog')).packed.wines.count).toBeGreaterThan(20_000),
  );
  online.unmount();
  expect(JSON.stringify(await largeStorage.read('catalog')).length).toBeGreaterThan(ANDROID_VALUE_LIMIT);

  queryClient.clear();
  const regainSignal = loseSignal();
  await openMap('/explore');
  expect(screen.getByText(`${count.toLocaleString('en')} wineries`)).toBeOnTheScreen();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(markerNames().length).toBeGreaterThan(5);

  fireEvent.press(screen.getByLabelText('Search'));
  fireEvent.changeText(await screen.findByLabelText('Search wines'), `${wine.producer} ${wine.name}`);
  expect(await screen.findAllByText(wineTitle(wine))).not.toHaveLength(0);
  regainSignal();
});
