import { createStore, type StoreApi } from "zustand/vanilla";

import type {
  EraseOutcome,
  RecordKind,
  RestoreOutcome,
  SyncProgress,
  SyncSummary,
} from "@/domain/syncSummary";

export interface SyncState {
  isRunning: boolean;
  progress: SyncProgress | null;
}

export interface SyncEngine {
  state: StoreApi<SyncState>;
  start: () => () => void;
  requestSync: () => void;
  syncNow: () => Promise<void>;
  retryRecord: (kind: RecordKind, id: string) => Promise<void>;
  subscribeToChanges: (listener: () => void) => () => void;
  getSummary: () => Promise<SyncSummary>;
  getRecoveryCode: () => Promise<string>;
  restoreJournal: (code: string) => Promise<RestoreOutcome>;
  eraseAllData: () => Promise<EraseOutcome>;
}

export function createSyncEngine(): SyncEngine {
  return {
    state: createStore<SyncState>(() => ({ isRunning: false, progress: null })),
    start: () => () => {},
    requestSync: () => {},
    syncNow: async () => {},
    retryRecord: async () => {},
    subscribeToChanges: () => () => {},
    getSummary: async () => ({
      pendingCheckCount: 0,
      otherPendingCount: 0,
      failureCount: 0,
      failures: [],
    }),
    getRecoveryCode: async () => "",
    restoreJournal: async () => ({ type: "offline" }),
    eraseAllData: async () => ({ type: "offline" }),
  };
}
