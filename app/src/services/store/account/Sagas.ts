import type { SagaIterator } from 'redux-saga';

export function* accountSaga(): SagaIterator {}
