import type { Item, Shelf } from '@iptv-player/library';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { isChannel } from '@services/catalogue/itemMenu';
import { useOpenPlayer } from './useOpenPlayer';

/** Plays a channel, or opens a title's page. Without a shelf, a channel zaps within its category. */
export const useOpenItem = (): ((item: Item, shelf?: Shelf) => void) => {
  const navigation = useNavigation();
  const openPlayer = useOpenPlayer();
  return useCallback(
    (item, shelf) => {
      const { sourceId, key, kind, categoryIds } = item;
      if (!isChannel(item)) return navigation.navigate('Detail', { sourceId, key });
      openPlayer({
        ref: { sourceId, key, episodeKey: null },
        shelf: shelf ?? { sourceId, kind, categoryId: categoryIds[0] ?? null },
      });
    },
    [navigation, openPlayer],
  );
};
