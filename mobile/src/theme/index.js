// The app's look as a react-native-paper theme, following the system's light or dark setting.
import Ionicons from '@expo/vector-icons/Ionicons';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { configureFonts, PaperProvider, useTheme } from 'react-native-paper';
import { memoize } from '#core/collections.js';
import { useFontScale } from '../lib/fontScale';
import { DARK, LIGHT } from './palettes';
import { CRAMPED_WIDTH, WIDE_SCREEN_WIDTH, MAX_FONT_SCALE, TYPE } from './scale';

export { WINE_COLORS } from './palettes';
export * from './scale';

// Not spread from Paper's own themes: importing those brings all of Paper into the bundle.
const themeOf = (palette) => ({
  version: 3,
  dark: palette === DARK,
  // The weight is in each font file; asking for another would have it faked.
  fonts: configureFonts({ config: { fontFamily: TYPE.body.fontFamily, fontWeight: 'normal' } }),
  colors: {
    ...palette,
    primary: palette.amberInk,
    onPrimary: palette.card,
    background: palette.page,
    surface: palette.card,
    surfaceVariant: palette.inset,
    surfaceDisabled: palette.inset,
    secondaryContainer: palette.card,
    onSecondaryContainer: palette.ink,
    onSurface: palette.softInk,
    onSurfaceDisabled: palette.faintInk,
    onSurfaceVariant: palette.softInk,
    outline: palette.fieldLine,
    outlineVariant: palette.line,
    error: palette.dangerInk,
    backdrop: palette.scrim,
    elevation: Object.fromEntries([0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, palette.card])),
  },
  lift: {
    low: { boxShadow: `0 2px 6px ${palette.shadow}` },
    mid: { boxShadow: `0 6px 14px ${palette.shadow}` },
    high: { boxShadow: `0 12px 26px ${palette.shadow}` },
  },
});

const THEMES = { light: themeOf(LIGHT), dark: themeOf(DARK) };
const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Ionicons name={name} size={size} color={color} aria-hidden />,
  // Controls spring instead.
  rippleEffectEnabled: false,
};

export function Themed({ children }) {
  return (
    <PaperProvider theme={THEMES[useColorScheme()] ?? THEMES.light} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}

export { useTheme };
export const useColors = () => useTheme().colors;
export const useIsWideScreen = () => useWindowDimensions().width >= WIDE_SCREEN_WIDTH;
export const useTextScale = (max = MAX_FONT_SCALE) => Math.min(useFontScale(), max);
/** Whether the text is so large for this window that what stood side by side should be stacked. */
export const useIsCramped = () => useWindowDimensions().width / useTextScale() < CRAMPED_WIDTH;

/** Makes a hook that gives `build(theme)`, built once for light and once for dark. */
export function themedStyles(build) {
  const stylesOf = memoize(build);
  return function useStyles() {
    return stylesOf(useTheme());
  };
}
