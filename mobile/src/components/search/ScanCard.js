import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { legibleText } from '#core/search/labelWords.js';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Card, IconButton, Stack, Text } from '../ui';

/** The photo of a label, with the progress of its reading and then the words that were read. */
export function ScanCard({ scan: { stage, uri, progress, text }, onDismiss }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <Card contentStyle={styles.card}>
      <Image source={{ uri }} accessibilityLabel={t('scan.photo')} style={styles.photo} />
      <Stack grow gap="xs" aria-live="polite">
        <Text variant="eyebrow" color="softInk">
          {t(`scan.${stage}`)}
        </Text>
        {stage === 'read' ? (
          <Text variant="label" numberOfLines={4}>
            {legibleText(text) || t('scan.nothingRead')}
          </Text>
        ) : (
          <View
            role="progressbar"
            aria-label={t(`scan.${stage}`)}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.filled, { width: `${Math.max(percent, 6)}%` }]} />
          </View>
        )}
        {stage === 'preparing' && (
          <Text variant="caption" color="softInk">
            {t('scan.firstTime')}
          </Text>
        )}
      </Stack>
      <IconButton icon="close" color="softInk" label={t('scan.dismiss')} onPress={onDismiss} />
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md, paddingRight: SPACE.xs },
  photo: { width: 60, height: 76, borderRadius: RADIUS.thumb, backgroundColor: colors.inset },
  track: { height: 6, marginVertical: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: colors.pressed },
  filled: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.amber },
}));
