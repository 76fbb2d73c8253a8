import { useMemo } from 'react';
import { ATTRIBUTES } from '#core/catalog/vocabulary.js';
import { BLANK_PROFILE, byAttribute } from '#core/taste/palate.js';
import { changedFields } from '#core/collections.js';
import { dropQuizDraft, saveQuizDraft, useQuizDrafts } from '../../stores/quizDrafts';

export const QUESTIONS = [...ATTRIBUTES, 'styles'];

const answersOf = (profile) => Object.fromEntries(QUESTIONS.map((question) => [question, profile[question]]));

const freshDraft = (base) => ({ step: 0, base, answers: base });

// Whatever has changed in the saved profile since the draft was written is newer than the draft's answer.
const rebased = (draft, base) => ({
  ...draft,
  base,
  answers: { ...draft.answers, ...changedFields(draft.base ?? BLANK_PROFILE, base) },
});

/** A quiz that is stored on the device at every step. `changes` are the answers that differ from the `saved` profile. */
export function useQuiz(whose, saved) {
  const stored = useQuizDrafts(({ drafts }) => drafts[whose]);
  const draft = useMemo(() => {
    const base = answersOf(saved ?? BLANK_PROFILE);
    return stored ? rebased(stored, base) : freshDraft(base);
  }, [stored, saved]);
  const { step, answers, base } = draft;
  const question = QUESTIONS[step];
  const update = (changes) => saveQuizDraft(whose, { ...draft, ...changes });

  // A question that has not been asked yet does not count in the preview.
  const soFar = useMemo(
    () => ({
      ...byAttribute((attribute, index) => (index <= step ? answers[attribute] : null)),
      styles: question === 'styles' ? answers.styles : [],
    }),
    [step, question, answers],
  );

  return {
    step,
    question,
    answers,
    soFar,
    changes: changedFields(base, answers),
    name: draft.name,
    // A new name means a new person, who starts from the first question.
    setName: (name) => update(name === draft.name ? {} : { ...freshDraft(base), name }),
    answer: (value) => update({ answers: { ...answers, [question]: value } }),
    next: () => update({ step: step + 1 }),
    pass: () => update({ step: step + 1, answers: { ...answers, [question]: null } }),
    back: step > 0 ? () => update({ step: step - 1 }) : null,
    restart: () => (draft.name ? update(freshDraft(base)) : dropQuizDraft(whose)),
  };
}
