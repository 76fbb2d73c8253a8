// The line that runs down a timeline, with a mark beside each entry.
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon, Row, Text } from '../ui';

const MARK_SIZE = 34;

/** An `icon` in a ring, or the `number` that a stop has on the map. */
export function RailMark({ icon, number, quiet }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, quiet && styles.quiet, number && styles.numbered]}>
      {number ? (
        <Text variant="strong" color="card" tabular allowFontScaling={false}>
          {number}
        </Text>
      ) : (
        <Icon name={icon} size={17} color={quiet ? 'faintInk' : 'amberInk'} />
      )}
    </View>
  );
}

/** `padded` lines plain text up with its mark. */
export function RailRow({ mark, isLast, padded, children }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.rail}>
        {mark}
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.entry, padded && styles.padded]}>{children}</View>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { alignItems: 'stretch' },
  rail: { width: MARK_SIZE, alignItems: 'center', paddingTop: SPACE.sm },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.amberLine,
    backgroundColor: colors.amberWash,
  },
  quiet: { borderColor: colors.line, backgroundColor: colors.inset },
  numbered: { borderColor: colors.infoInk, backgroundColor: colors.infoInk },
  line: { flex: 1, width: 2, marginBottom: -SPACE.sm, backgroundColor: colors.line },
  entry: { flex: 1, minWidth: 0, marginBottom: SPACE.md },
  padded: { paddingTop: SPACE.sm },
}));
