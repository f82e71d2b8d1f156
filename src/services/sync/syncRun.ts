import type { Timestamp } from "@/domain/records";
import { ApiError } from "@/services/api/apiError";
import { createEndpoints, type Endpoints } from "@/services/api/endpoints";
import type { Session } from "@/services/database/database";

import { readCheckpoint, resetCheckpoint, type Checkpoint } from "./checkpoint";
import type { SyncContext } from "./syncContext";

/** The checkpoint was reset, so the run has to start again. */
class EpochChangedError extends Error {}

export interface SyncRun extends SyncContext {
  /** Decides what is due, so that a row that fails is not due again within the same run. */
  startTime: Timestamp;
  /** Calls `request` signed in, and again after a 401: it must read its rows on each call. */
  send: <Result>(
    request: (endpoints: Endpoints, checkpoint: Checkpoint) => Promise<Result>,
  ) => Promise<Result>;
  /** Runs `operation` in a transaction, unless the run was aborted. */
  write: <Result>(operation: (session: Session) => Promise<Result>) => Promise<Result>;
}

export function createRun(context: SyncContext, signal?: AbortSignal): SyncRun {
  const { authenticator, clock, database, transport } = context;

  function throwIfAborted(): void {
    if (signal?.aborted) throw new Error("the run was aborted");
  }

  const write: SyncRun["write"] = (operation) =>
    database.write((session) => {
      throwIfAborted();
      return operation(session);
    });

  const send: SyncRun["send"] = (request) => {
    throwIfAborted();
    return authenticator.authorize(async ({ accessToken, syncEpoch }) => {
      throwIfAborted();
      const checkpoint = await database.read(readCheckpoint);
      if (checkpoint?.syncEpoch === syncEpoch) {
        return request(createEndpoints(transport, { accessToken, signal }), checkpoint);
      }
      const isRestoring = checkpoint?.isRestoring ?? false;
      await write((session) => resetCheckpoint(session, { syncEpoch, isRestoring }));
      context.notifyChange();
      throw new EpochChangedError(`syncEpoch changed to ${syncEpoch}`);
    });
  };

  return { ...context, startTime: clock.getTime(), send, write };
}

const MAX_RESTART_COUNT = 3;

/** Calls `operation`, and starts it again each time that the epoch changes under it. */
export async function restartOnEpochChange<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  for (let restartCount = 0; restartCount <= MAX_RESTART_COUNT; restartCount += 1) {
    try {
      return await operation();
    } catch (error) {
      if (!(error instanceof EpochChangedError)) throw error;
    }
  }
  throw new ApiError(`syncEpoch changed more than ${MAX_RESTART_COUNT} times in one run`, 401);
}
