import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect, useRef, useState } from 'react';
import { useBackHandler } from '@hooks/useBackHandler';
import { isTv } from '@services/device';
import { useMetrics } from '@themes/metrics';

/** From this short side on, systems refuse to turn the screen for an app. */
const TABLET_FROM = 600;

export interface FullScreen {
  full: boolean;
  /** Null where the picture cannot be made smaller. */
  toggle: (() => void) | null;
}

// Tablets and browsers refuse. The picture then fills the window as it stands.
const ignoreRefusal = (): void => {};

/** The picture fills a window that lies on its side, or any window on request. */
export const useFullScreen = (): FullScreen => {
  const { width, height } = useMetrics();
  const [requested, setRequested] = useState(false);
  const hasLocked = useRef(false);
  const full = isTv || requested || width > height;

  const toggle = (): void => {
    hasLocked.current = true;
    setRequested(!full);
    lockAsync(full ? OrientationLock.PORTRAIT_UP : OrientationLock.LANDSCAPE).catch(ignoreRefusal);
  };
  useBackHandler(toggle, requested);
  useEffect(
    () => () => {
      if (hasLocked.current) unlockAsync().catch(ignoreRefusal);
    },
    [],
  );

  const isStuck = isTv || (!requested && width > height && height >= TABLET_FROM);
  return { full, toggle: isStuck ? null : toggle };
};
