// The palates of the people I travel with. They belong to the account; a guest's move into it at sign-in.
import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import { z } from 'zod';
import { memoize } from '#core/collections.js';
import { newCompanion } from '#core/schemas/taste.js';
import { nameAmong } from '#core/taste/edits.js';
import { levelsOf } from '#core/taste/score.js';
import { personalStore, storedList } from '../stores/device';
import { currentUser, useUser } from '../stores/session';
import { create, remove } from './edits';
import { api, path } from './http';
import { refresh, sendAndCache, useStoredQuery } from './queryClient';

const COMPANIONS_KEY = ['companions'];
const NOBODY = [];

/** `together` is the Me/Us switch, which each device keeps for itself. */
export const useDeviceCompanions = personalStore('companions', {
  companions: storedList(newCompanion.extend({ id: z.string() })),
  together: z.boolean().catch(false),
});

const joined = memoize((inAccount) => memoize((onDevice) => [...inAccount, ...onDevice]));
const comingOf = memoize((companions) => companions.filter((companion) => companion.coming));
const without = (id) => (companions) => companions.filter((companion) => companion.id !== id);
const isOnDevice = (id) => useDeviceCompanions.getState().companions.some((companion) => companion.id === id);
const changeOnDevice = (change) =>
  useDeviceCompanions.setState(({ companions }) => ({ companions: change(companions) }));

const readCompanions = async () => (await api.get('/companions')).companions;

/** The query for the account's side alone, which says whether the list is loading or has failed. */
export function useCompanionsQuery() {
  const { data, error, refetch } = useStoredQuery(COMPANIONS_KEY, readCompanions);
  const hydrated = useDeviceCompanions((store) => store.hydrated);
  return useUser() ? { data, error, refetch } : { data: hydrated ? NOBODY : undefined, error: null, refetch };
}

/** Each is { id, name, profile, coming }. It is the same list until one changes. */
export function useCompanions() {
  const { data } = useCompanionsQuery();
  return joined((useUser() && data) ?? NOBODY)(useDeviceCompanions(({ companions }) => companions));
}

/** Who the app is choosing for besides me, which is nobody under "Me". */
export function useParty() {
  const companions = useCompanions();
  return useDeviceCompanions(({ together }) => together) ? comingOf(companions) : NOBODY;
}

export const setTogether = (together) => useDeviceCompanions.setState({ together });

async function saveInAccount(send) {
  await sendAndCache(COMPANIONS_KEY, send, (companions = NOBODY, { companion }) =>
    companions.some(({ id }) => id === companion.id)
      ? companions.map((other) => (other.id === companion.id ? companion : other))
      : [...companions, companion],
  ).finally(() => void refresh(COMPANIONS_KEY));
}

function addOnDevice(companion) {
  const added = { id: `device-${Date.now()}`, coming: true, ...companion };
  changeOnDevice((companions) => [...companions, added]);
}

/** Takes { name, profile }, and switches to "Us". */
export function useAddCompanion() {
  const form = useId();
  return useMutation({
    mutationFn: async (companion) =>
      currentUser() ? saveInAccount(() => create('/companions', companion, form)) : addOnDevice(companion),
    onSuccess: () => setTogether(true),
  });
}

async function editCompanion({ id, profile, ...changes }) {
  if (!isOnDevice(id))
    return saveInAccount(() => api.patch(path`/companions/${id}`, { ...changes, profile }));
  const edited = (companion) => ({ ...companion, ...changes, profile: { ...companion.profile, ...profile } });
  return changeOnDevice((companions) =>
    companions.map((companion) => (companion.id === id ? edited(companion) : companion)),
  );
}

/** Takes the `id` and what changed; `profile` holds only the answers that did. */
export const useEditCompanion = () => useMutation({ mutationFn: editCompanion });

async function removeCompanion(id) {
  if (isOnDevice(id)) changeOnDevice(without(id));
  else
    await sendAndCache(
      COMPANIONS_KEY,
      () => remove(path`/companions/${id}`),
      (cached = NOBODY) => without(id)(cached),
    );
}

export const useRemoveCompanion = (options) => useMutation({ mutationFn: removeCompanion, ...options });

export async function moveCompanionsToAccount() {
  for (const { id, ...companion } of useDeviceCompanions.getState().companions) {
    const name = nameAmong(await readCompanions(), companion);
    // The key comes from the person, so that a second device that has them too makes one record.
    const headers = {
      'Idempotency-Key': `${levelsOf(companion.profile).join('')}:${encodeURIComponent(name)}`,
    };
    if (name) await saveInAccount(() => api.post('/companions', { ...companion, name }, { headers }));
    else await refresh(COMPANIONS_KEY);
    changeOnDevice(without(id));
  }
}
