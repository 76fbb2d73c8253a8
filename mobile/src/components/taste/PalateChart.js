import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Text as SvgText } from 'react-native-svg';
import { ATTRIBUTES } from '#core/catalog/vocabulary.js';
import { LEVELS } from '#core/taste/palate.js';
import { TYPE, useColors } from '../../theme';

const STEP = 20;
const RIM = LEVELS.length;
const FRAMES = { labelled: [-170, -130, 340, 244], bare: [-106, -112, 212, 206] };

function pointAt(attribute, level) {
  const angle = (ATTRIBUTES.indexOf(attribute) / ATTRIBUTES.length) * 2 * Math.PI;
  return { x: Math.sin(angle) * level * STEP, y: -Math.cos(angle) * level * STEP };
}

const cornersOf = (levels) =>
  ATTRIBUTES.filter((attribute) => levels?.[attribute] != null).map((attribute) =>
    pointAt(attribute, levels[attribute]),
  );
const outline = (corners) => corners.map(({ x, y }) => `${x},${y}`).join(' ');
const ring = (level) => outline(ATTRIBUTES.map((attribute) => pointAt(attribute, level)));

function AxisName({ attribute }) {
  const { t } = useTranslation();
  const { x, y } = pointAt(attribute, RIM + 0.6);
  return (
    <SvgText
      x={x}
      y={y > 0 ? y + 10 : y}
      textAnchor={['end', 'middle', 'start'][Math.sign(Math.round(x)) + 1]}
      fill={useColors().softInk}
      fontFamily={TYPE.label.fontFamily}
      fontSize={TYPE.label.fontSize}
    >
      {t(`attribute.${attribute}`)}
    </SvgText>
  );
}

/**
 * A palate as a five-pointed shape, with what ratings show (`shown`) dashed over it. With a `label` it names its
 * axes and is read out; without one it is an emblem.
 */
export function PalateChart({ levels, shown, label, width }) {
  const colors = useColors();
  const frame = label ? FRAMES.labelled : FRAMES.bare;
  const stroke = label ? 1 : 2.5;
  const corners = cornersOf(levels);
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={{ width, maxWidth: '100%', aspectRatio: frame[2] / frame[3], alignSelf: 'center' }}
    >
      <Svg width="100%" height="100%" viewBox={frame.join(' ')} aria-hidden>
        <Polygon
          points={ring(RIM)}
          fill={colors.inset}
          stroke={colors.firmLine}
          strokeWidth={stroke}
          strokeLinejoin="round"
        />
        {label &&
          LEVELS.map((level) => (
            <Polygon key={level} points={ring(level)} fill="none" stroke={colors.firmLine} opacity={0.6} />
          ))}
        {ATTRIBUTES.map((attribute) => {
          const { x, y } = pointAt(attribute, RIM);
          return (
            <Line key={attribute} x2={x} y2={y} stroke={colors.firmLine} strokeWidth={stroke} opacity={0.6} />
          );
        })}
        {corners.length > 1 && (
          <Polygon
            points={outline(corners)}
            fill={colors.claret}
            fillOpacity={0.24}
            stroke={colors.claret}
            strokeWidth={stroke * 2}
            strokeLinejoin="round"
          />
        )}
        {cornersOf(shown).length > 1 && (
          <Polygon
            points={outline(cornersOf(shown))}
            fill="none"
            stroke={colors.infoInk}
            strokeWidth={2}
            strokeDasharray="5 4"
            strokeLinejoin="round"
          />
        )}
        {corners.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3 + stroke * 1.5} fill={colors.claret} />
        ))}
        {label && ATTRIBUTES.map((attribute) => <AxisName key={attribute} attribute={attribute} />)}
      </Svg>
    </View>
  );
}
