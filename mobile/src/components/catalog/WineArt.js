import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { seededRandom } from '#core/random.js';
import { useTheme, WINE_COLOURS } from '../../theme';

const SHOULDERED = 'M46 8h8v22c0 5 8 6 8 15v46q0 3-3 3H41q-3 0-3-3V45c0-9 8-10 8-15Z';
const SLOPED = 'M46 8h8v17c0 12 9 17 9 30v36q0 3-3 3H40q-3 0-3-3V55c0-13 9-18 9-30Z';
const SLOPED_VARIETALS = ['Pinot Noir', 'Chardonnay', 'Syrah', 'Grenache', 'Viognier', 'Riesling'];
const FOILS = ['#2A1B1B', '#C8A04A', '#8C1D40', '#33472F', '#24405F'];
const PAPERS = ['#FBF4E4', '#F0E3C6', '#FFFFFF'];

/** Fills its parent with a bottle in the wine's colour. A producer's bottles share one foil and label. */
export const WineArt = memo(function WineArt({ wine }) {
  const { dark } = useTheme();
  const random = seededRandom(wine.producer);
  const [foil, paper] = [random.pick(FOILS), random.pick(PAPERS)];
  const colour = WINE_COLOURS[wine.style];
  const sparkling = wine.style === 'sparkling';
  return (
    <View aria-hidden style={{ flex: 1, backgroundColor: colour + (dark ? '38' : '22') }}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Circle cx={50} cy={56} r={37} fill={dark ? '#FFFFFF' : colour} opacity={0.13} />
        <Path d={sparkling || SLOPED_VARIETALS.includes(wine.varietal) ? SLOPED : SHOULDERED} fill={colour} />
        <Rect
          x={45.4}
          y={6}
          width={9.2}
          height={sparkling ? 24 : 15}
          rx={sparkling ? 3.5 : 1.2}
          fill={foil}
        />
        <Rect x={40} y={58} width={20} height={26} rx={1} fill={paper} />
        <Circle cx={50} cy={66} r={3.2} fill={foil} />
        <Path d="M44 74h12M46 78h8" stroke="#5D5343" strokeWidth={1} />
        <Path d="M42 47v8" stroke="#FFFFFF" strokeWidth={1.6} strokeLinecap="round" opacity={0.35} />
      </Svg>
    </View>
  );
});
