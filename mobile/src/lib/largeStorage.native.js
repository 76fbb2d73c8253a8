// For values too large for AsyncStorage, which fails on Android at about 2 MB.
import { File, Paths } from 'expo-file-system';

const fileOf = (name) => new File(Paths.document, `${name}.json`);

export const largeStorage = {
  read: async (name) => (fileOf(name).exists ? JSON.parse(await fileOf(name).text()) : undefined),
  write: async (name, value) => fileOf(name).write(JSON.stringify(value)),
};
