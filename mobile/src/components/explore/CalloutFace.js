// The label of a place that stands out of the clusters, and the dot on the place itself.
import { View } from 'react-native';
import { DOT_SIZE } from '#core/explore/placement.js';
import { suits } from '#core/taste/bands.js';
import { RADIUS, TARGET, TYPE, useColors } from '../../theme';
import { BAND_SHAPES } from '../match/bandShapes';
import { KIND_ICONS } from '../trip/kindIcons';
import { Icon, Text } from '../ui';
import { GLASS, HEART, MapSymbol, TICK } from './symbols';

export const DOT_FRAME = { width: DOT_SIZE, height: DOT_SIZE };

/** What takes a callout's taps, which is larger than what is drawn. */
export const calloutFrame = (width) => ({ width: Math.max(width, TARGET), height: TARGET });

/** A callout's colors: amber when chosen, blue for the trip, claret for one of the best that suits, and otherwise plain. */
export function calloutColors({ chosen, booked, best, band }, colors) {
  const solid = (ground, ink) => ({ ground, ink, mark: ink, line: ground, edge: colors.card });
  if (chosen) return solid(colors.amber, colors.onAmber);
  if (booked) return solid(colors.infoInk, colors.card);
  if (best && suits({ band })) return solid(colors.claret, colors.onClaret);
  const line = colors.softInk;
  return { ground: colors.card, ink: colors.ink, mark: colors.band[band] ?? line, line, edge: line };
}

function Mark({ type, booked, band, color }) {
  if (booked && type !== 'winery') return <Icon name={KIND_ICONS[type]} size={12} color={color} />;
  if (booked) return <MapSymbol shape={TICK} size={13} color={color} />;
  return <MapSymbol shape={BAND_SHAPES[band] ?? GLASS} size={band ? 10 : 13} color={color} />;
}

/** A name over its symbol and `detail`, a price or a day; on one line if it has none. With no `name`, only the symbol. */
export function CalloutFace({ width, name, detail, saved, lit, ...look }) {
  const colors = useColors();
  const { ground, ink, mark, edge } = calloutColors(look, colors);
  const words = (text, style) => (
    <Text allowFontScaling={false} numberOfLines={1} color={ink} style={style}>
      {text}
    </Text>
  );
  const twoLines = Boolean(name && detail);
  const paint = { backgroundColor: ground, borderColor: lit ? colors.amber : edge };
  return (
    <View aria-hidden style={[styles.frame, calloutFrame(width)]}>
      <View style={[styles.card, !twoLines && styles.pill, paint, lit && styles.lit]}>
        {twoLines && words(name, styles.name)}
        <View style={styles.line}>
          <Mark {...look} color={mark} />
          {name && (twoLines ? words(detail, styles.detail) : words(name, styles.name))}
          {name && saved && (
            <MapSymbol shape={HEART} size={11} color={ground === colors.card ? colors.amber : mark} />
          )}
        </View>
      </View>
    </View>
  );
}

export function DotFace({ color }) {
  return <View style={[styles.dot, { backgroundColor: color, borderColor: useColors().card }]} />;
}

const styles = {
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 1,
    pointerEvents: 'none',
  },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 34,
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderWidth: 1.25,
    borderRadius: 10,
  },
  pill: { height: 28, minWidth: 28, borderRadius: RADIUS.pill },
  lit: { paddingHorizontal: 4.75, borderWidth: 2.5 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  name: { flexShrink: 1, maxWidth: '100%', fontFamily: TYPE.label.fontFamily, fontSize: 11, lineHeight: 14 },
  detail: { flexShrink: 1, fontFamily: TYPE.caption.fontFamily, fontSize: 10.5, lineHeight: 13 },
  dot: { ...DOT_FRAME, borderWidth: 1.5, borderRadius: RADIUS.pill, pointerEvents: 'none' },
};
