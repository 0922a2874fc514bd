import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BUFFERING_QUIET_MS } from '@configs/player';
import { useAppSelector } from '@hooks/redux';
import { describeWait } from '@services/player';
import { selectPlayback } from '@services/store/player/Selectors';

/** What playback is waiting for, in words. Null when it is not, or has only just begun to buffer. */
export const useWait = (): string | null => {
  useTranslation();
  const playback = useAppSelector(selectPlayback);
  const buffering = playback.status === 'buffering';
  const [lasting, setLasting] = useState(false);
  useEffect(() => {
    if (!buffering) return setLasting(false);
    const timer = setTimeout(() => setLasting(true), BUFFERING_QUIET_MS);
    return () => clearTimeout(timer);
  }, [buffering]);
  return buffering && !lasting ? null : describeWait(playback);
};
