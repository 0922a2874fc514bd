import { readdir } from 'node:fs/promises';
import { resolve, sep } from 'node:path';
import staticFiles from '@fastify/static';
import { ApiError } from '@iptv-player/contract';
import type { FastifyInstance } from 'fastify';

/** The export puts a hash of the content in the name of all that it builds. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

/** The app's own typeface, so that the server's pages ask no other host for it. */
export const findFontUrl = async (webRoot: string | undefined): Promise<string | null> => {
  const files = webRoot ? await readdir(webRoot, { recursive: true }).catch(() => []) : [];
  const font = files.find(file => /Outfit_400Regular.*\.ttf$/.test(file));
  return font ? encodeURI(`/${font.replaceAll(sep, '/')}`) : null;
};

/** Serves the built app. A link into it, such as a pairing link, gets its one page. */
export const addWebApp = async (
  app: FastifyInstance,
  webRoot: string | undefined,
): Promise<void> => {
  if (webRoot) {
    await app.register(staticFiles, {
      root: resolve(webRoot),
      cacheControl: false,
      setHeaders(response, path) {
        const forever = 'public, max-age=31536000, immutable';
        response.setHeader('cache-control', HASHED_NAME.test(path) ? forever : 'no-cache');
        response.setHeader('content-security-policy', "frame-ancestors 'self'");
      },
    });
  }
  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const isLink = method === 'GET' && headers.accept?.includes('text/html');
    if (!webRoot || !isLink || /^\/(index\.html)?(\?|$)/.test(url)) {
      throw new ApiError('not_found');
    }
    return reply.sendFile('index.html');
  });
};
