import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

/** A pill that is chosen or not (`role` checkbox or radio), or that acts (`role` button). */
export function Chip({ title, selected = false, role = 'checkbox', icon, endIcon, style, ...props }) {
  const styles = useStyles();
  const ink = selected ? 'amberInk' : 'softInk';
  return (
    <Tap
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      haptic="select"
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        <Text variant="label" color={ink} style={styles.title}>
          {title}
        </Text>
        {endIcon && <Icon name={endIcon} size={15} color={ink} />}
      </View>
    </Tap>
  );
}

/** Labelled chips over [{ value, title, icon?, disabled? }]. With `multiple`, `value` is a list. */
export function ChipGroup({ label, hideLabel, options, value, onChange, multiple }) {
  const isChosen = (option) => (multiple ? value.includes(option) : value === option);
  const toggled = (option) =>
    isChosen(option) ? value.filter((other) => other !== option) : [...value, option];
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label" color="softInk">
          {label}
        </Text>
      )}
      <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={{ rowGap: 0 }}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={String(option)}
            role={multiple ? 'checkbox' : 'radio'}
            selected={isChosen(option)}
            onPress={() => onChange(multiple ? toggled(option) : option)}
            {...chip}
          />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.firmLine,
    backgroundColor: colors.card,
  },
  // The heavier outline tells without colour.
  selected: {
    backgroundColor: colors.amberWash,
    borderColor: colors.amber,
    boxShadow: `inset 0 0 0 1px ${colors.amber}`,
  },
  title: { flexShrink: 1 },
}));
