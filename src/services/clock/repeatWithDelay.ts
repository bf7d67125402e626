import type {CancelTimer, Clock} from './clock.types';

/** Runs `task` repeatedly, waiting `delayMs` before each run. Runs never overlap. */
export function repeatWithDelay(
  clock: Clock,
  delayMs: number,
  task: () => unknown,
): CancelTimer {
  let isCancelled = false;
  let cancelTimer = clock.startTimer(delayMs, runTask);

  async function runTask() {
    await task();
    if (!isCancelled) {
      cancelTimer = clock.startTimer(delayMs, runTask);
    }
  }

  return () => {
    isCancelled = true;
    cancelTimer();
  };
}
