import { toBase64 } from '@exodus/bytes/base64.js';
import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { splitLink, unescapePart } from '../address/link';
import type { HttpClient } from '../model/ports';

/** The part of fetch that Node, browsers and expo/fetch have in common. */
export type StreamingFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal; credentials: 'omit' },
) => Promise<{
  status: number;
  url: string;
  headers: { get(name: string): string | null };
  body: { getReader(): { read(): Promise<{ done: boolean; value?: Uint8Array }> } } | null;
}>;

/** fetch refuses `user:password@host`, so that login travels as the header it stands for. */
export function moveUserInfo(url: string): [string, Record<string, string>] {
  const userInfo = splitLink(url)?.userInfo;
  if (!userInfo) {
    return [url, {}];
  }
  const token = toBase64(new TextEncoder().encode(unescapePart(userInfo)));
  return [url.replace(`${userInfo}@`, ''), { Authorization: `Basic ${token}` }];
}

export const httpOverFetch =
  (send: StreamingFetch): HttpClient =>
  async ({ url, headers, signal }) => {
    const [address, login] = moveUserInfo(url);
    const response = await send(address, {
      headers: { ...login, ...headers },
      signal,
      credentials: 'omit',
    });
    // Android forgets a connection that breaks before the first read, so that read starts now.
    const reader = response.body?.getReader();
    let first = reader?.read();
    first?.catch(() => undefined);
    return {
      status: response.status,
      url: response.url || address,
      header: name => response.headers.get(name),
      async read() {
        const next = first ?? reader?.read();
        first = undefined;
        const piece = await next;
        return piece && !piece.done ? (piece.value ?? null) : null;
      },
    };
  };
