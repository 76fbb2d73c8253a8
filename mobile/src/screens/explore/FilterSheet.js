// Filters apply as they are chosen, so the count on the button is always that of the map behind.
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NO_FILTERS } from '#core/explore/link.js';
import { Sheet } from '../../components/explore/Sheet';
import { Button, IconButton, MODAL_ORIENTATIONS, Row, Stack, Text } from '../../components/ui';
import { GestureRoot } from '../../lib/GestureRoot';
import { GUTTER, RADIUS, SPACE, themedStyles } from '../../theme';
import { FilterFields } from './FilterFields';
import { NoResults } from './NoResults';

const SNAP_POINTS = ['90%'];
const MAX_WIDTH = 620;

export function FilterSheet({ found, onChange, onClose }) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(insets.left, insets.right, (useWindowDimensions().width - MAX_WIDTH) / 2);
  const count = found.results.length;
  const isUnknown = found.failed || found.dayHasPassed;

  // In the platform's own modal, which lies over the tab bar, holds focus, and closes on Escape or Back.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      aria-label={t('filters.title')}
      onRequestClose={onClose}
    >
      <GestureRoot style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Sheet
          snapPoints={SNAP_POINTS}
          enableContentPanningGesture={false}
          onClose={onClose}
          style={{ marginHorizontal }}
          backgroundStyle={styles.reachingDown}
        >
          <View style={styles.fill}>
            <Row gap="none" style={styles.head}>
              <Text variant="heading" level={2} style={styles.fill}>
                {t('filters.title')}
              </Text>
              <Button
                compact
                variant="quiet"
                title={t('filters.clear')}
                onPress={() => onChange(NO_FILTERS)}
              />
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </Row>
            <ScrollView contentContainerStyle={styles.fields}>
              <FilterFields found={found} onChange={onChange} />
            </ScrollView>
            <Stack gap="sm" style={[styles.foot, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}>
              <NoResults slim found={found} onChange={onChange} />
              <Button
                aria-live="polite"
                title={
                  found.checking
                    ? t('availability.checking')
                    : isUnknown
                      ? t('filters.done')
                      : t('filters.show', { count })
                }
                variant={count ? 'primary' : 'secondary'}
                onPress={onClose}
              />
            </Stack>
          </View>
        </Sheet>
      </GestureRoot>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  reachingDown: { marginBottom: -RADIUS.sheet },
  fill: { flex: 1 },
  head: { paddingLeft: GUTTER, paddingRight: SPACE.xs, paddingBottom: SPACE.xs },
  fields: { paddingHorizontal: GUTTER, paddingBottom: SPACE.xl, gap: SPACE.lg },
  foot: { paddingHorizontal: GUTTER, paddingTop: SPACE.md, borderTopWidth: 1, borderColor: colors.line },
}));
