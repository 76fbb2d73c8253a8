import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { FoldingRow, Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

/** A choice among a few [{ value, title, icon? }], all in view. */
export function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <FoldingRow gap="none" role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'ink' : 'softInk';
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            haptic="select"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Row gap="xs" style={[styles.face, chosen && styles.chosen]}>
              {option.icon && <Icon name={option.icon} size={16} color={ink} />}
              <Text variant="label" color={ink} centered style={styles.title}>
                {option.title}
              </Text>
            </Row>
          </Tap>
        );
      })}
    </FoldingRow>
  );
}

const useStyles = themedStyles(({ colors, lift, dark }) => ({
  track: { alignItems: 'stretch', borderRadius: RADIUS.control, backgroundColor: colors.inset },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control - 3,
  },
  chosen: { backgroundColor: dark ? colors.firmLine : colors.card, ...lift.low },
  title: { flexShrink: 1 },
}));
