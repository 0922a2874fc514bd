import { AppState } from 'react-native';

import { getLibrary } from '@services/library';
import { watchConnectivity } from '@services/network/connectivity';
import { playerClock } from './engine';
import { inPictureInPicture } from './pictureInPicture';
import { nowPlaying, player, stopPlayback } from './player';
import { refreshPlaySettings } from './playSettings';

/** The app goes to the background a moment before the system says that it is a small window. */
const PICTURE_IN_PICTURE_GRACE_MS = 1000;

const watchVisibility = (): (() => void) => {
  let isBehind = false;
  let cancelPause: (() => void) | null = null;
  const review = (): void => {
    cancelPause?.();
    if (isBehind && !inPictureInPicture.get()) {
      // expo-video pauses only what is playing, so a reconnection would sound from the background.
      cancelPause = playerClock.after(PICTURE_IN_PICTURE_GRACE_MS, () => player.wentOutOfSight());
    }
  };
  const subscription = AppState.addEventListener('change', state => {
    isBehind = state === 'background';
    review();
    if (state === 'active') {
      player.cameToFront();
    } else {
      player.saveProgress();
    }
  });
  const unsubscribe = inPictureInPicture.subscribe(review);
  return () => {
    subscription.remove();
    unsubscribe();
    cancelPause?.();
  };
};

const followSettings = async (): Promise<void> => {
  const { sources } = await refreshPlaySettings();
  const { ref } = nowPlaying.get();
  if (ref && !sources.some(({ source }) => source.id === ref.sourceId)) {
    await stopPlayback();
  }
};

const watchLibrary = (): (() => void) => {
  // A failed read is made again, and shown, by the next play.
  const follow = (): void => void followSettings().catch(() => null);
  follow();
  return getLibrary().subscribe(topic => {
    if (topic === 'sources' || topic === 'preferences') {
      follow();
    }
  });
};

/** Tells the player of the background, the network and deleted sources, until told to stop. */
export const watchSurroundings = (): (() => void) => {
  const stops = [
    watchVisibility(),
    watchConnectivity(online => online && player.networkReturned()),
    watchLibrary(),
  ];
  return () => stops.forEach(stop => stop());
};
