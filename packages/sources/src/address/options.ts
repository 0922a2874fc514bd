import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { SourceOptions } from '../model/connection';

/** What the encoding setting offers. UTF-16 is absent because its files announce themselves. */
export const ENCODINGS = [
  'utf-8',
  'windows-1254',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'iso-8859-2',
  'iso-8859-15',
  'koi8-r',
] as const;

export function isValidEncoding(label: string): boolean {
  try {
    return new TextDecoder(label).decode(Uint8Array.of(0x41, 0)).length > 0;
  } catch {
    return false;
  }
}

/** Printable ASCII only: anything else could forge a header, and Android's client throws on it. */
export const isValidUserAgent = (text: string): boolean => /^[ -~]{1,512}$/.test(text.trim());

/** The headers of every request to the source, streams and pictures included. */
export function requestHeaders({
  userAgent,
}: Pick<SourceOptions, 'userAgent'>): Record<string, string> {
  return userAgent && isValidUserAgent(userAgent) ? { 'User-Agent': userAgent.trim() } : {};
}
