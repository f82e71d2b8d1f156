import type { Clock } from "@/services/clock";

export interface TestClock extends Clock {
  /** Moves the time and fires the timers that become due. */
  advance: (durationMs: number) => void;
  /** Moves the time only, as changing the phone's date does. */
  shift: (offsetMs: number) => void;
}

export function createTestClock(startTime = Date.now()): TestClock {
  const timers = new Set<{ callback: () => void; remainingMs: number }>();
  let time = startTime;
  return {
    getTime: () => time,
    startTimer: (callback, delayMs) => {
      const timer = { callback, remainingMs: delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance: (durationMs) => {
      time += durationMs;
      for (const timer of [...timers]) {
        timer.remainingMs -= durationMs;
        if (timer.remainingMs <= 0 && timers.delete(timer)) timer.callback();
      }
    },
    shift: (offsetMs) => {
      time += offsetMs;
    },
  };
}
