import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { VEIL_MS } from '@configs/player';
import { isTv } from '@services/device';
import type { VeilMode } from './types';

const RESTING_MODE: VeilMode = isTv ? 'glance' : 'controls';

const useScreenReader = (): boolean => {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    // A browser cannot tell, and always says yes.
    if (Platform.OS === 'web') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => subscription.remove();
  }, []);
  return isOn;
};

/** The veil hides a few seconds after the last touch or key, but never while `pinned`. */
export const useVeil = (pinned: boolean): [VeilMode, (mode: VeilMode) => void] => {
  // A new object each time, so that asking for the same mode restarts the wait.
  const [asked, setAsked] = useState<{ mode: VeilMode }>({ mode: RESTING_MODE });
  const setMode = useCallback((mode: VeilMode) => setAsked({ mode }), []);
  const hasScreenReader = useScreenReader();
  const isHidden = asked.mode === 'hidden';

  useEffect(() => {
    if (pinned && isHidden) setMode(RESTING_MODE);
    if (pinned || isHidden || hasScreenReader) return;
    const timer = setTimeout(() => setMode('hidden'), VEIL_MS);
    return () => clearTimeout(timer);
  }, [asked, isHidden, pinned, hasScreenReader, setMode]);

  return [pinned && isHidden ? RESTING_MODE : asked.mode, setMode];
};
