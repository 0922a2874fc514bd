import { useAppDispatch, useAppSelector } from '@hooks/redux';
import { selectIsRunning } from '@services/store/player/Selectors';
import { pauseRequested, resumeRequested } from '@services/store/player/Slices';

export const useTogglePlay = (): { running: boolean; toggle(): void } => {
  const dispatch = useAppDispatch();
  const running = useAppSelector(selectIsRunning);
  return { running, toggle: () => dispatch(running ? pauseRequested() : resumeRequested()) };
};
