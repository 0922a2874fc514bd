import type { Failure } from '../model/failure';
import type { Playable } from '../model/playable';
import { PROBE_LIMIT_MS } from '../timings';
import { withinTime } from '../waiting';

export interface AccountStanding {
  /** What is wrong with the account itself, if anything. */
  failure: Failure | null;
  /** Set when every connection is in use. */
  full: Failure['connections'];
}

/** Null for a playlist, and when the panel gives no answer that bears on the account. */
export async function askAccount(
  { askPanel, network }: Playable,
  signal: AbortSignal,
): Promise<AccountStanding | null> {
  if (!askPanel || signal.aborted) {
    return null;
  }
  const answer = await withinTime(network.clock, PROBE_LIMIT_MS, signal, askPanel).catch(
    () => null,
  );
  switch (answer?.verdict) {
    case 'wrong_credentials':
    case 'expired':
    case 'disabled':
    case 'rate_limited':
      return { failure: { code: answer.verdict }, full: undefined };
    case 'ok': {
      const inUse = answer.account?.activeConnections ?? 0;
      const allowed = answer.account?.maxConnections ?? 0;
      const isFull = allowed > 0 && inUse >= allowed;
      return { failure: null, full: isFull ? { inUse, allowed } : undefined };
    }
    default:
      return null;
  }
}
