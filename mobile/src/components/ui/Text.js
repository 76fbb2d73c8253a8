import { Children, createContext, use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { memoize } from '#core/collections.js';
import { useAnnouncement } from '../../lib/announce';
import { scaledText } from '../../lib/fontScale';
import {
  CONTROL_FONT_SCALE,
  HEADING_FONT_SCALE,
  MAX_FONT_SCALE,
  TYPE,
  useColors,
  useTextScale,
} from '../../theme';

/** How far the text inside follows the font scale. It is less in a pinned bar, which would otherwise fill the screen. */
export const MaxFontScale = createContext(MAX_FONT_SCALE);

/** The props that style the label of one of Paper's controls, which has only one line. */
export function useControlLabel(variant, color) {
  const colors = useColors();
  const maxFontSizeMultiplier = Math.min(CONTROL_FONT_SCALE, use(MaxFontScale));
  const look = [TYPE[variant], { flexShrink: 1 }, color && { color: colors[color] }];
  return { maxFontSizeMultiplier, labelStyle: scaledText(look, useTextScale(maxFontSizeMultiplier)) };
}

function LiveText(props) {
  const words = Children.toArray(props.children).filter((child) => typeof child !== 'object');
  useAnnouncement(words.join(''), { changesOnly: props.role !== 'alert' });
  return <NativeText {...props} />;
}

/** `variant` is a key of TYPE, `color` a palette role, and `level` makes it a heading for screen readers. */
export function Text({
  variant = 'body',
  color = 'ink',
  level,
  centered,
  tabular,
  numberOfLines,
  allowFontScaling = true,
  maxFontSizeMultiplier = HEADING_FONT_SCALE[variant] ?? MAX_FONT_SCALE,
  style,
  ...props
}) {
  const colors = useColors();
  const max = Math.min(maxFontSizeMultiplier, use(MaxFontScale));
  const scale = useTextScale(allowFontScaling ? max : 1);
  const look = [
    variants[variant],
    inkOf(colors[color] ?? color),
    centered && { textAlign: 'center' },
    tabular && { fontVariant: ['tabular-nums'] },
    style,
  ];
  const Element =
    props['aria-live'] || props.role === 'alert' || props.role === 'status' ? LiveText : NativeText;
  return (
    <Element
      {...(level && { role: 'heading', 'aria-level': level })}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={max}
      // Larger text gets more lines, so that it loses no more words.
      numberOfLines={numberOfLines && Math.round(numberOfLines * scale)}
      style={scaledText(look, scale)}
      {...props}
    />
  );
}

// On the web these become classes, which cost far less than inline styles.
const variants = StyleSheet.create(TYPE);
const inkOf = memoize((color) => StyleSheet.create({ ink: { color } }).ink);
