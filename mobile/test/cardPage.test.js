// Production mode with the fake Stripe. A stand-in for the in-app browser follows the card page's redirects.
import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';
import { openApp, withStandIn } from './support/app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const server = withStandIn('stripe');
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

async function follow(url, appLink) {
  if (url.startsWith(appLink)) return { type: 'success', url };
  const options = {
    adapter: 'http',
    proxy: false,
    maxRedirects: 0,
    validateStatus: (status) => status === 302,
  };
  return follow((await axios.get(url, options)).headers.location, appLink);
}

async function visitPage(button) {
  openAuthSessionAsync.mockReset().mockImplementation(follow);
  await press(button);
  expect(openAuthSessionAsync.mock.calls[0][2]).toEqual({ preferEphemeralSession: true });
  expect((await openAuthSessionAsync.mock.results[0].value).url).toBe('winetasting://card-return');
}

test('a card is saved and its payment approved in the in-app browser, which returns to the app', async () => {
  await server.setStripe({ setup: 'page', card: 'authenticate' });
  await openApp('/offerings/larkspur-tasting/book', await server.signIn());
  await press(/^2:00 PM/, 'radio');
  await press('Add a card');
  await visitPage('Open the card page');
  await press('Pay $170');
  await visitPage('Approve at my bank');
  await server.setClock('2027-06-11T15:00:04Z');
  await server.runJobs();
  expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
});
