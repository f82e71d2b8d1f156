import { getSizeAfterTimeout } from "@/domain/transferSize";
import type { Session } from "@/services/database/database";
import { checkpoints } from "@/services/database/schema";
import { QUEUED } from "@/services/database/syncedRows";

import { RECORD_TABLES } from "./recordKinds";
import { deleteNotices } from "./storedNotices";

export type Checkpoint = typeof checkpoints.$inferSelect;

export async function readCheckpoint(session: Session): Promise<Checkpoint | undefined> {
  const [checkpoint] = await session.select().from(checkpoints);
  return checkpoint;
}

/**
 * Starts over with another copy of the journal, of whose content nothing is known. Generations of
 * two copies are not comparable, so any removal of this copy's coordinates counts as unseen.
 */
export async function resetCheckpoint(
  session: Session,
  values: Omit<typeof checkpoints.$inferInsert, "id" | "cursor" | "locationGeneration">,
): Promise<void> {
  await session.delete(checkpoints);
  await session.insert(checkpoints).values({ ...values, id: 1, cursor: 0, locationGeneration: 0 });
  await deleteNotices(session, "serverLocations");
  for (const table of RECORD_TABLES) {
    await session.update(table).set({ ...QUEUED, serverUpdatedAt: null });
  }
}

/** Both sizes shrink, so that both reach 1 before a waiting record has spent its last attempt. */
export async function shrinkTransferSizes(session: Session): Promise<void> {
  const checkpoint = await readCheckpoint(session);
  if (!checkpoint) return;
  await session.update(checkpoints).set({
    batchSize: getSizeAfterTimeout(checkpoint.batchSize),
    pageSize: getSizeAfterTimeout(checkpoint.pageSize),
  });
}
