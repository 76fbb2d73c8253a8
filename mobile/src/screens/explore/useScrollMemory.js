import { useRef } from 'react';

/**
 * In a browser a covered page has no size, and its FlashList loses its place. With `onScroll` on the list
 * and `onLayout` on its parent, the list returns to its row when the page shows again.
 */
export function useScrollMemory(list) {
  const place = useRef({ index: 0, hidden: false });
  return {
    onScroll() {
      // A last scroll event can arrive after the list has gone.
      if (list.current && !place.current.hidden) place.current.index = list.current.getFirstVisibleIndex();
    },
    onLayout({ nativeEvent: { layout } }) {
      const { index, hidden } = place.current;
      place.current.hidden = !layout.height;
      if (hidden && layout.height && index > 0) list.current.scrollToIndex({ index, animated: false });
    },
  };
}
