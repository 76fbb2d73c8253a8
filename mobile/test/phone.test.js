// What only a phone needs: spoken errors, a notch at the side, and the way back from the passkey page.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AccessibilityInfo, Linking, Modal, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { signInWithPasskey } from '../src/lib/passkeys';
import { loseSignal, openApp, withStandIn } from './support/app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const server = withStandIn('stripe');
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const spoken = () => announce.mock.calls.map(([words]) => words);
beforeEach(() => announce.mockClear());

test("a form's errors are spoken once each, and its hints are not", async () => {
  await openApp('/sign-in');
  await screen.findByText('You must be 21 or older.');
  expect(spoken()).toEqual([]);
  await press('Email me a code');
  await screen.findByText(/^Enter an email address/);
  fireEvent.changeText(screen.getByLabelText('Email'), 'sam');
  await waitFor(() => expect(spoken()).toHaveLength(2));
  expect(spoken().sort()).toEqual([
    'Enter a real date, with a four-digit year.',
    'Enter an email address, like name@example.com.',
  ]);
});

test("a refusal is spoken on iOS, and left to Android's live region", async () => {
  await openApp('/sign-in');
  for (const [label, text] of Object.entries({
    Email: 'kid@example.com',
    Month: '03',
    Day: '15',
    Year: '2015',
  }))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  await press('Email me a code');
  await waitFor(() => expect(screen.UNSAFE_getByProps({ role: 'alert' }).props['aria-live']).toBe('polite'));
  await waitFor(() => expect(spoken()).toEqual(Platform.OS === 'ios' ? [expect.stringContaining('21')] : []));
});

test('on its side, a screen keeps clear of the notch and a dialog turns with it', async () => {
  const usual = useSafeAreaInsets.getMockImplementation();
  useSafeAreaInsets.mockImplementation(() => ({ top: 0, bottom: 21, left: 59, right: 47 }));
  await openApp('/profile', await server.signIn({ displayName: 'Sam' }));
  await press(/Change name/);
  const padding = { paddingLeft: 59, paddingRight: 47 };
  for (const { props } of screen.UNSAFE_getAllByProps({ role: 'main' }))
    expect(props.style).toContainEqual(padding);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  // The usual one calls a hook, so it may not come back between two renders.
  screen.unmount();
  useSafeAreaInsets.mockImplementation(usual);
});

test('leaving the passkey page by its button is backing out, not a failure', async () => {
  openAuthSessionAsync.mockImplementation(async (url, link) => ({
    type: 'success',
    url: `${link}?cancelled=true&state=${new URL(url).searchParams.get('state')}`,
  }));
  const exchange = jest.fn();
  expect(await signInWithPasskey({ exchange })).toBeNull();
  expect(exchange).not.toHaveBeenCalled();
});

test('saving a card says what is agreed to', async () => {
  await openApp('/cards', await server.signIn());
  expect(await screen.findByText(/^By saving a card/)).toBeOnTheScreen();
});

test('a guest with no signal reaches the privacy page', async () => {
  Linking.openURL.mockResolvedValue(true);
  const regainSignal = loseSignal();
  await openApp('/profile');
  await press('Privacy and terms');
  expect(await screen.findByText(/contact details .* could not be loaded/)).toBeOnTheScreen();
  await press(/Stripe’s privacy policy/);
  expect(Linking.openURL).toHaveBeenCalledWith('https://stripe.com/privacy');
  regainSignal();
});
