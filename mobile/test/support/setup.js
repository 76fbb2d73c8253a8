// Stand-ins for the native modules that every screen touches. A test mocks any other that it needs.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// Answers from the real server arrive when they arrive, so no test can wrap them in act().
const logError = console.error;
console.error = (message, ...rest) => /not wrapped in act/.test(message) || logError(message, ...rest);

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
      this.exists = files.has(name);
    }
    text = async () => files.get(this.name);
    write = (text) => void files.set(this.name, text);
  }
  return { File, Paths: {} };
});

jest.mock('../../src/lib/serverAddress', () => ({ SERVER_URL: 'http://localhost' }));
