import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BANDS } from '#core/taste/bands.js';
import { RADIUS, SPACE, themedStyles, useColors } from '../../theme';
import { BandMark } from '../match/MatchLine';
import { Row, Text } from '../ui';
import { HEART, MapSymbol, TICK } from './symbols';

function Entry({ title, children }) {
  return (
    <Row role="listitem" gap="xs">
      {children}
      <Text variant="caption" color="softInk" maxFontSizeMultiplier={1.4} style={useStyles().name}>
        {title}
      </Text>
    </Row>
  );
}

/** `basis` is why some wineries stand out, if any do. The heart and the tick are explained once they are in use. */
export const Legend = memo(function Legend({ basis, personalized, saved, booked }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const colors = useColors();
  if (!basis && !personalized && !saved && !booked) return null;
  return (
    <Row wrap role="list" aria-label={t('legend')} style={styles.legend}>
      {basis && (
        <Entry title={t(`key.${basis}`)}>
          <View style={[styles.pill, personalized && styles.claret]} />
        </Entry>
      )}
      {saved && (
        <Entry title={t('key.saved')}>
          <MapSymbol shape={HEART} size={12} color={colors.amber} />
        </Entry>
      )}
      {booked && (
        <Entry title={t('key.booked')}>
          <View style={styles.booked}>
            <MapSymbol shape={TICK} size={13} color={colors.card} />
          </View>
        </Entry>
      )}
      {personalized &&
        BANDS.map((band) => (
          <Entry key={band} title={t(`match:band.${band}`)}>
            <BandMark band={band} size={12} />
          </Entry>
        ))}
    </Row>
  );
});

const useStyles = themedStyles(({ colors, lift }) => ({
  legend: {
    rowGap: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
    ...lift.low,
  },
  name: { fontSize: 11 },
  pill: { width: 20, height: 11, borderWidth: 1.5, borderRadius: RADIUS.pill, borderColor: colors.softInk },
  claret: { borderColor: colors.claret, backgroundColor: colors.claret },
  booked: { borderRadius: RADIUS.pill, backgroundColor: colors.infoInk },
}));
