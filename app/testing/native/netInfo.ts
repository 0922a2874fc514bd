import { DeviceEventEmitter, Platform } from 'react-native';

import { phone } from '../phone';

// Only Android knows reachability by itself; on iOS the library probes for it.
const state = () => ({
  type: phone.connected ? 'wifi' : 'none',
  isConnected: phone.connected,
  ...(Platform.OS === 'android' && { isInternetReachable: phone.connected === true }),
});

export const setConnected = (connected: boolean | null) => {
  phone.connected = connected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state());
};

export default {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => state(),
};
