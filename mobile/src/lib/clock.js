// The server's time, as near as the device can tell. A phone set to the wrong hour must not move a deadline.
import { useEffect, useState } from 'react';

const TICK_MS = 15_000;
// Smaller differences are the network's delay, and following them would make time run backwards.
const MIN_DRIFT_MS = 5000;

let offset = 0;
let lastHeard = 0;

export const serverNow = () => Date.now() + offset;

/** The time in the server's latest answer, which no change to the device's clock can move. */
export const lastServerTime = () => lastHeard;

export function followServerClock(serverTime) {
  lastHeard = serverTime || lastHeard;
  if (Math.abs(serverTime - serverNow()) > MIN_DRIFT_MS) offset = serverTime - Date.now();
}

/** The server's time, drawing the caller again a few times a minute. */
export function useNow() {
  const [, tick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => tick((count) => count + 1), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return serverNow();
}
