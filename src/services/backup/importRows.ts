import { and, eq, inArray, isNull, sql, type SQL } from "drizzle-orm";

import type { BackupCheck, BackupPhoto } from "@/domain/backup";
import type { ImportPlan } from "@/domain/importPlan";
import type { Session } from "@/services/database/database";
import { careNotes, checks, leafPhotos, plants } from "@/services/database/schema";
import { QUEUED, type SyncedTable } from "@/services/database/syncedRows";
import {
  fillLocations,
  queueLocatedChecks,
  readUploadGeneration,
} from "@/services/sync/locationBackup";
import type { SyncRun } from "@/services/sync/syncRun";
import { upsertRows } from "@/services/sync/upsertRows";

/** Bounds the size of a statement's JSON parameter. */
const BATCH_SIZE = 1000;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

function selectJsonItems(items: object[]): SQL {
  return sql`json_each(${JSON.stringify(items)})`;
}

/** A stored row takes its `editableColumns` from the record, and keeps its base version for sync. */
async function writeRecords(
  session: Session,
  table: SyncedTable,
  records: object[],
  editableColumns: string[],
): Promise<void> {
  const columnNames = [...editableColumns, "updatedAt", ...Object.keys(QUEUED)];
  for (const batch of splitIntoBatches(records)) {
    const rows = batch.map((record) => ({ ...record, ...QUEUED }));
    await upsertRows(session, table, rows, columnNames);
  }
}

async function writeLocations(run: SyncRun, session: Session, batch: BackupCheck[]): Promise<void> {
  const filledIds = await fillLocations(session, batch);
  if ((await readUploadGeneration(run, session)) !== null) {
    await queueLocatedChecks(session, inArray(checks.id, filledIds));
  }
  // The accuracy is not synced, so a location that came from the server lacks it too.
  await session
    .update(checks)
    .set({ accuracyMeters: sql`value ->> 'accuracyMeters'` })
    .from(selectJsonItems(batch))
    .where(
      and(
        eq(checks.id, sql`value ->> 'id'`),
        eq(checks.geohash, sql`value ->> 'geohash'`),
        isNull(checks.accuracyMeters),
      ),
    );
}

async function attachPhotos(session: Session, batch: BackupPhoto[]): Promise<void> {
  const recordId = sql`value ->> 'recordId'`;
  const leafIndex = sql`value ->> 'leafIndex'`;
  const path = sql`value ->> 'path'`;
  await session
    .update(plants)
    .set({ coverPhotoPath: path })
    .from(selectJsonItems(batch))
    .where(and(eq(plants.id, recordId), isNull(leafIndex)));

  const severity = sql`case ${leafIndex}
    when 1 then ${checks.leaf1} when 2 then ${checks.leaf2} else ${checks.leaf3} end`;
  await session
    .insert(leafPhotos)
    .select(
      sql`select ${checks.id}, ${leafIndex}, ${path}, ${checks.plantId}, ${checks.checkedAt}, ${severity}
        from ${selectJsonItems(batch)} cross join ${checks}
        where ${checks.id} = ${recordId} and ${leafIndex} is not null`,
    )
    .onConflictDoUpdate({
      target: [leafPhotos.checkId, leafPhotos.leafIndex],
      set: { path: sql`excluded.path` },
    });
}

/** The paths of `plan.photos` must be relative to the photo directory. Queues no signal. */
export async function writeImportRows(
  run: SyncRun,
  session: Session,
  plan: ImportPlan,
): Promise<void> {
  const plantColumns = ["name", "species", "locationLabel", "archivedAt", "archiveReason"];
  await writeRecords(session, plants, plan.plants, plantColumns);
  await writeRecords(session, checks, plan.checks, ["note", "symptoms"]);
  await writeRecords(session, careNotes, plan.careNotes, ["text", "kind", "performedAt"]);
  for (const batch of splitIntoBatches(plan.locatedChecks)) {
    await writeLocations(run, session, batch);
  }
  for (const batch of splitIntoBatches(plan.photos)) await attachPhotos(session, batch);
}
