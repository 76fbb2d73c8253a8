import { useSyncExternalStore } from 'react';
import { valleyDate } from '#core/valley/time.js';
import { serverNow } from './clock';

const CHECK_EVERY_MS = 15_000;

function subscribe(check) {
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** The valley's date, drawing the caller again only when it changes. */
export const useToday = () => useSyncExternalStore(subscribe, () => valleyDate(serverNow()));
