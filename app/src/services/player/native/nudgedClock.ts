import type { Clock } from '@iptv-player/sources';

export interface NudgedClock extends Clock {
  /** Runs whatever is overdue. */
  nudge(): void;
}

/**
 * Android stops JavaScript's timers in the background and in picture-in-picture, which would freeze
 * every watchdog and retry. The player's ticks still arrive, so they drive this clock as well.
 */
export const nudgedClock = (clock: Clock): NudgedClock => {
  const pending = new Map<() => void, number>();
  return {
    ...clock,
    after(milliseconds, callback) {
      const cancel = (): void => {
        pending.delete(fire);
        cancelTimer();
      };
      const fire = (): void => {
        cancel();
        callback();
      };
      const cancelTimer = clock.after(milliseconds, fire);
      pending.set(fire, clock.now() + milliseconds);
      return cancel;
    },
    nudge() {
      const now = clock.now();
      pending.forEach((dueAt, fire) => dueAt <= now && fire());
    },
  };
};
