// Queries that follow what other people do, while their screen is in view.
import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

const POLL_MS = 4000;

/** Whether the screen is in view. It follows a moment late, so that leaving a heavy screen does not hold up the next. */
export function useIsInView() {
  const [inView, setInView] = useState(useNavigation().isFocused);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setInView(true));
      return () => startTransition(() => setInView(false));
    }, []),
  );
  return inView;
}

/** Options for a query that is asked for whenever its screen comes into view, and rests while it is not. */
export const useInViewOptions = () => ({ subscribed: useIsFocused(), staleTime: 0 });

/** Options for a query of the staff's, which is polled. A traveler's follow changes.js instead. */
export const usePollingOptions = () => ({ ...useInViewOptions(), refetchInterval: POLL_MS });

/** Passes a query through, asking for it again each time its screen comes into view. */
export function useRefreshOnFocus(query) {
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}
