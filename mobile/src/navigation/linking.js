import * as Linking from 'expo-linking';
import { SERVER_URL } from '../lib/serverAddress';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: [Linking.createURL('/'), SERVER_URL],
  // The answer from the passkey page is for the sign-in that opened it, not a place to go.
  filter: (url) => !url.includes('passkey-done'),
  // The tabs lie beneath every link, so that Back always has somewhere to go.
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_ROUTES) }, ...pathsOf(STACK_ROUTES) },
  },
};
