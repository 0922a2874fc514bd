import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { decoderFor, packingOf } from '@iptv-player/sources';
import { enforceSubtitleSize, SubtitleError } from './problem';

export interface SubtitleFile {
  bytes: Uint8Array;
  contentType: string | null;
}

/** Reads the encoding that the user picked, else the one declared, else UTF-8. It never guesses. */
export function decodeSubtitles(file: SubtitleFile, pickedEncoding: string | null): string {
  enforceSubtitleSize(file.bytes.length);
  if (packingOf(file.bytes)) {
    throw new SubtitleError('packed');
  }
  const { encoding } = decoderFor(file.bytes, pickedEncoding, file.contentType);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(file.bytes);
  } catch {
    throw new SubtitleError('encoding');
  }
}
