import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { personalStore } from './device';
import { KEPT, queryClient, refreshQueries } from './queries';
import { useSession, useUser } from './session';

const PROFILE_KEY = ['taste-profile'];

/** A query whose data is my taste profile, or null if I have none. It never runs for a guest. */
export const useTasteProfile = () =>
  useQuery({
    queryKey: PROFILE_KEY,
    queryFn: async () => (await api.get('/taste-profile')).profile,
    enabled: Boolean(useUser()),
    meta: KEPT,
  });

/** Unfinished quizzes as { step, answers }, by whose they are: 'me', 'newcomer' or a companion's id. */
export const useQuizDrafts = personalStore('quiz-drafts', { drafts: {} });

export const keepQuizDraft = (whose, draft) =>
  useQuizDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [whose]: draft } }));

export const dropQuizDraft = (whose) => keepQuizDraft(whose, undefined);

/** Whether I began the quiz and did not finish, so that opening it resumes. */
export const useHasUnfinishedQuiz = () => useQuizDrafts(({ drafts }) => Boolean(drafts.me));

async function editProfile(changes) {
  const { token } = useSession.getState();
  const { profile } = await api.patch('/taste-profile', changes);
  if (token !== useSession.getState().token) return;
  // A read that set out before the edit must not land after it.
  await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
  queryClient.setQueryData(PROFILE_KEY, profile);
  refreshQueries('suggestions', 'recommendations');
}

/** A mutation that changes the given fields of my profile, after which every match follows. */
export const useProfileEdit = () => useMutation({ mutationFn: editProfile });
