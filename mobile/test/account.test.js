import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { openApp, withStandIn } from './support/app';

jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text) => crypto.hash('sha256', text, 'base64'),
  };
});

const server = withStandIn();
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function requestCode(email, year) {
  await type('Email', email);
  await type('Month', '3');
  await type('Day', '15');
  await type('Year', year);
  await press('Email me a code');
}

test('a link opens its tab, and a guest is invited to sign in', async () => {
  await openApp('/trip');
  expect(await screen.findByText('Your trip, day by day')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  expect(await screen.findByText('Make the valley yours')).toBeOnTheScreen();
});

test('someone under 21 is refused', async () => {
  await openApp('/sign-in');
  await requestCode('young@example.com', '2008');
  expect(await screen.findByText('You must be 21 or older to sign in.')).toBeOnTheScreen();
});

test('a first sign-in keeps its token in the keychain and asks for a name', async () => {
  await openApp('/sign-in');
  await requestCode('new@example.com', '2002');
  await screen.findByText('Check your email');
  await type('Code', await server.codeFor('new@example.com'));
  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('session-token')).toMatch(/^ey/);
});

test('sign-out empties the keychain', async () => {
  await openApp('/profile', await server.signIn());
  await press('Sign out');
  expect(await screen.findByText('Make the valley yours')).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('session-token')).toBeNull();
});

test("a passkey sign-in opens the server's page with a PKCE challenge, and trades the code that comes back", async () => {
  WebBrowser.openAuthSessionAsync.mockImplementation(async (url, link) => ({
    type: 'success',
    url: `${link}?code=never-issued&state=${new URL(url).searchParams.get('state')}`,
  }));
  await openApp('/sign-in');
  await press('Use a passkey');
  expect(await screen.findByText(/That passkey was not accepted/)).toBeOnTheScreen();
  const [url, link] = WebBrowser.openAuthSessionAsync.mock.calls[0];
  expect(url).toMatch(/\/passkey\?.*code_challenge=[\w-]{43}&/);
  expect(link).toBe('winetasting://passkey-done');
});
