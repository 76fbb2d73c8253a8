// Offline means that our API does not answer. What the device says of its network is only a cue to ask again.
import { focusManager, useQuery } from '@tanstack/react-query';
import { onNetworkChange } from '../lib/network';
import { useConnection } from '../stores/connection';
import { api, API_URL } from './http';
import { PUBLIC, retryDelaySince } from './queryClient';

const PROBE_TIMEOUT_MS = 5000;

/** Whether the server is the demo; undefined until it has said. */
export const useIsDemo = () =>
  useQuery({ queryKey: ['health'], queryFn: () => api.get('/health'), meta: PUBLIC }).data?.demo;

/** Learns whether we are offline. In the background that can wait. */
export const probe = () =>
  focusManager.isFocused() && api.get('/health', undefined, { timeout: PROBE_TIMEOUT_MS }).catch(() => {});

export function watchConnection() {
  let timer;
  function probeLater(offlineSince) {
    timer = setTimeout(() => {
      probe();
      probeLater(offlineSince);
    }, retryDelaySince(offlineSince));
  }
  function update() {
    clearTimeout(timer);
    if (useConnection.getState().offline) probeLater(Date.now());
  }
  const stops = [
    onNetworkChange(`${API_URL}/health`, probe),
    useConnection.subscribe(({ offline }, before) => offline !== before.offline && update()),
    focusManager.subscribe(() => useConnection.getState().offline && probe()),
    () => clearTimeout(timer),
  ];
  update();
  return () => stops.forEach((stop) => stop());
}
