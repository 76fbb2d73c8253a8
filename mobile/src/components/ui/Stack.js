import { View } from 'react-native';
import { SPACE, useIsCramped } from '../../theme';

/** Children one above another. `gap` is a key of SPACE; `grow` takes the room that is left. */
export function Stack({ gap = 'md', grow, style, ...props }) {
  return <View style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} {...props} />;
}

/** Children side by side, centred on their height. */
export function Row({ gap = 'sm', wrap, spread, style, ...props }) {
  return (
    <Stack gap={gap} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
  );
}

/** A Row that becomes a Stack when large text leaves no room. */
export function FoldingRow({ style, ...props }) {
  return <Row style={[style, useIsCramped() && styles.folded]} {...props} />;
}

const styles = {
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  folded: { flexDirection: 'column', alignItems: 'stretch' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
};
