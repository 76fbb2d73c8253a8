// Rating edits that the server has not taken yet. Each lies under a storage key of its own and of its account,
// so no write can overwrite another: not at launch, before the queue is read, and not from a second browser tab.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { compareText } from '#core/text.js';
import { mergePerWine } from '#core/wine/edits.js';
import { persister } from '../data/queryClient';
import { accountKey, parseStored, writeStored } from './device';

const storedEdit = z.looseObject({ userId: z.string(), wineId: z.string(), editedAt: z.iso.datetime() });

/** `stalled` says that the last try could not send everything. */
export const useRatingQueue = create(() => ({ userId: null, edits: [], reading: null, stalled: false }));

const folderOf = (userId) => accountKey(userId, 'rating:');
const keyOf = ({ userId, editedAt, wineId }) => `${folderOf(userId)}${editedAt}:${wineId}`;

// A key that outlives its edit is harmless: the edit is sent again, and the server keeps the later one.
const erase = (edits) => AsyncStorage.multiRemove(edits.map(keyOf)).catch(() => {});

async function write(edit) {
  const save = () => writeStored(keyOf(edit), edit);
  // When the device is full, the cache gives way: it can be fetched again, and a rating cannot.
  await save().catch(async () => {
    await persister.removeClient();
    await save();
  });
}

async function read(userId) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(folderOf(userId)));
  const entries = await AsyncStorage.multiGet(keys.sort(compareText));
  const stored = entries.map(([, text]) => parseStored(storedEdit, text)).filter(Boolean);
  const queue = useRatingQueue.getState();
  if (queue.userId !== userId) return;
  const edits = mergePerWine([...stored, ...queue.edits]);
  useRatingQueue.setState({ edits });
  // A merged edit is stored before the ones that it was made from are erased.
  await Promise.all(edits.filter((edit) => !stored.includes(edit)).map(write));
  const kept = new Set(edits.map(keyOf));
  await erase(stored.filter((edit) => !kept.has(keyOf(edit))));
}

/** Swaps the queue for an account's own, or for none. What cannot be read now stays stored for the next launch. */
export const openQueue = (userId) =>
  useRatingQueue.setState({ userId, edits: [], reading: userId && read(userId).catch(() => {}) });

export const isQueued = (edit) => useRatingQueue.getState().edits.includes(edit);

/** Merges an edit with its wine's earlier one. It counts at once; the promise says whether the device kept it. */
export async function enqueue(fields) {
  const { userId, edits } = useRatingQueue.getState();
  const merged = mergePerWine([...edits, { ...fields, userId }]);
  const edit = merged.find(({ wineId }) => wineId === fields.wineId);
  useRatingQueue.setState({ edits: merged });
  try {
    await write(edit);
  } catch {
    return false;
  }
  await erase(edits.filter((earlier) => earlier.wineId === edit.wineId && keyOf(earlier) !== keyOf(edit)));
  return true;
}

export function dequeue(edit) {
  useRatingQueue.setState(({ edits }) => ({ edits: edits.filter((other) => other !== edit) }));
  return erase([edit]);
}
