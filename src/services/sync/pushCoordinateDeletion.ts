import { coordinateDeletions } from "@/services/database/schema";

import { matchDue } from "./queue";
import { getBackoffValues, type Uploader } from "./uploader";

/** Sends the deletion that turning off `backUpLocations` queued. It is retried until it succeeds. */
export async function pushCoordinateDeletion(run: Uploader): Promise<void> {
  const [deletion] = await run.database.read((session) =>
    session.select().from(coordinateDeletions).where(matchDue(coordinateDeletions, run.startTime)),
  );
  if (!deletion) return;

  const error = await run.upload(async (endpoints) => {
    if (!run.settings.getState().backUpLocations) await endpoints.deleteCoordinates();
  });
  await run.write((session) =>
    error
      ? session.update(coordinateDeletions).set(getBackoffValues(run, deletion.syncAttempts, error))
      : session.delete(coordinateDeletions),
  );
}
