import {useRef} from 'react';
import {useDependencies} from '../../../shared/hooks/useDependencies';

const DOUBLE_TAP_INTERVAL_MS = 700;

/** Wraps `handler` to ignore a call within `DOUBLE_TAP_INTERVAL_MS` of the previous one. */
export function useRepeatGuard<Argument>(
  handler: (argument: Argument) => unknown,
): (argument: Argument) => unknown {
  const {clock} = useDependencies();
  const isBlocked = useRef(false);

  return argument => {
    if (isBlocked.current) {
      return;
    }
    isBlocked.current = true;
    clock.startTimer(DOUBLE_TAP_INTERVAL_MS, () => {
      isBlocked.current = false;
    });
    return handler(argument);
  };
}
