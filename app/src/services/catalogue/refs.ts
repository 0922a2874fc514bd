import type { PlayRef } from '@iptv-player/library';

export const isSameRef = (one: PlayRef | null | undefined, other: PlayRef): boolean =>
  one?.sourceId === other.sourceId && one.key === other.key && one.episodeKey === other.episodeKey;
