import type { Platform } from '../model/ports';
import type { StreamLocator } from '../model/rows';
import { rememberingLast } from '../text/strings';

const EVERYWHERE: readonly Platform[] = ['android', 'ios', 'web', 'node'];
const NOT_ON_IOS: readonly Platform[] = ['android', 'web', 'node'];
const ANDROID_ONLY: readonly Platform[] = ['android', 'node'];
const NOWHERE: readonly Platform[] = [];

/** `node` plays nothing itself, so it answers for the most capable device. */
const PLAYS_ON = {
  hls: EVERYWHERE,
  mp4: EVERYWHERE,
  audio: EVERYWHERE,
  unknown: EVERYWHERE,
  ts: NOT_ON_IOS,
  mkv: NOT_ON_IOS,
  ogg: NOT_ON_IOS,
  dash: ANDROID_ONLY,
  avi: ANDROID_ONLY,
  flv: ANDROID_ONLY,
  mpeg: ANDROID_ONLY,
  wmv: NOWHERE,
  ism: NOWHERE,
  rtsp: NOWHERE,
  rtmp: NOWHERE,
  udp: NOWHERE,
  drm: NOWHERE,
  web_page: NOWHERE,
  other_scheme: NOWHERE,
};
export type StreamFormat = keyof typeof PLAYS_ON;

const byWord = (words: Partial<Record<StreamFormat, string>>) =>
  new Map(
    Object.entries(words).flatMap(([format, list]) =>
      list.split(' ').map(word => [word, format as StreamFormat] as const),
    ),
  );

const BY_EXTENSION = byWord({
  hls: 'm3u8 m3u',
  dash: 'mpd',
  ts: 'ts m2ts mts',
  mp4: 'mp4 m4v mov 3gp',
  mkv: 'mkv webm',
  avi: 'avi divx',
  flv: 'flv',
  mpeg: 'mpg mpeg vob',
  wmv: 'wmv asf wma',
  audio: 'mp3 aac m4a flac wav',
  ogg: 'ogg oga opus',
});
const BY_SCHEME = byWord({
  rtsp: 'rtsp rtsps rtspt',
  rtmp: 'rtmp rtmps rtmpe rtmpt',
  udp: 'udp rtp',
});

const ORIGIN = /^([a-z][a-z0-9+.-]*):\/\/([^/]*)/i;
const VIDEO_SITE =
  /^(?:www\.|m\.)?(?:youtube\.com|youtu\.be|twitch\.tv|dailymotion\.com|vimeo\.com)$/i;
/** The paths that Android's player takes for Smooth Streaming, which crashes it. */
const SMOOTH_STREAMING = /\.isml?(?:\/(?:manifest.*)?)?$/i;

export const formatOfExtension = (extension: string): StreamFormat =>
  BY_EXTENSION.get(extension.toLowerCase()) ?? 'unknown';

// A check asks about every row of a list, and most rows share their origin.
const formatOfOrigin = rememberingLast((origin): StreamFormat | null => {
  const [, scheme = '', host = ''] = ORIGIN.exec(origin) ?? [];
  if (!/^https?$/i.test(scheme)) {
    return BY_SCHEME.get(scheme.toLowerCase()) ?? 'other_scheme';
  }
  return VIDEO_SITE.test(host) ? 'web_page' : null;
});

function before(text: string, sign: string): string {
  const at = text.indexOf(sign);
  return at < 0 ? text : text.slice(0, at);
}

function formatOf(locator: StreamLocator, extension?: string): StreamFormat {
  if (locator.type === 'panel') {
    const ending = extension ?? locator.extension ?? '';
    return /^isml?$/i.test(ending) ? 'ism' : formatOfExtension(ending);
  }
  const address = before(before(locator.address, '?'), '#');
  const pathStart = address.indexOf('/', address.indexOf('//') + 2);
  const path = pathStart < 0 ? '' : address.slice(pathStart);
  const byOrigin = formatOfOrigin(pathStart < 0 ? address : address.slice(0, pathStart));
  if (byOrigin || locator.drm) {
    return byOrigin ?? 'drm';
  }
  const named = locator.formatHint ?? formatOfExtension(path.slice(path.lastIndexOf('.') + 1));
  if (named !== 'unknown' || !SMOOTH_STREAMING.test(path)) {
    return named;
  }
  return /format=m3u8/i.test(path) ? 'hls' : /format=mpd/i.test(path) ? 'dash' : 'ism';
}

/** A stream's format as far as its address tells. `unknown` is worth a try, so it is playable. */
export function describeStream(
  locator: StreamLocator,
  platform: Platform,
  extension?: string,
): { format: StreamFormat; playable: boolean } {
  const format = formatOf(locator, extension);
  return { format, playable: PLAYS_ON[format].includes(platform) };
}
