import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@hooks/redux';
import { navigationRef } from '@navigations/navigationRef';
import type { StackParams } from '@navigations/types';
import { isTv } from '@services/device';
import { notify } from '@services/dialog';
import { formatPosition } from '@services/i18n/format';
import { playRequested, stopRequested } from '@services/store/player/Slices';

/** On TV these screens have a preview, which goes on with the same stream. */
const PREVIEW_OF: Partial<Record<string, string>> = { live: 'Live', radio: 'Radio' };

/** Plays what the route names, says where it resumed, and stops when the screen is left. */
export const usePlayRoute = (params: StackParams['Player'], kind: string | undefined): void => {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const resumedAtSec = useAppSelector(state => state.player.resumedAtSec);
  const latest = useRef({ kind, t });
  latest.current = { kind, t };

  useEffect(() => {
    dispatch(playRequested({ ref: params.ref, startAtSec: params.startAtSec }));
  }, [dispatch, params]);

  useEffect(() => {
    if (resumedAtSec === null) return;
    notify(latest.current.t('player.resumedAt', { position: formatPosition(resumedAtSec) }));
  }, [resumedAtSec]);

  useEffect(
    () => () => {
      const beneath = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name;
      const goesOn = isTv && beneath === PREVIEW_OF[latest.current.kind ?? ''];
      if (!goesOn) dispatch(stopRequested());
    },
    [dispatch],
  );
};
