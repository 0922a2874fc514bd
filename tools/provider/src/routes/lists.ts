import { CONTENT_TYPES, refuse, send, type Exchange } from '../exchange';
import { panelAddresses, plainAddresses, type AddressOf } from '../formats/playlist';

function sendPlaylist(exchange: Exchange, header: string, addressOf: AddressOf): void {
  const { response, settings, listing, base } = exchange;
  const firstLine = settings.mode === 'malformed' ? '' : `${header}\r\n`;
  const entries = listing.playlist(base, addressOf);
  response.writeHead(200, {
    'Content-Type': CONTENT_TYPES.m3u,
    'Content-Length': Buffer.byteLength(firstLine) + Buffer.byteLength(entries),
  });
  response.write(firstLine);
  response.end(entries);
}

export function answerPlaylist(exchange: Exchange): void {
  const { settings, base } = exchange;
  const header = settings.hasGuide ? `#EXTM3U url-tvg="${base}/guide.xml"` : '#EXTM3U';
  sendPlaylist(exchange, header, plainAddresses(base));
}

export function answerPanelPlaylist(exchange: Exchange): void {
  const { settings, base, query } = exchange;
  const wantsHls = ['m3u8', 'hls'].includes(query.get('output') ?? '');
  sendPlaylist(exchange, '#EXTM3U', panelAddresses(base, settings, wantsHls ? 'm3u8' : undefined));
}

export function answerGuide(exchange: Exchange): void {
  const { settings, listing, base } = exchange;
  return settings.hasGuide ? send(exchange, 'xml', listing.guide(base)) : refuse(exchange, 404);
}
