import { View } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { RADIUS, SPACE, themedStyles, useIsCramped } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

// Paper hands its card's children props that are meant for its own parts, and this one ignores them.
const Content = ({ children }) => children;

/**
 * A raised surface; with `onPress`, the whole of it is one button. `style` places and paints it, `contentStyle` lays
 * out its children, and `flush` drops the padding.
 */
export function Card({ flush, highlighted, style, contentStyle, children, ...props }) {
  const styles = useStyles();
  const outline = [styles.outline, highlighted && styles.highlighted, style];
  const card = (cardProps) => (
    <PaperCard
      mode="contained"
      contentStyle={[styles.content, flush ? styles.flush : styles.padded, contentStyle]}
      {...cardProps}
    >
      <Content>{children}</Content>
    </PaperCard>
  );
  if (!props.onPress) return card({ style: outline, ...props });
  // Paper's own pressable card takes no role or label.
  return (
    <Tap pressedScale={0.985} style={outline} {...props}>
      {card({ style: styles.inButton })}
    </Tap>
  );
}

/** A list's card: a thumbnail or icon, a title, a caption, then children, and `end` or a chevron. Large text takes the picture's room. */
export function RowCard({ picture, icon, title, caption, children, end, contentStyle, ...props }) {
  const styles = useStyles();
  const roomy = !useIsCramped();
  return (
    <Card contentStyle={[styles.rowCard, contentStyle]} {...props}>
      {roomy && picture && <View style={styles.picture}>{picture}</View>}
      {roomy && icon && <IconTile icon={icon} />}
      <Stack grow style={styles.words}>
        <Text variant="strong">{title}</Text>
        {Boolean(caption) && (
          <Text variant="caption" color="softInk">
            {caption}
          </Text>
        )}
        {children}
      </Stack>
      {end ?? (props.onPress && <Icon name="chevron-forward" size={18} color="faintInk" />)}
    </Card>
  );
}

export function IconTile({ icon, size = 40 }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color="amberInk" />
    </View>
  );
}

/** One line of a summary: what it is on the left, its value on the right, or beneath it in large text. */
export function Fact({ name, value, strong }) {
  const styles = useStyles();
  const cramped = useIsCramped();
  const Line = cramped ? Stack : Row;
  return (
    <Line gap={cramped ? 'none' : 'lg'} style={styles.fact}>
      <Text
        color={strong ? 'ink' : 'softInk'}
        variant={strong ? 'strong' : 'body'}
        style={!cramped && styles.factName}
      >
        {name}
      </Text>
      <Text variant="strong" tabular style={!cramped && styles.factValue}>
        {value}
      </Text>
    </Line>
  );
}

const useStyles = themedStyles(({ colors, lift }) => ({
  outline: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    ...lift.low,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  inButton: { flexGrow: 1, backgroundColor: 'transparent' },
  content: { flexGrow: 1 },
  flush: { overflow: 'hidden', borderRadius: RADIUS.card - 1 },
  highlighted: { borderColor: colors.amber, backgroundColor: colors.amberWash },
  rowCard: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  picture: { width: 60, height: 60, borderRadius: RADIUS.control, overflow: 'hidden' },
  words: { gap: 3 },
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.amberWash },
  fact: { alignItems: 'flex-start' },
  factName: { maxWidth: '60%' },
  factValue: { flex: 1, textAlign: 'right' },
}));
