import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Listing } from './catalogue/listing';
import type { Settings } from './settings';
import type { Connections } from './streams/connections';

/** What one running provider keeps between requests. */
export interface ProviderState {
  startedAt: number;
  connections: Connections;
  /** Each open HLS stream's way of answering for one of its files, by session. */
  sessions: Map<string, (exchange: Exchange, file: string) => void>;
  /** The streams being sent. */
  sending: Set<ServerResponse>;
}

export interface Exchange {
  request: IncomingMessage;
  response: ServerResponse;
  query: URLSearchParams;
  /** The provider's address as the client knows it, with any variant. */
  base: string;
  settings: Settings;
  listing: Listing;
  state: ProviderState;
}

export const CONTENT_TYPES = {
  html: 'text/html; charset=utf-8',
  json: 'application/json',
  m3u: 'audio/x-mpegurl; charset=utf-8',
  m3u8: 'application/vnd.apple.mpegurl',
  mkv: 'video/x-matroska',
  mp3: 'audio/mpeg',
  mp4: 'video/mp4',
  svg: 'image/svg+xml',
  ts: 'video/mp2t',
  vtt: 'text/vtt; charset=utf-8',
  xml: 'application/xml; charset=utf-8',
};
export type Format = keyof typeof CONTENT_TYPES;

export function send({ response }: Exchange, format: Format, body: string | Buffer): void {
  response.setHeader('Content-Type', CONTENT_TYPES[format]);
  response.end(body);
}

export function refuse({ response }: Exchange, status: number): void {
  response.statusCode = status;
  response.end();
}

export function redirect(exchange: Exchange, path: string): void {
  exchange.response.setHeader('Location', exchange.base + path);
  refuse(exchange, 302);
}

export function isLogin({ settings }: Exchange, username: unknown, password: unknown): boolean {
  return (
    settings.mode !== 'wrongPassword' &&
    username === settings.username &&
    password === settings.password
  );
}

export function isActive({ settings }: Exchange): boolean {
  return settings.mode !== 'expired' && settings.mode !== 'disabled';
}
