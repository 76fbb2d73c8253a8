import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import STORED_BY_V1 from '../../fixtures/v1/device.json';
import { http } from '../src/data/http';
import { queryClient } from '../src/data/queryClient';
import { refreshUser } from '../src/data/session';
import { accountKey } from '../src/stores/device';
import { loseSignal, openApp, withStandIn } from './support/app';

const server = withStandIn();
const FLIGHT = '/offerings/fogline-tasting/rate';
const working = {
  setItem: AsyncStorage.setItem.getMockImplementation(),
  getItem: AsyncStorage.getItem.getMockImplementation(),
  multiGet: AsyncStorage.multiGet.getMockImplementation(),
};

async function tapStars(wine, name) {
  const stars = await screen.findByLabelText(new RegExp(`^Rate .*${wine}`));
  await act(async () => fireEvent.press(within(stars).getByRole('radio', { name })));
}

const expectOnServer = (account, count) =>
  waitFor(async () => expect((await account.http.get('/ratings')).data.ratings).toHaveLength(count));

const storedEdits = async ({ user }) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(accountKey(user.id, 'rating:')));

afterEach(() => {
  http.interceptors.request.clear();
  for (const [name, original] of Object.entries(working)) AsyncStorage[name].mockImplementation(original);
});

test('a rating made before a slow storage has given up the queue joins the three in it', async () => {
  const me = await server.signIn();
  const editedAt = '2027-06-10T20:00:00.000Z';
  for (const wineId of ['quail-zin', 'quail-rose', 'ridge-cab']) {
    const edit = { userId: me.user.id, wineId, stars: 4, note: '', editedAt };
    await AsyncStorage.setItem(accountKey(me.user.id, `rating:${editedAt}:${wineId}`), JSON.stringify(edit));
  }
  let answer;
  const slowness = new Promise((resolve) => (answer = resolve));
  AsyncStorage.multiGet.mockImplementation(async (keys, callback) => {
    const entries = await working.multiGet(keys, callback);
    if (keys[0]?.includes(':rating:')) await slowness;
    return entries;
  });

  await openApp(FLIGHT, me);
  await tapStars('Pinot Noir', '5 stars');
  expect(screen.getByText('1 of 3 rated')).toBeOnTheScreen();
  expect(await storedEdits(me)).toHaveLength(4);

  answer();
  await expectOnServer(me, 4);
  await waitFor(async () => expect(await storedEdits(me)).toEqual([]));
});

test('the queue that version 1 stored is opened and sent', async () => {
  const me = await server.signIn();
  const { id } = JSON.parse(STORED_BY_V1['personal:account']);
  await AsyncStorage.multiSet(
    Object.entries(JSON.parse(JSON.stringify(STORED_BY_V1).replaceAll(id, me.user.id))),
  );
  await server.setClock('2027-06-11T16:00:00Z');
  await openApp('/ratings', me);
  await waitFor(async () =>
    expect((await me.http.get('/ratings')).data.ratings).toMatchObject([
      { wineId: 'fogline-pinot', stars: 5, note: 'Très bon 🍷' },
      { wineId: 'fogline-chardonnay', stars: 2 },
    ]),
  );
  expect(await screen.findByText(/That wine was not found/)).toBeOnTheScreen();
});

test('while NetInfo still says offline, the banner clears and the queue drains once the API answers', async () => {
  const me = await server.signIn();
  await openApp(FLIGHT, me);
  await screen.findByText('0 of 3 rated');
  const regainSignal = loseSignal();
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false }));
  await tapStars('Chardonnay', '2 stars');
  expect(await screen.findByText('Waiting to be sent')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  regainSignal();
  await expectOnServer(me, 1);
  await waitFor(() => expect(screen.queryByText(/^Offline$|Waiting to be sent/)).toBeNull());
});

test('on a full device the cache gives way, and a rating that still does not fit is sent from memory', async () => {
  const me = await server.signIn();
  await openApp(FLIGHT, me);
  await screen.findByText('0 of 3 rated');
  await waitFor(async () => expect(await AsyncStorage.getItem('personal:queries')).not.toBeNull());
  const regainSignal = loseSignal();
  const full = () => Promise.reject(new Error('Disk full'));

  AsyncStorage.setItem.mockImplementation(async (key, value) =>
    key === 'personal:queries' || (await AsyncStorage.getItem('personal:queries'))
      ? full()
      : working.setItem(key, value),
  );
  await tapStars('Chardonnay', '2 stars');
  expect(await storedEdits(me)).toHaveLength(1);

  AsyncStorage.setItem.mockImplementation(full);
  await tapStars('Pinot Noir', '4 stars');
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  AsyncStorage.setItem.mockImplementation(working.setItem);
  regainSignal();
  await expectOnServer(me, 2);
});

