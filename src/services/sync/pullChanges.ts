import { getSizeAfterSuccess } from "@/domain/transferSize";
import type { ChangePage } from "@/services/api/apiTypes";
import { clearDeletedPlantCovers } from "@/services/database/coverPhotos";
import type { Session } from "@/services/database/database";
import { deleteOrphanedDrafts } from "@/services/database/deletion";
import { checkpoints } from "@/services/database/schema";

import type { Checkpoint } from "./checkpoint";
import { reconcileLocationBackup } from "./locationBackup";
import { mergeRecords, type MergeResult } from "./mergeRecords";
import { revivePlants } from "./plantRevival";
import { BATCH_KEYS } from "./recordKinds";
import { runTransaction, sendRequest, type SyncRun } from "./syncRun";

function countPageRecords(page: ChangePage): number {
  return BATCH_KEYS.reduce((count, key) => count + page[key].length, 0);
}

function isUpToDate(checkpoint: Checkpoint, page: ChangePage): boolean {
  return (
    page.cursor === checkpoint.cursor &&
    page.locationGeneration === checkpoint.locationGeneration &&
    !checkpoint.isRestoring
  );
}

async function applyPage(run: SyncRun, session: Session, page: ChangePage): Promise<MergeResult> {
  const { hasChanges, photoPaths } = await mergeRecords(run, session, page);
  const hasLocationChanges = await reconcileLocationBackup(run, session, page);
  if (page.hasMore) return { hasChanges: hasChanges || hasLocationChanges, photoPaths };

  const hasRevivals = await revivePlants(session);
  return {
    hasChanges: hasChanges || hasLocationChanges || hasRevivals,
    photoPaths: [
      ...photoPaths,
      ...(await deleteOrphanedDrafts(session)),
      ...(await clearDeletedPlantCovers(session)),
    ],
  };
}

function pullPage(run: SyncRun): Promise<ChangePage> {
  return sendRequest(run, async (endpoints, checkpoint) => {
    const requestTime = run.clock.getTime();
    const page = await endpoints.getChanges(checkpoint.cursor, checkpoint.pageSize);
    if (isUpToDate(checkpoint, page)) return page;
    const pageSize = getSizeAfterSuccess(checkpoint.pageSize, {
      recordCount: countPageRecords(page),
      durationMs: run.clock.getTime() - requestTime,
    });

    // The cursor is stored with its page, so an interrupted pull resumes where it stopped.
    const { hasChanges, photoPaths } = await runTransaction(run, async (session) => {
      const isRestoring = checkpoint.isRestoring && page.hasMore;
      await session.update(checkpoints).set({ cursor: page.cursor, isRestoring, pageSize });
      return applyPage(run, session, page);
    });
    if (hasChanges || checkpoint.isRestoring) run.notifyChange();
    await run.photoFiles.deleteFiles(photoPaths);
    return page;
  });
}

/** Pulls to the last page, one page in memory at a time. */
export async function pullChanges(run: SyncRun): Promise<void> {
  let completedCount = 0;
  for (let page = await pullPage(run); page.hasMore; page = await pullPage(run)) {
    completedCount += countPageRecords(page);
    run.state.setState({ progress: { phase: "download", completedCount } });
  }
}
