import { View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { haptics } from '../../lib/haptics';
import { RADIUS, SPACE, TARGET, themedStyles, useIsCramped } from '../../theme';
import { useControlLabel } from './Text';

const INSET = 3;

/** A choice among a few [{ value, title, icon? }], all in view. */
export function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const { maxFontSizeMultiplier, labelStyle } = useControlLabel('label');
  const choose = (chosen) => {
    haptics.select();
    onChange(chosen);
  };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      <SegmentedButtons
        value={value}
        onValueChange={choose}
        style={useIsCramped() && styles.wrapping}
        buttons={options.map((option) => ({
          value: option.value,
          label: option.title,
          accessibilityLabel: option.title,
          icon: option.icon,
          rippleColor: 'transparent',
          labelMaxFontSizeMultiplier: maxFontSizeMultiplier,
          labelStyle: [labelStyle, styles.label],
          style: [styles.segment, option.value === value && styles.chosen],
        }))}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, dark }) => ({
  track: { maxWidth: '100%', borderRadius: RADIUS.control, backgroundColor: colors.inset },
  wrapping: { flexWrap: 'wrap' },
  // Paper gives segments equal widths, joins them with an outline, and squares their inner corners.
  segment: {
    flex: 0,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minWidth: TARGET,
    borderWidth: 0,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
  chosen: {
    backgroundColor: dark ? colors.firmLine : colors.card,
    boxShadow: `inset 0 0 0 ${INSET}px ${colors.inset}, inset 0 0 0 ${INSET + 1}px ${colors.line}`,
  },
  label: { marginVertical: SPACE.xs },
}));
