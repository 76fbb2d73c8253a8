// Hears what other people and devices change. One request is held open by the server until a version moves, and then
// only that part is asked for again. Nothing is asked in the background.
import { focusManager } from '@tanstack/react-query';
import { MAX_WAIT_MS } from '#core/schemas/changes.js';
import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { CATALOG_KEY, expectCatalogVersion } from './catalog';
import { probe } from './health';
import { api, TIMEOUT_MS } from './http';
import { queryClient, retryDelaySince } from './queryClient';
import { refreshUser } from './session';
import { MESSAGES_KEY, THREAD_KEY } from './threads';
import { BOOKINGS_KEY, ITINERARY_KEY, PAYMENTS_KEY } from './trip';

// A server that is shutting down answers at once.
const MIN_GAP_MS = 1000;

// Whether a proposal can be accepted depends on its price, and on the payment made for it.
const QUERIES_OF = {
  catalog: [CATALOG_KEY, MESSAGES_KEY],
  account: [],
  trip: [BOOKINGS_KEY, ITINERARY_KEY, MESSAGES_KEY],
  payments: [PAYMENTS_KEY, MESSAGES_KEY],
  thread: [THREAD_KEY],
  messages: [MESSAGES_KEY],
};

function refreshMoved(known, versions) {
  const moved = Object.keys(QUERIES_OF).filter((part) => versions[part] !== known?.[part]);
  if (known) expectCatalogVersion(versions.catalog);
  // The first answer comes as the app starts, when what is already being fetched need not be asked for twice.
  const options = { cancelRefetch: Boolean(known), throwOnError: true };
  const keys = [...new Set(moved.flatMap((part) => QUERIES_OF[part]))];
  return Promise.all([
    known && moved.includes('account') && refreshUser(),
    ...keys.map((queryKey) => queryClient.invalidateQueries({ queryKey }, options)),
  ]);
}

const pause = (ms, signal) =>
  new Promise((resolve) => {
    const end = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, ms);
    signal.addEventListener('abort', end);
  });

async function follow(heard, signal) {
  const options = { signal, timeout: MAX_WAIT_MS + TIMEOUT_MS, mayBeCut: true };
  let failingSince;
  while (!signal.aborted) {
    const askedAt = Date.now();
    try {
      const { versions } = await api.post('/changes', { known: heard.versions }, options);
      await refreshMoved(heard.versions, versions);
      heard.versions = versions;
      failingSince = undefined;
    } catch (error) {
      if (error.code === 'unreachable') probe();
      failingSince ??= Date.now();
    }
    const gap = failingSince ? retryDelaySince(failingSince) : MIN_GAP_MS;
    if (!signal.aborted) await pause(Math.min(gap, askedAt + gap - Date.now()), signal);
  }
}

/** Listens while the app is in the foreground and online, and gives a function that stops for good. */
export function followChanges() {
  const heard = {};
  let listener = null;
  function update() {
    const { restored, token } = useSession.getState();
    const shouldListen = restored && focusManager.isFocused() && !useConnection.getState().offline;
    if (shouldListen && listener?.token === token) return;
    listener?.stopping.abort();
    listener = shouldListen ? { token, stopping: new AbortController() } : null;
    if (listener) follow(heard, listener.stopping.signal);
  }
  const stops = [useSession, useConnection, focusManager].map((source) => source.subscribe(update));
  update();
  return () => {
    stops.forEach((stop) => stop());
    listener?.stopping.abort();
  };
}
