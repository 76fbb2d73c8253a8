import { Children, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from '../../lib/motion';
import { GUTTER, SPACE, useIsWideScreen, useTextScale } from '../../theme';
import { IconButton } from './Button';
import { useDeferredRest } from './Deferred';
import { Section } from './Section';

const CARD_WIDTH = 176;
const GAP = SPACE.md;
// How much of the next card a phone shows, as the sign that there are more.
const PEEK = 28;

export function useShelfCardWidth() {
  const room = useWindowDimensions().width - GUTTER - PEEK;
  const usual = Math.min(CARD_WIDTH, room / 2 - GAP);
  return Math.floor(Math.min(usual * useTextScale(), room - GAP));
}

function Arrow({ way, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      floating
      icon={way === 'back' ? 'chevron-back' : 'chevron-forward'}
      label={t(`shelf.${way}`)}
      onPress={onPress}
      style={[styles.arrow, styles[way]]}
    />
  );
}

/** Cards that scroll sideways to the screen's edges. */
export function ShelfRow({ children }) {
  const cards = Children.toArray(children);
  const stride = useShelfCardWidth() + GAP;
  const drawn = useDeferredRest(cards, useWindowDimensions().width / stride);
  const animated = !useReducedMotion();
  const scroller = useRef(null);

  // A mouse cannot swipe, so a wide screen gets arrows.
  const isWide = useIsWideScreen();
  const [first, setFirst] = useState(0);
  const [inSight, setInSight] = useState(Infinity);
  const tracking = isWide && {
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => setFirst(Math.ceil((nativeEvent.contentOffset.x - 1) / stride)),
    onLayout: ({ nativeEvent }) => setInSight(Math.floor((nativeEvent.layout.width - GUTTER) / stride)),
  };
  const turn = (pages) => scroller.current.scrollTo({ x: (first + pages * inSight) * stride, animated });

  return (
    <View style={styles.bleed}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={stride}
        decelerationRate="fast"
        contentContainerStyle={styles.cards}
        {...tracking}
      >
        {drawn}
      </ScrollView>
      {isWide && first > 0 && <Arrow way="back" onPress={() => turn(-1)} />}
      {isWide && first + inSight < cards.length && <Arrow way="onward" onPress={() => turn(1)} />}
    </View>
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
  bleed: { marginHorizontal: -GUTTER, marginVertical: -SPACE.sm },
  cards: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
  arrow: { position: 'absolute', top: 38 },
  back: { left: SPACE.xs },
  onward: { right: SPACE.xs },
};
