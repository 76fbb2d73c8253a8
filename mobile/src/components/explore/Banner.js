import { RADIUS, SPACE, themedStyles, useIsCramped } from '../../theme';
import { Button, FoldingRow, Icon, Row, Text } from '../ui';

/** A short message with one action, slim enough to lie over the map when `floating`. */
export function Banner({ icon, message, action, onPress, floating }) {
  const styles = useStyles();
  const cramped = useIsCramped();
  return (
    <FoldingRow gap="none" role="status" style={[styles.banner, floating && styles.floating]}>
      <Row grow style={styles.words}>
        <Icon name={icon} size={17} />
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
      </Row>
      {action && (
        <Button compact variant="quiet" title={action} onPress={onPress} style={!cramped && styles.action} />
      )}
    </FoldingRow>
  );
}

const useStyles = themedStyles(({ colors, lift }) => ({
  banner: { paddingLeft: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.inset },
  floating: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card, ...lift.mid },
  words: { paddingVertical: SPACE.sm, paddingRight: SPACE.sm },
  message: { flexShrink: 1 },
  action: { maxWidth: '45%' },
}));
