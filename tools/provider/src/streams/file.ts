import parseRange from 'range-parser';
import { CONTENT_TYPES, refuse, type Exchange, type Format } from '../exchange';
import type { StreamFault } from '../settings';
import { mediaFile } from './media';

export interface VideoFile {
  name: string;
  format: Format;
  durationSec: number;
}

/** Chromium reads in blocks of this size. */
const BLOCK = 32_768;

/** Long enough for the player to start before its connection is lost. */
const BREAK_AFTER_MS = 2000;

/** Where to cut so that `afterSec` still plays, taking the bit rate as even. */
function offsetOf(afterSec: number, bytes: Buffer, durationSec: number): number {
  const pictures = Math.max(0, bytes.indexOf('mdat'));
  const offset = pictures + ((bytes.length - pictures) * afterSec) / durationSec;
  return Math.ceil(offset / BLOCK + 1) * BLOCK;
}

/** Sends a file or a range of it, and tells whether the player has now met the fault. */
export function sendFile(exchange: Exchange, file: VideoFile, fault: StreamFault | null): boolean {
  const { request, response } = exchange;
  const bytes = mediaFile(file.name);
  const ranges = parseRange(bytes.length, request.headers.range ?? '');
  if (ranges === -1) {
    response.setHeader('Content-Range', `bytes */${bytes.length}`);
    refuse(exchange, 416);
    return false;
  }
  const range = ranges === -2 ? undefined : ranges[0];
  const { start, end } = range ?? { start: 0, end: bytes.length - 1 };
  const cut =
    fault && 'afterSec' in fault ? offsetOf(fault.afterSec, bytes, file.durationSec) : Infinity;
  const stalls = fault?.type === 'stalls';

  // Players quietly ask for the rest of a cut file, so that request has to fail as well.
  if (start >= cut && !stalls) {
    refuse(exchange, 502);
    return true;
  }
  response.writeHead(range ? 206 : 200, {
    'Content-Type': CONTENT_TYPES[file.format],
    'Content-Length': end - start + 1,
    'Accept-Ranges': 'bytes',
    ...(range && { 'Content-Range': `bytes ${start}-${end}/${bytes.length}` }),
  });
  if (end < cut) {
    response.end(bytes.subarray(start, end + 1));
    return false;
  }
  response.write(bytes.subarray(start, cut));
  if (!stalls) {
    setTimeout(() => response.destroy(), BREAK_AFTER_MS).unref();
  }
  return stalls;
}