test('a full device takes in a change to the account', async () => {
  const me = await server.signIn();
  await openApp('/profile', me);
  AsyncStorage.setItem.mockRejectedValue(new Error('Disk full'));
  await me.http.patch('/me', { displayName: 'Robin' });
  await act(refreshUser);
  expect(await screen.findByText('Robin')).toBeOnTheScreen();
});

test('a winery leads to a wine, which is rated and noted, and the guide leads to its picks', async () => {
  const me = await server.signIn();
  await me.http.put('/taste-profile', { sweetness: 1, body: 5, acidity: 3, tannin: 5, oak: 4, styles: [] });
  const app = await openApp('/wineries/larkspur', me);
  expect(await screen.findByText('2 of 2 suit you')).toBeOnTheScreen();
  fireEvent.press(await screen.findByText('Creekside Merlot 2021'));
  expect(await screen.findByText('Why this match')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
  fireEvent.press(await screen.findByText('Add a note'));
  fireEvent.changeText(screen.getByLabelText('Your note'), 'Plums');
  fireEvent.press(screen.getByText('Save note'));
  await waitFor(async () =>
    expect((await me.http.get('/ratings')).data.ratings).toMatchObject([{ stars: 4, note: 'Plums' }]),
  );

  app.unmount();
  await openApp('/help-me-choose', me);
  for (const answer of ['A quiet evening', 'Red', 'Familiar'])
    fireEvent.press(await screen.findByText(answer));
  expect(await screen.findByText(/You rated this very wine highly/)).toBeOnTheScreen();
});

test('a wine is kept and rated with no signal, and both exports reach the share sheet', async () => {
  const me = await server.signIn();
  const sharedText = () => new File(null, shareAsync.mock.lastCall[0]).text();
  const app = await openApp('/ratings', me);
  await screen.findByText('No ratings yet');
  const regainSignal = loseSignal();
  fireEvent.press(screen.getByLabelText('Keep a wine that is not listed'));
  fireEvent.changeText(await screen.findByLabelText('Producer'), 'Domaine Perdu');
  fireEvent.changeText(screen.getByLabelText('Wine name'), 'Vieilles Vignes');
  fireEvent.press(screen.getByText('Pinot Noir'));
  fireEvent.press(screen.getByText('Keep this wine'));
  fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  await screen.findByText('Waiting to be sent');
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByLabelText('Import and export'));
  fireEvent.press(await screen.findByText('Export ratings'));
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('text/csv');
  expect(await sharedText()).toContain('Domaine Perdu,Vieilles Vignes,,Pinot Noir,red,4,');

  regainSignal();
  await expectOnServer(me, 1);
  app.unmount();
  await openApp('/profile', me);
  fireEvent.press(await screen.findByText('Export my data'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(JSON.parse(await sharedText()).ratings).toMatchObject([{ stars: 4, wine: { private: true } }]);
});

test('the ratings that version 1 cached are read with no signal', async () => {
  const me = await server.signIn();
  const app = await openApp(FLIGHT, me);
  await screen.findByText('0 of 3 rated');
  app.unmount();
  queryClient.clear();
  const editedAt = '2027-06-10T20:00:00.000Z';
  const data = [{ wineId: 'fogline-pinot', stars: 4, note: 'From before', createdAt: editedAt, editedAt }];
  const state = { data, dataUpdatedAt: 1, status: 'success' };
  const queries = [{ queryKey: ['ratings'], queryHash: '["ratings"]', state, meta: { kept: true } }];
  const cache = { buster: '', timestamp: Date.now(), clientState: { mutations: [], queries } };
  AsyncStorage.getItem.mockImplementation(async (key) =>
    key === 'personal:queries' ? JSON.stringify(cache) : working.getItem(key),
  );
  loseSignal();
  await openApp('/ratings', me);
  expect(await screen.findByText('From before')).toBeOnTheScreen();
});
