export { usePictureInPicture, usePlaybackTime } from './hooks';
export { beforeResume, type PlayTarget } from './loadPlayable';
export { playbackPosition, stopPlayback } from './player';
export { describeFailure, describeTrack, describeWait } from './wording';
