// What markers look like, on both maps. Each face is a 44-point square; lettering keeps its size, as on any map.
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { sum } from '#core/collections.js';
import { NAME } from '#core/explore/markers.js';
import { BANDS } from '#core/taste/bands.js';
import { TARGET, TYPE, useTheme } from '../../theme';
import { landColors } from '../../theme/mapPalettes';
import { BAND_SHAPES } from '../match/bandShapes';
import { Text } from '../ui';

const MIDDLE = TARGET / 2;
const CENTER = { cx: MIDDLE, cy: MIDDLE };
const PIN_SIZE = { top: 29, good: 22, fair: 20, stretch: 19 };
const RING_WIDTH = 3.5;
const GLASS = 'M8 6h8c.6 4.3-.8 6.7-3.3 7.1V17H15v1.3H9V17h2.3v-3.9C8.8 12.7 7.4 10.3 8 6Z';
const TICK = 'M5.5 12.5l2.2-2.2 2.7 2.7 6-6 2.2 2.2-8.2 8.2Z';
const BED = 'M3 6h2v7h6V8h6a4 4 0 0 1 4 4v6h-2v-3H5v3H3Zm5 2a2 2 0 1 1 0 4 2 2 0 0 1 0-4Z';
const HEART = 'M12 21C5 16 2 12.5 2 8.5a5.2 5.2 0 0 1 10-2 5.2 5.2 0 0 1 10 2c0 4-3 7.5-10 12.5Z';

