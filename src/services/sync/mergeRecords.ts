import { and, getTableColumns, inArray, isNull, sql, type Column, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import type { Timestamp } from "@/domain/records";
import type { RecordBatch } from "@/services/api/apiTypes";
import type { Session } from "@/services/database/database";
import { deleteCheckAttachments, deletePlantChildren } from "@/services/database/deletion";
import { careNotes, checks, plants } from "@/services/database/schema";
import type { SyncedTable } from "@/services/database/syncedRows";

import { parseCareNote, parseCheck, parsePlant } from "./recordMapping";

export interface MergeResult {
  /** Rows that were inserted or replaced. */
  mergedRows: MergedRow[];
  /** Files to delete once the transaction has committed. */
  photoPaths: string[];
}

interface MergedRow {
  id: string;
  deletedAt: Timestamp | null;
}

/** "push" means that the records are the server's answer to rows just marked synced. */
type Source = "pull" | "push";

const UNSYNCED_COLUMNS: Column[] = [plants.coverPhotoPath, checks.accuracyMeters, checks.symptoms];

function getIncomingValue(column: Column): SQL {
  return sql.raw(`excluded.${toSnakeCase(column.name)}`);
}

/** The server has a check's location only if it was backed up, so only a tombstone clears it. */
const LOCATION_UPDATES = Object.fromEntries(
  [checks.lat, checks.lon, checks.geohash].map((column) => [
    column.name,
    sql`case when excluded.deleted_at is null then coalesce(${column}, ${getIncomingValue(column)}) end`,
  ]),
);

/** Binds `rows` as one JSON parameter, which is several times faster than one for each value. */
function selectFromJson(columns: Column[], rows: object[]): SQL {
  const values = columns.map((column) => `value ->> '${column.name}'`).join(", ");
  // Without a where clause, SQLite parses the upsert's "on" as part of a join.
  return sql`select ${sql.raw(values)} from json_each(${JSON.stringify(rows)}) where true`;
}

async function upsertRows<Table extends SyncedTable>(
  session: Session,
  table: Table,
  rows: Table["$inferSelect"][],
  source: Source,
): Promise<MergedRow[]> {
  if (rows.length === 0) return [];
  const columns = Object.values<Column>(getTableColumns(table));
  const updates = columns
    .filter((column) => !column.primary && !UNSYNCED_COLUMNS.includes(column))
    .map((column) => [column.name, getIncomingValue(column)] as const);
  // On equal times the server keeps its version, so a row that was just sent adopts that version.
  const isReplaced = sql`excluded.updated_at > ${table.updatedAt}`.append(
    source === "push"
      ? sql` or (excluded.updated_at = ${table.updatedAt} and ${table.syncStatus} = 'synced')`
      : sql``,
  );
  return session
    .insert<SyncedTable>(table)
    .select(selectFromJson(columns, rows))
    .onConflictDoUpdate({
      target: table.id,
      set: { ...Object.fromEntries(updates), ...("lat" in table && LOCATION_UPDATES) },
      setWhere: isReplaced,
    })
    .returning({ id: table.id, deletedAt: table.deletedAt });
}

function listTombstoneIds(records: { id: string; deletedAt: unknown }[]): string[] {
  return records.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id);
}

/** Applies the server's `records` by last write wins. */
export async function mergeRecords(
  session: Session,
  records: RecordBatch,
  source: Source,
): Promise<MergeResult> {
  const livePlants = await session
    .select({ id: plants.id })
    .from(plants)
    .where(and(inArray(plants.id, listTombstoneIds(records.plants)), isNull(plants.deletedAt)));

  const plantRows = await upsertRows(session, plants, records.plants.map(parsePlant), source);
  const checkRows = await upsertRows(session, checks, records.checks.map(parseCheck), source);
  const noteRows = await upsertRows(
    session,
    careNotes,
    records.careNotes.map(parseCareNote),
    source,
  );

  const deletedCheckIds = listTombstoneIds(checkRows);
  const photoPaths =
    deletedCheckIds.length > 0
      ? await deleteCheckAttachments(session, inArray(checks.id, deletedCheckIds))
      : [];
  // Using `deletedAt` as the time gives the same child tombstones as on the deleting phone.
  for (const { id, deletedAt } of plantRows) {
    if (deletedAt !== null && livePlants.some((plant) => plant.id === id)) {
      photoPaths.push(...(await deletePlantChildren(session, id, deletedAt)));
    }
  }
  return { mergedRows: [...plantRows, ...checkRows, ...noteRows], photoPaths };
}
