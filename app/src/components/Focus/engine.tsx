import { useCallback, useRef, type FC } from 'react';
import { TVFocusGuideView } from 'react-native';
import type { EngineGroupProps, EngineTarget, EngineTargetOptions } from './types';

interface Host {
  requestTVFocus?(): void;
  focus(): void;
}

/** A touch never focuses a native view, so focus always means a remote or a keyboard. */
export const SHOWS_FOCUS: boolean = true;

export const useEngineTarget = <View extends Host>(_: EngineTargetOptions): EngineTarget<View> => {
  const ref = useRef<View>(null);
  // A text input has no TV command.
  const take = useCallback(() => {
    if (ref.current?.requestTVFocus) ref.current.requestTVFocus();
    else ref.current?.focus();
  }, []);
  return { ref, take };
};

export const EngineGroup: FC<EngineGroupProps> = ({ enabled, trap, style, children }) => (
  <TVFocusGuideView
    autoFocus
    focusable={enabled}
    trapFocusUp={trap}
    trapFocusDown={trap}
    trapFocusLeft={trap}
    trapFocusRight={trap}
    style={style}>
    {children}
  </TVFocusGuideView>
);
