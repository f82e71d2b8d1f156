import { getBackoffDelay } from "@/domain/backoff";
import type { Timestamp } from "@/domain/records";
import { catchApiError, type ApiError } from "@/services/api/apiError";
import type { Endpoints } from "@/services/api/endpoints";

import type { SyncRun } from "./syncRun";

/** Sends the requests of one run's push. */
export interface Uploader extends SyncRun {
  /** Returns the error that the caller has to record as a failed attempt, or null. */
  upload: (request: (endpoints: Endpoints) => Promise<void>) => Promise<ApiError | null>;
  getLastError: () => ApiError | null;
}

export function createUploader(run: SyncRun): Uploader {
  let lastError: ApiError | null = null;

  return {
    ...run,
    upload: async (request) => {
      // After a timeout or a 429 the rest of the queue gets the same error without a request.
      const isBlocked = lastError?.failureCause === "unreachable" || lastError?.status === 429;
      const error = isBlocked ? lastError : await catchApiError(run.send(request));
      // Throwing ends the push, so no attempt is spent while the phone is offline.
      if (error && !run.isOnline.getValue()) throw error;
      lastError = error ?? lastError;
      return error;
    },
    getLastError: () => lastError,
  };
}

/** Returns the backoff columns of a row that had `syncAttempts` and now got `error`. */
export function getBackoffValues(
  run: SyncRun,
  syncAttempts: number,
  error: ApiError,
): { syncAttempts: number; nextAttemptAt: Timestamp } {
  const time = Math.max(run.clock.getTime(), run.startTime);
  return error.retryAfterMs === null
    ? { syncAttempts: syncAttempts + 1, nextAttemptAt: time + getBackoffDelay(syncAttempts + 1) }
    : { syncAttempts, nextAttemptAt: time + error.retryAfterMs };
}
