import { create } from 'zustand';

/** `offline` says that the last request did not reach our API. */
export const useConnection = create(() => ({ offline: false }));
export const useOffline = () => useConnection((connection) => connection.offline);

/** Calls back each time the API answers again after an outage. */
export const onReconnect = (listener) =>
  useConnection.subscribe(({ offline }, before) => before.offline && !offline && listener());
