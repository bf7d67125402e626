import {useState} from 'react';

/** Returns `value`, or the last defined value while it is undefined. Memoize `value`. */
export function useRetainedValue<Value extends object>(
  value: Value | undefined,
): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value ?? retainedValue;
}
