import BottomSheet from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';

function Grip() {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.bar} />
    </View>
  );
}

function Ground({ style }) {
  return <View style={[style, useStyles().ground]} />;
}

/**
 * A bottom sheet that is open for as long as it is mounted, so it has no closed state to get stuck in.
 * The library's own parts call themselves sliders and hide the content from screen readers; these do not.
 */
export function Sheet(props) {
  return (
    <BottomSheet
      enablePanDownToClose
      handleComponent={Grip}
      backgroundComponent={Ground}
      accessible={null}
      accessibilityRole={null}
      accessibilityLabel={null}
      {...props}
    />
  );
}

export const GRIP_HEIGHT = SPACE.lg;

const useStyles = themedStyles(({ colors, lift }) => ({
  grip: { height: GRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  bar: { width: 36, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.firmLine },
  ground: {
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    pointerEvents: 'none',
    ...lift.high,
  },
}));
