import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { NATIVE_DRIVER, useReducedMotion } from '../../lib/motion';

const SLIDE_MS = 180;
// A finger wavers by less than this without meaning to turn round.
const MIN_TURN = 24;

/**
 * Controls that lie over the head of a list, slide away as it scrolls down, and return as it scrolls up. The list
 * leaves `height` for them and calls `onScroll`; their view takes `props`.
 */
export function useFolding(enabled) {
  const reduced = useReducedMotion();
  const [height, setHeight] = useState(0);
  const [folded, setFolded] = useState(false);
  const [translateY] = useState(() => new Animated.Value(0));
  const turnedAt = useRef(0);
  const toValue = enabled && folded ? -height : 0;

  useEffect(() => {
    const duration = reduced ? 0 : SLIDE_MS;
    Animated.timing(translateY, { toValue, duration, useNativeDriver: NATIVE_DRIVER }).start();
  }, [translateY, toValue, reduced]);

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    // The bounce at the list's end is no scroll upward.
    const y = Math.min(contentOffset.y, contentSize.height - layoutMeasurement.height);
    const moved = y - turnedAt.current;
    if (y <= height) setFolded(false);
    else if (Math.abs(moved) < MIN_TURN) return;
    else setFolded(moved > 0);
    turnedAt.current = y;
  }

  return {
    height,
    onScroll,
    props: {
      onLayout: ({ nativeEvent: { layout } }) => layout.height && setHeight(layout.height),
      // A keyboard can reach the controls while they are out of sight.
      onFocus: () => setFolded(false),
      style: { transform: [{ translateY }] },
    },
  };
}
