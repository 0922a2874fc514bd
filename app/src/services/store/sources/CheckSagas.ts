import type { Source } from '@iptv-player/library';
import type { CheckReport, Connection } from '@iptv-player/sources';
import { t } from 'i18next';
import type { SagaIterator, Task } from 'redux-saga';
import { call, cancel, fork, put, take, takeEvery } from 'redux-saga/effects';
import { REFRESH_INTERVAL_MS } from '@configs/timings';
import { notify } from '@services/dialog';
import { getLibrary } from '@services/library';
import { isOnline } from '@services/network/connectivity';
import {
  isBusy,
  onCheckEnd,
  runOf,
  startCheck,
  type CheckRun,
} from '@services/sourceCheck/checkRun';
import { isRefreshDue } from '@services/sourceCheck/refreshRules';
import { connections } from '@services/storage/connections';
import { reportCrash } from '@services/telemetry';
import { every, onForeground, onReconnect, onTopic, signalChannel } from '../channels';
import { checkEnded, checkHandedOver, checkProgressed, recheckRequested } from './Slices';

function* showProgress(sourceId: string, { progress }: CheckRun): SagaIterator {
  const changes = signalChannel(progress.subscribe);
  try {
    for (;;) {
      yield put(checkProgressed({ sourceId, progress: progress.get() }));
      yield take(changes);
    }
  } finally {
    changes.close();
  }
}

/** A playlist with entries but no header works, once the user has saved it anyway. */
const asAccepted = (report: CheckReport): CheckReport =>
  report.verdict === 'malformed_playlist' && Object.values(report.counts).some(Boolean)
    ? { ...report, verdict: 'ok' }
    : report;

/** Sees a saved source's check through to its end. Returns whether something stopped it first. */
function* followCheck(sourceId: string, run: CheckRun): SagaIterator<boolean> {
  const showing: Task = yield fork(showProgress, sourceId, run);
  try {
    const report: CheckReport | null = yield call(() => run.finished);
    if (report) yield call(() => getLibrary().sources.recordCheck(sourceId, asAccepted(report)));
    return report === null;
  } catch (error) {
    reportCrash(error);
    notify(t('sources.form.checkFailed'));
    return false;
  } finally {
    yield cancel(showing);
    // Before the run lets go of the source, or this would hide the progress of the next one.
    yield put(checkEnded(sourceId));
    yield call(run.stop);
  }
}

function* refresh({ id: sourceId, options }: Source): SagaIterator<boolean> {
  // Without its login, a source's card asks for it.
  const connection: Connection | null = yield call(() =>
    connections.load(sourceId).catch((error: unknown) => {
      reportCrash(error);
      return null;
    }),
  );
  if (!connection) return false;
  if (isBusy(sourceId)) return true;
  const run = startCheck({ sourceId, connection, options, refresh: true });
  return yield call(followCheck, sourceId, run);
}

const versionOf = ({ id, updatedAt }: Source): string => `${id} ${updatedAt}`;

const findDueSource = async (triedAt: Map<string, number>): Promise<Source | undefined> => {
  const { sources, catalogue } = getLibrary();
  const now = Date.now();
  for (const source of await sources.all()) {
    const version = versionOf(source);
    // Whatever goes wrong, and whatever the clocks say, a provider is never asked in a loop.
    if (isBusy(source.id) || now - (triedAt.get(version) ?? 0) < REFRESH_INTERVAL_MS) continue;
    if (!isRefreshDue(source, await catalogue.importedAt(source.id), now)) continue;
    triedAt.set(version, now);
    return source;
  }
  return undefined;
};

function* keepSourcesFresh(): SagaIterator {
  const triedAt = new Map<string, number>();
  const chances = signalChannel(
    onTopic('sources'),
    onCheckEnd,
    onForeground,
    onReconnect,
    every(REFRESH_INTERVAL_MS),
  );
  try {
    for (;;) {
      const due: Source | undefined = isOnline() ? yield call(findDueSource, triedAt) : undefined;
      if (!due) yield take(chances);
      // One that gave way, as to a check in the form, goes on when the source is free again.
      else if (yield call(refresh, due)) triedAt.delete(versionOf(due));
    }
  } finally {
    chances.close();
  }
}

export function* checkSaga(): SagaIterator {
  yield takeEvery(recheckRequested.match, function* ({ payload }): SagaIterator {
    const sources: Source[] = yield call(() => getLibrary().sources.all());
    const source = sources.find(({ id }) => id === payload);
    if (source) yield call(refresh, source);
  });
  yield takeEvery(checkHandedOver.match, function* ({ payload }): SagaIterator {
    const run = runOf(payload);
    if (run) yield call(followCheck, payload, run);
  });
  yield call(keepSourcesFresh);
}
