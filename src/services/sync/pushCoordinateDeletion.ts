import { catchRefusal } from "@/services/api/apiError";
import { checkpoints, coordinateDeletions } from "@/services/database/schema";

import { getBackoffValues } from "./failedAttempts";
import { matchDue } from "./queue";
import { runTransaction, sendRequest, type SyncRun } from "./syncRun";

/** Sends the deletion that turning off `backUpLocations` queued. It is retried until it succeeds. */
export async function pushCoordinateDeletion(run: SyncRun): Promise<void> {
  const dueCount = await run.database.read(async (session) =>
    session.$count(coordinateDeletions, matchDue(coordinateDeletions, run.startTime)),
  );
  if (dueCount === 0) return;

  const refusal = await catchRefusal(
    sendRequest(run, async (endpoints) => {
      if (!run.settings.getState().backUpLocations) await endpoints.deleteCoordinates();
    }),
  );
  await runTransaction(run, async (session) => {
    if (refusal) {
      await session
        .update(coordinateDeletions)
        .set(getBackoffValues(run, coordinateDeletions, refusal));
    } else {
      await session.delete(coordinateDeletions);
      // The deletion raised the generation, which the next pull must not take for another phone's.
      await session.update(checkpoints).set({ locationGeneration: null });
    }
  });
  run.notifyChange();
}
