// Saved wineries belong to the account. A guest's stay on the device, and move into the account at sign-in.
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';
import { memoize } from '#core/collections.js';
import { personalStore, storedList } from '../stores/device';
import { currentUser, useUser } from '../stores/session';
import { remove } from './edits';
import { api, path } from './http';
import { queryClient, refresh, useStoredQuery } from './queryClient';

const SAVED_KEY = ['saved-wineries'];
const NONE = [];

export const useDeviceWineries = personalStore('shortlist', { ids: storedList(z.string()) });

const unionOf = memoize((inAccount) => memoize((onDevice) => [...new Set([...inAccount, ...onDevice])]));
const withSaved = (ids, id, saved) => [...ids.filter((other) => other !== id), ...(saved ? [id] : [])];
const setOnDevice = (id, saved) =>
  useDeviceWineries.setState(({ ids }) => ({ ids: withSaved(ids, id, saved) }));

/** The ids of my saved wineries: the same list until one changes. */
export function useSavedWineryIds() {
  const { data } = useStoredQuery(SAVED_KEY, async () => (await api.get('/saved-wineries')).wineryIds);
  return unionOf((useUser() && data) ?? NONE)(useDeviceWineries(({ ids }) => ids));
}

const setInCache = (id, saved) =>
  queryClient.setQueryData(SAVED_KEY, (ids = NONE) => withSaved(ids, id, saved));

/** Takes { id, saved }. The change shows at once, and is taken back if the server does not get it. */
export const useSaveWinery = ({ onError }) =>
  useMutation({
    mutationKey: SAVED_KEY,
    // Quick taps reach the server in their order.
    scope: { id: 'saved-wineries' },
    onMutate({ id, saved }) {
      setOnDevice(id, saved && !currentUser());
      if (!currentUser()) return;
      queryClient.cancelQueries({ queryKey: SAVED_KEY }, { revert: false });
      setInCache(id, saved);
    },
    mutationFn: async ({ id, saved }) =>
      currentUser() && (saved ? api.put : remove)(path`/saved-wineries/${id}`),
    onError(error, { id, saved }) {
      if (currentUser()) setInCache(id, !saved);
      onError(error);
    },
    onSettled: () => void (queryClient.isMutating({ mutationKey: SAVED_KEY }) === 1 && refresh(SAVED_KEY)),
  });

export async function moveWineriesToAccount() {
  for (const id of useDeviceWineries.getState().ids) {
    await api.put(path`/saved-wineries/${id}`).catch((error) => {
      if (error.code !== 'not_found') throw error;
    });
    await refresh(SAVED_KEY);
    setOnDevice(id, false);
  }
}
