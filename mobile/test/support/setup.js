// Stand-ins for the native modules that every screen touches. A test mocks any other that it needs.
import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';

// Any logged error fails its test: a missing translation is one. But responses from the real server arrive when
// they arrive, so no test can wrap them in act().
const errors = [];
console.error = (...parts) => /not wrapped in act/.test(parts[0]) || errors.push(format(...parts));
afterEach(() => expect(errors.splice(0)).toEqual([]));

configure({ asyncUtilTimeout: 60_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => ({
  createURL: (path) => `winetasting://${path.replace(/^\//, '')}`,
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true],
  isLoaded: () => true,
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-file-system', () => {
  const files = new Map();
  class File {
    constructor(folder, name) {
      this.name = name;
      this.uri = name;
      this.exists = files.has(name);
    }
    text = async () => files.get(this.name);
    write = (text) => void files.set(this.name, text);
  }
  class Directory {
    create() {}
  }
  return { Directory, File, Paths: {} };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const animateToRegion = jest.fn();
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return <View testID="map" {...props} />;
  }
  const redraw = jest.fn();
  function Marker({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ redraw: () => redraw(props.identifier) }));
    // Google's marker takes its spoken name from its title.
    return <View testID="marker" {...props} accessibilityLabel={props.title} />;
  }
  const Polyline = (props) => <View testID="line" {...props} />;
  return {
    __esModule: true,
    default: MapView,
    Marker,
    Polyline,
    Callout: View,
    PROVIDER_GOOGLE: 'google',
    animateToRegion,
    redraw,
  };
});
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { extra: { hasMapsKey: { ios: true, android: true } } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ status: 'denied' }),
}));

jest.mock('../../src/lib/serverAddress', () => ({ SERVER_URL: 'http://localhost' }));
