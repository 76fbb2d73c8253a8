import { useIsFocused } from '@react-navigation/native';

const POLL_MS = 4000;

/** Options for a query that follows what others do, for as long as its screen is in view. */
export const useLive = () => ({ subscribed: useIsFocused(), staleTime: 0, refetchInterval: POLL_MS });
