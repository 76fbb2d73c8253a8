import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { WINE_STYLES } from '#core/catalog/vocabulary.js';
import { RADIUS, SPACE, themedStyles, useColors, useTextScale, WINE_COLORS } from '../../theme';
import { Icon, Row, Tap, Text } from '../ui';

// Each style's glass: its bowl, the wine in it, and where the stem begins.
const TULIP = ['M13 6h14c5 14 4 27-7 27S8 20 13 6Z', 'M10 19h20c0 8-3 14-10 14s-10-6-10-14Z', 33];
const GLASSES = {
  red: ['M11 4h18c8 15 5 29-9 29S3 19 11 4Z', 'M6.5 19h27c0 8-4.5 14-13.5 14S6.5 27 6.5 19Z', 33],
  white: TULIP,
  rosé: TULIP,
  sparkling: ['M15 2h10c2 18 2 35-5 35s-7-17-5-35Z', 'M14.2 11h11.6c.7 14-.3 26-5.8 26s-6.5-12-5.8-26Z', 37],
  dessert: ['M15 16h10c4 11 3 20-5 20s-9-9-5-20Z', 'M12.7 26h14.6c0 6-2 10-7.3 10s-7.3-4-7.3-10Z', 36],
};
const TILE_WIDTH = 80;
const BUBBLES = [
  [18, 17],
  [22, 22],
  [19, 28],
];

export function GlassArt({ style, height = 52 }) {
  const [bowl, wine, stem] = GLASSES[style];
  return (
    <Svg width={(height * 40) / 52} height={height} viewBox="0 0 40 52" aria-hidden>
      <Path d={wine} fill={WINE_COLORS[style]} />
      {style === 'sparkling' &&
        BUBBLES.map(([x, y]) => <Circle key={y} cx={x} cy={y} r={1.2} fill="#FFFFFF" />)}
      <Path
        d={`${bowl}M20 ${stem}V49M12 49h16`}
        fill="none"
        stroke={useColors().fieldLine}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The five styles as glasses, any number of which may be chosen. */
export function StyleChoice({ value, onChange }) {
  const { t } = useTranslation('taste');
  const styles = useStyles();
  const flexBasis = TILE_WIDTH * useTextScale(1.4);
  return (
    <Row wrap role="group" aria-label={t('styles.label')} style={styles.tiles}>
      {WINE_STYLES.map((style) => {
        const chosen = value.includes(style);
        return (
          <Tap
            key={style}
            role="checkbox"
            aria-checked={chosen}
            label={t(`style.${style}`)}
            haptic="select"
            onPress={() => onChange(chosen ? value.filter((other) => other !== style) : [...value, style])}
            style={[styles.tile, { flexBasis }, chosen && styles.chosen]}
          >
            <GlassArt style={style} />
            <Text variant="label" color={chosen ? 'amberInk' : 'ink'} centered>
              {t(`style.${style}`)}
            </Text>
            {chosen && <Icon name="checkmark-circle" color="amberInk" style={styles.tick} />}
          </Tap>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tiles: { justifyContent: 'center', alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    // Three to a row at most, so that the fifth is not left alone.
    minWidth: '26%',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.firmLine,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.amber, backgroundColor: colors.amberWash },
  tick: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
}));
