import { z } from 'zod';
import { ATTRIBUTES } from '#core/catalog/vocabulary.js';
import { quizAnswers } from '#core/schemas/taste.js';
import { personalStore } from './device';

// `base` is the saved profile that the answers started from.
const draft = z.object({
  step: z.int().min(0).max(ATTRIBUTES.length),
  answers: quizAnswers,
  base: quizAnswers.optional(),
  name: z.string().optional(),
});

/** Unfinished quizzes, by whose they are: 'me', 'newcomer' or a companion's id. */
export const useQuizDrafts = personalStore('quiz-drafts', {
  drafts: z.record(z.string(), draft.optional().catch(undefined)).catch({}),
});

export const saveQuizDraft = (whose, quiz) =>
  useQuizDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [whose]: quiz } }));

export const dropQuizDraft = (whose) => saveQuizDraft(whose, undefined);

/** Whether I began the quiz and did not finish, so that opening it resumes. */
export const useHasUnfinishedQuiz = () => useQuizDrafts(({ drafts }) => Boolean(drafts.me));
