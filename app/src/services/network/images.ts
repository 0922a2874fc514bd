import type { Library } from '@iptv-player/library';
import type { ImageSource } from 'expo-image';

import { hostOf, noteHost } from './hosts';
import { imageHeaders } from './transport';

let userAgents = new Map<string, string | null>();

/** Keeps each source's User-Agent at hand, since pictures are asked for while drawing. */
export const followUserAgents = async (library: Library): Promise<void> => {
  const load = async (): Promise<void> => {
    const sources = await library.sources.all();
    userAgents = new Map(sources.map(({ id, options }) => [id, options.userAgent]));
  };
  library.subscribe(topic => {
    if (topic === 'sources') {
      load().catch(() => null);
    }
  });
  await load();
};

/** What to give expo-image for a picture that a source named; null unless it is http(s). */
export const imageSource = (uri: string | null, sourceId: string): ImageSource | null => {
  if (uri === null || hostOf(uri) === null) {
    return null;
  }
  noteHost(uri, 'image', sourceId);
  return { uri, headers: imageHeaders(userAgents.get(sourceId) ?? null) };
};
