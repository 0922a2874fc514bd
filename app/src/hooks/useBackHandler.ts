import { useEffect } from 'react';
import { listenForBack } from '@services/remote/back';
import { useStableCallback } from './useStableCallback';

/** Takes Back for itself while enabled, ahead of everything enabled earlier. */
export const useBackHandler = (onBack: () => void, enabled = true): void => {
  const handle = useStableCallback(() => {
    onBack();
    return true;
  });
  useEffect(() => (enabled ? listenForBack(handle) : undefined), [enabled, handle]);
};
