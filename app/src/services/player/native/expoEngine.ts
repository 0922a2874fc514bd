import {
  withinTime,
  type EngineFormat,
  type EngineStream,
  type VideoEngine,
} from '@iptv-player/playback';
import { moveUserInfo } from '@iptv-player/sources';
import type { ContentType, VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { followPlayer } from './followPlayer';
import type { NudgedClock } from './nudgedClock';
import { findTrack } from './tracks';

const CONTENT_TYPES: Record<EngineFormat, ContentType> = {
  hls: 'hls',
  dash: 'dash',
  ts: 'progressive',
  file: 'auto',
};
/** A film's ticks time its downloaded subtitles; a channel's only show that it is alive. */
const TICK_SEC = { live: 0.5, film: 0.1 };
const CANCEL_LIMIT_MS = 2000;
/** Ticks go on this long after the last stream, for the timers that still depend on them. */
const REST_DELAY_MS = 1000;

const ignore = (): void => {};

/** The engine over expo-video's one player, which is made when it is first needed. */
export const expoEngine = (getPlayer: () => VideoPlayer, clock: NudgedClock): VideoEngine => {
  let current: { unfollow(): void; loading: Promise<void> | null } | null = null;
  let cancelRest: (() => void) | null = null;
  let isAwake = false;

  const setBackgroundPlay = (player: VideoPlayer, on: boolean): void => {
    // Each assignment of true starts Android's service, which is refused from the background.
    if (player.staysActiveInBackground !== on) {
      player.staysActiveInBackground = on;
      player.showNowPlayingNotification = on;
    }
  };

  const load = async (player: VideoPlayer, stream: EngineStream): Promise<void> => {
    player.timeUpdateEventInterval = TICK_SEC[stream.live ? 'live' : 'film'];
    player.keepScreenOnWhilePlaying = !stream.radio;
    setBackgroundPlay(player, stream.radio);
    // Android's client ignores a login that is written in front of the host.
    const [uri, login] = Platform.OS === 'android' ? moveUserInfo(stream.url) : [stream.url, {}];
    await player.replaceAsync({
      uri,
      contentType: CONTENT_TYPES[stream.format],
      headers: { ...login, ...stream.headers },
      metadata: { title: stream.title },
    });
  };

  return {
    open(stream, emit) {
      const player = getPlayer();
      cancelRest?.();
      isAwake = true;
      const opening: NonNullable<typeof current> = {
        unfollow: followPlayer(player, stream, emit),
        loading: null,
      };
      current = opening;
      opening.loading = load(player, stream).then(
        () => {
          opening.loading = null;
          if (current === opening) {
            if (stream.startAtSec > 0) {
              player.currentTime = stream.startAtSec;
            }
            player.play();
          }
        },
        () => emit({ type: 'fault', fault: { kind: 'unknown' } }),
      );
    },

    async close() {
      const player = getPlayer();
      const loading = current?.loading;
      current?.unfollow();
      current = null;
      player.pause();
      // Also after an error: iOS reloads a failed source by itself on coming to the front.
      await player.replaceAsync(null).catch(ignore);
      if (loading) {
        // iOS loads off the main thread, and can swap the item in after it was told to clear.
        await withinTime(clock, CANCEL_LIMIT_MS, null, () => loading);
        await player.replaceAsync(null).catch(ignore);
      }
    },

    rest() {
      if (isAwake) {
        isAwake = false;
        cancelRest = clock.after(REST_DELAY_MS, () => {
          getPlayer().timeUpdateEventInterval = 0;
          setBackgroundPlay(getPlayer(), false);
        });
      }
    },

    play: () => getPlayer().play(),
    pause: () => getPlayer().pause(),
    seek(positionSec) {
      getPlayer().currentTime = positionSec;
    },
    selectAudio(id) {
      const track = findTrack(getPlayer().availableAudioTracks, id);
      // On Android, null would switch the sound off.
      if (track) {
        getPlayer().audioTrack = track;
      }
    },
    selectSubtitle(id) {
      getPlayer().subtitleTrack = findTrack(getPlayer().availableSubtitleTracks, id);
    },
  };
};
