export { usePictureInPicture, usePlaybackTime } from './hooks';
export { beforeResume, type PlayTarget } from './loadPlayable';
export { playbackPosition, stopPlayback, streamRequested } from './player';
export { describeFailure, describeTrack, describeWait } from './wording';
