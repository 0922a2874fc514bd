import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackParams } from '@navigations/types';
import { streamRequested } from '@services/player';
import { playRequested } from '@services/store/player/Slices';
import { useAppDispatch } from './redux';

/** Asks for the stream before drawing the Player screen, so that the two take their time together. */
export const useOpenPlayer = (): ((params: StackParams['Player']) => void) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    params => {
      dispatch(
        playRequested({ ref: params.ref, startAtSec: params.startAtSec, aheadOfScreen: true }),
      );
      void streamRequested().then(() => navigation.navigate('Player', params));
    },
    [dispatch, navigation],
  );
};
