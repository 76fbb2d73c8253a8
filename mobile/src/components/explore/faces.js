// What markers look like, on both maps. Each face is a 44-point square; lettering keeps its size, as on any map.
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { NAME } from '#core/explore/markers.js';
import { TARGET, TYPE, useTheme } from '../../theme';
import { landColors } from '../../theme/mapPalettes';
import { BAND_SHAPES } from '../match/bandShapes';
import { Text } from '../ui';
import { GLASS, HEART } from './symbols';

const MIDDLE = TARGET / 2;
const CENTER = { cx: MIDDLE, cy: MIDDLE };
const PIN_SIZE = { top: 25, good: 20, fair: 19, stretch: 18 };
const RING_WIDTH = 2.5;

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

function Name({ name, price, side }) {
  const land = landColors(useTheme());
  const lettering = { allowFontScaling: false, centered: true, style: [styles.name, haloOf(land.floor)] };
  return (
    <View style={[styles.caption, { [side === 'above' ? 'bottom' : 'top']: MIDDLE + NAME.gap }]}>
      <Text numberOfLines={2} color={land.townInk} {...lettering}>
        {name}
      </Text>
      {price && (
        <Text tabular color={land.placeInk} {...lettering}>
          {price}
        </Text>
      )}
    </View>
  );
}

function PinShape({ band, saved, muted }) {
  const { colors } = useTheme();
  const glyph = (size, place) => (
    <Glyph shape={BAND_SHAPES[band]} size={size} fill={colors.band[band]} rim={3} {...place} />
  );
  if (saved)
    return (
      <>
        <Glyph shape={HEART} size={24} fill={muted ? colors.fieldLine : colors.amber} rim={4} />
        {band && glyph(11, { x: 32, y: 30 })}
      </>
    );
  if (band) return glyph(PIN_SIZE[band]);
  return (
    <>
      <Glyph shape={BAND_SHAPES.fair} size={30} fill={colors.softInk} rim={4} />
      <Glyph shape={GLASS} size={21} fill={colors.card} />
    </>
  );
}

/**
 * A winery: its band's shape and color, larger for a better match, or a plain glass when it has no band.
 * A saved one is a heart, which is `muted` when the filters leave it out.
 */
export function PinFace({ chosen, lit, name, price, side, ...look }) {
  const { colors } = useTheme();
  const drawing = (
    <>
      {(chosen || lit) && (
        <Circle {...CENTER} r={20} fill={colors.card} stroke={colors.amber} strokeWidth={chosen ? 3.5 : 2} />
      )}
      <PinShape {...look} />
    </>
  );
  return <Face drawing={drawing}>{side && <Name name={name} price={price} side={side} />}</Face>;
}

/** Several wineries: their count, in a ring that is claret for the share of them that are `suited`. */
export function ClusterFace({ count, suited, lit, saved }) {
  const { colors } = useTheme();
  const radius = Math.min(18, 12 + 2.4 * Math.log10(count));
  const ring = { ...CENTER, r: radius - RING_WIDTH / 2, strokeWidth: RING_WIDTH };
  const round = 2 * Math.PI * ring.r;
  const drawing = (
    <>
      <Circle {...CENTER} cy={MIDDLE + 1} r={radius + 1} fill={colors.shadow} />
      {lit && <Circle {...CENTER} r={radius + 3} fill={colors.amber} />}
      <Circle {...ring} fill={colors.card} stroke={colors.firmLine} />
      {suited > 0 && (
        <Circle
          {...ring}
          fill="none"
          stroke={colors.band.good}
          strokeDasharray={[(suited / count) * round, round]}
          transform={`rotate(-90 ${MIDDLE} ${MIDDLE})`}
        />
      )}
      {saved && <Glyph shape={HEART} size={13} x={34} y={10} fill={colors.amber} rim={3} />}
    </>
  );
  return (
    <Face drawing={drawing}>
      <Text
        allowFontScaling={false}
        centered
        tabular
        color="softInk"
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

const haloOf = (textShadowColor) => ({ textShadowColor, textShadowRadius: 3 });

const styles = {
  face: { width: TARGET, height: TARGET, pointerEvents: 'none' },
  caption: { position: 'absolute', left: (TARGET - NAME.width) / 2, width: NAME.width },
  name: { fontFamily: TYPE.label.fontFamily, fontSize: 11, lineHeight: NAME.lineHeight },
  count: {
    position: 'absolute',
    top: 0,
    width: TARGET,
    fontFamily: TYPE.title.fontFamily,
    fontSize: 12,
    lineHeight: TARGET,
  },
  longCount: { fontSize: 10 },
};
