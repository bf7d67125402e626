import {useRef} from 'react';
import {useDependencies} from './useDependencies';

/** Longer than the systems' 300 ms, because a gloved hand taps slowly. */
export const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * For controls that replace each other in one position. After one guarded
 * handler runs, all of them ignore calls for `DOUBLE_TAP_INTERVAL_MS`.
 */
export function useDoubleTapGuard() {
  const {clock} = useDependencies();
  const isBlocked = useRef(false);

  return function guardPress<Args extends unknown[]>(
    handler: (...args: Args) => unknown,
  ) {
    return (...args: Args) => {
      if (isBlocked.current) {
        return;
      }
      isBlocked.current = true;
      clock.startTimer(DOUBLE_TAP_INTERVAL_MS, () => {
        isBlocked.current = false;
      });
      return handler(...args);
    };
  };
}
