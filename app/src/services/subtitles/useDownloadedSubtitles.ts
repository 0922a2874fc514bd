import type { PlayRef } from '@iptv-player/library';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useAppDispatch } from '@hooks/redux';
import { embeddedSubtitlesHeld } from '@services/store/player/Slices';
import { DownloadedSubtitles } from './DownloadedSubtitles';
import { backendSubtitleSearch } from './search';

/** The playing item's downloaded subtitles. The stream's own stay off while these show. */
export const useDownloadedSubtitles = (ref: PlayRef): DownloadedSubtitles => {
  const dispatch = useAppDispatch();
  const { sourceId, key, episodeKey } = ref;
  const subtitles = useMemo(
    () => new DownloadedSubtitles({ sourceId, key, episodeKey }, backendSubtitleSearch),
    [sourceId, key, episodeKey],
  );
  const shown = useSyncExternalStore(subtitles.state.subscribe, () => subtitles.state.get().shown);
  useEffect(() => subtitles.open(), [subtitles]);
  useEffect(() => {
    dispatch(embeddedSubtitlesHeld(shown));
  }, [dispatch, subtitles, shown]);
  return subtitles;
};
