import { and, eq, isNotNull, ne, notInArray } from "drizzle-orm";

import type { FailureCause, RecordKind } from "@/domain/syncSummary";
import type { Session } from "@/services/database/database";
import { plants } from "@/services/database/schema";
import { QUEUED } from "@/services/database/syncedRows";

import { matchPending, QUEUE_TABLES } from "./queue";
import { RECORD_KINDS, RECORD_TABLES } from "./recordKinds";

export async function requeueFailedRecords(
  session: Session,
  excludedCauses: FailureCause[],
): Promise<void> {
  for (const table of RECORD_TABLES) {
    await session
      .update(table)
      .set(QUEUED)
      .where(and(eq(table.syncStatus, "failed"), notInArray(table.lastError, excludedCauses)));
  }
}

/** A child cannot be sent before its plant, so the plant is re-queued with it. */
export async function requeueRecord(session: Session, kind: RecordKind, id: string): Promise<void> {
  const table = Object.values(RECORD_KINDS).find((definition) => definition.kind === kind)?.table;
  if (!table) throw new Error(`RECORD_KINDS has no entry for kind ${kind}`);
  const [row] = await session
    .update(table)
    .set(QUEUED)
    .where(and(eq(table.id, id), ne(table.syncStatus, "synced")))
    .returning({ plantId: "plantId" in table ? table.plantId : table.id });
  if (!row) return;
  await session
    .update(plants)
    .set(QUEUED)
    .where(and(eq(plants.id, row.plantId), ne(plants.syncStatus, "synced")));
}

/** Makes everything that is queued due now. Attempt counts stay. */
export async function skipBackoff(session: Session): Promise<void> {
  for (const table of QUEUE_TABLES) {
    await session
      .update(table)
      .set({ nextAttemptAt: null })
      .where(and(matchPending(table), isNotNull(table.nextAttemptAt)));
  }
}
