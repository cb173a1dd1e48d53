import type {Clock} from '@services/types';

interface ManualClock extends Clock {
  /** Moves the time forward and runs each timer that comes due, in order. */
  advanceTime(durationMs: number): void;
  /** Sets the time without running timers, as when the app is suspended. */
  setTime(time: Date | string): void;
}

/** A string without an offset, such as the default, is local time. */
export function createManualClock(
  startTime: Date | string = '2027-01-08T09:41:00',
): ManualClock {
  const timers = new Set<{dueMs: number; callback: () => void}>();
  let nowMs = new Date(startTime).getTime();

  const findNextTimer = (limitMs: number) =>
    [...timers]
      .sort((left, right) => left.dueMs - right.dueMs)
      .find(timer => timer.dueMs <= limitMs);

  return {
    getNow: () => new Date(nowMs),
    startTimer(callback, delayMs) {
      const timer = {dueMs: nowMs + delayMs, callback};
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advanceTime(durationMs) {
      const endMs = nowMs + durationMs;
      for (
        let timer = findNextTimer(endMs);
        timer;
        timer = findNextTimer(endMs)
      ) {
        timers.delete(timer);
        nowMs = Math.max(nowMs, timer.dueMs);
        timer.callback();
      }
      nowMs = endMs;
    },
    setTime(time) {
      nowMs = new Date(time).getTime();
    },
  };
}
