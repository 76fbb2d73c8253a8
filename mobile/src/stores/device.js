// What the app stores on the device for the person using it, and how it is all erased.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const PERSONAL = 'personal:';
const resets = [];

/** What `schema` makes of stored JSON, or undefined if it is missing or damaged. */
export function parseStored(schema, text) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export const readStored = async (key, schema) => parseStored(schema, await AsyncStorage.getItem(key));
export const writeStored = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

/** A stored list that loses only its damaged items. */
export const storedList = (item) =>
  z
    .array(item.nullable().catch(null))
    .transform((items) => items.filter(Boolean))
    .catch([]);

// On a full device a change still holds in memory, and only a caller that awaits it hears of the failure.
function setItem(key, text) {
  const saving = AsyncStorage.setItem(key, text);
  saving.catch(() => {});
  return saving;
}

/**
 * A zustand store that survives a restart and is emptied at sign-out. Each of its `fields` is a schema whose
 * `catch` gives the value to start from, also when the stored one is damaged. `hydrated` says that it has been read.
 */
export function personalStore(name, fields) {
  const schema = z.object(fields);
  const initial = schema.parse({});
  const store = create(
    persist(() => ({ ...initial, hydrated: false }), {
      name: PERSONAL + name,
      version: 1,
      storage: createJSONStorage(() => ({ ...AsyncStorage, setItem })),
      partialize: ({ hydrated, ...stored }) => stored,
      merge: (stored, current) => ({ ...current, ...schema.safeParse(stored).data }),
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

export function erasePersonalData() {
  for (const reset of resets) reset();
  return eraseKeys(PERSONAL);
}

export const eraseAccountData = (userId) => eraseKeys(accountKey(userId, ''));
