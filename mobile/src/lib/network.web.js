// NetInfo misses these two events in some Chromium builds, and they are all that a browser knows.
const EVENTS = ['online', 'offline'];

export function onNetworkChange(healthUrl, listener) {
  for (const event of EVENTS) window.addEventListener(event, listener);
  return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
}
