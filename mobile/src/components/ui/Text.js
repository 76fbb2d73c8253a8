import { Text as NativeText } from 'react-native';
import { TYPE, useColors } from '../../theme';

/** `variant` is a key of TYPE, `color` a palette role, and `level` makes it a heading for screen readers. */
export function Text({ variant = 'body', color = 'ink', level, centered, tabular, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        TYPE[variant],
        { color: colors[color] ?? color },
        centered && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
