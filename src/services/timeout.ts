import type { Clock } from "./clock";

/** Rejects if `promise` has not settled within `timeoutMs`. The work behind it is not cancelled. */
export function raceWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new Error(`No result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
