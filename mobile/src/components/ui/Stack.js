import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useIsCramped } from '../../theme';

const Folded = createContext(false);

/** The style that fills the remaining space. In a wrapped row it starts from its content's width. */
export const useGrowStyle = () => (use(Folded) ? styles.growFromContent : styles.grow);

/** Children one above another. `gap` is a key of SPACE; `grow` takes the room that is left. */
export function Stack({ gap = 'md', grow, style, ...props }) {
  const growStyle = useGrowStyle();
  return <View style={[{ gap: SPACE[gap] }, grow && growStyle, style]} {...props} />;
}

/** Children side by side, centered on their height. */
export function Row({ gap = 'sm', wrap, spread, style, ...props }) {
  return (
    <Stack gap={gap} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
  );
}

/** A Row whose children move to lines of their own when large text leaves them no room side by side. */
export function FoldingRow({ children, ...props }) {
  const cramped = useIsCramped();
  return (
    <Row wrap={cramped} {...props}>
      <Folded value={cramped}>{children}</Folded>
    </Row>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  growFromContent: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
