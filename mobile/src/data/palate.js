// My taste profile, and the changes to it that my ratings suggest.
import { useMutation, useQuery } from '@tanstack/react-query';
import { LEARNED_KEY } from './crowd';
import { api } from './http';
import { refresh, sendAndCache, useStoredQuery } from './queryClient';

const PROFILE_KEY = ['taste-profile'];
export const SUGGESTIONS_KEY = ['suggestions'];

/** A query whose data is my taste profile, or null if I have none. It never runs for a guest. */
export const useTasteProfile = () =>
  useStoredQuery(PROFILE_KEY, async () => (await api.get('/taste-profile')).profile);

async function editProfile(changes) {
  await sendAndCache(
    PROFILE_KEY,
    () => api.patch('/taste-profile', changes),
    (cached, { profile }) => profile,
  );
  refresh(SUGGESTIONS_KEY, LEARNED_KEY);
}

/** Takes the fields to change. `byStyle` changes only the styles that it names. */
export const useEditProfile = () => useMutation({ mutationFn: editProfile });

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
