import { CONTENT_TYPES, refuse, send, type Exchange, type Format } from '../exchange';
import { times } from '../random';
import type { StreamFault } from '../settings';
import { mediaPlaylist, type HlsStream } from './hls';
import { LIVE_SEGMENT_SEC, liveSegment } from './media';

const SEGMENT_MS = LIVE_SEGMENT_SEC * 1000;
/** What a new viewer gets at once. */
const BURST_SEGMENTS = 3;
/** Chromium reads about 200 KB of an MP3 stream before it plays any. */
const MP3_BURST_SEGMENTS = 12;
const WINDOW_SEGMENTS = 8;

/** One viewer's part of a broadcast that began with the provider. */
interface Viewing {
  first: number;
  /** One past the newest segment that this viewer can have now. */
  edge(): number;
  /** What has happened to it by now, if anything. */
  fate(): 'ends' | 'stalls' | 'breaks' | null;
}

function tuneIn(startedAt: number, fault: StreamFault | null, burst: number): Viewing {
  const tunedAt = Date.now();
  const onAir = (): number => Math.floor((Date.now() - startedAt) / SEGMENT_MS);
  const first = onAir();
  const cut = fault && 'afterSec' in fault ? fault : null;
  const last = first + Math.ceil((cut?.afterSec ?? Infinity) / LIVE_SEGMENT_SEC);
  return {
    first,
    edge: () => Math.min(onAir() + burst, last),
    fate: () => (cut && Date.now() >= tunedAt + cut.afterSec * 1000 ? cut.type : null),
  };
}

/** Sends a broadcast as one endless response, at the speed it plays. */
export function sendBroadcast(
  { response, state }: Exchange,
  format: Format,
  segment: (sequence: number) => Buffer,
  fault: StreamFault | null,
): void {
  const viewing = tuneIn(
    state.startedAt,
    fault,
    format === 'mp3' ? MP3_BURST_SEGMENTS : BURST_SEGMENTS,
  );
  let next = viewing.first;
  const catchUp = (): void => {
    while (next < viewing.edge()) {
      response.write(segment(next++));
    }
    if (viewing.fate() === 'ends') {
      response.end();
    } else if (viewing.fate() === 'breaks') {
      response.destroy();
    }
  };
  const timer = setInterval(catchUp, 100);
  response.on('close', () => clearInterval(timer));
  response.writeHead(200, { 'Content-Type': CONTENT_TYPES[format] }).flushHeaders();
  catchUp();
}

export function hlsBroadcast(
  { state }: Exchange,
  media: string,
  fault: StreamFault | null,
): HlsStream {
  const viewing = tuneIn(state.startedAt, fault, BURST_SEGMENTS);
  return {
    renditions: folder => ['#EXT-X-STREAM-INF:BANDWIDTH=200000', `${folder}/live.m3u8`],
    answer(exchange, file) {
      const sequence = parseInt(file, 10);
      if (viewing.fate() === 'breaks' || sequence >= viewing.edge()) {
        refuse(exchange, 404);
      } else if (sequence >= 0) {
        send(exchange, 'ts', liveSegment(media, sequence));
      } else {
        const first = Math.max(viewing.first, viewing.edge() - WINDOW_SEGMENTS);
        const parts = times(viewing.edge() - first, index => ({
          file: `${first + index}.ts`,
          durationSec: LIVE_SEGMENT_SEC,
        }));
        send(exchange, 'm3u8', mediaPlaylist(parts, first, viewing.fate() === 'ends'));
      }
    },
  };
}
