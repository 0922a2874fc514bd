import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect } from 'react';

import { useObservable } from '@hooks/useObservable';
import { observable } from '@utils/observable';

/** The mounted surfaces. The last one shows the picture. */
const surfaces = observable<string[]>([]);

const without = (id: string): string[] => surfaces.get().filter(other => other !== id);

/** True for the surface that was focused last. It stays so under a screen that has no surface. */
export const useShowsPicture = (): boolean => {
  const id = useId();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    surfaces.set([id, ...without(id)]);
    return () => surfaces.set(without(id));
  }, [id]);

  useLayoutEffect(() => {
    if (isFocused) {
      surfaces.set([...without(id), id]);
    }
  }, [id, isFocused]);

  return useObservable(surfaces).at(-1) === id;
};
