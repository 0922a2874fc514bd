import type { ItemRef, NowNext } from '@iptv-player/library';
import { useEffect } from 'react';
import { useLibraryQuery } from './useLibraryQuery';
import { useNow } from './useNow';

export interface OnAir extends NowNext {
  /** How much of the current programme has passed. */
  elapsed: number;
}

const NOTHING: NowNext = { now: null, next: null };

/** A channel's current and next programme, moving with the clock. Undefined until it is known. */
export const useNowNext = (channel: ItemRef | null | undefined): OnAir | undefined => {
  const time = useNow();
  const { data, reload } = useLibraryQuery(
    [channel?.sourceId, channel?.key],
    ['guide'],
    async ({ guide }) =>
      channel
        ? ((await guide.nowNext(channel.sourceId, [channel.key], Date.now())).get(channel.key) ??
          NOTHING)
        : NOTHING,
  );
  const changesAt = data?.now?.stop ?? data?.next?.start ?? Infinity;
  useEffect(() => {
    if (time >= changesAt) reload();
  }, [time, changesAt, reload]);

  if (!data) return undefined;
  const { now } = data;
  return { ...data, elapsed: now ? (time - now.start) / (now.stop - now.start) : 0 };
};
