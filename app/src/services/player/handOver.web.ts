import type { HandedStream } from './handOver';

const VLC_OPTIONS = { Referer: 'http-referrer', 'User-Agent': 'http-user-agent' };

/** A page cannot start another app, so it saves a one-entry playlist that desktop players open. */
export const handOver = async ({ url, title, headers }: HandedStream): Promise<void> => {
  const options = Object.entries(VLC_OPTIONS).flatMap(([header, option]) =>
    headers[header] ? [`#EXTVLCOPT:${option}=${headers[header]}`] : [],
  );
  const lines = ['#EXTM3U', `#EXTINF:-1,${title}`, ...options, url];
  const text = lines.map(line => `${line.replace(/[\r\n]/g, ' ')}\n`).join('');
  const href = URL.createObjectURL(new Blob([text], { type: 'audio/x-mpegurl' }));
  Object.assign(document.createElement('a'), { href, download: 'stream.m3u' }).click();
  URL.revokeObjectURL(href);
};
