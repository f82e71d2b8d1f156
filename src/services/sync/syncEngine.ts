import { createStore, type StoreApi } from "zustand/vanilla";

import type { FailureCause, RecordKind, SyncSummary } from "@/domain/syncSummary";
import { REFUSAL_CAUSES } from "@/services/api/apiError";

import { requeueFailedRecords, requeueRecord, skipBackoff } from "./requeue";
import { reportLocalError } from "./runOutcome";
import { createScheduler, type Scheduler } from "./scheduler";
import { readSummary } from "./summary";
import type { SyncDependencies, SyncState } from "./syncRun";

export interface SyncEngine extends Pick<
  Scheduler,
  "runExclusive" | "runAbortable" | "waitUntilIdle"
> {
  state: StoreApi<SyncState>;
  /** Syncs now, on return to the foreground, on reconnection and by timer, until stopped. */
  start: () => () => void;
  /** Call after every local write. */
  requestSync: () => void;
  /** Re-queues every failed record, and resolves after a run that ignores the offline state. */
  syncNow: () => Promise<void>;
  /** Resolves once the record is pending again. */
  retryRecord: (kind: RecordKind, id: string) => Promise<void>;
  /** `listener` is called when sync has changed rows. Returns the function that removes it. */
  subscribeToChanges: (listener: () => void) => () => void;
  notifyChange: () => void;
  getSummary: () => Promise<SyncSummary>;
  /** Aborts the current run and starts no other. */
  close: () => Promise<void>;
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { database, isInForeground, isOnline } = dependencies;
  const listeners = new Set<() => void>();
  const state = createStore<SyncState>(() => ({
    isRunning: false,
    progress: null,
    lastRunFailure: null,
    nextRunAt: null,
    blockingOperation: null,
  }));
  const notifyChange = (): void => listeners.forEach((listener) => listener());
  const scheduler = createScheduler({ ...dependencies, state, notifyChange });
  const requestSync = (): void => void scheduler.requestRun();

  async function requeueFailures(excludedCauses: FailureCause[]): Promise<void> {
    await database.write(async (session) => {
      await requeueFailedRecords(session, excludedCauses);
      await skipBackoff(session);
    });
    notifyChange();
  }

  function handleConnectionChange(): void {
    if (!isOnline.getValue()) return;
    requeueFailures(REFUSAL_CAUSES).catch((error: unknown) =>
      state.setState({ lastRunFailure: reportLocalError(dependencies, error) }),
    );
    // The database mutex is first in, first out, so the run sees the re-queued rows.
    requestSync();
  }

  function startTriggers(): () => void {
    const unsubscribeFromConnection = isOnline.subscribe(handleConnectionChange);
    const unsubscribeFromForeground = isInForeground.subscribe(() => {
      if (isInForeground.getValue()) requestSync();
    });
    scheduler.setTimerEnabled(true);
    requestSync();
    return () => {
      unsubscribeFromConnection();
      unsubscribeFromForeground();
      scheduler.setTimerEnabled(false);
    };
  }

  return {
    state,
    start: startTriggers,
    requestSync,
    syncNow: async () => {
      await requeueFailures([]);
      // Otherwise the user would wait for a hung request's timeout before their own.
      scheduler.abortRun();
      await scheduler.requestRun({ ignoresOffline: true });
    },
    retryRecord: async (kind, id) => {
      await database.write((session) => requeueRecord(session, kind, id));
      notifyChange();
      requestSync();
    },
    subscribeToChanges: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyChange,
    getSummary: () => database.read(readSummary),
    runExclusive: scheduler.runExclusive,
    runAbortable: scheduler.runAbortable,
    waitUntilIdle: scheduler.waitUntilIdle,
    close: scheduler.close,
  };
}
