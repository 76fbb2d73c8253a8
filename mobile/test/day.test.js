// Planning a day on the phones' code paths: the route on Google's map, the share sheet, and what the device keeps.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { useDayOrder } from '../src/data/dayOrder';
import { useDayDrafts } from '../src/stores/dayDrafts';
import { loseSignal, openApp, withStandIn } from './support/app';

const server = withStandIn();

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test('a day is a numbered route on the map, and reaches the share sheet as text and as a calendar', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp('/day');
  fireEvent(await screen.findByTestId('route-map'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 220 } },
  });
  const markers = await screen.findAllByTestId('marker');
  expect(markers.map(({ props }) => props.title)).toEqual([
    'Start: Yountville',
    ...[1, 2, 3].map((number) => expect.stringMatching(`^Stop ${number}: `)),
  ]);
  const { coordinates } = screen.getAllByTestId('line').at(-1).props;
  for (const { props } of markers) expect(coordinates).toContainEqual(props.coordinate);

  await press('Share this day');
  await press('Share as text');
  await waitFor(() => expect(screen.queryByText('Share as text')).toBeNull());
  expect(share.mock.lastCall[0].message).toContain('at Quail Gate Winery · not booked yet');
  await press('Share this day');
  await press('Share a calendar file');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('text/calendar');
  expect((await new File(null, uri).text()).match(/BEGIN:VEVENT/g)).toHaveLength(4);
});

test('a kept day is read back with no signal, and damaged drafts are dropped', async () => {
  const app = await openApp('/day');
  await press('Lock: Quail Gate Winery');
  await screen.findByLabelText('Unlock: Quail Gate Winery');
  app.unmount();

  const stored = JSON.parse(await AsyncStorage.getItem('personal:dayDrafts'));
  stored.state.days.push({ date: '2027-06-13', plan: { stops: 'damaged' } });
  useDayDrafts.setState({ days: [] });
  await AsyncStorage.setItem('personal:dayDrafts', JSON.stringify(stored));
  await AsyncStorage.setItem(
    'personal:dayOrder',
    JSON.stringify({ version: 1, state: { order: { lines: 1 } } }),
  );
  await act(() => Promise.all([useDayDrafts, useDayOrder].map(({ persist }) => persist.rehydrate())));
  expect(useDayDrafts.getState().days).toHaveLength(1);
  expect(useDayOrder.getState().order).toBeNull();

  const regainSignal = loseSignal();
  try {
    await openApp('/day');
    await screen.findByLabelText('Unlock: Quail Gate Winery');
    await screen.findByRole('button', { name: 'Book the day', disabled: true });
  } finally {
    regainSignal();
  }
});

test('nothing is sent until the device has kept its key', async () => {
  const me = await server.signIn();
  await me.http.post('/payment-methods', { demoCard: 'approved' });
  const countBookings = async () => (await me.http.get('/bookings')).data.bookings.length;
  await openApp('/day', me);
  await press('Book the day');
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key === 'personal:dayOrder' ? Promise.reject(new Error('Disk full')) : setItem(key, value),
  );
  await press(/^Pay/);
  await screen.findByText(/This device has no room/);
  await screen.findByText('Nothing is booked');
  expect(await countBookings()).toBe(0);

  AsyncStorage.setItem.mockImplementation(setItem);
  await press(/^Pay/);
  await screen.findByText('Your day is booked');
  expect(await countBookings()).toBe(3);
});
