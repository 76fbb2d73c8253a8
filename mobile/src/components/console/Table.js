import { View } from 'react-native';
import { SPACE, TARGET, themedStyles, useIsWideScreen } from '../../theme';
import { joinFacts } from '../../lib/format';
import { Card, Icon, Row, Stack, Tap, Text } from '../ui';

/**
 * Rows of { id, cells, tags?, onPress? } under `headings`. On a phone, or when `narrow`,
 * the cells after the first become a caption beneath it.
 */
export function Table({ label, headings, rows, narrow }) {
  const styles = useStyles();
  const inColumns = useIsWideScreen() && !narrow;
  return (
    <Card flush role="group" aria-label={label}>
      {inColumns && (
        <Row gap="lg" aria-hidden style={[styles.line, styles.head]}>
          {headings.map((heading, index) => (
            <Text
              key={heading}
              variant="eyebrow"
              color="softInk"
              style={index ? styles.cell : styles.firstCell}
            >
              {heading}
            </Text>
          ))}
          <View style={styles.end} />
        </Row>
      )}
      {rows.map((row, index) => (
        <Line key={row.id} {...row} inColumns={inColumns} ruled={inColumns || index > 0} />
      ))}
    </Card>
  );
}

function Line({ cells: [first, ...others], tags, onPress, inColumns, ruled }) {
  const styles = useStyles();
  const content = (
    <Row gap="lg" style={[styles.line, ruled && styles.ruled]}>
      <Stack gap="xs" style={styles.firstCell}>
        <Row wrap style={styles.naming}>
          <Text variant="strong" style={styles.name}>
            {first}
          </Text>
          {tags}
        </Row>
        {!inColumns && (
          <Text variant="caption" color="softInk">
            {joinFacts(...others)}
          </Text>
        )}
      </Stack>
      {inColumns &&
        others.map((cell, index) => (
          <Text key={index} color="softInk" style={styles.cell}>
            {cell}
          </Text>
        ))}
      <View style={styles.end}>{onPress && <Icon name="chevron-forward" size={18} color="faintInk" />}</View>
    </Row>
  );
  return onPress ? (
    <Tap pressedScale={0.995} onPress={onPress}>
      {content}
    </Tap>
  ) : (
    content
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { minHeight: TARGET, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  head: { backgroundColor: colors.inset },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  firstCell: { flex: 1.4, minWidth: 0 },
  cell: { flex: 1, minWidth: 0 },
  naming: { rowGap: SPACE.xs },
  name: { flexShrink: 1 },
  end: { width: 18 },
}));
