import {
  anotherPlayerMayHelp,
  trackName,
  type Failure,
  type PlaybackState,
  type Track,
} from '@iptv-player/playback';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { currentLanguage } from '@services/i18n';

// Components that call these also call useTranslation, which redraws them in a new language.

export interface FailureWording {
  title: string;
  /** What to do about it. */
  next: string;
  offersAnotherPlayer: boolean;
  /** The cure is in the source's form or its check. */
  offersSources: boolean;
}

const MENDED_IN_SOURCES: Failure['code'][] = ['wrong_credentials', 'login_missing', 'item_missing'];

export const describeFailure = (failure: Failure): FailureWording => {
  const { code, httpStatus, formatName, connections } = failure;
  const title = connections
    ? t('playback.connectionsInUse', connections)
    : t(`playback.failure.${code}.title`, { format: formatName ?? '' });
  const showsStatus = httpStatus && ['refused', 'gone', 'server_error'].includes(code);
  // A browser reports a provider that sends no CORS headers just as it does a dead one.
  const mayBeCors = code === 'unreachable' && Platform.OS === 'web';
  return {
    title: showsStatus ? `${title} (${httpStatus})` : title,
    next: t(mayBeCors ? 'playback.unreachableInBrowser' : `playback.failure.${code}.next`),
    offersAnotherPlayer: anotherPlayerMayHelp(failure),
    offersSources: MENDED_IN_SOURCES.includes(code),
  };
};

/** The words beside the spinner. Null when nothing is being waited for. */
export const describeWait = ({
  status,
  recovery,
}: Pick<PlaybackState, 'status' | 'recovery'>): string | null => {
  if (recovery) {
    const { reason, attempt, attempts } = recovery;
    return t(`playback.recovery.${reason}`, { attempt, attempts });
  }
  return status === 'opening' || status === 'buffering' ? t(`playback.${status}`) : null;
};

/** `index` numbers a track that has neither a language nor a label. */
export const describeTrack = (track: Track, index: number): string =>
  trackName(track, currentLanguage()) ?? t('playback.unnamedTrack', { number: index + 1 });
