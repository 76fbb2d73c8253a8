import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_COMPANIONS } from '#core/taste/group.js';
import { isEmptyProfile } from '#core/taste/score.js';
import { PalateSummary } from '../../components/taste/PalateSummary';
import {
  Button,
  Card,
  Chip,
  ConfirmDialog,
  FoldingRow,
  IconButton,
  Notice,
  Placeholder,
  Row,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '../../components/ui';
import { editCompanion, removeCompanion, setTogether, useCompanions } from '../../stores/companions';
import { dropQuizDraft, useTasteProfile } from '../../stores/palate';

function CompanionCard({ companion: { id, name, profile, coming }, onEdit }) {
  const { t } = useTranslation('taste');
  const [removing, setRemoving] = useState(false);

  function remove() {
    dropQuizDraft(id);
    removeCompanion(id);
  }

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <PalateSummary title={name} profile={profile} />
      <FoldingRow spread gap="none">
        <Chip
          title={t('companions.coming')}
          icon={coming ? 'checkmark-circle' : 'ellipse-outline'}
          selected={coming}
          onPress={() => editCompanion(id, { coming: !coming })}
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
            onPress={() => setRemoving(true)}
          />
        </Row>
      </FoldingRow>
      <ConfirmDialog
        danger
        visible={removing}
        title={t('companions.removeTitle', { name })}
        message={t('companions.removeMessage')}
        confirmTitle={t('remove')}
        onConfirm={remove}
        onClose={() => setRemoving(false)}
      />
    </Card>
  );
}

export function CompanionsScreen({ route, navigation }) {
  const { t } = useTranslation('taste');
  const { companions, hydrated } = useCompanions();
  const profile = useTasteProfile().data;
  const hasCompany = companions.some(({ coming }) => coming);
  const isFull = companions.length >= MOST_COMPANIONS;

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
      {!hydrated && <Skeleton />}
      {hydrated && !companions.length && (
        <Placeholder
          icon="people-outline"
          title={t('companions.none.title')}
          message={t('companions.none.message')}
        />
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
        {t('companions.privacy')}
      </Text>
    </Screen>
  );
}

const styles = { card: { gap: 4, paddingBottom: 8 } };
