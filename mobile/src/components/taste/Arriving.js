import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { NATIVE_DRIVER, useReducedMotion } from '../../lib/motion';

const ARRIVAL_MS = 260;
const RISE = 10;

/** Fades and lifts its children in each time `cue` changes. They stay mounted, so focus is kept. */
export function Arriving({ cue, style, ...props }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const lastCue = useRef(cue);
  const still = useReducedMotion();

  useEffect(() => {
    if (still || cue === lastCue.current) return;
    lastCue.current = cue;
    opacity.setValue(0);
    Animated.timing(opacity, { toValue: 1, duration: ARRIVAL_MS, useNativeDriver: NATIVE_DRIVER }).start();
  }, [cue, opacity, still]);

  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [RISE, 0] });
  return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]} {...props} />;
}
