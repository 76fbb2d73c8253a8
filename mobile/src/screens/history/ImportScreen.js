import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button, Notice, Screen, Stack, Text } from '../../components/ui';
import { useOffline } from '../../stores/connection';
import { useColors } from '../../theme';
import { EarlierImports } from './EarlierImports';
import { Introduction } from './Introduction';
import { PalateOffer } from './PalateOffer';
import { Preview } from './Preview';
import { UndoButton } from './UndoButton';
import { useHistoryFile } from './useHistoryFile';

function Progress({ label, sent }) {
  const colors = useColors();
  return (
    <Stack gap="xs">
      <Text variant="caption" color="softInk" aria-live="polite">
        {label}
      </Text>
      <View style={styles.bar}>
        <ProgressBar aria-label={label} progress={sent} indeterminate={sent === 1} color={colors.amber} />
      </View>
    </Stack>
  );
}

export function ImportScreen() {
  const { t } = useTranslation('history');
  const offline = useOffline();
  const file = useHistoryFile();
  const [showsPalate, setShowsPalate] = useState(false);
  const { preview, imported, busy, problem, name } = file;

  if (imported)
    return (
      <PalateOffer>
        <Notice tone="success" title={t('done', { count: imported.ratings.length })}>
          {imported.importId && <UndoButton importId={imported.importId} onUndone={file.reset} />}
        </Notice>
      </PalateOffer>
    );
  if (showsPalate) return <PalateOffer onBack={() => setShowsPalate(false)} />;

  const count = preview?.ratings.length;
  const action = count
    ? { title: t('confirm', { count }), onPress: file.confirm }
    : { title: t(name ? 'chooseAnother' : 'choose'), icon: 'document-outline', onPress: file.choose };
  const footer = (
    <>
      {Boolean(problem) && <Notice tone="danger" message={problem} />}
      {offline && !problem && <Notice tone="amber" message={t('offline')} />}
      {busy && <Progress label={t(preview ? 'importing' : 'reading', { name })} sent={file.progress} />}
      <Button {...action} busy={busy} disabled={offline} />
    </>
  );

  return preview ? (
    <Screen key="preview" title={t('preview.title')} subtitle={name} footer={footer} onBack={file.reset}>
      <Preview preview={preview} />
    </Screen>
  ) : (
    <Screen title={t('title')} footer={footer}>
      <Introduction />
      <EarlierImports onShowPalate={() => setShowsPalate(true)} />
    </Screen>
  );
}

const styles = { bar: { height: 4 } };
