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

const LOOK_EVERY_MS = 60_000;
// A fix wanders by a few doors, which must not reorder a list.
const MIN_MOVE_KM = 0.2;

// A place chosen from home stands in for the device only until it reaches the valley.
const useChoice = personalStore('origin', {
  choice: z.string().catch(DEVICE),
  chosenInValley: z.boolean().catch(false),
});
const useDevice = create(() => ({ status: 'locating', position: null }));

let users = 0;
let stopWatching;

function remember({ status, position = null }) {
  useDevice.setState((before) => {
    const stayed = position && before.position && distanceKm(position, before.position) < MIN_MOVE_KM;
    return { status, position: stayed ? before.position : position };
  });
}

async function look({ ask }) {
  const found = await findDevice({ ask });
  remember(found);
  return found.position ?? null;
}

// The traveler drives on with the app open. A fix that fails, as in a cellar, leaves the last one standing.
async function follow() {
  if (AppState.currentState !== 'active' || !['found', 'failed'].includes(useDevice.getState().status))
    return;
  const found = await findDevice({ ask: false });
  if (found.position) remember(found);
}

function watchDevice() {
  if ((users += 1) === 1) {
    look({ ask: false });
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && look({ ask: false }),
    );
    const timer = setInterval(follow, LOOK_EVERY_MS);
    stopWatching = () => {
      foreground.remove();
      clearInterval(timer);
    };
  }
  return () => void ((users -= 1) || stopWatching());
}

/** `choice` is CENTER, a town's name or a provider's id, and the origin is the one that it replaces. */
export const chooseOrigin = (choice, { inValley }) =>
  useChoice.setState({ choice, chosenInValley: inValley });

/** The town or provider that a choice names, if it names one. */
export const placeOf = (choice, catalog) =>
  TOWNS.find(({ name }) => name === choice) ?? catalog?.providerById.get(choice);

/** Measures from the device, asking for permission if need be. Gives its position, or null. */
export function locateDevice() {
  useChoice.setState({ choice: DEVICE });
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
  const { choice: chosen, chosenInValley } = useChoice();
  const { status, position: device } = useDevice();
  const catalog = useCatalog();
  useEffect(watchDevice, []);

  return useMemo(() => {
    const far = Boolean(device) && isFarFrom(catalog?.wineries ?? [], device);
    const inValley = Boolean(device && catalog) && !far;
    const choice = inValley && !chosenInValley ? DEVICE : chosen;
    const place = placeOf(choice, catalog);
    const known = { choice, status, device, inValley };
    if (place) return { ...known, source: place.name, position: place, nearbyKm: NEARBY_KM };
    if (choice === DEVICE && device) {
      const problem = far ? 'far' : undefined;
      return { ...known, source: DEVICE, position: device, nearbyKm: NEARBY_KM, problem };
    }
    const problem = choice === DEVICE && status !== 'locating' ? status : undefined;
    return { ...known, source: CENTER, position: VALLEY_CENTER, problem };
  }, [chosen, chosenInValley, status, device, catalog]);
}
