// `role="alert"` announces nothing on a phone, and `aria-live` works only on Android's View, not on its Text.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say `words` when they appear or change, or with `changesOnly`, only when they change. */
export function useAnnouncement(words, { changesOnly = false } = {}) {
  const said = useRef(changesOnly ? words : null);
  useEffect(() => {
    // Errors wait their turn, since a form can show several at once. A newer count or value cuts off the older.
    if (words && words !== said.current && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: !changesOnly });
    said.current = words;
  }, [words, changesOnly]);
}
