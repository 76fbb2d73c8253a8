// The one pressable: it springs, ticks, and passes every accessibility prop on.
import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { haptics } from '../../lib/haptics';
import { NATIVE_DRIVER, useReducedMotion } from '../../lib/motion';
import { TARGET } from '../../theme';

const SpringingPressable = Animated.createAnimatedComponent(Pressable);
// On the web only buttons answer the space bar by themselves.
const SPACE_BAR_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

export function Tap({
  role = 'button',
  label,
  onPress,
  disabled,
  sink = 0.96,
  haptic = 'tap',
  style,
  ...props
}) {
  const [scale] = useState(() => new Animated.Value(1));
  const [held, setHeld] = useState(false);
  const still = useReducedMotion();

  const hold = (isHeld) => () => {
    setHeld(isHeld);
    if (still) return;
    Animated.spring(scale, {
      toValue: isHeld ? sink : 1,
      speed: 40,
      bounciness: 4,
      useNativeDriver: NATIVE_DRIVER,
    }).start();
  };
  const press = (event) => {
    haptics[haptic]();
    onPress?.(event);
  };
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press(event);
  };

  return (
    <SpringingPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onPressIn={hold(true)}
      onPressOut={hold(false)}
      onKeyDown={SPACE_BAR_ROLES.includes(role) ? pressOnSpace : undefined}
      style={[
        styles.target,
        style,
        { transform: [{ scale }] },
        held && styles.held,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = {
  target: { minHeight: TARGET, minWidth: TARGET },
  held: { opacity: 0.85 },
  disabled: { opacity: 0.45 },
};
