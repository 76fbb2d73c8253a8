// What the app keeps on the device for the person using it, and how it is all forgotten.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const PERSONAL = 'personal:';
const resets = [];

/** A zustand store that survives a restart and is emptied at sign-out. `hydrated` says that it has been read. */
export function personalStore(name, initial) {
  const store = create(
    persist(() => ({ ...initial, hydrated: false }), {
      name: PERSONAL + name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ hydrated, ...kept }) => kept,
      onRehydrateStorage: () => () => store.setState({ hydrated: true }),
    }),
  );
  resets.push(() => store.setState(initial));
  return store;
}

/** The storage key for something that belongs to one account, and outlives that account's session. */
export const accountKey = (userId, name) => `account:${userId}:${name}`;

async function eraseKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}

export function forgetPersonalData() {
  for (const reset of resets) reset();
  return eraseKeys(PERSONAL);
}

export const forgetAccountData = (userId) => eraseKeys(accountKey(userId, ''));
