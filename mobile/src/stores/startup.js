// What runs for as long as the app is open.
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshCatalog, watchCatalog } from './catalog';
import { onReconnect, watchConnection } from './connection';
import { queryClient } from './queries';
import { useRatingSync } from './ratings';
import { refreshUser, restoreSession, useSession } from './session';
import { useTripPrefetch } from './trip';

function catchUp() {
  refreshCatalog();
  refreshUser().catch(() => {});
  queryClient.invalidateQueries();
}

/** Starts the background work, and says whether the session has been read from the device. */
export function useStartup() {
  useEffect(() => {
    restoreSession()
      .then(refreshUser)
      .catch(() => {});
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const stops = [watchConnection(), watchCatalog(), onReconnect(catchUp), () => foreground.remove()];
    return () => stops.forEach((stop) => stop());
  }, []);
  useRatingSync();
  useTripPrefetch();
  return useSession((session) => session.restored);
}
