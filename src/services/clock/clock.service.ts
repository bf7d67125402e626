import type {Clock} from './clock.types';

export function createSystemClock(): Clock {
  return {
    getTimeMs: () => Date.now(),
    startTimer(delayMs, callback) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
