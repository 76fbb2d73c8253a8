// Every route, sheet and dialog on the phones' code paths. A logged error or a missing translation fails its stop.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions, Linking, Modal } from 'react-native';
import { pathOf, TOURS } from '../../e2e/support/stops.js';
import { Sheet } from '../src/components/explore/Sheet';
import { ROUTES } from '../src/navigation/routes';
import { useConnection } from '../src/stores/connection';
import { loseSignal, openApp, withStandIn } from './support/app';

const SOURCE = join(__dirname, '../src');
const MAP_SIZE = { width: 390, height: 600 };
// A phone has no page for the browser's half of a passkey, and says so.
const ON_A_PHONE = { passkey: { shows: 'There is nothing here' } };

const server = withStandIn();
const opened = new Set();
let tour;

beforeAll(async () => {
  // Loaded here, so that compiling them on a cold cache does not count against a stop's wait.
  await Promise.all(ROUTES.map(({ load }) => load?.()));
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  tour = await server.furnish();
});

const dialogs = () => screen.UNSAFE_queryAllByType(Modal);

function noteOverlays() {
  for (const overlay of [...dialogs(), ...screen.UNSAFE_queryAllByType(Sheet)])
    for (let owner = overlay._fiber._debugOwner; owner; owner = owner._debugOwner)
      opened.add(owner.type.name);
}

async function tap(name) {
  const control = await waitFor(() => {
    const top = dialogs().length ? within(dialogs().at(-1)) : screen;
    const [found] = [
      ...['button', 'radio', 'tab'].flatMap((role) => top.queryAllByRole(role, { name, disabled: false })),
      ...top.queryAllByTestId('marker').filter(({ props }) => name.test?.(props.accessibilityLabel)),
    ];
    if (!found) throw new Error(`No control is named ${name}`);
    return found;
  });
  await act(async () => fireEvent.press(control));
}

async function enter(fields = {}) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function settle() {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  noteOverlays();
}

async function visit(stop) {
  const { route, typed, edited, first, shows, taps = [] } = { ...stop, ...ON_A_PHONE[stop.route] };
  if (route === 'explore') {
    fireEvent(await screen.findByTestId('map-pane'), 'layout', {
      nativeEvent: { layout: MAP_SIZE },
    });
    fireEvent(await screen.findByTestId('map'), 'mapReady');
  }
  await enter(typed);
  if (first) await tap(first);
  expect(await screen.findAllByText(shows, { exact: false })).not.toHaveLength(0);
  await settle();
  await enter(edited);
  for (const name of taps) {
    await tap(name);
    await settle();
  }
}

for (const [role, stops] of Object.entries(TOURS)) {
  for (const stop of stops.filter(({ offline }) => !offline)) {
    test(`the ${role} opens /${stop.route}${stop.query ?? ''}`, async () => {
      await openApp(pathOf(stop, tour.ids), tour.accounts[role]);
      await visit(stop);
    });
  }
}

test('the stops with no signal follow one another', async () => {
  await openApp('/palate', tour.accounts.taster);
  await screen.findByText('Grapes that fit you');
  const [, followLink] = Linking.addEventListener.mock.lastCall;
  const regainSignal = loseSignal();
  try {
    act(() => useConnection.setState({ offline: true }));
    for (const stop of TOURS.taster.filter(({ offline }) => offline)) {
      act(() => followLink({ url: `winetasting:/${pathOf(stop, tour.ids)}` }));
      await visit(stop);
    }
  } finally {
    regainSignal();
  }
});

test('the stops leave out no route, sheet or dialog', () => {
  const visited = Object.values(TOURS).flatMap((stops) => stops.map(({ route }) => route));
  expect(ROUTES.map(({ path }) => path).filter((path) => !visited.includes(path))).toEqual([]);

  const owners = readdirSync(SOURCE, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) =>
      readFileSync(join(SOURCE, file), 'utf8').split(/^(?=(?:export )?(?:default )?function )/m),
    )
    .filter((code) => /<(Dialog|ConfirmDialog|Sheet)\b/.test(code))
    .map((code) => code.match(/function (\w+)/)[1]);
  expect(owners).toContain('NoteDialog');
  expect(owners.filter((name) => !opened.has(name))).toEqual([]);
});
