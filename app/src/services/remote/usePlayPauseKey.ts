import { useEffect, useRef } from 'react';

/** The session acts on key-down, and the app hears of the key only when it comes up. */
const SESSION_LEAD_MS = 2_000;
/** The session's change can also reach the app a little after the key. */
const SESSION_LAG_MS = 300;

/**
 * The system gives the play/pause key to the player's media session as well as to the app, and
 * two toggles would cancel out. The returned handler toggles only if the session has not, as when
 * no stream is loaded.
 */
export const usePlayPauseKey = (running: boolean, toggle: () => void): (() => void) => {
  const latest = useRef(toggle);
  latest.current = toggle;
  const { current: memory } = useRef({
    running,
    changedAt: -Infinity,
    changeIsOurs: false,
    timer: undefined as ReturnType<typeof setTimeout> | undefined,
  });

  useEffect(() => {
    if (running === memory.running) return;
    memory.changedAt = memory.changeIsOurs ? -Infinity : Date.now();
    memory.changeIsOurs = false;
    memory.running = running;
  }, [memory, running]);
  useEffect(() => () => clearTimeout(memory.timer), [memory]);

  return () => {
    clearTimeout(memory.timer);
    memory.timer = setTimeout(() => {
      memory.changeIsOurs = Date.now() - memory.changedAt > SESSION_LEAD_MS;
      memory.changedAt = -Infinity;
      if (memory.changeIsOurs) latest.current();
    }, SESSION_LAG_MS);
  };
};
