// My taste profile, and the changes to it that my ratings suggest. A guest's profile stays on the device.
import { useMutation, useQuery } from '@tanstack/react-query';
import { tasteProfile } from '#core/schemas/taste.js';
import { editedProfile, isSameProfile } from '#core/taste/edits.js';
import { BLANK_PROFILE } from '#core/taste/palate.js';
import { personalStore } from '../stores/device';
import { currentUser, useUser } from '../stores/session';
import { LEARNED_KEY } from './crowd';
import { api } from './http';
import { queryClient, refresh, sendAndCache, useStoredQuery } from './queryClient';

const PROFILE_KEY = ['taste-profile'];
export const SUGGESTIONS_KEY = ['suggestions'];

export const useDeviceProfile = personalStore('palate', { profile: tasteProfile.nullable().catch(null) });

const isBlank = (profile) => !profile || isSameProfile(profile, BLANK_PROFILE);
const readProfile = async () => (await api.get('/taste-profile')).profile;
const useAccountProfile = () => useStoredQuery(PROFILE_KEY, readProfile);
// A guest's answers stay in use after sign-in, until the account is known to have some.
const followsDevice = (user, onDevice, inAccount) => !user || (Boolean(onDevice) && isBlank(inAccount));

export const dropDeviceProfile = () => useDeviceProfile.setState({ profile: null });

/** My taste profile or null as `data`, with a query's `isLoading`, `error` and `refetch`. */
export function useTasteProfile() {
  const { data, isLoading, error, refetch } = useAccountProfile();
  const { profile, hydrated } = useDeviceProfile();
  return followsDevice(useUser(), profile, data)
    ? { data: hydrated ? profile : undefined, isLoading: !hydrated, error: null, refetch }
    : { data, isLoading, error, refetch };
}

async function saveInAccount(send) {
  await sendAndCache(PROFILE_KEY, send, (cached, { profile }) => profile);
  refresh(SUGGESTIONS_KEY, LEARNED_KEY);
}

async function editProfile(changes) {
  const onDevice = useDeviceProfile.getState().profile;
  if (!followsDevice(currentUser(), onDevice, queryClient.getQueryData(PROFILE_KEY)))
    return saveInAccount(() => api.patch('/taste-profile', changes));
  const profile = editedProfile(onDevice ?? BLANK_PROFILE, changes);
  return useDeviceProfile.setState({ profile: isBlank(profile) ? null : profile });
}

/** Takes the fields to change. `byStyle` changes only the styles that it names. */
export const useEditProfile = () => useMutation({ mutationFn: editProfile });

async function replaceAccountProfile(profile) {
  await saveInAccount(() => api.put('/taste-profile', profile));
  if (useDeviceProfile.getState().profile === profile) dropDeviceProfile();
}

/** Moves the device's profile into an account that has none. Different ones are left for their owner to settle. */
export async function moveProfileToAccount() {
  const onDevice = useDeviceProfile.getState().profile;
  if (!onDevice) return;
  const inAccount = await readProfile();
  if (isBlank(inAccount)) await replaceAccountProfile(onDevice);
  else if (isSameProfile(inAccount, onDevice)) dropDeviceProfile();
  else await refresh(PROFILE_KEY);
}

/** { inAccount, onDevice } when each has a profile and they differ; otherwise null, or undefined until that is known. */
export function useProfileConflict() {
  const { data: inAccount, isLoading } = useAccountProfile();
  const onDevice = useDeviceProfile(({ profile }) => profile);
  if (!useUser() || !onDevice) return null;
  if (isLoading) return undefined;
  return isBlank(inAccount) || isSameProfile(inAccount, onDevice) ? null : { inAccount, onDevice };
}

/** Takes the device's profile. */
export const useReplaceAccountProfile = () => useMutation({ mutationFn: replaceAccountProfile });

export const useSuggestions = ({ enabled }) =>
  useQuery({ queryKey: SUGGESTIONS_KEY, queryFn: () => api.get('/taste-profile/suggestions'), enabled });

async function dismiss({ changes }) {
  await api.post('/taste-profile/dismissals', { attributes: changes.map(({ attribute }) => attribute) });
  await refresh(SUGGESTIONS_KEY);
}

const ACTIONS = {
  accept: (offer) => editProfile(offer.edit),
  dismiss,
  // Dismissed first, or the same suggestion would come straight back.
  undo: (offer) => dismiss(offer).then(() => editProfile(offer.reversal)),
};

/** Takes { action, offer }, where an offer has its `changes`, and the `edit` and `reversal` that they make. */
export const useAnswerSuggestion = () =>
  useMutation({ mutationFn: ({ action, offer }) => ACTIONS[action](offer) });
