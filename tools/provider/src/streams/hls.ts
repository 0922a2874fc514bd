import { randomUUID } from 'node:crypto';
import { refuse, send, type Exchange } from '../exchange';
import type { Connection } from './connections';

export interface HlsStream {
  /** The lines of its top playlist, whose files lie in `folder`. */
  renditions(folder: string): string[];
  answer(exchange: Exchange, file: string): void;
}

const playlist = (lines: string[]): string => ['#EXTM3U', ...lines, ''].join('\n');

export function mediaPlaylist(
  parts: { file: string; durationSec: number }[],
  firstSequence: number,
  isWhole: boolean,
): string {
  return playlist([
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${Math.max(1, ...parts.map(part => Math.round(part.durationSec)))}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    ...parts.flatMap(({ file, durationSec }) => [`#EXTINF:${durationSec.toFixed(3)},`, file]),
    ...(isWhole ? ['#EXT-X-ENDLIST'] : []),
  ]);
}

/** As on a real panel, each viewer's files get an address of their own. */
export function startHlsSession(
  exchange: Exchange,
  stream: HlsStream,
  connection: Connection,
): void {
  const session = randomUUID();
  exchange.state.sessions.set(session, (later, file) => {
    connection.touch();
    stream.answer(later, file);
  });
  connection.touch();
  send(exchange, 'm3u8', playlist(stream.renditions(`${exchange.base}/hls/${session}`)));
}

export function continueHlsSession(exchange: Exchange, session: string, file: string): void {
  const answer = exchange.state.sessions.get(session);
  return answer ? answer(exchange, file) : refuse(exchange, 404);
}
