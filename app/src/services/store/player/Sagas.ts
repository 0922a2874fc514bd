import type { SagaIterator } from 'redux-saga';
import { all, call, delay, put, take, takeEvery } from 'redux-saga/effects';

import { openInAnotherPlayer } from '@services/player/anotherPlayer';
import { warmUpEngine } from '@services/player/engine';
import { nowPlaying, player, startPlayback, stopPlayback } from '@services/player/player';
import { watchSurroundings } from '@services/player/surroundings';
import { track } from '@services/telemetry';
import { signalChannel } from '../channels';
import * as actions from './Slices';

/** Long enough for the first screen to have been drawn. */
const WARM_UP_DELAY_MS = 500;

function* mirrorPlayer(): SagaIterator {
  const changes = signalChannel(nowPlaying.subscribe);
  let previous = nowPlaying.get();
  let counted = previous.ref;
  try {
    for (;;) {
      yield take(changes);
      const now = nowPlaying.get();
      const { ref, kind, status, failure } = now;
      if (kind && status === 'playing' && ref !== counted) {
        counted = ref;
        track({ name: 'playback_started', kind });
      } else if (kind && failure && failure !== previous.failure) {
        track({ name: 'playback_failed', kind, code: failure.code });
      }
      previous = now;
      yield put(actions.playbackChanged(now));
    }
  } finally {
    changes.close();
  }
}

function* warmUp(): SagaIterator {
  yield delay(WARM_UP_DELAY_MS);
  yield call(warmUpEngine);
}

export function* playerSaga(): SagaIterator {
  const stopWatching = watchSurroundings();
  try {
    yield all([
      call(mirrorPlayer),
      call(warmUp),
      takeEvery(actions.playRequested, ({ payload }) => startPlayback(payload)),
      takeEvery(actions.stopRequested, stopPlayback),
      takeEvery(actions.pauseRequested, () => player.pause()),
      takeEvery(actions.resumeRequested, () => player.resume()),
      takeEvery(actions.retryRequested, () => player.retry()),
      takeEvery(actions.seekRequested, ({ payload }) => player.seek(payload)),
      takeEvery(actions.skipRequested, ({ payload }) => player.seek(player.positionSec + payload)),
      takeEvery(actions.audioChosen, ({ payload }) => player.chooseAudio(payload)),
      takeEvery(actions.subtitleChosen, ({ payload }) => player.chooseSubtitle(payload)),
      takeEvery(actions.embeddedSubtitlesHeld, ({ payload }) => player.holdSubtitles(payload)),
      takeEvery(actions.anotherPlayerRequested, openInAnotherPlayer),
    ]);
  } finally {
    stopWatching();
  }
}
