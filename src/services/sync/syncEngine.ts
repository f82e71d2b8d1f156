import { createStore, type StoreApi } from "zustand/vanilla";

import { formatRecoveryCode } from "@/domain/recoveryCode";
import type {
  EraseOutcome,
  FailureCause,
  RecordKind,
  RestoreOutcome,
  SyncSummary,
} from "@/domain/syncSummary";

import { eraseAllData } from "./eraseAllData";
import { requeueFailedRecords, requeueRecord, skipBackoff } from "./requeue";
import { restoreJournal } from "./restoreJournal";
import { createScheduler } from "./scheduler";
import { readSummary } from "./summary";
import type { SyncContext, SyncDependencies, SyncState } from "./syncContext";

export type { SyncState };

export interface SyncEngine {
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
  getSummary: () => Promise<SyncSummary>;
  getRecoveryCode: () => Promise<string>;
  restoreJournal: (code: string) => Promise<RestoreOutcome>;
  eraseAllData: () => Promise<EraseOutcome>;
  waitUntilIdle: () => Promise<void>;
  /** Aborts the current run and starts no other. */
  close: () => Promise<void>;
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { authenticator, database, isInForeground, isOnline } = dependencies;
  const listeners = new Set<() => void>();
  const state = createStore<SyncState>(() => ({
    isRunning: false,
    progress: null,
    lastRunFailure: null,
    hasEnabledLocationBackup: false,
  }));
  const notifyChange = (): void => listeners.forEach((listener) => listener());
  const context: SyncContext = { ...dependencies, state, notifyChange };
  const scheduler = createScheduler(context);
  const requestSync = (): void => void scheduler.requestRun();

  async function requeueFailures(causes: FailureCause[]): Promise<void> {
    await database.write(async (session) => {
      await requeueFailedRecords(session, causes);
      await skipBackoff(session);
    });
    notifyChange();
  }

  function handleConnectionChange(): void {
    if (!isOnline.getValue()) return;
    requeueFailures(["unreachable", "serverError"]).catch(() =>
      state.setState({ lastRunFailure: "storage" }),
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
      await requeueFailures(["unreachable", "serverError", "rejected"]);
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
    getSummary: () => database.read(readSummary),
    getRecoveryCode: async () => formatRecoveryCode(await authenticator.getDeviceId()),
    restoreJournal: (code) => restoreJournal(context, scheduler, code).finally(requestSync),
    eraseAllData: async () => {
      const outcome = await scheduler.interruptRun(() => eraseAllData(context));
      // After a failure the aborted run's work is still to be done.
      if (outcome.type !== "erased") requestSync();
      return outcome;
    },
    waitUntilIdle: scheduler.waitUntilIdle,
    close: scheduler.close,
  };
}
