const STALE_AFTER_MS = 12 * 60 * 60 * 1000;

/** A time in the future means that the clock was wrong, so the age is unknown. */
export function isStale(savedAt: number | null, now: number): boolean {
  return savedAt === null || Math.abs(now - savedAt) > STALE_AFTER_MS;
}
