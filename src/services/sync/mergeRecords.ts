import { inArray } from "drizzle-orm";

import type { Session } from "@/services/database/database";
import { deleteCheckAttachments } from "@/services/database/deletion";
import { checks } from "@/services/database/schema";

import { resolveConflicts } from "./conflicts";
import { fillLocations } from "./locationBackup";
import { recordRemoteRevivals } from "./plantRevival";
import { BATCH_KEYS, RECORD_KINDS, type BatchKey, type StoredBatch } from "./recordKinds";
import { parseVersion } from "./recordMapping";
import type { SyncRun } from "./syncRun";
import { upsertRows, type ChangedRow } from "./upsertRows";

export interface MergeResult {
  hasChanges: boolean;
  /** Files to delete once the transaction has committed. */
  photoPaths: string[];
}

/** A plant keeps its content under a tombstone, so that it can be revived with it. */
async function upsertRecords<Key extends BatchKey>(
  run: SyncRun,
  session: Session,
  key: Key,
  batch: StoredBatch,
): Promise<{ changedRows: ChangedRow[]; hasConflict: boolean }> {
  const { table, parseRecord } = RECORD_KINDS[key];
  const [firstRecord] = batch[key];
  if (!firstRecord) return { changedRows: [], hasConflict: false };
  const rows = batch[key].map(parseRecord);
  const hasConflict = await resolveConflicts(run, session, key, rows);

  const syncedColumns = Object.keys(parseRecord(firstRecord));
  const tombstoneColumns =
    key === "plants" ? Object.keys(parseVersion(firstRecord)) : syncedColumns;
  const liveRows = rows.filter(({ deletedAt }) => deletedAt === null);
  const tombstones = rows.filter(({ deletedAt }) => deletedAt !== null);
  const changedRows = [
    ...(await upsertRows(session, table, liveRows, syncedColumns)),
    ...(await upsertRows(session, table, tombstones, tombstoneColumns)),
  ];
  return { changedRows, hasConflict };
}

/** Applies the server's records by last write wins. A tombstone deletes its own record only. */
export async function mergeRecords(
  run: SyncRun,
  session: Session,
  batch: StoredBatch,
): Promise<MergeResult> {
  await recordRemoteRevivals(session, batch.plants);

  let hasChanges = false;
  const deletedIds: string[] = [];
  for (const key of BATCH_KEYS) {
    const { changedRows, hasConflict } = await upsertRecords(run, session, key, batch);
    hasChanges ||= hasConflict || changedRows.length > 0;
    deletedIds.push(...changedRows.filter((row) => row.deletedAt !== null).map((row) => row.id));
  }

  const hasNewLocations = (await fillLocations(session, batch.checks)).length > 0;
  const photoPaths =
    deletedIds.length > 0
      ? await deleteCheckAttachments(session, inArray(checks.id, deletedIds))
      : [];
  return { hasChanges: hasChanges || hasNewLocations, photoPaths };
}
