import type { ChangePage } from "@/services/api/apiTypes";
import type { Session } from "@/services/database/database";
import { checkpoints, coordinateDeletions } from "@/services/database/schema";

import { mergeRecords } from "./mergeRecords";
import type { SyncRun } from "./syncRun";

/** The journal's owner had the backup on, unless they have turned it off during this restore. */
async function adoptLocationBackup(
  run: SyncRun,
  session: Session,
  page: ChangePage,
): Promise<void> {
  if (run.settings.getState().backUpLocations) return;
  if (page.checks.every((check) => check.lat === null)) return;
  if ((await session.$count(coordinateDeletions)) > 0) return;
  run.settings.setState({ backUpLocations: true });
  run.state.setState({ hasEnabledLocationBackup: true });
}

function pullPage(run: SyncRun): Promise<{ liveRowCount: number; hasMore: boolean }> {
  return run.send(async (endpoints, { cursor, isRestoring }) => {
    const page = await endpoints.getChanges(cursor);
    if (page.cursor === cursor && !isRestoring) return { liveRowCount: 0, hasMore: false };

    // The cursor is stored with its page, so an interrupted pull resumes where it stopped.
    const { mergedRows, photoPaths } = await run.write(async (session) => {
      await session
        .update(checkpoints)
        .set({ cursor: page.cursor, isRestoring: isRestoring && page.hasMore });
      if (isRestoring) await adoptLocationBackup(run, session, page);
      return mergeRecords(session, page, "pull");
    });
    if (mergedRows.length > 0) run.notifyChange();
    await run.photoFiles.deleteFiles(photoPaths);
    const liveRowCount = mergedRows.filter((row) => row.deletedAt === null).length;
    return { liveRowCount, hasMore: page.hasMore };
  });
}

/** Pulls to the last page, one page in memory at a time. Returns how many live rows arrived. */
export async function pullChanges(run: SyncRun): Promise<number> {
  let completedCount = 0;
  for (;;) {
    const { liveRowCount, hasMore } = await pullPage(run);
    completedCount += liveRowCount;
    if (!hasMore) return completedCount;
    if (completedCount > 0) run.state.setState({ progress: { phase: "download", completedCount } });
  }
}
