import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {useAppSelector} from './hooks';
import type {RootState} from './store.types';

/**
 * Like `useAppSelector`, but keeps its last value and does not run `selector`
 * while the screen is hidden. Use it for selectors over a whole collection.
 */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  const lastResult = useRef<{value: Value}>(null);
  return useAppSelector(state => {
    if (isFocused || !lastResult.current) {
      lastResult.current = {value: selector(state)};
    }
    return lastResult.current.value;
  });
}
