import { type HttpClient, httpOverFetch } from '@iptv-player/sources';

// A page may not set User-Agent or Referer, and a header costs a CORS preflight: only a login goes.
export const transportFor = (_owner: string): HttpClient =>
  httpOverFetch((url, { headers: { Authorization }, ...init }) =>
    fetch(url, {
      ...init,
      headers: Authorization ? { Authorization } : {},
      cache: 'no-store',
      referrerPolicy: 'no-referrer',
    }),
  );

// With headers expo-image would fetch the picture, which few logo hosts allow.
export const imageHeaders = (_userAgent: string | null): Record<string, string> | undefined =>
  undefined;
