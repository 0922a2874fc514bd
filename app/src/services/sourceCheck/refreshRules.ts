import { isStale, type Source } from '@iptv-player/library';
import type { Verdict } from '@iptv-player/sources';
import { REFRESH_INTERVAL_MS } from '@configs/timings';

/** Failures that often pass by themselves. Repeating any other can get an account banned. */
const PASSING: Verdict[] = ['offline', 'unreachable', 'timeout', 'server_error', 'incomplete'];

export const isRefreshDue = (source: Source, importedAt: number | null, now: number): boolean => {
  const { lastCheck, updatedAt } = source;
  if (!lastCheck || isStale(lastCheck.at, now)) return true;
  const { verdict, guide } = lastCheck.report;
  // The system purged the cache, or the app was closed in the middle of the import.
  if (verdict === 'ok') return importedAt === null || guide === null;
  // An edit may have mended it. A working source's edit is checked by the form or by the sync.
  if (verdict === 'offline' || updatedAt > lastCheck.at) return true;
  return PASSING.includes(verdict) && now - lastCheck.at >= REFRESH_INTERVAL_MS;
};
