import { splitOnce } from '../address/link';
import type { PlaylistStream } from '../model/rows';
import { withHeader, withHeaderList, withHeaderObject, type EntryHeaders } from './entryHeaders';

/** What the `#` lines around an entry say of it. */
export interface Directives {
  headers: EntryHeaders | null;
  formatHint: PlaylistStream['formatHint'];
  drm: boolean;
  isOnDemand: boolean;
}

export const NO_DIRECTIVES: Directives = Object.freeze({
  headers: null,
  formatHint: null,
  drm: false,
  isOnDemand: false,
});

const FORMAT_HINTS: [RegExp, PlaylistStream['formatHint']][] = [
  [/hls|mpegurl/i, 'hls'],
  [/mpd|dash/i, 'dash'],
  [/ism|sstr/i, 'ism'],
];

function withKodiProperty(directives: Directives, property: string): Directives {
  const [name, value] = splitOnce(property, '=');
  if (/manifest_type|mimetype/i.test(name)) {
    const formatHint = FORMAT_HINTS.find(([sign]) => sign.test(value))?.[1];
    return formatHint ? { ...directives, formatHint } : directives;
  }
  if (/(?:stream|manifest|common)_headers/i.test(name)) {
    return { ...directives, headers: withHeaderList(directives.headers, value) };
  }
  return value && /\.(?:license_|drm)/i.test(name) ? { ...directives, drm: true } : directives;
}

/** `tag` is in upper case. One that is not known is a comment. */
export function withDirective(directives: Directives, tag: string, value: string): Directives {
  switch (tag) {
    case '#EXTVLCOPT': {
      const [name, setting] = splitOnce(value, '=');
      return /^-*http-(?:user-agent|referr?er|origin|cookie)\s*$/i.test(name)
        ? {
            ...directives,
            headers: withHeader(directives.headers, name.replace(/^-+/, ''), setting),
          }
        : directives;
    }
    case '#EXTHTTP':
      return { ...directives, headers: withHeaderObject(directives.headers, value) };
    case '#KODIPROP':
      return withKodiProperty(directives, value);
    case '#EXT-X-PLAYLIST-TYPE':
      return { ...directives, isOnDemand: value.toUpperCase() === 'VOD' };
    default:
      return directives;
  }
}
