import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { TYPE, useTheme, WINE_COLORS } from '../../theme';
import { bottleOf } from './bottle';

/** Fills its parent with a bottle on a table. `large` pours a glass beside it and prints the vintage. */
export const WineArt = memo(function WineArt({ wine, large }) {
  const { dark } = useTheme();
  const { outline, glass, capsule, emblem, paper, ink, stemware } = bottleOf(wine);
  const color = WINE_COLORS[wine.style ?? 'red'];
  const edge = dark ? '#FFFFFF59' : '#1E191340';
  const printed = large && wine.vintage;
  return (
    <View aria-hidden style={[styles.wall, { backgroundColor: color + (dark ? '40' : '24') }]}>
      <View style={[styles.table, { backgroundColor: color + (dark ? '30' : '24') }]} />
      <Svg width="100%" height="100%" viewBox={large ? '0 -10 100 110' : '0 0 100 100'} style={styles.art}>
        <Circle cx={50} cy={48} r={35} fill="#FFFFFF" opacity={dark ? 0.1 : 0.55} />
        <G transform={large ? 'translate(-10 0)' : undefined}>
          <Path d={outline} fill={glass} stroke={edge} strokeWidth={0.4} />
          <Path {...capsule} />
          <Rect x={40.5} y={57} width={19} height={26} rx={0.8} fill={paper} />
          <Path d={emblem} fill={ink} />
          <Path
            d={printed ? 'M44 72h12' : 'M44 73h12M46.5 77h7'}
            stroke={ink}
            strokeWidth={large ? 0.4 : 1}
          />
          {Boolean(printed) && (
            <SvgText
              x={50}
              y={78.6}
              textAnchor="middle"
              fontSize={4.6}
              fontFamily={TYPE.label.fontFamily}
              fill={ink}
            >
              {wine.vintage}
            </SvgText>
          )}
          <Path
            d="M42.6 53q0-6 2-10"
            fill="none"
            stroke="#FFFFFF"
            strokeWidth={1.3}
            strokeLinecap="round"
            opacity={0.35}
          />
        </G>
        {large && (
          <G transform="translate(67 0)">
            <Path
              d={stemware.outline}
              fill="#FFFFFF40"
              stroke={edge}
              strokeWidth={0.6}
              strokeLinejoin="round"
            />
            <Path d={stemware.wine} fill={color} />
          </G>
        )}
      </Svg>
    </View>
  );
});

const styles = {
  wall: { flex: 1 },
  table: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '14%' },
  art: { position: 'absolute' },
};
