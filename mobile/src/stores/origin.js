// Where distances are measured from: the device, a chosen town or stop, or the valley center. The position never leaves the device.
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';
import { distanceKm, NEARBY_KM, VALLEY_CENTER } from '#core/valley/distance.js';
import { TOWNS } from '#core/valley/towns.js';
import { findDevice } from '../lib/location';
import { useCatalog } from '../data/catalog';
import { personalStore } from './device';

export const DEVICE = 'device';
export const CENTER = 'center';

const useChoice = personalStore('origin', { choice: z.string().catch(DEVICE) });
const useDevice = create(() => ({ status: 'locating', position: null }));

let users = 0;
let foreground;

async function look({ ask }) {
  const { status, position = null } = await findDevice({ ask });
  // A device that has not moved keeps its position's identity, so nothing is sorted again.
  useDevice.setState((before) => ({
    status,
    position:
      position && before.position && !distanceKm(position, before.position) ? before.position : position,
  }));
  return position;
}

function watchDevice() {
  if ((users += 1) === 1) {
    look({ ask: false });
    foreground = AppState.addEventListener('change', (state) => state === 'active' && look({ ask: false }));
  }
  return () => void ((users -= 1) || foreground.remove());
}

/** `choice` is CENTER, a town's name or a provider's id. */
export const chooseOrigin = (choice) => useChoice.setState({ choice });

/** The town or provider that a choice names, if it names one. */
export const placeOf = (choice, catalog) =>
  TOWNS.find(({ name }) => name === choice) ?? catalog?.providerById.get(choice);

/** Measures from the device, asking for permission if need be. Gives its position, or null. */
export function locateDevice() {
  chooseOrigin(DEVICE);
  useDevice.setState({ status: 'locating' });
  return look({ ask: true });
}

export const isFarFrom = (wineries, position) =>
  wineries.length > 0 && !wineries.some((winery) => distanceKm(position, winery) <= NEARBY_KM);

/**
 * `position` is always usable, and `source` (DEVICE, CENTER or a place's name) says what it is. `nearbyKm` is the
 * cut-off for "nearby", which the center does not have. `problem` says why the device is of no use, when it is
 * wanted: 'unasked', 'denied', 'failed' or 'far'.
 */
export function useOrigin() {
  const choice = useChoice((chosen) => chosen.choice);
  const { status, position: device } = useDevice();
  const catalog = useCatalog();
  useEffect(watchDevice, []);

  return useMemo(() => {
    const place = placeOf(choice, catalog);
    const known = { choice, status, device };
    if (place) return { ...known, source: place.name, position: place, nearbyKm: NEARBY_KM };
    if (choice === DEVICE && device) {
      const problem = isFarFrom(catalog?.wineries ?? [], device) ? 'far' : undefined;
      return { ...known, source: DEVICE, position: device, nearbyKm: NEARBY_KM, problem };
    }
    const problem = choice === DEVICE && status !== 'locating' ? status : undefined;
    return { ...known, source: CENTER, position: VALLEY_CENTER, problem };
  }, [choice, status, device, catalog]);
}
