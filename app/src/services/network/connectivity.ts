import NetInfo from '@react-native-community/netinfo';

// Left on, the reachability test calls a Google address on iOS every minute.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

const listeners = new Set<(online: boolean) => void>();
let online = true;

NetInfo.addEventListener(({ isConnected }) => {
  // Unknown counts as online: trying is better than refusing.
  if (online !== (isConnected !== false)) {
    online = !online;
    listeners.forEach(listener => listener(online));
  }
});

export const isOnline = (): boolean => online;

/** Calls back on each change, until the returned function is called. */
export const watchConnectivity = (listener: (online: boolean) => void): (() => void) => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};
