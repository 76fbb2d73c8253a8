import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { SERVER_URL } from '../../lib/serverAddress';
import { useTheme } from '../../theme';
import { BALLOONS, CANVAS, landscapeOf } from './landscape';

export const photoUrl = (photo) => (photo.startsWith('/') ? SERVER_URL + photo : photo);

/** Fills its parent with a provider's photo. The drawn cover lies beneath, for when there is none or no signal. */
export const ProviderArt = memo(function ProviderArt({
  provider,
  photo = provider.photos?.[0],
  seed = provider.id,
}) {
  const { dark } = useTheme();
  const { sky, sun, layers } = landscapeOf(seed);
  const shapes = provider.type === 'balloon' ? [...layers, ...BALLOONS] : layers;
  return (
    <View aria-hidden style={styles.frame}>
      <LinearGradient colors={sky} locations={[0, 0.6]} style={[styles.frame, dark && styles.dimmed]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
          preserveAspectRatio="xMidYMid slice"
        >
          <Circle {...sun} />
          {shapes.map((shape, index) => (
            <Path key={index} {...shape} />
          ))}
        </Svg>
      </LinearGradient>
      {photo && (
        <Image
          source={photoUrl(photo)}
          accessibilityLabel=""
          contentFit="cover"
          transition={200}
          recyclingKey={photo}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const styles = { frame: { flex: 1 }, dimmed: { opacity: 0.86 } };
