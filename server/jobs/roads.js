import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunks } from '#core/collections.js';
import { accessOf, routeSearches } from '#core/valley/driving.js';
import { MINUTE } from '#core/valley/time.js';

const STEPS_A_TURN = 50;

// Driving times are kept once they are worked out. Doing that ahead spares the first day plan the wait.
async function timeDrives({ catalog }) {
  const placings = catalog.current.providers.map((provider) => () => accessOf(provider));
  for (const steps of chunks([...routeSearches(), ...placings], STEPS_A_TURN)) {
    for (const step of steps) step();
    await nextTurn();
  }
}

export default [{ name: 'work out driving times', every: 10 * MINUTE, run: timeDrives }];
