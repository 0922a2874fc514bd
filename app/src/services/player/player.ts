import type { PlayRef } from '@iptv-player/library';
import { IDLE_PLAYBACK, Player, type PlaybackState } from '@iptv-player/playback';

import { observable } from '@utils/observable';
import { engine, playerClock } from './engine';
import { loadPlayable, type PlayTarget } from './loadPlayable';

export interface NowPlaying extends PlaybackState {
  /** Null while idle. */
  ref: PlayRef | null;
}

export const nowPlaying = observable<NowPlaying>({ ...IDLE_PLAYBACK, ref: null });
export const playbackPosition = observable(0);

/** Together they are too short to be felt as a tap that did nothing. */
const LOOKUP_LIMIT_MS = 70;
const FIRST_REQUEST_MS = 25;

let current: { id: string; ref: PlayRef; expectsRepeat: boolean } | null = null;

const publish = (state: PlaybackState): void =>
  nowPlaying.set({ ...state, ref: current?.ref ?? null });

/** The one player of the app. */
export const player = new Player(engine, playerClock, {
  state: publish,
  position: playbackPosition.set,
});

export const startPlayback = ({ ref, startAtSec, aheadOfScreen = false }: PlayTarget): void => {
  const { sourceId, key, episodeKey } = ref;
  const id = JSON.stringify([sourceId, key, episodeKey]);
  if (id !== current?.id) {
    current = { id, ref: { sourceId, key, episodeKey }, expectsRepeat: false };
  }
  const isRepeat = current.expectsRepeat;
  current.expectsRepeat = aheadOfScreen;
  if (isRepeat) {
    return;
  }
  const target = { ref: current.ref, startAtSec };
  player.play({ id, startAtSec, load: () => loadPlayable(target) });
  // A zap made while the last one is still opening changes nothing but the channel.
  if (nowPlaying.get().ref !== current.ref) {
    publish(player.state);
  }
};

/** Resolves once what was asked for has gone to the engine, or sooner if the lookup is slow. */
export const streamRequested = (): Promise<void> =>
  new Promise(resolve => {
    const finish = (): void => {
      unsubscribe();
      cancel();
      playerClock.after(FIRST_REQUEST_MS, resolve);
    };
    const check = (): void => {
      const { kind, status } = nowPlaying.get();
      if (kind || status !== 'opening') {
        finish();
      }
    };
    const unsubscribe = nowPlaying.subscribe(check);
    const cancel = playerClock.after(LOOKUP_LIMIT_MS, finish);
    check();
  });

/** Saves progress and stops. It resolves once the provider's connection has been released. */
export const stopPlayback = (): Promise<void> => {
  current = null;
  return player.stop();
};
