import type {Unsubscribe} from '../../src/services/service.types';

/** The state of a fake, which the dev panel and tests read and change. */
export interface ObservableValue<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservableValue<Value>(
  initialValue: Value,
): ObservableValue<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
