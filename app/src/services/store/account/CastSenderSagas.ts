import { CAST_WAIT_MS, type CastState, type Reply } from '@iptv-player/contract';
import { isLiveKind } from '@iptv-player/playback';
import { t } from 'i18next';
import type { SagaIterator } from 'redux-saga';
import { call, put, select, takeLeading } from 'redux-saga/effects';
import { CAST_LOAD_MS, CAST_START_MS, CAST_STATE_POLL_MS } from '@configs/account';
import { navigationRef } from '@navigations/navigationRef';
import { explainFailure } from '@services/account/wording';
import { backend } from '@services/backend';
import { notify, showWait, tell } from '@services/dialog';
import { playbackPosition, stopPlayback } from '@services/player';
import { track } from '@services/telemetry';
import { selectIsRunning, selectPlayback } from '../player/Selectors';
import { pauseRequested, playRequested } from '../player/Slices';
import { pollUntil } from '../polling';
import { castRequested } from './Slices';

type Status = CastState['status'];
type Outcome = 'started' | 'failed' | 'expired';

const statusOtherThan = (id: string, waiting: Status) => async (): Promise<Status | null> => {
  const state = await backend.castState({ id }).catch(() => null);
  return state && state.status !== waiting ? state.status : null;
};

function* handOver(id: string): SagaIterator<Outcome> {
  // A little past the server's own limit, so that an answer at the last moment is not missed.
  const limit = CAST_WAIT_MS + 2 * CAST_STATE_POLL_MS;
  const answer: Status | undefined = yield call(
    pollUntil,
    statusOtherThan(id, 'sent'),
    limit,
    CAST_STATE_POLL_MS,
  );
  if (!answer || answer === 'expired') return 'expired';
  if (answer === 'failed') return 'failed';
  yield call(stopPlayback);
  yield call(() => backend.releaseCast({ id }).catch(() => null));
  const end: Status | undefined = yield call(
    pollUntil,
    statusOtherThan(id, 'accepted'),
    CAST_LOAD_MS + CAST_START_MS,
    CAST_STATE_POLL_MS,
  );
  return end === 'started' ? 'started' : 'failed';
}

const isInPlayer = (): boolean => navigationRef.getCurrentRoute()?.name === 'Player';

function* sendCast({
  payload: { id: toDeviceId, name },
}: ReturnType<typeof castRequested>): SagaIterator {
  const { ref, kind }: ReturnType<typeof selectPlayback> = yield select(selectPlayback);
  if (!ref || !kind) return;
  const wasRunning: boolean = yield select(selectIsRunning);
  const live = isLiveKind(kind);
  const positionSec = live ? 0 : playbackPosition.get();
  // Nothing is then seen twice or missed.
  if (!live) yield put(pauseRequested());

  const endWait = showWait(t('account.cast.sending', { name }));
  let outcome: Outcome | undefined;
  try {
    const { sourceId, key: itemKey, episodeKey } = ref;
    const { id }: Reply<'sendCast'> = yield call(() =>
      backend.sendCast({ toDeviceId, sourceId, itemKind: kind, itemKey, episodeKey, positionSec }),
    );
    const result: Outcome = yield call(handOver, id);
    outcome = result;
    track({ name: 'sent_to_tv', outcome });
  } catch (error) {
    tell(t('account.cast.silent'), explainFailure(error));
  } finally {
    endWait();
  }

  if (outcome === 'started') {
    notify(t('account.cast.playing', { name }));
    if (isInPlayer()) navigationRef.goBack();
    return;
  }
  if (outcome === 'expired') tell(t('account.cast.silent'), t('account.cast.noneNext'));
  if (outcome === 'failed') tell(t('account.cast.failed'), t('account.cast.failedNext'));
  const { ref: playing }: ReturnType<typeof selectPlayback> = yield select(selectPlayback);
  // The user may have gone on to something else meanwhile.
  if (isInPlayer() && (playing ? wasRunning && playing.key === ref.key : true)) {
    yield put(playRequested({ ref, startAtSec: live || playing ? undefined : positionSec }));
  }
}

export function* sendCasts(): SagaIterator {
  yield takeLeading(castRequested.match, sendCast);
}
