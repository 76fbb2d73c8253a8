// Queries that follow what other people do, while their screen is in view.
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

const POLL_MS = 4000;

/** Options for a query that is polled. */
export const usePollingOptions = (refetchInterval = POLL_MS) => ({
  subscribed: useIsFocused(),
  staleTime: 0,
  refetchInterval,
});

/** Passes a query through, asking for it again each time its screen comes into view. */
export function useRefreshOnFocus(query) {
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}
