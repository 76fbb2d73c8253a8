import { ActivityIndicator } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { RADIUS, SPACE, TARGET, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Row, useGrowStyle } from './Stack';
import { Tap, usePress } from './Tap';
import { Text } from './Text';

const VARIANTS = {
  primary: { ground: 'amber', ink: 'onAmber' },
  secondary: { ground: 'card', ink: 'ink', line: 'firmLine' },
  quiet: { ink: 'amberInk' },
  danger: { ground: 'dangerWash', ink: 'dangerInk' },
};

/** `title` is shown; `label`, if given, is spoken instead, and must contain it for voice control. */
export function Button({
  title,
  label,
  variant = 'primary',
  compact,
  icon,
  busy,
  disabled,
  grow,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const growStyle = useGrowStyle();
  const { ground, ink, line } = VARIANTS[variant];
  const [handlers, feedback] = usePress({ onPress, disabled: disabled || busy, haptic: 'press' });
  const paint = {
    backgroundColor: colors[ground] ?? 'transparent',
    borderColor: colors[line],
    borderWidth: line ? 1 : 0,
  };
  // Paper's own label is cut off after one line, which could hide a price. This one wraps, so it goes in the icon's slot.
  const content = () => (
    <Row gap={compact ? 'xs' : 'sm'} style={styles.face}>
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered style={styles.title}>
        {title}
      </Text>
    </Row>
  );
  return (
    <PaperButton
      compact
      icon={content}
      accessibilityLabel={label ?? title}
      aria-busy={busy}
      rippleColor="transparent"
      labelStyle={styles.hidden}
      contentStyle={[styles.content, compact && styles.compact]}
      style={[styles.button, grow && growStyle, paint, style, feedback]}
      {...handlers}
      {...props}
    />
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
  button: { maxWidth: '100%', justifyContent: 'center', borderRadius: RADIUS.control },
  content: {
    minHeight: 50,
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: SPACE.xs,
  },
  compact: { minHeight: TARGET, minWidth: TARGET, paddingHorizontal: 6 },
  // Paper sets the icon's slot this far from the left.
  face: { justifyContent: 'center', marginRight: 6 },
  title: { flexShrink: 1 },
  hidden: { display: 'none' },
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
};
