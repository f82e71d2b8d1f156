import type { StoreApi } from "zustand/vanilla";

import type { Timestamp } from "@/domain/records";
import type { JournalOperation, RunFailureCause, SyncProgress } from "@/domain/syncSummary";
import { ApiError } from "@/services/api/apiError";
import type { DeviceToken } from "@/services/api/apiTypes";
import type { Authenticator } from "@/services/api/authenticator";
import { createEndpoints, type Endpoints } from "@/services/api/endpoints";
import type { Transport } from "@/services/api/transport";
import type { Clock } from "@/services/clock";
import type { Database, Session } from "@/services/database/database";
import type { PlatformServices } from "@/services/platform/platformServices";
import type { SettingsStore } from "@/services/settings";

import {
  readCheckpoint,
  resetCheckpoint,
  shrinkTransferSizes,
  type Checkpoint,
} from "./checkpoint";

export interface SyncState {
  isRunning: boolean;
  /** Set during a transfer of more than one request's worth of records. */
  progress: SyncProgress | null;
  /** Why the latest run stopped early, or why work that it skipped is waiting. */
  lastRunFailure: RunFailureCause | null;
  /** When the timer starts the next run, if one is needed. */
  nextRunAt: Timestamp | null;
  /** Set while an operation replaces the journal, during which the app must take no input. */
  blockingOperation: JournalOperation | null;
}

export interface SyncDependencies extends Pick<
  PlatformServices,
  "digestText" | "isInForeground" | "isOnline" | "photoFiles" | "reportError"
> {
  authenticator: Authenticator;
  clock: Clock;
  database: Database;
  settings: SettingsStore;
  transport: Transport;
}

/** All that a phase needs. */
export interface SyncRun extends SyncDependencies {
  state: StoreApi<SyncState>;
  notifyChange: () => void;
  /** Decides what is due, so that a row that fails is not due again within the same run. */
  startTime: Timestamp;
  signal?: AbortSignal;
}

/** The checkpoint was reset, so the run has to start again. */
class EpochChangedError extends Error {}

const MAX_RESTART_COUNT = 3;

function throwIfAborted({ signal }: SyncRun): void {
  if (signal?.aborted) throw new Error("the run was aborted");
}

/** Runs `operation` in a transaction, unless `run` was aborted. */
export function runTransaction<Result>(
  run: SyncRun,
  operation: (session: Session) => Promise<Result>,
): Promise<Result> {
  return run.database.write((session) => {
    throwIfAborted(run);
    return operation(session);
  });
}

async function requireCheckpoint(run: SyncRun, { syncEpoch }: DeviceToken): Promise<Checkpoint> {
  const checkpoint = await run.database.read(readCheckpoint);
  if (checkpoint?.syncEpoch === syncEpoch) return checkpoint;
  await runTransaction(run, (session) =>
    resetCheckpoint(session, { isRestoring: false, ...checkpoint, syncEpoch }),
  );
  run.notifyChange();
  throw new EpochChangedError(`syncEpoch changed to ${syncEpoch}`);
}

/** Calls `request` signed in, and again after a 401: it must read its rows on each call. */
export async function sendRequest<Result>(
  run: SyncRun,
  request: (endpoints: Endpoints, checkpoint: Checkpoint) => Promise<Result>,
): Promise<Result> {
  throwIfAborted(run);
  try {
    return await run.authenticator.authorize(async (token) => {
      throwIfAborted(run);
      const options = { accessToken: token.accessToken, signal: run.signal };
      return request(createEndpoints(run.transport, options), await requireCheckpoint(run, token));
    });
  } catch (error) {
    if (error instanceof ApiError && error.failureCause === "timeout") {
      await runTransaction(run, shrinkTransferSizes);
    }
    throw error;
  }
}

/** Calls `operation`, and starts it again each time that the epoch changes under it. */
export async function restartOnEpochChange(operation: () => Promise<void>): Promise<void> {
  for (let restartCount = 0; restartCount <= MAX_RESTART_COUNT; restartCount += 1) {
    try {
      return await operation();
    } catch (error) {
      if (!(error instanceof EpochChangedError)) throw error;
    }
  }
  throw new ApiError(`syncEpoch changed more than ${MAX_RESTART_COUNT} times in one run`, 401);
}
