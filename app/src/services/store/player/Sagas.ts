import type { SagaIterator } from 'redux-saga';

export function* playerSaga(): SagaIterator {}
