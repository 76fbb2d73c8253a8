import { Children } from 'react';
import { ScrollView } from 'react-native';
import { GUTTER, SPACE, useTextScale } from '../../theme';
import { FoldingRow, Stack } from './Stack';
import { Text } from './Text';

const SHELF_CARD_WIDTH = 176;
// The next card still peeks out on a small phone.
const MOST_CARD_GROWTH = 1.65;

export const useShelfCardWidth = () => Math.round(SHELF_CARD_WIDTH * useTextScale(MOST_CARD_GROWTH));

/** A titled part of a screen. `minor` makes it a part of another section. */
export function Section({ title, subtitle, action, minor, children }) {
  return (
    <Stack role="group" aria-label={title}>
      <FoldingRow>
        <Stack grow gap="none">
          <Text variant={minor ? 'subheading' : 'heading'} level={minor ? 3 : 2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="softInk">
              {subtitle}
            </Text>
          )}
        </Stack>
        {action}
      </FoldingRow>
      {children}
    </Stack>
  );
}

/** Cards that scroll sideways to the screen's edges. */
export function ShelfRow({ children }) {
  const cardWidth = useShelfCardWidth();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + SPACE.md}
      decelerationRate="fast"
      style={styles.bleed}
      contentContainerStyle={styles.cards}
    >
      {children}
    </ScrollView>
  );
}

/** A section that is one row of cards. With no cards it disappears. */
export function Shelf({ children, ...section }) {
  if (!Children.toArray(children).length) return null;
  return (
    <Section {...section}>
      <ShelfRow>{children}</ShelfRow>
    </Section>
  );
}

const styles = {
  bleed: { marginHorizontal: -GUTTER, marginVertical: -SPACE.sm, flexGrow: 0 },
  cards: { gap: SPACE.md, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
};
