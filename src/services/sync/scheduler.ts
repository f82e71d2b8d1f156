import { Mutex } from "async-mutex";

import { executeRun } from "./runOutcome";
import type { SyncRun } from "./syncRun";

export interface Scheduler {
  /** Resolves after a run that started after the call. Calls during a run share one more run. */
  requestRun: (options?: { ignoresOffline: boolean }) => Promise<void>;
  abortRun: () => void;
  /** Aborts the current run, and runs `operation` before any other. */
  runExclusive: <Result>(operation: (run: SyncRun) => Promise<Result>) => Promise<Result>;
  /** Like `runExclusive`, but `operation` is itself aborted by whatever aborts a run. */
  runAbortable: Scheduler["runExclusive"];
  setTimerEnabled: (isEnabled: boolean) => void;
  waitUntilIdle: () => Promise<void>;
  close: () => Promise<void>;
}

const EXCLUSIVE_PRIORITY = 1;

export function createScheduler(runFields: Omit<SyncRun, "startTime" | "signal">): Scheduler {
  const { clock, isOnline, state } = runFields;
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let queuedRunIgnoresOffline = false;
  let abortController = new AbortController();
  let cancelTimer = (): void => {};
  let isTimerEnabled = false;
  let isClosed = false;
  let failedRunCount = 0;

  async function startRun<Result>(
    operation: (run: SyncRun) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    state.setState({ isRunning: true });
    try {
      return await operation({ ...runFields, startTime: clock.getTime(), signal });
    } finally {
      state.setState({ isRunning: false, progress: null });
    }
  }

  function startAbortableRun<Result>(
    operation: (run: SyncRun) => Promise<Result>,
  ): Promise<Result> {
    abortController = new AbortController();
    return startRun(operation, abortController.signal);
  }

  function preemptRun<Result>(start: () => Promise<Result>): Promise<Result> {
    abortController.abort();
    return mutex.runExclusive(start, EXCLUSIVE_PRIORITY);
  }

  function setTimer(delayMs: number | null): void {
    cancelTimer();
    const isNeeded = isTimerEnabled && delayMs !== null;
    if (isNeeded) cancelTimer = clock.startTimer(() => void requestRun(), delayMs);
    state.setState({ nextRunAt: isNeeded ? clock.getTime() + delayMs : null });
  }

  async function syncAndReschedule(run: SyncRun): Promise<void> {
    const outcome = await executeRun(run, failedRunCount);
    if (!outcome) return;
    failedRunCount = outcome.cause === null ? 0 : failedRunCount + 1;
    state.setState({ lastRunFailure: outcome.cause });
    setTimer(outcome.delayMs);
  }

  async function startQueuedRun(): Promise<void> {
    const canSend = queuedRunIgnoresOffline || isOnline.getValue();
    queuedRun = null;
    queuedRunIgnoresOffline = false;
    setTimer(null);
    if (isClosed || !canSend) return;
    await startAbortableRun(syncAndReschedule);
  }

  const requestRun: Scheduler["requestRun"] = (options) => {
    queuedRunIgnoresOffline ||= options?.ignoresOffline ?? false;
    queuedRun ??= mutex.runExclusive(startQueuedRun);
    return queuedRun;
  };

  function setTimerEnabled(isEnabled: boolean): void {
    isTimerEnabled = isEnabled;
    setTimer(null);
  }

  async function waitUntilIdle(): Promise<void> {
    while (mutex.isLocked()) await mutex.waitForUnlock();
  }

  return {
    requestRun,
    abortRun: () => abortController.abort(),
    runExclusive: (operation) => preemptRun(() => startRun(operation)),
    runAbortable: (operation) => preemptRun(() => startAbortableRun(operation)),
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
