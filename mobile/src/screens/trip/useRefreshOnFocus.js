import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Passes a query through, asking for it again each time its screen comes into view. */
export function useRefreshOnFocus(query) {
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return query;
}
