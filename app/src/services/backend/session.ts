import type { ErrorCode } from '@iptv-player/contract';

import { SECRET_NAMES } from '../storage/secretNames';
import { secrets } from '../storage/secrets';

/** Whoever has no token is a guest. It is read for each call, so erasing it acts at once. */
export const sessionToken = {
  load: (): Promise<string | null> => secrets.get(SECRET_NAMES.session),
  save: (token: string): Promise<void> => secrets.set(SECRET_NAMES.session, token),
  remove: (): Promise<void> => secrets.remove(SECRET_NAMES.session),
};

const listeners = new Set<(reason: ErrorCode) => void>();

/**
 * Calls back when the backend refuses the current token. The listener removes it, after any wipe:
 * if the app is ended in between, the next call is refused again.
 */
export const watchSessionEnd = (listener: (reason: ErrorCode) => void): (() => void) => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

export const announceSessionEnd = async (token: string, reason: ErrorCode): Promise<void> => {
  // A late answer to an earlier session must not end this one.
  if (token === (await sessionToken.load())) {
    listeners.forEach(listener => listener(reason));
  }
};
