import { and, eq, inArray, isNotNull, ne } from "drizzle-orm";

import type { FailureCause, RecordKind } from "@/domain/syncSummary";
import type { Session } from "@/services/database/database";
import { coordinateDeletions, plants, signals } from "@/services/database/schema";
import { QUEUED } from "@/services/database/syncedRows";

import { RECORD_TABLES } from "./queue";

export async function requeueAllRecords(session: Session): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) await session.update(table).set(QUEUED);
}

export async function requeueFailedRecords(
  session: Session,
  causes: FailureCause[],
): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    await session
      .update(table)
      .set(QUEUED)
      .where(and(eq(table.syncStatus, "failed"), inArray(table.lastError, causes)));
  }
}

/** A child cannot be sent before its plant, so the plant is re-queued with it. */
export async function requeueRecord(session: Session, kind: RecordKind, id: string): Promise<void> {
  const table = RECORD_TABLES[kind];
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
  for (const table of Object.values(RECORD_TABLES)) {
    await session
      .update(table)
      .set({ nextAttemptAt: null })
      .where(and(eq(table.syncStatus, "pending"), isNotNull(table.nextAttemptAt)));
  }
  for (const table of [signals, coordinateDeletions]) {
    await session.update(table).set({ nextAttemptAt: null });
  }
}
