import { useContext, useEffect, useState, type RefObject } from 'react';
import { isTv, platform } from '@services/device';
import {
  addFocusTarget,
  noteFocus,
  preferFocus,
  setReachable,
  type FocusTarget,
} from '@services/focus/focusKeeper';
import { useEngineTarget } from './engine';
import { FocusZoneContext } from './FocusGroup';
import type { EngineTargetOptions } from './types';

interface Options extends EngineTargetOptions {
  preferred?: boolean;
  entrance?: boolean;
}

interface Binding<Host> {
  ref: RefObject<Host | null>;
  focused: boolean;
  onFocus(): void;
  onBlur(): void;
}

export const useFocusTarget = <Host extends { focus(): void }>(options: Options): Binding<Host> => {
  const { enabled, preferred, entrance = false } = options;
  const { zones, active } = useContext(FocusZoneContext);
  const { ref, take } = useEngineTarget<Host>(options);
  const [focused, setFocused] = useState(false);
  const [target] = useState<FocusTarget>(() => ({ zones, reachable: false, entrance, take }));
  target.entrance = entrance;
  const reachable = enabled && active;

  useEffect(() => (isTv ? addFocusTarget(target) : undefined), [target]);
  useEffect(() => {
    if (!isTv) return;
    setReachable(target, reachable);
    // A browser sends no blur to an element that gets hidden. Android sends one when due, and
    // no second focus event to a covered control that has kept the focus.
    if (!reachable && platform === 'web') setFocused(false);
  }, [target, reachable]);
  useEffect(() => {
    if (isTv && preferred) preferFocus(target);
  }, [target, preferred]);

  return {
    ref,
    focused,
    onFocus: () => {
      setFocused(true);
      if (isTv) noteFocus(target);
    },
    onBlur: () => setFocused(false),
  };
};