/** A 24-point shape at a size and place, with a rim that lifts it off the map. */
function Glyph({ shape, size, x = MIDDLE, y = MIDDLE, fill, rim }) {
  const { colors } = useTheme();
  const outline = (points) => ({ strokeWidth: (points * 24) / size, strokeLinejoin: 'round' });
  return (
    <G transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})`}>
      {rim && (
        <Path d={shape} transform="translate(0 1)" stroke={colors.shadow} fill="none" {...outline(rim + 2)} />
      )}
      {rim && <Path d={shape} stroke={colors.card} fill={colors.card} {...outline(rim)} />}
      <Path d={shape} fill={fill} />
    </G>
  );
}

function BookedBadge() {
  const { colors } = useTheme();
  return (
    <>
      <Circle cx={9} cy={9} r={7.5} fill={colors.infoInk} stroke={colors.card} strokeWidth={1.5} />
      <Glyph shape={TICK} size={15} x={9} y={9} fill={colors.card} />
    </>
  );
}

function Face({ drawing, children }) {
  return (
    <View aria-hidden style={styles.face}>
      {/* In a view of its own, or Leaflet's styles would lift the drawing over the lettering. */}
      <View>
        <Svg width={TARGET} height={TARGET}>
          {drawing}
        </Svg>
      </View>
      {children}
    </View>
  );
}

function Name({ name, side, chosen }) {
  const land = landColors(useTheme());
  const away = MIDDLE + NAME.gap + (chosen ? 6 : 0);
  return (
    <Text
      numberOfLines={2}
      allowFontScaling={false}
      centered
      color={land.townInk}
      style={[styles.name, side === 'above' ? { bottom: away } : { top: away }, haloOf(land.floor)]}
    >
      {name}
    </Text>
  );
}

/** A winery: its band's shape and color, larger for a better match, or a plain glass when it has no band. */
export function PinFace({ band, chosen, lit, saved, booked, name, side }) {
  const { colors } = useTheme();
  const drawing = (
    <>
      {(chosen || lit) && (
        <Circle {...CENTER} r={20} fill={colors.card} stroke={colors.amber} strokeWidth={chosen ? 3.5 : 2} />
      )}
      {band ? (
        <Glyph shape={BAND_SHAPES[band]} size={PIN_SIZE[band]} fill={colors.band[band]} rim={4} />
      ) : (
        <>
          <Glyph shape={BAND_SHAPES.fair} size={34} fill={colors.softInk} rim={4} />
          <Glyph shape={GLASS} size={24} fill={colors.card} />
        </>
      )}
      {saved && <Glyph shape={HEART} size={13} x={34} y={10} fill={colors.amber} rim={3} />}
      {booked && <BookedBadge />}
    </>
  );
  return <Face drawing={drawing}>{side && <Name name={name} side={side} chosen={chosen} />}</Face>;
}

function BandRing({ counts, count, radius }) {
  const { colors } = useTheme();
  const round = 2 * Math.PI * radius;
  return BANDS.map((band, index) => {
    const length = (counts[index] / count) * round;
    const gap = counts[index] < count ? Math.min(1.5, length / 2) : 0;
    return (
      length > 0 && (
        <Circle
          key={band}
          {...CENTER}
          r={radius}
          fill="none"
          stroke={colors.band[band]}
          strokeOpacity={1 - index * 0.2}
          strokeWidth={RING_WIDTH}
          strokeDasharray={[length - gap, round]}
          transform={`rotate(${(360 * sum(counts.slice(0, index))) / count - 45} ${MIDDLE} ${MIDDLE})`}
        />
      )
    );
  });
}

/** Several wineries: their count, a ring divided among their bands, and the best band's shape. */
export function ClusterFace({ count, counts, band, lit, booked }) {
  const { colors } = useTheme();
  const radius = Math.min(20, 14.5 + 2.8 * Math.log10(count));
  const corner = radius * 0.68;
  const drawing = (
    <>
      <Circle {...CENTER} cy={MIDDLE + 1} r={radius + 1} fill={colors.shadow} />
      <Circle
        {...CENTER}
        r={radius}
        fill={colors.card}
        stroke={lit ? colors.amber : 'none'}
        strokeWidth={4}
      />
      {band ? (
        <>
          <BandRing counts={counts} count={count} radius={radius - 1.5 - RING_WIDTH / 2} />
          <Glyph
            shape={BAND_SHAPES[band]}
            size={13}
            x={MIDDLE + corner}
            y={MIDDLE - corner}
            fill={colors.band[band]}
            rim={3}
          />
        </>
      ) : (
        <Circle {...CENTER} r={radius - 2} fill={colors.softInk} />
      )}
      {booked && <BookedBadge />}
    </>
  );
  return (
    <Face drawing={drawing}>
      <Text
        allowFontScaling={false}
        centered
        tabular
        color={band ? 'ink' : 'card'}
        style={[styles.count, count > 999 && styles.longCount]}
      >
        {count}
      </Text>
    </Face>
  );
}

export function HereFace() {
  const theme = useTheme();
  const { here } = landColors(theme);
  const drawing = (
    <>
      <Circle {...CENTER} r={20} fill={here} opacity={0.18} />
      <Circle {...CENTER} r={7.5} fill={here} stroke={theme.colors.card} strokeWidth={3} />
    </>
  );
  return <Face drawing={drawing} />;
}

/** A stop on a route, with its place in the order. */
export function NumberedFace({ number, chosen }) {
  const { colors } = useTheme();
  const drawing = (
    <>
      {chosen && <Circle {...CENTER} r={19} fill={colors.card} stroke={colors.amber} strokeWidth={3.5} />}
      <Circle {...CENTER} r={14} fill={colors.infoInk} stroke={colors.card} strokeWidth={2.5} />
    </>
  );
  return (
    <Face drawing={drawing}>
      <Text allowFontScaling={false} centered tabular color="card" style={styles.count}>
        {number}
      </Text>
    </Face>
  );
}

export function StayFace() {
  const { colors } = useTheme();
  const drawing = (
    <>
      <Circle {...CENTER} r={14} fill={colors.infoInk} stroke={colors.card} strokeWidth={2.5} />
      <Glyph shape={BED} size={19} fill={colors.card} />
    </>
  );
  return <Face drawing={drawing} />;
}

const haloOf = (textShadowColor) => ({ textShadowColor, textShadowRadius: 3 });

const styles = {
  face: { width: TARGET, height: TARGET, pointerEvents: 'none' },
  name: {
    position: 'absolute',
    left: (TARGET - NAME.width) / 2,
    width: NAME.width,
    maxWidth: NAME.width,
    fontFamily: TYPE.label.fontFamily,
    fontSize: 11,
    lineHeight: NAME.lineHeight,
  },
  count: {
    position: 'absolute',
    top: 0,
    width: TARGET,
    fontFamily: TYPE.title.fontFamily,
    fontSize: 12.5,
    lineHeight: TARGET,
  },
  longCount: { fontSize: 10 },
};
