/** A request that replaces a stream waits this long for the next, so zapping opens only the last. */
export const ZAP_SETTLE_MS = 400;
/** Engines report a stream closed before its socket is. */
export const RELEASE_GAP_MS = 250;
/** How long a provider may go on counting a connection of ours that has closed. */
export const LINGER_MS = 30_000;

/** Seconds with no movement before a stream is given up. A film's index can take a while. */
export const START_LIMIT_SEC = { live: 15, film: 25 };
export const STALL_LIMIT_SEC = { live: 12, film: 20 };
/** With no network, what was buffered plays out and nothing more is worth waiting for. */
export const OFFLINE_LIMIT_SEC = 2;
/** Playing this long earns back every retry. */
export const STEADY_SEC = 30;
/** So does getting this much further into a film, which is bounded by its own length. */
export const FILM_GAIN_SEC = 3;

export const PROBE_LIMIT_MS = 5000;
export const RECONNECT_DELAYS_MS = [500, 1000, 2000, 4000, 8000];
export const BUSY_DELAYS_MS = [1000, 2000, 3000, 4000, 5000, 5000];
export const SECOND_TRY_DELAYS_MS = [0, 1300];
/** The quiet before a last probe, which tells our own lingering connection from someone else's. */
export const RECHECK_DELAY_MS = 8000;

/** A paused channel falls out of its live window, and holds a connection for nothing. */
export const LIVE_PAUSE_LIMIT_MS = 30_000;
export const SAVE_EVERY_SEC = 10;
/** A film that stops further from its end than this was cut off. */
export const END_MARGIN_SEC = 5;
