import { useRoute } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '@hooks/redux';
import type { ScreenProps } from '@navigations/types';
import { selectIsRunning } from '@services/store/player/Selectors';
import { pauseRequested, playRequested, resumeRequested } from '@services/store/player/Slices';

export const useTogglePlay = (): { running: boolean; toggle(): void } => {
  const dispatch = useAppDispatch();
  const { ref } = useRoute<ScreenProps<'Player'>['route']>().params;
  const running = useAppSelector(selectIsRunning);
  // Something else has stopped the player under the screen, as Send to TV does.
  const idle = useAppSelector(state => state.player.status === 'idle');
  const start = idle ? playRequested({ ref }) : resumeRequested();
  return { running, toggle: () => dispatch(running ? pauseRequested() : start) };
};
