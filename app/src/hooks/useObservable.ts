import { useSyncExternalStore } from 'react';
import type { Observable } from '@utils/observable';

export const useObservable = <Value>(source: Observable<Value>): Value =>
  useSyncExternalStore(source.subscribe, source.get);
