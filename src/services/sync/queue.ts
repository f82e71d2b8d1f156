import { and, eq, gt, inArray, isNull, lte, ne, or, sql, type SQL } from "drizzle-orm";

import type { Timestamp } from "@/domain/records";
import type { FailureCause } from "@/domain/syncSummary";
import type { Session } from "@/services/database/database";
import { coordinateDeletions, plants, signals } from "@/services/database/schema";
import type { SyncedTable } from "@/services/database/syncedRows";

import { CHILD_TABLES, RECORD_KINDS, RECORD_TABLES, type BatchKey } from "./recordKinds";

/** One version of a pending row. */
export interface QueuedRecord {
  key: BatchKey;
  id: string;
  updatedAt: Timestamp;
}

/** Requests that are queued in a table of their own and never become failed. */
export const REQUEST_TABLES = [signals, coordinateDeletions];
export const QUEUE_TABLES = [...RECORD_TABLES, ...REQUEST_TABLES];
export type QueueTable = (typeof QUEUE_TABLES)[number];

export function matchPending(table: QueueTable): SQL | undefined {
  return "syncStatus" in table ? eq(table.syncStatus, "pending") : undefined;
}

/** An `in` list, because SQLite uses no index for `<>`. */
export function matchUnsynced(table: SyncedTable): SQL {
  return inArray(table.syncStatus, ["pending", "failed"]);
}

export function matchDue(table: QueueTable, time: Timestamp): SQL | undefined {
  return and(matchPending(table), or(isNull(table.nextAttemptAt), lte(table.nextAttemptAt, time)));
}

/**
 * A child waits until the server has its plant. A plant's tombstone waits for its children's,
 * because another phone revives a deleted plant that has a live child.
 */
export function matchSendable(table: SyncedTable, time: Timestamp): SQL | undefined {
  if ("plantId" in table) {
    const serverPlantVersion = sql`(select ${plants.serverUpdatedAt} from ${plants}
      where ${eq(plants.id, table.plantId)})`;
    return and(matchDue(table, time), sql`${serverPlantVersion} is not null`);
  }
  const hasNoUnsyncedChild = CHILD_TABLES.map(
    (childTable) => sql`not exists (select 1 from ${childTable}
      where ${and(matchUnsynced(childTable), eq(childTable.plantId, plants.id))})`,
  );
  return and(
    matchDue(table, time),
    or(isNull(plants.deletedAt), isNull(plants.serverUpdatedAt), and(...hasNoUnsyncedChild)),
  );
}

/** Matches the rows of `key` that are unsynced and still at the version in `records`. */
export function matchUnchanged(key: BatchKey, records: QueuedRecord[]): SQL | undefined {
  const { table } = RECORD_KINDS[key];
  const versions = records.filter((record) => record.key === key);
  const ids = versions.map(({ id }) => id);
  const versionNames = versions.map(({ id, updatedAt }) => `${id} ${updatedAt}`);
  // The first term lets SQLite use the primary key.
  return and(
    inArray(table.id, ids),
    inArray(sql`${table.id} || ' ' || ${table.updatedAt}`, versionNames),
    ne(table.syncStatus, "synced"),
  );
}

export async function listSendableRecords(
  session: Session,
  time: Timestamp,
  limit: number,
): Promise<QueuedRecord[]> {
  const records: QueuedRecord[] = [];
  for (const { key, table } of Object.values(RECORD_KINDS)) {
    const rows = await session
      .select({ id: table.id, updatedAt: table.updatedAt })
      .from(table)
      .where(matchSendable(table, time))
      .limit(limit - records.length);
    records.push(...rows.map((row) => ({ key, ...row })));
  }
  return records;
}

/** Includes the records that wait for their plant or their children. */
export async function countDueRecords(session: Session, time: Timestamp): Promise<number> {
  let recordCount = 0;
  for (const table of RECORD_TABLES)
    recordCount += await session.$count(table, matchDue(table, time));
  return recordCount;
}

/** A failed record counts as queued, because the server lacks it. */
export async function isQueueEmpty(session: Session): Promise<boolean> {
  for (const table of QUEUE_TABLES) {
    const condition = "syncStatus" in table ? matchUnsynced(table) : undefined;
    const rows = await session.select({ id: table.id }).from(table).where(condition).limit(1);
    if (rows.length > 0) return false;
  }
  return true;
}

export interface Retry {
  time: Timestamp;
  cause: FailureCause | null;
}

/** Returns the earliest attempt after `time`, or null if nothing is waiting. */
export async function findNextRetry(session: Session, time: Timestamp): Promise<Retry | null> {
  const retries: Retry[] = [];
  for (const table of QUEUE_TABLES) {
    const rows = await session
      .select({ time: sql<Timestamp>`${table.nextAttemptAt}`, cause: table.lastError })
      .from(table)
      .where(and(matchPending(table), gt(table.nextAttemptAt, time)))
      .orderBy(table.nextAttemptAt)
      .limit(1);
    retries.push(...rows);
  }
  return retries.sort((first, second) => first.time - second.time)[0] ?? null;
}
