// On the web, a page that is out of sight keeps its size, without which a list loses its place. It is made
// invisible instead, so that the keyboard cannot reach it.
import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';

function HiddenWhenCovered({ children }) {
  return <View style={[styles.fill, !useIsFocused() && styles.hidden]}>{children}</View>;
}

/** Props for both navigators. */
export const COVERING = Platform.select({
  web: {
    screenOptions: { headerShown: false, presentation: 'transparentModal' },
    screenLayout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
  },
  default: { screenOptions: { headerShown: false } },
});

const styles = { fill: { flex: 1 }, hidden: { visibility: 'hidden' } };
