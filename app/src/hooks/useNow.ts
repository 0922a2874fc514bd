import { useSyncExternalStore } from 'react';
import { CLOCK_TICK_MS } from '@configs/timings';

const listeners = new Set<() => void>();
let now = Date.now();
let timer: ReturnType<typeof setInterval> | undefined;

const tick = (): void => {
  now = Date.now();
  listeners.forEach(listener => listener());
};

const subscribe = (listener: () => void): (() => void) => {
  if (listeners.size === 0) {
    now = Date.now();
    timer = setInterval(tick, CLOCK_TICK_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
};

/** The time, from one clock that all rows share. */
export const useNow = (): number => useSyncExternalStore(subscribe, () => now);
