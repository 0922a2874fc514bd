import type { NowPlaying } from '@services/player/player';
import type { RootState } from '..';

export const selectPlayback = (state: RootState): NowPlaying => state.player;

/** Playing, or on its way to playing: the button to show is Pause. */
export const selectIsRunning = ({ player }: RootState): boolean =>
  ['opening', 'playing', 'buffering', 'recovering'].includes(player.status);

export const selectIsShowingVideo = (state: RootState): boolean =>
  selectIsRunning(state) && state.player.kind !== null && state.player.kind !== 'radio';
