import { createContext, use } from 'react';
import { Text as NativeText } from 'react-native';
import { scaledText } from '../../lib/fontScale';
import { HEADING_GROWTH, MOST_GROWTH, TYPE, useColors, useTextScale } from '../../theme';

/** The most that the text inside may grow: less in a pinned bar, which would else take the room to read in. */
export const MostGrowth = createContext(MOST_GROWTH);

/** `variant` is a key of TYPE, `color` a palette role, and `level` makes it a heading for screen readers. */
export function Text({
  variant = 'body',
  color = 'ink',
  level,
  centered,
  tabular,
  numberOfLines,
  allowFontScaling = true,
  maxFontSizeMultiplier = HEADING_GROWTH[variant] ?? MOST_GROWTH,
  style,
  ...props
}) {
  const colors = useColors();
  const most = Math.min(maxFontSizeMultiplier, use(MostGrowth));
  const scale = useTextScale(allowFontScaling ? most : 1);
  const look = [
    TYPE[variant],
    { color: colors[color] ?? color },
    centered && { textAlign: 'center' },
    tabular && { fontVariant: ['tabular-nums'] },
    style,
  ];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={most}
      // Larger text gets more lines, so that it loses no more words.
      numberOfLines={numberOfLines && Math.round(numberOfLines * scale)}
      style={scaledText(look, scale)}
      {...props}
    />
  );
}
