import NetInfo from '@react-native-community/netinfo';

/** Calls back whenever the device's network changes. Left alone, NetInfo would probe a Google host. */
export function onNetworkChange(healthUrl, listener) {
  NetInfo.configure({ reachabilityUrl: healthUrl, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(() => listener());
}
