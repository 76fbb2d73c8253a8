// Outlines on a 24-point square, for markers and their legend.
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export const GLASS = 'M8 6h8c.6 4.3-.8 6.7-3.3 7.1V17H15v1.3H9V17h2.3v-3.9C8.8 12.7 7.4 10.3 8 6Z';
export const TICK = 'M5.5 12.5l2.2-2.2 2.7 2.7 6-6 2.2 2.2-8.2 8.2Z';
export const HEART = 'M12 21C5 16 2 12.5 2 8.5a5.2 5.2 0 0 1 10-2 5.2 5.2 0 0 1 10 2c0 4-3 7.5-10 12.5Z';

export function MapSymbol({ shape, size, color }) {
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path d={shape} fill={color} />
      </Svg>
    </View>
  );
}
