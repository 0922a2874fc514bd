import { hostOf } from '../network/hosts';
import { defaultAddress } from './defaultAddress';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Null when this build has no backend, or one that would get passwords over plain http. */
export const backendAddress = (): string | null => {
  const address = process.env.EXPO_PUBLIC_API_URL || defaultAddress;
  const host = address && hostOf(address);
  if (!host) {
    return null;
  }
  return __DEV__ || /^https:/i.test(address) || LOOPBACK.test(host) ? address : null;
};
