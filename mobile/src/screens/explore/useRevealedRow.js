import { useEffect, useEffectEvent } from 'react';

const MAX_JUMPS = 5;

/**
 * Whenever `cue` changes, scrolls a LongList to the row that `findIndex` gives, unless -1. A jump goes by
 * estimated heights and measures the rows where it lands, so it is repeated until the row rests in sight.
 */
export function useRevealedRow(list, findIndex, cue) {
  const currentIndex = useEffectEvent(findIndex);
  useEffect(() => {
    const index = currentIndex();
    let wanted = index >= 0;
    const topOfRow = () => list.current.getLayout(index)?.y;
    async function jump(left) {
      const aimedAt = topOfRow();
      await list.current.scrollToIndex({ index, viewPosition: 0.4 });
      if (!wanted || left === 1) return;
      const { startIndex, endIndex } = list.current.computeVisibleIndices();
      if (topOfRow() !== aimedAt || index <= startIndex || index >= endIndex) jump(left - 1);
    }
    if (wanted) jump(MAX_JUMPS);
    return () => void (wanted = false);
  }, [list, cue]);
}
