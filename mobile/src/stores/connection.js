// Offline means that our API does not answer. What the device says of its network is only a cue to ask again.
import { create } from 'zustand';
import { api, API_URL, apiHooks } from '../api';
import { onNetworkChange } from '../lib/network';

const PROBE_EVERY_MS = 3000;
const PROBE_TIMEOUT_MS = 5000;

export const useConnection = create(() => ({ offline: false }));
export const useOffline = () => useConnection((connection) => connection.offline);

/** Calls back each time the API answers again after an outage. */
export const onReconnect = (listener) =>
  useConnection.subscribe(({ offline }, before) => before.offline && !offline && listener());

const probe = () => api.get('/health', undefined, { timeout: PROBE_TIMEOUT_MS }).catch(() => {});

export function watchConnection() {
  const stopListening = onNetworkChange(`${API_URL}/health`, probe);
  const timer = setInterval(() => useConnection.getState().offline && probe(), PROBE_EVERY_MS);
  return () => {
    stopListening();
    clearInterval(timer);
  };
}

apiHooks.onReachable = (reachable) => useConnection.setState({ offline: !reachable });
