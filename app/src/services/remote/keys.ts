import { TVEventHandler } from 'react-native';
import { REMOTE_KEYS, type KeyListener } from './types';

const KEY_DOWN = 0;
const LONG = /^long(.)/;

/**
 * Android reports a short press once, on key-up. A held key gives one `longLeft` (and so on) when
 * it starts and one when it ends, with no repeats between. Focus changes arrive here too.
 */
export const listenForKeys = (listener: KeyListener): (() => void) => {
  const subscription = TVEventHandler.addListener(({ eventType, eventKeyAction }) => {
    // A second key pressed during a hold can come with no type.
    const type: string = eventType ?? '';
    const name = type.replace(LONG, (_, initial: string) => initial.toLowerCase());
    const key = REMOTE_KEYS.find(known => known === name);
    if (!key) return;
    const isDown = eventKeyAction === KEY_DOWN;
    if (name !== type) listener(key, isDown ? 'hold' : 'release');
    else if (!isDown) listener(key, 'tap');
  });
  return () => subscription?.remove();
};
