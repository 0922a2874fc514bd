import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { IDLE_PLAYBACK } from '@iptv-player/playback';
import type { PlayTarget } from '@services/player/loadPlayable';
import type { NowPlaying } from '@services/player/player';

const initialState: NowPlaying = { ...IDLE_PLAYBACK, ref: null };

/** A mirror of the player's state machine, which alone decides what the actions below lead to. */
export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    playbackChanged: (_, { payload }: PayloadAction<NowPlaying>) => payload,
  },
});

export const { playbackChanged } = playerSlice.actions;

/** What is playing already is not reopened: it is unpaused, and moved to `startAtSec` if given. */
export const playRequested = createAction<PlayTarget>('player/playRequested');
export const stopRequested = createAction('player/stopRequested');
export const pauseRequested = createAction('player/pauseRequested');
/** Also replays what has ended, and retries what has failed. */
export const resumeRequested = createAction('player/resumeRequested');
export const retryRequested = createAction('player/retryRequested');
/** To a position in seconds. */
export const seekRequested = createAction<number>('player/seekRequested');
/** By so many seconds. Quick presses add up. */
export const skipRequested = createAction<number>('player/skipRequested');
/** A track's id. Its language becomes the preference. */
export const audioChosen = createAction<string>('player/audioChosen');
/** A track's id, or null for off. Either becomes the preference. */
export const subtitleChosen = createAction<string | null>('player/subtitleChosen');
/** Keeps this item's embedded subtitles off while downloaded ones show. No preference changes. */
export const embeddedSubtitlesHeld = createAction<boolean>('player/embeddedSubtitlesHeld');
export const anotherPlayerRequested = createAction('player/anotherPlayerRequested');
