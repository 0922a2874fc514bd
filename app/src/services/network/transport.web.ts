import { type HttpClient, httpOverFetch } from '@iptv-player/sources';

// A page may not set User-Agent or Referer, and any other header would cost a CORS preflight.
export const transportFor = (_owner: string): HttpClient =>
  httpOverFetch((url, { signal }) =>
    fetch(url, { signal, credentials: 'omit', cache: 'no-store', referrerPolicy: 'no-referrer' }),
  );

// With headers expo-image would fetch the picture, which few logo hosts allow.
export const imageHeaders = (_userAgent: string | null): Record<string, string> | undefined =>
  undefined;
