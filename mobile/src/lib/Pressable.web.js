// What react-native-web's Pressable lacks: the space bar on controls other than buttons, and `accessibilityState`,
// which Paper still uses. metro.config.js gives this one to Paper's controls.
import { Pressable as WebPressable } from 'react-native';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

export function Pressable({ accessibilityRole, accessibilityState: { checked, selected } = {}, ...props }) {
  // Only Paper's segmented buttons are `checked`, and they are a choice of one.
  const role = props.role ?? (checked === undefined ? accessibilityRole : 'radio');
  const isCheckable = CHECKABLE_ROLES.includes(role);
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    props.onPress(event);
  };
  return (
    <WebPressable
      role={role}
      aria-checked={isCheckable ? (checked ?? selected) : undefined}
      onKeyDown={isCheckable || role === 'tab' ? pressOnSpace : undefined}
      {...props}
    />
  );
}
