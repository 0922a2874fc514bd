import { useSyncExternalStore } from 'react';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { useObservable } from '@hooks/useObservable';
import { notify } from '@services/dialog';
import { hasPictureInPicture } from './engine';
import { enterPictureInPicture, inPictureInPicture } from './pictureInPicture';
import { playbackPosition } from './player';

/** The position in seconds, rounded down to `stepSec`, so the caller redraws once a step. */
export const usePlaybackTime = (stepSec = 1): number =>
  useSyncExternalStore(
    playbackPosition.subscribe,
    () => Math.floor(playbackPosition.get() / stepSec) * stepSec,
  );

const start = async (): Promise<void> => {
  if (!(await enterPictureInPicture())) {
    notify(t('playback.pictureInPictureRefused'));
  }
};

export const usePictureInPicture = (): {
  isSupported: boolean;
  isActive: boolean;
  start(): Promise<void>;
} => ({
  isSupported: !Platform.isTV && hasPictureInPicture(),
  isActive: useObservable(inPictureInPicture),
  start,
});
