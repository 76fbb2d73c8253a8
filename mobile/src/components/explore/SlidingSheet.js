import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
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
 * With `onHeight` it takes the height of its content, and reports it. The library's own parts call themselves
 * sliders and hide the content from screen readers; these do not.
 */
export default function SlidingSheet({ onHeight, children, ...props }) {
  const measure = ({ nativeEvent: { layout } }) => layout.height && onHeight(layout.height);
  return (
    <BottomSheet
      enablePanDownToClose
      enableDynamicSizing={Boolean(onHeight)}
      handleComponent={Grip}
      backgroundComponent={Ground}
      accessible={null}
      accessibilityRole={null}
      accessibilityLabel={null}
      {...props}
    >
      {onHeight ? <BottomSheetView onLayout={measure}>{children}</BottomSheetView> : children}
    </BottomSheet>
  );
}

const useStyles = themedStyles(({ colors, lift }) => ({
  grip: { height: SPACE.lg, alignItems: 'center', justifyContent: 'center' },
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
