import { useTranslation } from 'react-i18next';
import { BANDS } from '#core/taste/bands.js';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { BandMark } from '../match/MatchLine';
import { Row, Text } from '../ui';

export function Legend() {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <Row wrap role="list" aria-label={t('legend')} style={styles.legend}>
      {BANDS.map((band) => (
        <Row key={band} role="listitem" gap="xs">
          <BandMark band={band} size={12} />
          <Text variant="caption" color="softInk" maxFontSizeMultiplier={1.4} style={styles.name}>
            {t(`match:band.${band}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, lift }) => ({
  legend: {
    alignSelf: 'flex-start',
    rowGap: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
    ...lift.low,
  },
  name: { fontSize: 11 },
}));
