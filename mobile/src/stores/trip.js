export function useTripPrefetch() {}
