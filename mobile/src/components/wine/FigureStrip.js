import { Children } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles, TYPE, useIsCramped } from '../../theme';
import { Row, Text } from '../ui';

/** One figure with its caption. `mark` stands before it: a star, or a band's shape. A `worded` one is set smaller. */
export function Figure({ value, caption, mark, color, worded }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Row gap="xs" style={styles.amount}>
        {mark}
        <Text variant={worded ? 'strong' : 'heading'} color={color} tabular centered style={styles.value}>
          {value}
        </Text>
      </Row>
      <Text variant="caption" color="softInk" centered>
        {caption}
      </Text>
    </View>
  );
}

/** The few figures that sum up a wine or a winery, side by side, or in large text one above another. */
export function FigureStrip({ children }) {
  const styles = useStyles();
  const cramped = useIsCramped();
  return (
    <View style={[styles.strip, !cramped && styles.across]}>
      {Children.toArray(children).map((figure, index) => (
        <View key={figure.key} style={cramped ? styles.line : [styles.cell, index > 0 && styles.ruled]}>
          {figure}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inset,
  },
  across: { flexDirection: 'row' },
  line: { padding: SPACE.sm },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '28%', paddingHorizontal: SPACE.sm },
  ruled: { borderLeftWidth: 1, borderColor: colors.firmLine },
  figure: { alignItems: 'center' },
  amount: { minHeight: TYPE.heading.lineHeight },
  value: { flexShrink: 1 },
}));
