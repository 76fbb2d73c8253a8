import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE, TARGET, useTheme } from '../../theme';
import { Icon } from './Icon';
import { useGrowth } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

const VARIANTS = {
  primary: { ground: 'amber', ink: 'onAmber' },
  secondary: { ground: 'card', ink: 'ink', line: 'firmLine' },
  quiet: { ink: 'amberInk' },
  danger: { ground: 'dangerWash', ink: 'dangerInk' },
};

/** `title` is shown; `label`, if given, is spoken instead, and must contain it for voice control. */
export function Button({ title, variant = 'primary', compact, icon, busy, disabled, grow, style, ...props }) {
  const { colors } = useTheme();
  const growth = useGrowth();
  const { ground, ink, line = ground } = VARIANTS[variant];
  const paint = { backgroundColor: colors[ground], borderColor: colors[line] ?? 'transparent' };
  return (
    <Tap
      haptic="press"
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, grow && growth, paint, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered style={styles.title}>
        {title}
      </Text>
    </Tap>
  );
}

/** A round button with only an icon. `floating` lifts it off a picture or a map. */
export function IconButton({ icon, color = 'ink', size = 22, floating, style, ...props }) {
  const { colors, lift } = useTheme();
  return (
    <Tap style={[styles.round, floating && { backgroundColor: colors.card, ...lift.mid }, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Tap>
  );
}

const styles = {
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  compact: { minHeight: TARGET, paddingHorizontal: SPACE.md, gap: 6 },
  title: { flexShrink: 1 },
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
};
