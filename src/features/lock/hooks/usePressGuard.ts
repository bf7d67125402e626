import {useRef} from 'react';
import {useDependencies} from '../../../shared/hooks/useDependencies';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * For buttons that replace each other in one position. After one guarded
 * handler runs, all of them ignore the second tap of a double tap.
 */
export function usePressGuard() {
  const {clock} = useDependencies();
  const isBlocked = useRef(false);

  return function guardPress(onPress: () => void) {
    return () => {
      if (isBlocked.current) {
        return;
      }
      isBlocked.current = true;
      clock.startTimer(DOUBLE_TAP_INTERVAL_MS, () => {
        isBlocked.current = false;
      });
      onPress();
    };
  };
}
