import { and, eq, exists, inArray, isNotNull, isNull, ne, or, sql, type SQL } from "drizzle-orm";

import type { PlantRecord } from "@/services/api/apiTypes";
import type { Session } from "@/services/database/database";
import { plants } from "@/services/database/schema";
import { QUEUED } from "@/services/database/syncedRows";

import { CHILD_TABLES } from "./recordKinds";
import { UNKNOWN_PLANT_NAME } from "./recordMapping";
import { insertNotice } from "./storedNotices";

function matchKnownDeletedPlant(): SQL | undefined {
  return and(isNotNull(plants.deletedAt), ne(plants.name, UNKNOWN_PLANT_NAME));
}

/**
 * Revives each deleted plant that has a live child, which the deleting phone cannot have seen.
 * Call it only after the last page, since an earlier page can lack a child's tombstone.
 * Returns whether any plant was revived.
 */
export async function revivePlants(session: Session): Promise<boolean> {
  const hasLiveChild = CHILD_TABLES.map((table) =>
    exists(
      session
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.plantId, plants.id), isNull(table.deletedAt))),
    ),
  );
  // The smallest step beats this tombstone, and loses to any later edit or deletion.
  const revivedPlants = await session
    .update(plants)
    .set({ ...QUEUED, deletedAt: null, updatedAt: sql`${plants.updatedAt} + 1` })
    .where(and(matchKnownDeletedPlant(), or(...hasLiveChild)))
    .returning({ id: plants.id });
  for (const { id } of revivedPlants) await insertNotice(session, "plantRevived", id);
  return revivedPlants.length > 0;
}

/** Call it before `records` are merged. Stores a notice for each plant that they bring back. */
export async function recordRemoteRevivals(
  session: Session,
  records: PlantRecord[],
): Promise<void> {
  const liveRecords = records.filter(({ deletedAt }) => deletedAt === null);
  if (liveRecords.length === 0) return;
  const liveIds = liveRecords.map(({ id }) => id);
  const deletedPlants = await session
    .select({ id: plants.id, updatedAt: plants.updatedAt })
    .from(plants)
    .where(and(inArray(plants.id, liveIds), matchKnownDeletedPlant()));
  for (const { id, updatedAt } of deletedPlants) {
    if (
      liveRecords.some((record) => record.id === id && Date.parse(record.updatedAt) >= updatedAt)
    ) {
      await insertNotice(session, "plantRevived", id);
    }
  }
}
