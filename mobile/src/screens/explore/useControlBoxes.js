// Where the things that lie over the map are, for callouts and names to keep clear of.
import { useMemo } from 'react';
import { useSize } from '../../components/explore/useSize';
import { SPACE } from '../../theme';

const MAX_CARD_WIDTH = 420;
const NO_SIZE = { width: 0, height: 0 };

const boxAt = (left, top, { width, height }) => ({
  x: left + width / 2,
  y: top + height / 2,
  width: width + SPACE.xs,
  height: height + SPACE.xs,
});

/**
 * The `controls` as boxes, and the `onLayout` of each one that is measured. `bottom` is how much the tab bar hides,
 * and `cardHeight` is given while the preview card takes the key's place.
 */
export function useControlBoxes(size, { bottom, cardHeight }) {
  const [top, onTopLayout] = useSize();
  const [party, onSwitchLayout] = useSize();
  const [legend, onLegendLayout] = useSize();
  const controls = useMemo(() => {
    const floor = size.height - bottom;
    const legendTop = floor - (legend?.height ?? 0);
    const card = { width: Math.min(size.width, MAX_CARD_WIDTH), height: cardHeight + SPACE.lg };
    const foot = cardHeight
      ? [boxAt((size.width - card.width) / 2, floor - card.height, card)]
      : [
          boxAt(SPACE.md, legendTop, legend ?? NO_SIZE),
          boxAt(SPACE.md, legendTop - SPACE.sm - (party?.height ?? 0), party ?? NO_SIZE),
        ];
    return [
      boxAt(size.width - SPACE.md - (top?.width ?? 0), SPACE.md, top ?? NO_SIZE),
      boxAt(0, floor, { width: size.width, height: bottom }),
      ...foot,
    ];
  }, [size, bottom, cardHeight, top, party, legend]);
  return { controls, onTopLayout, onSwitchLayout, onLegendLayout };
}
