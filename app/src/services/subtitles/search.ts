import type { OnlineSubtitle } from '@iptv-player/contract';
import { backend } from '@services/backend';

export interface SubtitleSearch {
  /** A null language lists every one. */
  find(title: string, language: string | null, signal: AbortSignal): Promise<OnlineSubtitle[]>;
  download(id: string, signal: AbortSignal): Promise<Uint8Array>;
}

/** Sends the title and language, and nothing about the user or their source. */
export const backendSubtitleSearch: SubtitleSearch = {
  find: async (q, language, signal) =>
    (await backend.searchSubtitles({ q, lang: language ?? undefined }, { signal })).results,
  download: (id, signal) => backend.downloadSubtitle({ id }, { signal }),
};
