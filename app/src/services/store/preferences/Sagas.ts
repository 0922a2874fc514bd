import type { Preferences } from '@iptv-player/library';
import type { SagaIterator } from 'redux-saga';
import { call, put, takeEvery, takeLatest } from 'redux-saga/effects';
import { attempt } from '@services/dialog/attempt';
import { applyLanguage } from '@services/i18n';
import { getLibrary } from '@services/library';
import { onForeground, onTopic, signalChannel } from '../channels';
import { preferencesChanged, preferencesLoaded } from './Slices';

export function* loadPreferences(): SagaIterator {
  const preferences: Preferences = yield call(() => getLibrary().preferences.get());
  applyLanguage(preferences.uiLanguage);
  yield put(preferencesLoaded(preferences));
}

export function* preferencesSaga(): SagaIterator {
  yield takeEvery(preferencesChanged.match, ({ payload }) =>
    attempt(getLibrary().preferences.change(payload)),
  );
  // The system's language can change while the app is away.
  yield takeLatest(signalChannel(onTopic('preferences'), onForeground), loadPreferences);
}
