import { ApiError, catchRefusal } from "@/services/api/apiError";
import { saveSettings } from "@/services/settings";

import { postponeDueWork } from "./failedAttempts";
import { pullChanges } from "./pullChanges";
import { pushCoordinateDeletion } from "./pushCoordinateDeletion";
import { pushRecords } from "./pushRecords";
import { pushSignals } from "./pushSignals";
import { isQueueEmpty } from "./queue";
import { restartOnEpochChange, type SyncRun } from "./syncRun";

async function runPhases(run: SyncRun): Promise<void> {
  const pullRefusal = await catchRefusal(pullChanges(run));
  await pushCoordinateDeletion(run);
  await pushRecords(run);
  await pushSignals(run);
  if (pullRefusal) throw pullRefusal;
}

/** One run. It stops at the first error that is not a refusal, and rejects with it. */
export async function syncJournal(run: SyncRun): Promise<void> {
  // An erase or a restore may have deleted the server's copy, which a run would upload again.
  if (await run.authenticator.getIntent()) return;

  try {
    await restartOnEpochChange(() => runPhases(run));
  } catch (error) {
    if (error instanceof ApiError && run.isOnline.getValue()) await postponeDueWork(run, error);
    throw error;
  }
  if (await run.database.read(isQueueEmpty)) {
    await saveSettings(run.settings, { lastSyncAt: run.clock.getTime() });
  }
}
