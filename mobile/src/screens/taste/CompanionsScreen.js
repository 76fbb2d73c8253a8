import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMPANIONS } from '#core/taste/group.js';
import { isEmptyProfile } from '#core/taste/score.js';
import { PalateSummary } from '../../components/taste/PalateSummary';
import {
  Button,
  Card,
  Chip,
  ConfirmDialog,
  Failure,
  FoldingRow,
  IconButton,
  Loaded,
  Notice,
  Placeholder,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/ui';
import {
  setTogether,
  useCompanions,
  useCompanionsQuery,
  useEditCompanion,
  useRemoveCompanion,
} from '../../data/companions';
import { useTasteProfile } from '../../data/palate';
import { useAccountOffline } from '../../data/deviceData';
import { dropQuizDraft } from '../../stores/quizDrafts';
import { useUser } from '../../stores/session';

function CompanionCard({ companion: { id, name, profile, coming }, onEdit }) {
  const { t } = useTranslation('taste');
  const [removing, setRemoving] = useState(false);
  const offline = useAccountOffline();
  const edit = useEditCompanion();
  const remove = useRemoveCompanion({ onSuccess: () => dropQuizDraft(id) });

  return (
    <Card role="group" aria-label={name} contentStyle={styles.card}>
      <PalateSummary title={name} profile={profile} />
      <FoldingRow spread gap="none">
        <Chip
          title={t('companions.coming')}
          icon={coming ? 'checkmark-circle' : 'ellipse-outline'}
          selected={coming}
          disabled={offline}
          onPress={() => edit.mutate({ id, coming: !coming })}
        />
        <Row gap="none">
          <IconButton
            icon="create-outline"
            color="softInk"
            label={t('companions.edit', { name })}
            onPress={onEdit}
          />
          <IconButton
            icon="trash-outline"
            color="softInk"
            label={t('companions.remove', { name })}
            disabled={offline}
            onPress={() => setRemoving(true)}
          />
        </Row>
      </FoldingRow>
      <Failure error={edit.error} />
      <ConfirmDialog
        danger
        visible={removing}
        title={t('companions.removeTitle', { name })}
        message={t('companions.removeMessage')}
        confirmTitle={t('remove')}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(id)}
        onClose={() => setRemoving(false)}
      />
    </Card>
  );
}

export function CompanionsScreen({ route, navigation }) {
  const { t } = useTranslation('taste');
  const query = useCompanionsQuery();
  const companions = useCompanions();
  const profile = useTasteProfile().data;
  const user = useUser();
  const hasCompany = companions.some(({ coming }) => coming);
  const isFull = companions.length >= MAX_COMPANIONS;

  function chooseForUs() {
    setTogether(true);
    navigation.popTo('Tabs', { screen: route.params?.from ?? 'Home' });
  }

  return (
    <Screen
      title={t('titles.companions')}
      footer={
        <FoldingRow>
          {!isFull && (
            <Button
              grow
              variant={hasCompany ? 'secondary' : 'primary'}
              title={t('companions.add')}
              onPress={() => navigation.navigate('Companion')}
            />
          )}
          {(hasCompany || isFull) && (
            <Button grow title={t('companions.show')} disabled={!hasCompany} onPress={chooseForUs} />
          )}
        </FoldingRow>
      }
    >
      {!companions.length && (
        <Loaded query={query}>
          {() => (
            <Placeholder
              icon="people-outline"
              title={t('companions.none.title')}
              message={t('companions.none.message')}
            />
          )}
        </Loaded>
      )}
      {companions.length > 0 && (
        <Stack>
          {isFull && <Notice message={t('companions.full')} />}
          {isEmptyProfile(profile) ? (
            <Notice message={t('companions.withoutMe')}>
              <Button
                compact
                variant="secondary"
                title={t('palate.take')}
                onPress={() => navigation.navigate('Onboarding', { then: 'back' })}
              />
            </Notice>
          ) : (
            <Card>
              <PalateSummary title={t('companions.you')} profile={profile} />
            </Card>
          )}
          {companions.map((companion) => (
            <CompanionCard
              key={companion.id}
              companion={companion}
              onEdit={() => navigation.navigate('Companion', { id: companion.id })}
            />
          ))}
        </Stack>
      )}
      <Text variant="caption" color="softInk" centered>
        {t(user ? 'companions.privacy' : 'companions.onDevice')}
      </Text>
    </Screen>
  );
}

const styles = { card: { gap: 4, paddingBottom: 8 } };
