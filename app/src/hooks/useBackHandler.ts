import { useEffect, useRef } from 'react';
import { listenForBack } from '@services/remote/back';

/** Takes Back for itself while enabled, ahead of everything enabled earlier. */
export const useBackHandler = (onBack: () => void, enabled = true): void => {
  const latest = useRef(onBack);
  latest.current = onBack;
  useEffect(() => {
    if (!enabled) return;
    return listenForBack(() => {
      latest.current();
      return true;
    });
  }, [enabled]);
};
