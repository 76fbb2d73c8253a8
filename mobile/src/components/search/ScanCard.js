import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { MAX_LABEL } from '#core/schemas/search.js';
import { legibleLines, legibleText } from '#core/search/labelWords.js';
import { useAnnouncement } from '../../lib/announce';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Button, Card, Field, IconButton, Row, Stack, Text } from '../ui';

const WORDS_FIELD = { minHeight: 156 };

function Progress({ stage, progress }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <>
      <View role="progressbar" aria-label={t(`scan.${stage}`)} aria-valuenow={percent} style={styles.track}>
        <View style={[styles.filled, { width: `${Math.max(percent, 6)}%` }]} />
      </View>
      {stage === 'preparing' && (
        <Text variant="caption" color="softInk">
          {t('scan.firstTime')}
        </Text>
      )}
    </>
  );
}

function Correction({ text, onCorrect }) {
  const { t } = useTranslation('search');
  const [draft, setDraft] = useState(null);
  if (draft === null) {
    return (
      <Button
        compact
        variant="secondary"
        icon="create-outline"
        title={t('scan.correct')}
        onPress={() => setDraft(legibleLines(text).join('\n'))}
      />
    );
  }
  return (
    <>
      <Field
        multiline
        autoFocus
        label={t('scan.words')}
        hint={t('scan.wordsHint')}
        value={draft}
        onChangeText={(words) => {
          setDraft(words);
          onCorrect(words);
        }}
        maxLength={MAX_LABEL}
        autoCorrect={false}
        inputStyle={WORDS_FIELD}
      />
      <Button compact variant="secondary" title={t('scan.done')} onPress={() => setDraft(null)} />
    </>
  );
}

/** The photo of a label, with the progress of its reading and then the words that were read, to be corrected. */
export function ScanCard({ scan: { stage, uri, progress, text }, onCorrect, onDismiss }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const outcome = stage === 'read' && (legibleText(text) || t('scan.nothingRead'));
  useAnnouncement(Platform.OS === 'ios' && outcome);
  return (
    <Card contentStyle={styles.card}>
      <Row gap="md">
        <Image source={{ uri }} accessibilityLabel={t('scan.photo')} style={styles.photo} />
        <Stack grow gap="xs" aria-live="polite">
          <Text variant="eyebrow" color="softInk">
            {t(`scan.${stage}`)}
          </Text>
          {stage === 'read' ? (
            <Text variant="label" numberOfLines={4}>
              {outcome}
            </Text>
          ) : (
            <Progress stage={stage} progress={progress} />
          )}
        </Stack>
        <IconButton
          icon="close"
          color="softInk"
          label={t('scan.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      </Row>
      {stage === 'read' && <Correction text={text} onCorrect={onCorrect} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: SPACE.md },
  dismiss: { marginRight: -SPACE.sm },
  photo: { width: 60, height: 76, borderRadius: RADIUS.thumb, backgroundColor: colors.inset },
  track: { height: 6, marginVertical: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: colors.pressed },
  filled: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.amber },
}));
