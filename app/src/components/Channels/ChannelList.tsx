import type { Item, Shelf } from '@iptv-player/library';
import { useCallback, type FC } from 'react';
import { ShelfList, type RenderItem } from '@components/Lists/ShelfList';
import { useStableCallback } from '@hooks/useStableCallback';
import { useMetrics } from '@themes/metrics';
import { ChannelRow, channelRowHeight } from './ChannelRow';

interface Props {
  shelf: Shelf;
  /** Marked, and kept in view. */
  playingKey?: string | null;
  onSelect(channel: Item): void;
}

export const ChannelList: FC<Props> = ({ shelf, playingKey, onSelect }) => {
  const select = useStableCallback(onSelect);
  const renderItem = useCallback<RenderItem>(
    channel => (
      <ChannelRow
        channel={channel}
        playing={!!channel && channel.key === playingKey}
        onSelect={select}
      />
    ),
    [playingKey, select],
  );
  return (
    <ShelfList
      shelf={shelf}
      rowHeight={channelRowHeight(useMetrics())}
      revealKey={playingKey}
      renderItem={renderItem}
    />
  );
};
