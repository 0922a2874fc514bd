import { type HttpClient, httpOverFetch } from '@iptv-player/sources';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import { spooled } from './spool';

/** One GET with no cookie and no caching. `owner` is the source whose removal ends it. */
export const transportFor = (owner: string): HttpClient => {
  const http = httpOverFetch(fetch);
  return async request => {
    // expo/fetch drops the `cache` option, and addresses hold logins.
    const headers = { ...request.headers, 'Cache-Control': 'no-store' };
    const response = await http({ ...request, headers });
    return request.bulk ? spooled(response, request.signal, owner) : response;
  };
};

export const imageHeaders = (userAgent: string | null): Record<string, string> => ({
  // On iOS expo-image adds stored cookies, unless the request has the header already.
  ...(Platform.OS === 'ios' && { Cookie: '' }),
  ...(userAgent !== null && { 'User-Agent': userAgent }),
});
