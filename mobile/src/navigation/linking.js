import * as Linking from 'expo-linking';
import { SERVER_URL } from '../lib/serverAddress';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: [Linking.createURL('/'), SERVER_URL],
  // The answers from the passkey and card pages are for the screen that opened them, not places to go.
  filter: (url) => !/passkey-done|card-return/.test(url),
  // The tabs lie beneath every link, so that Back always has somewhere to go.
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_ROUTES) }, ...pathsOf(STACK_ROUTES) },
  },
};
