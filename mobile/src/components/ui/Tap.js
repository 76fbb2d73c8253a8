import { useState } from 'react';
import { Animated } from 'react-native';
import { haptics } from '../../lib/haptics';
import { NATIVE_DRIVER, useReducedMotion } from '../../lib/motion';
import { Pressable } from '../../lib/Pressable';
import { TARGET } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The handlers and the style that make a control spring and tick when it is pressed. */
export function usePress({ onPress, disabled, haptic = 'tap', pressedScale = 0.96 }) {
  const [scale] = useState(() => new Animated.Value(1));
  const [held, setHeld] = useState(false);
  const still = useReducedMotion();

  const hold = (isHeld) => () => {
    setHeld(isHeld);
    if (still) return;
    const toValue = isHeld ? pressedScale : 1;
    Animated.spring(scale, { toValue, speed: 40, bounciness: 4, useNativeDriver: NATIVE_DRIVER }).start();
  };
  const press = (event) => {
    haptics[haptic]();
    onPress?.(event);
  };
  return [
    { disabled, onPress: press, onPressIn: hold(true), onPressOut: hold(false) },
    { transform: [{ scale }], opacity: disabled ? 0.45 : held ? 0.85 : 1 },
  ];
}

/** A control of any shape, for what Paper has no component for. */
export function Tap({ role = 'button', label, onPress, disabled, haptic, pressedScale, style, ...props }) {
  const [handlers, feedback] = usePress({ onPress, disabled, haptic, pressedScale });
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      style={[styles.target, style, feedback]}
      {...handlers}
      {...props}
    />
  );
}

const styles = { target: { minHeight: TARGET, minWidth: TARGET } };
