/** A file extension that `describeStream` knows, `page` for text that is no stream, or `unknown`. */
export type Content = string;

/** Enough for two TS packets, and for the first tags of a manifest. */
export const SNIFF_BYTES = 512;

const TS_PACKET = 188;
const SIGNS: [Content, RegExp][] = [
  ['m3u8', /^(\xef\xbb\xbf)?\s*#EXTM3U[\s\S]*#EXT-X-/],
  ['mpd', /<MPD[\s>]/],
  ['ism', /<SmoothStreamingMedia/],
  ['mp4', /^[\s\S]{4}(ftyp|styp|moov)/],
  ['mkv', /^.E\xdf\xa3/],
  ['avi', /^RIFF[\s\S]{4}AVI /],
  ['flv', /^FLV/],
  ['wmv', /^0&\xb2u/],
  ['ogg', /^OggS/],
  ['mp3', /^(ID3|\xff[\xe0-\xfd])/],
  ['page', /^[\t\n\r -\xff]*$/],
];

/** What the first bytes of a reply are. A provider's Content-Type is too often wrong to use. */
export function sniff(bytes: number[]): Content {
  const start = String.fromCharCode(...bytes);
  const named = SIGNS.find(([, sign]) => sign.test(start))?.[0];
  // A live stream can be joined in the middle of a packet.
  const isTs = (): boolean =>
    bytes.some(
      (byte, at) =>
        at < TS_PACKET &&
        byte === 0x47 &&
        bytes[at + TS_PACKET] === 0x47 &&
        (bytes[at + 2 * TS_PACKET] ?? 0x47) === 0x47,
    );
  return named ?? (isTs() ? 'ts' : 'unknown');
}
