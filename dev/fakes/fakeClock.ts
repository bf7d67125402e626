import type {Clock} from '../../src/services/clock/clock.types';

export interface FakeClock extends Clock {
  /** Skips `durationMs` and fires the timers that become due. */
  advanceTime(durationMs: number): void;
  /** Changes the displayed time by `skewMs` without affecting timers. */
  setSkew(skewMs: number): void;
}

interface Timer {
  dueAt: number;
  callback(): void;
  timerId?: ReturnType<typeof setTimeout>;
}

/** A clock that runs in real time and can also be advanced and skewed. */
export function createFakeClock(): FakeClock {
  const timers = new Set<Timer>();
  let skippedMs = 0;
  let currentSkewMs = 0;

  const getUnskewedTimeMs = () => Date.now() + skippedMs;

  function cancelTimer(timer: Timer) {
    clearTimeout(timer.timerId);
    timers.delete(timer);
  }

  function scheduleTimer(timer: Timer) {
    clearTimeout(timer.timerId);
    timers.add(timer);
    timer.timerId = setTimeout(
      () => {
        timers.delete(timer);
        timer.callback();
      },
      Math.max(0, timer.dueAt - getUnskewedTimeMs()),
    );
  }

  return {
    getTimeMs: () => getUnskewedTimeMs() + currentSkewMs,
    startTimer(delayMs, callback) {
      const timer = {dueAt: getUnskewedTimeMs() + delayMs, callback};
      scheduleTimer(timer);
      return () => cancelTimer(timer);
    },
    advanceTime(durationMs) {
      skippedMs += durationMs;
      [...timers]
        .sort((first, second) => first.dueAt - second.dueAt)
        .forEach(scheduleTimer);
    },
    setSkew(skewMs) {
      currentSkewMs = skewMs;
    },
  };
}
