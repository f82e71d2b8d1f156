import { catchApiError, type ApiError } from "@/services/api/apiError";

import { pullChanges } from "./pullChanges";
import { pushCoordinateDeletion } from "./pushCoordinateDeletion";
import { pushRecords } from "./pushRecords";
import { pushSignals } from "./pushSignals";
import { restartOnEpochChange, type SyncRun } from "./syncRun";
import { createUploader } from "./uploader";

export interface RunErrors {
  pullError: ApiError | null;
  pushError: ApiError | null;
}

/** One run, phase by phase. A failed pull does not stop the push. */
export function synchronize(run: SyncRun): Promise<RunErrors> {
  return restartOnEpochChange(async () => {
    const pullError = await catchApiError(pullChanges(run));
    const uploader = createUploader(run);
    await pushCoordinateDeletion(uploader);
    await pushRecords(uploader);
    await pushSignals(uploader);
    return { pullError, pushError: uploader.getLastError() };
  });
}
