import * as Location from 'expo-location';
import { coarsen } from '#core/valley/distance.js';

const MAX_WAIT_MS = 12_000;
// Browsers otherwise answer with the last fix, however old.
const FIX = { accuracy: Location.Accuracy.Balanced, maximumAge: 0 };

// In a cellar a fix may never come.
function currentPosition() {
  let timer;
  const givingUp = new Promise((resolve, reject) => (timer = setTimeout(reject, MAX_WAIT_MS)));
  return Promise.race([Location.getCurrentPositionAsync(FIX), givingUp]).finally(() => clearTimeout(timer));
}

/**
 * Where the device is: { status: 'found', position }, or a status of 'unasked', 'denied' or 'failed'.
 * The system's question is shown only with `ask`.
 */
export async function findDevice({ ask }) {
  try {
    const { status } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status !== 'granted') return { status: ask || status === 'denied' ? 'denied' : 'unasked' };
    const { coords } = await currentPosition();
    return { status: 'found', position: coarsen({ lat: coords.latitude, lng: coords.longitude }) };
  } catch {
    return { status: 'failed' };
  }
}
