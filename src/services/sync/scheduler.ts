import { Mutex } from "async-mutex";

import { getBackoffDelay } from "@/domain/backoff";
import { ApiError, MAX_RETRY_AFTER_MS } from "@/services/api/apiError";

import { findNextAttemptTime } from "./queue";
import { skipBackoff } from "./requeue";
import type { SyncContext } from "./syncContext";
import { createRun, type SyncRun } from "./syncRun";
import { synchronize } from "./synchronize";

export interface Scheduler {
  /** Resolves after a run that started after the call. Calls during a run share one more run. */
  requestRun: (options?: { ignoresOffline: boolean }) => Promise<void>;
  /** Aborts the current run, and runs `operation` before any other. */
  interruptRun: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  setTimerEnabled: (isEnabled: boolean) => void;
  waitUntilIdle: () => Promise<void>;
  close: () => Promise<void>;
}

const INTERRUPT_PRIORITY = 1;

export function createScheduler(context: SyncContext): Scheduler {
  const { clock, database, isOnline, settings, state } = context;
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let queuedRunIgnoresOffline = false;
  let abortController = new AbortController();
  let cancelTimer = (): void => {};
  let isTimerEnabled = false;
  let isClosed = false;
  /** Consecutive runs with a failure that no row's backoff covers, such as a failed pull. */
  let failedRunCount = 0;

  function countFailedRun(error: unknown): number {
    failedRunCount += 1;
    return (error instanceof ApiError && error.retryAfterMs) || getBackoffDelay(failedRunCount);
  }

  async function findQueueDelay(run: SyncRun): Promise<number> {
    const time = await database.read((session) => findNextAttemptTime(session, run.startTime));
    const delayMs = Math.max(time - clock.getTime(), 0);
    if (delayMs === Infinity || delayMs <= MAX_RETRY_AFTER_MS) return delayMs;
    // No wait is this long, so the clock has been set back.
    await database.write(skipBackoff);
    return 0;
  }

  /** Returns the delay until the next run is needed, or Infinity. */
  async function executeRun(signal: AbortSignal): Promise<number> {
    const run = createRun(context, signal);
    try {
      const { pullError, pushError } = await synchronize(run);
      const error = pushError ?? pullError;
      state.setState({ lastRunFailure: error?.failureCause ?? null });
      if (!error) settings.setState({ lastSyncAt: clock.getTime() });
      if (pullError) return Math.min(countFailedRun(pullError), await findQueueDelay(run));
      failedRunCount = 0;
      return await findQueueDelay(run);
    } catch (error) {
      if (signal.aborted) return Infinity;
      state.setState({
        lastRunFailure: error instanceof ApiError ? error.failureCause : "storage",
      });
      return countFailedRun(error);
    }
  }

  async function trackActivity<Result>(operation: () => Promise<Result>): Promise<Result> {
    state.setState({ isRunning: true });
    try {
      return await operation();
    } finally {
      state.setState({ isRunning: false, progress: null });
    }
  }

  async function startQueuedRun(): Promise<void> {
    const canSend = queuedRunIgnoresOffline || isOnline.getValue();
    queuedRun = null;
    queuedRunIgnoresOffline = false;
    cancelTimer();
    if (isClosed || !canSend) return;

    abortController = new AbortController();
    const delayMs = await trackActivity(() => executeRun(abortController.signal));
    if (isTimerEnabled && delayMs !== Infinity) {
      cancelTimer = clock.startTimer(() => void requestRun(), delayMs);
    }
  }

  const requestRun: Scheduler["requestRun"] = (options) => {
    queuedRunIgnoresOffline ||= options?.ignoresOffline ?? false;
    queuedRun ??= mutex.runExclusive(startQueuedRun);
    return queuedRun;
  };

  function setTimerEnabled(isEnabled: boolean): void {
    isTimerEnabled = isEnabled;
    cancelTimer();
  }

  async function waitUntilIdle(): Promise<void> {
    while (mutex.isLocked()) await mutex.waitForUnlock();
  }

  return {
    requestRun,
    interruptRun: (operation) => {
      abortController.abort();
      return mutex.runExclusive(() => trackActivity(operation), INTERRUPT_PRIORITY);
    },
    setTimerEnabled,
    waitUntilIdle,
    close: () => {
      isClosed = true;
      setTimerEnabled(false);
      abortController.abort();
      return waitUntilIdle();
    },
  };
}
