import {useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../../src/services/service.types';

export interface ReadableValue<Value> {
  get(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

export function useObservableValue<Value>(
  observable: ReadableValue<Value>,
): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}
