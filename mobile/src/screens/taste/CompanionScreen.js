// Adds or edits a companion: their name, then the quiz.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { companionName, MAX_NAME_LENGTH } from '#core/schemas/taste.js';
import { MAX_COMPANIONS } from '#core/taste/group.js';
import { isEmptyProfile } from '#core/taste/score.js';
import { Missing } from '../../components/shell/Missing';
import {
  Button,
  Failure,
  FormField,
  IconTile,
  Loaded,
  Notice,
  Screen,
  Skeleton,
  Stack,
  Text,
  toast,
} from '../../components/ui';
import { haptics } from '../../lib/haptics';
import { useCatalog } from '../../data/catalog';
import { useAddCompanion, useCompanions, useCompanionsQuery, useEditCompanion } from '../../data/companions';
import { dropQuizDraft, useQuizDrafts } from '../../stores/quizDrafts';
import { Quiz } from './Quiz';
import { useQuiz } from './useQuiz';
import { changedFields } from '#core/collections.js';
import { useAccountOffline } from '../../data/deviceData';

function NameStep({ name, takenNames, onDone }) {
  const { t } = useTranslation('taste');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: companionName(takenNames) })),
    defaultValues: { name },
  });
  const submit = handleSubmit((form) => onDone(form.name));
  return (
    <Screen
      modal
      title={t('titles.companion')}
      footer={<Button title={t('companions.start')} onPress={submit} />}
    >
      <Stack gap="sm">
        <IconTile icon="people-outline" size={56} />
        <Text variant="title" level={2}>
          {t('companions.handOver')}
        </Text>
        <Text color="softInk">{t('companions.handOverHint')}</Text>
      </Stack>
      <FormField
        control={control}
        name="name"
        label={t('companions.name')}
        problem={t(
          formState.errors.name?.type === 'custom' ? 'companions.nameTaken' : 'companions.nameMissing',
        )}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}

function CompanionQuiz({ companion, others, onSaved }) {
  const { t } = useTranslation('taste');
  const whose = companion?.id ?? 'newcomer';
  const quiz = useQuiz(whose, companion?.profile);
  const name = quiz.name ?? companion?.name ?? '';
  const catalog = useCatalog();
  const [naming, setNaming] = useState(true);
  const offline = useAccountOffline();
  const [add, edit] = [useAddCompanion(), useEditCompanion()];
  const { isPending, error } = companion ? edit : add;
  const isBlank = isEmptyProfile(quiz.answers);

  function start(chosen) {
    quiz.setName(chosen);
    setNaming(false);
  }

  function onSuccess() {
    onSaved();
    dropQuizDraft(whose);
    haptics.success();
    toast(t('companions.saved', { name }));
  }

  function save() {
    if (!companion) return add.mutate({ name, profile: quiz.answers }, { onSuccess });
    return edit.mutate(
      { id: companion.id, ...changedFields(companion, { name }), profile: quiz.changes },
      { onSuccess },
    );
  }

  if (naming) return <NameStep name={name} takenNames={others.map((other) => other.name)} onDone={start} />;
  return (
    <Quiz
      quiz={{ ...quiz, back: quiz.back ?? (() => setNaming(true)) }}
      wines={catalog?.wines}
      title={t('companions.quizTitle', { name })}
      notice={
        isBlank ? <Notice tone="amber" message={t('companions.needsAnswer')} /> : <Failure error={error} />
      }
      finish={{ title: t('companions.finish'), busy: isPending, disabled: isBlank || offline, onPress: save }}
    />
  );
}

export function CompanionScreen({ route, navigation }) {
  const { t } = useTranslation('taste');
  const query = useCompanionsQuery();
  const companions = useCompanions();
  const draftsRead = useQuizDrafts((store) => store.hydrated);
  const [saved, setSaved] = useState(false);
  const companion = companions.find(({ id }) => id === route.params?.id);
  const others = companions.filter((other) => other !== companion);
  const bare = (content) => (
    <Screen modal title={t('titles.companion')}>
      {content}
    </Screen>
  );

  function leave() {
    setSaved(true);
    navigation.popTo('Companions', undefined, { merge: true });
  }

  if (saved) return bare(null);
  if (!query.data || !draftsRead) return bare(<Loaded query={query}>{() => <Skeleton />}</Loaded>);
  if (route.params?.id && !companion) return bare(<Missing />);
  if (!companion && others.length >= MAX_COMPANIONS) return bare(<Notice message={t('companions.full')} />);
  return <CompanionQuiz companion={companion} others={others} onSaved={leave} />;
}
