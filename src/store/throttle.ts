import type {CancelTimer, Clock} from '../services/clock/clock.types';

/** The least time between two store updates from one Firestore listener. */
export const BATCH_INTERVAL_MS = 200;

export interface Throttle {
  /** Runs the task now or, within `intervalMs` of its last run, once at the end of that interval. */
  requestRun(): void;
  cancelRun(): void;
}

export function createThrottle(
  clock: Clock,
  intervalMs: number,
  task: () => void,
): Throttle {
  let cancelTimer: CancelTimer | null = null;
  let isRunPending = false;

  function requestRun() {
    isRunPending = cancelTimer !== null;
    if (isRunPending) {
      return;
    }
    cancelTimer = clock.startTimer(intervalMs, () => {
      cancelTimer = null;
      if (isRunPending) {
        requestRun();
      }
    });
    task();
  }

  return {requestRun, cancelRun: () => cancelTimer?.()};
}
