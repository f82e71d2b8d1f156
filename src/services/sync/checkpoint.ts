import type { Session } from "@/services/database/database";
import { checkpoints } from "@/services/database/schema";

import { requeueAllRecords } from "./requeue";

export type Checkpoint = typeof checkpoints.$inferSelect;

export async function readCheckpoint(session: Session): Promise<Checkpoint | undefined> {
  const [checkpoint] = await session.select().from(checkpoints);
  return checkpoint;
}

/** Starts over with another copy of the journal: everything is pulled and pushed again. */
export async function resetCheckpoint(
  session: Session,
  values: Pick<Checkpoint, "syncEpoch" | "isRestoring">,
): Promise<void> {
  await session.delete(checkpoints);
  await session.insert(checkpoints).values({ id: 1, cursor: 0, ...values });
  await requeueAllRecords(session);
}
