// Moves a guest's palate, saved wineries and companions from the device into the account.
import { useEffect } from 'react';
import { useOffline } from '../stores/connection';
import { useUser } from '../stores/session';
import { moveCompanionsToAccount, useDeviceCompanions } from './companions';
import { moveProfileToAccount, useDeviceProfile } from './palate';
import { moveWineriesToAccount, useDeviceWineries } from './savedWineries';

/** Whether any of them is only on this device. */
export function useHasDeviceData() {
  const hasWineries = useDeviceWineries(({ ids }) => ids.length > 0);
  const hasProfile = useDeviceProfile(({ profile }) => Boolean(profile));
  return useDeviceCompanions(({ companions }) => companions.length > 0) || hasWineries || hasProfile;
}

/** Whether a palate cannot be saved for want of a connection. A guest's is saved on the device, and always can. */
export function useAccountOffline() {
  const offline = useOffline();
  return Boolean(useUser()) && offline;
}

export function useDeviceDataSync() {
  const userId = useUser()?.id;
  const offline = useOffline();
  const wineries = useDeviceWineries(({ hydrated }) => hydrated);
  const hydrated = useDeviceCompanions((store) => store.hydrated) && wineries;
  useEffect(() => {
    // What cannot be moved now stays in use on the device, and is tried again at the next start or reconnection.
    if (userId && hydrated && !offline)
      Promise.allSettled([moveWineriesToAccount(), moveCompanionsToAccount()]);
  }, [userId, hydrated, offline]);

  const profile = useDeviceProfile((store) => store.profile);
  useEffect(() => {
    if (userId && profile && !offline) Promise.allSettled([moveProfileToAccount()]);
  }, [userId, profile, offline]);
}
