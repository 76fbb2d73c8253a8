import { useMemo } from 'react';
import { ATTRIBUTES } from '#core/catalog/vocabulary.js';
import { byAttribute, MIDDLE_LEVEL } from '#core/taste/palate.js';
import { isEmptyProfile } from '#core/taste/score.js';
import { keepQuizDraft, useQuizDrafts } from '../../stores/palate';

export const QUESTIONS = [...ATTRIBUTES, 'styles'];

function freshDraft(earlier) {
  const levels = byAttribute((attribute) => (isEmptyProfile(earlier) ? MIDDLE_LEVEL : earlier[attribute]));
  return { step: 0, answers: { ...levels, styles: earlier?.styles ?? [] } };
}

/** A quiz that is kept on the device at every change. It starts from the `earlier` profile, if there is one. */
export function useQuiz(whose, earlier) {
  const kept = useQuizDrafts(({ drafts }) => drafts[whose]);
  const draft = useMemo(() => kept ?? freshDraft(earlier), [kept, earlier]);
  const { step, answers } = draft;
  const question = QUESTIONS[step];
  const keep = (changes) => keepQuizDraft(whose, { ...draft, ...changes });

  // A question that has not been asked yet has no say in the preview.
  const soFar = useMemo(
    () => ({
      ...byAttribute((attribute, at) => (at <= step ? answers[attribute] : null)),
      styles: question === 'styles' ? answers.styles : [],
    }),
    [step, question, answers],
  );

  return {
    step,
    question,
    answers,
    soFar,
    name: draft.name,
    // Another name means that the phone is in other hands, which start from the first question.
    setName: (name) => keep(name === draft.name ? {} : { ...freshDraft(earlier), name }),
    answer: (value) => keep({ answers: { ...answers, [question]: value } }),
    next: () => keep({ step: step + 1 }),
    pass: () => keep({ step: step + 1, answers: { ...answers, [question]: null } }),
    back: step > 0 ? () => keep({ step: step - 1 }) : null,
  };
}
