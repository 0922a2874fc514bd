import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { listenForKeys } from './keys';
import type { RemoteKey } from './types';

export const REPEAT_MS = 200;

const REPEATING: RemoteKey[] = ['left', 'right', 'up', 'down', 'channelUp', 'channelDown'];

/**
 * Hears the remote while enabled. A held direction repeats, and `repeats` counts up from 0.
 * It cannot keep a key from also moving the focus.
 */
export const useRemoteKeys = (
  onKey: (key: RemoteKey, repeats: number) => void,
  enabled = true,
): void => {
  const latest = useRef(onKey);
  latest.current = onKey;

  useEffect(() => {
    if (!enabled) return;
    let held: RemoteKey | null = null;
    let timer: ReturnType<typeof setInterval> | undefined;
    const letGo = (): void => {
      held = null;
      clearInterval(timer);
    };
    const stopListening = listenForKeys((key, phase) => {
      if (phase === 'hold' && (key === held || !REPEATING.includes(key))) return;
      letGo();
      if (phase === 'release') return;
      if (phase === 'hold') {
        let repeats = 0;
        held = key;
        timer = setInterval(() => latest.current(key, ++repeats), REPEAT_MS);
      }
      latest.current(key, 0);
    });
    // The release goes to whichever window is in front by then.
    const appState = AppState.addEventListener('change', letGo);
    return () => {
      letGo();
      stopListening();
      appState.remove();
    };
  }, [enabled]);
};
