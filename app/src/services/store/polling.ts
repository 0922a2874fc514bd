import type { SagaIterator } from 'redux-saga';
import { call, delay, race } from 'redux-saga/effects';

type Check = () => unknown;

function* repeat(check: Check, everyMs: number): SagaIterator {
  for (;;) {
    const found: unknown = yield call(check);
    if (found) return found;
    yield delay(everyMs);
  }
}

/** Returns the first truthy result of `check`, which may be async or a saga, or undefined in time. */
export function* pollUntil(check: Check, limitMs = 10_000, everyMs = 50): SagaIterator {
  const { found } = yield race({ found: call(repeat, check, everyMs), late: delay(limitMs) });
  return found;
}
