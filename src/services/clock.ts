import type { Timestamp } from "@/domain/records";

export interface Clock {
  getTime: () => Timestamp;
  /** Returns the function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
