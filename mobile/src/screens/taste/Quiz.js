// The six questions, for me or for a companion.
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Platform, useWindowDimensions } from 'react-native';
import { isEmptyProfile } from '#core/taste/score.js';
import { Arriving } from '../../components/taste/Arriving';
import { BestMatch } from '../../components/taste/BestMatch';
import { LevelQuestion } from '../../components/taste/LevelQuestion';
import { PalateSummary } from '../../components/taste/PalateSummary';
import { StepProgress } from '../../components/taste/StepProgress';
import { StyleChoice } from '../../components/taste/StyleChoice';
import { Button, FoldingRow, Row, Screen, Stack, Text } from '../../components/ui';
import { SPACE } from '../../theme';
import { QUESTIONS } from './useQuiz';

const TALL_WINDOW = 780;
const DOUBLE_TAP_MS = 350;

/** Whether `step` has only just appeared, so that a tap would be the second half of a double tap. */
function useHasJustChanged(step) {
  const [settled, setSettled] = useState(step);
  useEffect(() => {
    const timer = setTimeout(setSettled, DOUBLE_TAP_MS, step);
    return () => clearTimeout(timer);
  }, [step]);
  return settled !== step;
}

function useHardwareBack(goBack) {
  useEffect(() => {
    if (!goBack || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [goBack]);
}

/**
 * `quiz` is from `useQuiz`; `finish` is the last button's props, and `notice` stands above that button.
 * The best of `wines` is previewed. `shortcuts` are other ways to a palate, offered under the first question.
 */
export function Quiz({ quiz, wines, title, actions, onLeave, finish, notice, shortcuts }) {
  const { t } = useTranslation('taste');
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  const { step, question, answers } = quiz;
  const isLast = question === 'styles';
  const position = { step: step + 1, total: QUESTIONS.length };
  const wording = t(`${question}.question`);

  const guard = { pointerEvents: useHasJustChanged(step) ? 'none' : 'auto' };
  const [resumed, setResumed] = useState(step > 0);
  const restart = () => {
    setResumed(false);
    quiz.restart();
  };

  const page = useRef(null);
  useEffect(() => void page.current.scrollTo({ y: 0, animated: false }), [step]);
  useHardwareBack(quiz.back);
  useEffect(() => void AccessibilityInfo.announceForAccessibility(wording), [wording]);

  return (
    <Screen
      title={title}
      subtitle={t('quiz.progress', position)}
      modal={!quiz.back}
      onBack={quiz.back ?? onLeave}
      actions={actions}
      scrollProps={{ ref: page }}
      footer={
        <>
          {isLast && notice}
          <FoldingRow>
            {!isLast && <Button variant="secondary" title={t('notSure')} onPress={quiz.pass} {...guard} />}
            <Button grow {...guard} {...(isLast ? finish : { title: t('quiz.next'), onPress: quiz.next })} />
          </FoldingRow>
        </>
      }
    >
      <Stack gap="lg" style={styles.page}>
        <StepProgress {...position} label={t('quiz.progress', position)} />
        {resumed && (
          <Row spread wrap>
            <Text variant="caption" color="softInk">
              {t('quiz.resumed')}
            </Text>
            <Button compact variant="quiet" icon="refresh" title={t('quiz.restart')} onPress={restart} />
          </Row>
        )}
        <Arriving cue={step} style={styles.step}>
          <Stack gap="xs" aria-live={Platform.OS === 'web' ? 'polite' : undefined}>
            <Text variant={isTall ? 'title' : 'heading'} level={2}>
              {wording}
            </Text>
            <Text color="softInk">{t(`${question}.hint`)}</Text>
          </Stack>
          <Stack gap="lg" style={styles.answer}>
            {isLast ? (
              <>
                <StyleChoice value={answers.styles} onChange={quiz.answer} />
                {!isEmptyProfile(answers) && <PalateSummary profile={answers} />}
              </>
            ) : (
              <LevelQuestion
                attribute={question}
                value={answers[question]}
                prompt={t('quiz.prompt')}
                onChange={quiz.answer}
                artHeight={isTall ? 156 : 84}
              />
            )}
          </Stack>
        </Arriving>
        <BestMatch title={t('preview.title')} profile={quiz.soFar} wines={wines} />
        {step === 0 && shortcuts}
      </Stack>
    </Screen>
  );
}

const styles = {
  page: { flexGrow: 1, marginTop: -SPACE.sm, marginBottom: -SPACE.sm },
  step: { flexGrow: 1, gap: SPACE.lg },
  answer: { flexGrow: 1, justifyContent: 'center' },
};
