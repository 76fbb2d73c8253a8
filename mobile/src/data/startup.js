// What runs for as long as the app is open.
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onReconnect } from '../stores/connection';
import { useSession } from '../stores/session';
import { useCatalogSync } from './catalog';
import { followChanges } from './changes';
import { useDeviceDataSync } from './deviceData';
import { watchConnection } from './health';
import { refreshAll } from './queryClient';
import { useRatingSync } from './ratings';
import { refreshUser, restoreSession } from './session';
import { useTripPrefetch } from './trip';

function catchUp() {
  refreshUser();
  refreshAll();
}

/** Starts the background work, and says whether the session has been read from the device. */
export function useStartup() {
  useEffect(() => {
    restoreSession();
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const stops = [watchConnection(), followChanges(), onReconnect(catchUp), () => foreground.remove()];
    return () => stops.forEach((stop) => stop());
  }, []);
  useCatalogSync();
  useRatingSync();
  useDeviceDataSync();
  useTripPrefetch();
  return useSession((session) => session.restored);
}
