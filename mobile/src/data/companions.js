// The palates of the people I travel with. They belong to the account; any on the device move into it at sign-in.
import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import { z } from 'zod';
import { memoize } from '#core/collections.js';
import { newCompanion } from '#core/schemas/taste.js';
import { levelsOf } from '#core/taste/score.js';
import { personalStore, storedList } from '../stores/device';
import { useUser } from '../stores/session';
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

/** The query for the account's side alone, which says whether the list is loading or has failed. */
export const useCompanionsQuery = () =>
  useStoredQuery(COMPANIONS_KEY, async () => (await api.get('/companions')).companions);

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

/** Takes { name, profile }, and switches to "Us". */
export function useAddCompanion() {
  const form = useId();
  return useMutation({
    mutationFn: (companion) => saveInAccount(() => create('/companions', companion, form)),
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
    // The key comes from the person, so that a restart, or a second device that has them too, makes one record.
    const key = `${levelsOf(companion.profile).join('')}:${encodeURIComponent(companion.name)}`;
    await saveInAccount(() => api.post('/companions', companion, { headers: { 'Idempotency-Key': key } }));
    changeOnDevice(without(id));
  }
}
