import { classifyNetworkError, type Network, type NetworkFailure } from '@iptv-player/sources';
import { PROBE_LIMIT_MS } from '../timings';
import { withinTime } from '../waiting';
import { sniff, SNIFF_BYTES, type Content } from './sniff';

export type ProbeResult =
  | { kind: 'network'; failure: NetworkFailure }
  | { kind: 'status'; status: number }
  /** `url` is the address after redirects. */
  | { kind: 'content'; content: Content; url: string };

/** Asks for the stream, reads its first bytes and hangs up. HEAD is no use: panels answer it 200. */
export async function probe(
  { http, clock, isOnline }: Network,
  url: string,
  headers: Record<string, string>,
  signal: AbortSignal,
): Promise<ProbeResult> {
  const ask = async (asking: AbortSignal): Promise<ProbeResult> => {
    const response = await http({ url, headers, signal: asking });
    if (response.status < 200 || response.status > 299) {
      return { kind: 'status', status: response.status };
    }
    const bytes: number[] = [];
    for (let piece = await response.read(); piece; piece = await response.read()) {
      bytes.push(...piece.subarray(0, SNIFF_BYTES - bytes.length));
      if (bytes.length === SNIFF_BYTES) {
        break;
      }
    }
    return { kind: 'content', content: sniff(bytes), url: response.url };
  };
  try {
    const result = await withinTime(clock, PROBE_LIMIT_MS, signal, ask);
    return result ?? { kind: 'network', failure: isOnline() ? 'timeout' : 'offline' };
  } catch (error) {
    return { kind: 'network', failure: classifyNetworkError(error, isOnline()) };
  }
}
