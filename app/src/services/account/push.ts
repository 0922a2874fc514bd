import { backend } from '@services/backend';

/** In an operator's push build, registers this TV and calls back on each push. */
export const listenForPush = (onPush: () => void): (() => void) => {
  // Metro drops this block, and the library with it, from every other build.
  if (process.env.EXPO_PUBLIC_PUSH === '1') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const push = require('expo-notifications') as typeof import('expo-notifications');
    // Polling goes on regardless, so a TV without Google's services only answers a little later.
    const register = ({ data }: { data: unknown }): Promise<unknown> =>
      backend.registerPush({ token: String(data) }).catch(() => null);
    push.getDevicePushTokenAsync().then(register, () => null);
    const subscriptions = [
      push.addPushTokenListener(register),
      push.addNotificationReceivedListener(onPush),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }
  return () => undefined;
};
