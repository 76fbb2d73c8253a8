import { useTranslation } from 'react-i18next';
import { isEmptyProfile } from '#core/taste/score.js';
import { Button, Failure, Notice, Screen, Skeleton, Stack, toast } from '../../components/ui';
import { haptics } from '../../lib/haptics';
import { useAccountOffline } from '../../data/deviceData';
import { useEditProfile, useTasteProfile } from '../../data/palate';
import { dropQuizDraft, useQuizDrafts } from '../../stores/quizDrafts';
import { useUser } from '../../stores/session';
import { useFinishFlow } from '../account/flow';
import { HistoryLink } from '../history/HistoryLink';
import { Quiz } from './Quiz';
import { useQuiz } from './useQuiz';
import { useWinesForMe } from './useWinesForMe';

export function OnboardingScreen({ navigation, route }) {
  const { t } = useTranslation('taste');
  const leave = useFinishFlow();
  const offline = useAccountOffline();
  const hydrated = useQuizDrafts((store) => store.hydrated);
  const { data: profile, isLoading } = useTasteProfile();
  const quiz = useQuiz('me', profile);
  const user = useUser();
  const wines = useWinesForMe();
  const edit = useEditProfile();

  function onSuccess() {
    haptics.success();
    toast(t(isEmptyProfile(quiz.answers) ? 'quiz.savedEmpty' : 'quiz.saved'));
    leave();
    dropQuizDraft('me');
  }

  if (!hydrated || isLoading)
    return (
      <Screen modal title={t('titles.onboarding')} onBack={leave}>
        <Skeleton />
      </Screen>
    );

  const warning = offline ? 'quiz.offline' : isEmptyProfile(quiz.answers) && !edit.error && 'quiz.unanswered';
  return (
    <Quiz
      quiz={quiz}
      wines={wines}
      shortcuts={
        <Stack gap="none">
          <HistoryLink compact />
          {!user && (
            <Button
              compact
              variant="quiet"
              title={t('quiz.signIn')}
              onPress={() => navigation.replace('SignIn', route.params)}
            />
          )}
        </Stack>
      }
      title={t('titles.onboarding')}
      onLeave={leave}
      actions={<Button compact variant="quiet" title={t('quiz.skip')} onPress={leave} />}
      notice={warning ? <Notice tone="amber" message={t(warning)} /> : <Failure error={edit.error} />}
      finish={{
        title: t('quiz.finish'),
        busy: edit.isPending,
        disabled: offline,
        onPress: () => edit.mutate(quiz.changes, { onSuccess }),
      }}
    />
  );
}
