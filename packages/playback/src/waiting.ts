import type { Clock } from '@iptv-player/sources';

/** Calls back on abort, or at once if that is past, unless the returned function is called. */
export function onAbort(signal: AbortSignal, callback: () => void): () => void {
  if (signal.aborted) {
    callback();
  } else {
    signal.addEventListener('abort', callback);
  }
  return () => signal.removeEventListener('abort', callback);
}

/** Resolves after the delay, or as soon as the signal aborts. */
export function wait(clock: Clock, milliseconds: number, signal?: AbortSignal): Promise<void> {
  if (milliseconds <= 0 || signal?.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const finish = (): void => {
      cancel();
      forget?.();
      resolve();
    };
    const cancel = clock.after(milliseconds, finish);
    const forget = signal && onAbort(signal, finish);
  });
}

/** Runs `work` until it settles or time is up, then aborts it. Null means that it was cut short. */
export async function withinTime<Result>(
  clock: Clock,
  milliseconds: number,
  signal: AbortSignal | null,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | null> {
  const controller = new AbortController();
  const forget = signal && onAbort(signal, () => controller.abort());
  try {
    return await Promise.race([
      wait(clock, milliseconds, controller.signal).then(() => null),
      work(controller.signal),
    ]);
  } finally {
    forget?.();
    controller.abort();
  }
}
