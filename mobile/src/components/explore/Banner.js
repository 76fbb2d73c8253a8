import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Button, Icon, Row, Text } from '../ui';

/** A short message with one action, slim enough to lie over the map when `floating`. */
export function Banner({ icon, message, action, onPress, floating }) {
  const styles = useStyles();
  return (
    <Row role="status" style={[styles.banner, floating && styles.floating]}>
      <Icon name={icon} size={17} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <Button compact variant="quiet" title={action} onPress={onPress} style={styles.action} />}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, lift }) => ({
  banner: { paddingLeft: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.inset },
  floating: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card, ...lift.mid },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: { maxWidth: '45%' },
}));
