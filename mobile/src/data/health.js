// Offline means that our API does not answer. What the device says of its network is only a cue to ask again.
import { useQuery } from '@tanstack/react-query';
import { onNetworkChange } from '../lib/network';
import { useConnection } from '../stores/connection';
import { api, API_URL } from './http';
import { PUBLIC } from './queryClient';

const PROBE_EVERY_MS = 3000;
const PROBE_TIMEOUT_MS = 5000;

/** Whether the server is the demo; undefined until it has said. */
export const useIsDemo = () =>
  useQuery({ queryKey: ['health'], queryFn: () => api.get('/health'), meta: PUBLIC }).data?.demo;

const probe = () => api.get('/health', undefined, { timeout: PROBE_TIMEOUT_MS }).catch(() => {});

export function watchConnection() {
  const stopListening = onNetworkChange(`${API_URL}/health`, probe);
  const timer = setInterval(() => useConnection.getState().offline && probe(), PROBE_EVERY_MS);
  return () => {
    stopListening();
    clearInterval(timer);
  };
}
