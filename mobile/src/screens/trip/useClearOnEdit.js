import { useEffect } from 'react';

/** Drops a mutation's error as soon as the form that it was about is changed. */
export function useClearOnEdit({ subscribe }, { error, reset }) {
  useEffect(
    () => (error ? subscribe({ formState: { values: true }, callback: () => reset() }) : undefined),
    [subscribe, error, reset],
  );
}
