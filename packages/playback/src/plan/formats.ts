import type { StreamFormat } from '@iptv-player/sources';
import type { EngineFormat } from '../model/engine';
import type { Failure } from '../model/failure';

const NAMES: Partial<Record<StreamFormat, string>> = {
  ts: 'MPEG-TS',
  ogg: 'Ogg',
  ism: 'Smooth Streaming',
  udp: 'UDP/RTP',
};

export const engineFormatOf = (format: StreamFormat): EngineFormat =>
  format === 'hls' || format === 'dash' || format === 'ts' ? format : 'file';

/** The failure that names a format. Of an address, only its scheme can appear in it. */
export function refusalOf(format: StreamFormat, url = ''): Failure {
  switch (format) {
    case 'drm':
      return { code: 'drm' };
    case 'web_page':
      return { code: 'not_video' };
    case 'unknown':
    case 'audio':
      return { code: 'unsupported_codec' };
    case 'other_scheme': {
      const scheme = /^([a-z][a-z0-9+.-]{1,15}):\/\//i.exec(url)?.[1];
      return scheme
        ? { code: 'unsupported_format', formatName: scheme.toUpperCase() }
        : { code: 'not_video' };
    }
    default:
      return { code: 'unsupported_format', formatName: NAMES[format] ?? format.toUpperCase() };
  }
}

export const pathOf = (url: string): string => /^[^/]*\/\/[^/?#]*([^?#]*)/.exec(url)?.[1] ?? '';

/**
 * The last look at an address as Android will get it. Told no type, its player judges the decoded
 * path, and takes the app down on one that looks like Smooth Streaming, whatever the file really is.
 */
export function looksSmoothToAndroid(url: string, format: EngineFormat): boolean {
  const path = pathOf(url).replace(/%([\da-f]{2})/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return (format === 'ts' || format === 'file') && /\.isml?(\/+(manifest.*)?)?$/i.test(path);
}
