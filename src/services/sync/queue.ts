import { and, eq, gt, inArray, isNull, lte, min, or, sql, type SQL } from "drizzle-orm";

import type { Timestamp } from "@/domain/records";
import type { RecordKind } from "@/domain/syncSummary";
import type { Session } from "@/services/database/database";
import {
  careNotes,
  checks,
  coordinateDeletions,
  plants,
  signals,
} from "@/services/database/schema";
import type { SyncedTable } from "@/services/database/syncedRows";

export const RECORD_TABLES = { plant: plants, check: checks, careNote: careNotes } as const;
export const RECORD_KINDS: readonly RecordKind[] = ["plant", "check", "careNote"];

/** One version of a pending row. */
export interface QueuedRecord {
  kind: RecordKind;
  id: string;
  updatedAt: Timestamp;
  syncAttempts: number;
}

/** Requests that are queued in a table of their own and never become failed. */
export type RequestTable = typeof signals | typeof coordinateDeletions;

export function matchDue(table: SyncedTable | RequestTable, time: Timestamp): SQL | undefined {
  return or(isNull(table.nextAttemptAt), lte(table.nextAttemptAt, time));
}

function matchDueRecord(table: SyncedTable, time: Timestamp): SQL | undefined {
  return and(eq(table.syncStatus, "pending"), matchDue(table, time));
}

/** Matches the rows of `kind` that are still at the version in `records`. */
export function matchUnchanged(kind: RecordKind, records: QueuedRecord[]): SQL {
  const table = RECORD_TABLES[kind];
  const versions = records.filter((record) => record.kind === kind);
  const ids = versions.map(({ id }) => id);
  const keys = versions.map(({ id, updatedAt }) => `${id} ${updatedAt}`);
  // The first term lets SQLite use the primary key.
  return sql`${inArray(table.id, ids)}
    and ${inArray(sql`${table.id} || ' ' || ${table.updatedAt}`, keys)}`;
}

async function selectDueRecords(
  session: Session,
  kind: RecordKind,
  time: Timestamp,
  limit: number,
): Promise<QueuedRecord[]> {
  const table = RECORD_TABLES[kind];
  const hasSyncedPlant =
    "plantId" in table
      ? sql`(select ${plants.syncStatus} from ${plants} where ${eq(plants.id, table.plantId)})
          = 'synced'`
      : undefined;
  const rows = await session
    .select({ id: table.id, updatedAt: table.updatedAt, syncAttempts: table.syncAttempts })
    .from(table)
    .where(and(matchDueRecord(table, time), hasSyncedPlant))
    .limit(limit);
  return rows.map((row) => ({ kind, ...row }));
}

/** Returns due plants or, once there are none, the due children of synced plants. */
export async function listDueRecords(
  session: Session,
  time: Timestamp,
  limit: number,
): Promise<QueuedRecord[]> {
  const duePlants = await selectDueRecords(session, "plant", time, limit);
  if (duePlants.length > 0) return duePlants;
  const dueChecks = await selectDueRecords(session, "check", time, limit);
  const dueNotes = await selectDueRecords(session, "careNote", time, limit - dueChecks.length);
  return [...dueChecks, ...dueNotes];
}

/** Includes the children that wait for their plant. */
export async function countDueRecords(session: Session, time: Timestamp): Promise<number> {
  let recordCount = 0;
  for (const table of Object.values(RECORD_TABLES)) {
    recordCount += await session.$count(table, matchDueRecord(table, time));
  }
  return recordCount;
}

/** Returns the earliest `nextAttemptAt` after `time`, or Infinity if nothing is waiting. */
export async function findNextAttemptTime(session: Session, time: Timestamp): Promise<Timestamp> {
  let nextAttemptTime = Infinity;
  for (const table of [...Object.values(RECORD_TABLES), signals, coordinateDeletions]) {
    const isPending = "syncStatus" in table ? eq(table.syncStatus, "pending") : undefined;
    const [row] = await session
      .select({ time: min(table.nextAttemptAt) })
      .from(table)
      .where(and(isPending, gt(table.nextAttemptAt, time)));
    nextAttemptTime = Math.min(nextAttemptTime, row?.time ?? Infinity);
  }
  return nextAttemptTime;
}
