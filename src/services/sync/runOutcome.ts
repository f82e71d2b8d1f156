import { getBackoffDelay } from "@/domain/backoff";
import type { RunFailureCause } from "@/domain/syncSummary";
import { ApiError, MAX_RETRY_AFTER_MS } from "@/services/api/apiError";

import { findNextRetry } from "./queue";
import { skipBackoff } from "./requeue";
import { syncJournal } from "./syncJournal";
import type { SyncRun } from "./syncRun";

export interface RunOutcome {
  /** Why the run stopped early, or why work that it skipped is waiting. */
  cause: RunFailureCause | null;
  /** The delay until the next run is needed; null if none is. */
  delayMs: number | null;
}

/** Reports an error of the phone, and returns its cause. */
export function reportLocalError(
  { photoFiles, reportError }: Pick<SyncRun, "photoFiles" | "reportError">,
  error: unknown,
): RunFailureCause {
  reportError("sync", error);
  return photoFiles.isStorageFull() ? "storageFull" : "appError";
}

async function readQueueOutcome({ clock, database, startTime }: SyncRun): Promise<RunOutcome> {
  const retry = await database.read((session) => findNextRetry(session, startTime));
  if (!retry) return { cause: null, delayMs: null };
  const delayMs = Math.max(retry.time - clock.getTime(), 0);
  if (delayMs <= MAX_RETRY_AFTER_MS) return { cause: retry.cause, delayMs };
  // No wait is this long, so the clock has been set back.
  await database.write(skipBackoff);
  return { cause: retry.cause, delayMs: 0 };
}

async function catchApiError(run: SyncRun): Promise<ApiError | null> {
  try {
    await syncJournal(run);
    return null;
  } catch (error) {
    if (error instanceof ApiError && !run.signal?.aborted) return error;
    throw error;
  }
}

/**
 * Syncs once, and returns null if the run was aborted. `failedRunCount` counts the failed runs just
 * before it, and sets the backoff when no row waits, as after a failed pull.
 */
export async function executeRun(run: SyncRun, failedRunCount: number): Promise<RunOutcome | null> {
  const backoffDelayMs = getBackoffDelay(failedRunCount + 1);
  try {
    const error = await catchApiError(run);
    const queueOutcome = await readQueueOutcome(run);
    if (!error) return queueOutcome;
    run.reportError("sync", error);
    const delayMs = queueOutcome.delayMs ?? error.retryAfterMs ?? backoffDelayMs;
    return { cause: error.failureCause, delayMs };
  } catch (error) {
    if (run.signal?.aborted) return null;
    return { cause: reportLocalError(run, error), delayMs: backoffDelayMs };
  }
}
