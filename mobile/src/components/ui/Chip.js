import { Chip as PaperChip } from 'react-native-paper';
import { RADIUS, SPACE, TARGET, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { usePress } from './Tap';
import { Text, useControlLabel } from './Text';

const PILL_HEIGHT = 36;
const OVERHANG = (TARGET - PILL_HEIGHT) / 2;

/** A pill that is chosen or not (`role` checkbox or radio), or that acts (`role` button). */
export function Chip({
  title,
  label = title,
  selected = false,
  role = 'checkbox',
  icon,
  disabled,
  onPress,
  style,
}) {
  const styles = useStyles();
  const ink = selected ? 'amberInk' : 'softInk';
  const [handlers, feedback] = usePress({ onPress, disabled, haptic: 'select' });
  const { maxFontSizeMultiplier, labelStyle } = useControlLabel('label', ink);
  return (
    <PaperChip
      compact
      selected={selected}
      showSelectedCheck={false}
      rippleColor="transparent"
      icon={icon && (() => <Icon name={icon} size={15} color={ink} />)}
      accessibilityRole={role}
      accessibilityLabel={label}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      textStyle={[labelStyle, styles.title]}
      style={[styles.pill, selected && styles.selected, style, feedback]}
      {...handlers}
    >
      {title}
    </PaperChip>
  );
}

/** Labeled chips over [{ value, title, icon?, disabled? }]. With `multiple`, `value` is a list. */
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
            key={chip.title}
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
  // The part that takes taps is a full target high, and overhangs the pill.
  pill: {
    height: PILL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'column',
    justifyContent: 'center',
    marginVertical: OVERHANG,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 2,
    backgroundColor: colors.card,
    borderColor: colors.firmLine,
  },
  // The heavier outline shows the choice without relying on color.
  selected: {
    backgroundColor: colors.amberWash,
    borderColor: colors.amber,
    borderWidth: 2,
    paddingHorizontal: 1,
  },
  title: { minWidth: SPACE.xl, lineHeight: TARGET, marginVertical: 0, textAlign: 'center' },
}));
