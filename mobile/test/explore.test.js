import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { animateToRegion } from 'react-native-maps';
import { wineTitle } from '#core/catalog/catalog.js';
import { regionOf } from '#core/explore/camera.js';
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

const markerNames = () =>
  screen
    .queryAllByTestId('marker')
    .map(({ props }) => props.accessibilityLabel)
    .sort();
const lastRegion = () => animateToRegion.mock.lastCall[0];

async function openMap(path, account) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  await openApp(path, account);
  fireEvent(await screen.findByLabelText('Zoom in'), 'layout', { nativeEvent: { layout: SIZE } });
  const map = await screen.findByTestId('map');
  fireEvent(map, 'mapReady');
  return map;
}

test("Google's map draws the markers, and follows presses with its camera", async () => {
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
  expect(markerNames()).toEqual(expect.arrayContaining(['Larkspur Bench Cellars', 'Quail Gate Winery']));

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

test('a pin carries its band, and is redrawn only just after its look changes', async () => {
  const traveller = await server.signIn();
  await traveller.http.put('/taste-profile', {
    sweetness: 1,
    body: 5,
    acidity: 3,
    tannin: 5,
    oak: 4,
    styles: ['red'],
  });
  await openMap('/explore?winery=larkspur', traveller);
  const pin = await screen.findByLabelText('Larkspur Bench Cellars, Top match');
  expect(pin.props.coordinate).toEqual({ latitude: 38.459, longitude: -122.42 });
  await waitFor(() => expect(pin.props.tracksViewChanges).toBe(false));

  await act(async () => fireEvent.press(screen.getByLabelText('Save Larkspur Bench Cellars')));
  expect(screen.getByLabelText('Larkspur Bench Cellars, Top match, Saved').props.tracksViewChanges).toBe(
    true,
  );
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
