import { getTableColumns, sql, type Column, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import type { Timestamp } from "@/domain/records";
import type { Session } from "@/services/database/database";
import type { SyncedTable } from "@/services/database/syncedRows";

export interface ChangedRow {
  id: string;
  deletedAt: Timestamp | null;
}

/** Binds `rows` as one JSON parameter, which is several times faster than one for each value. */
function selectFromJson(columns: Column[], rows: object[]): SQL {
  const values = columns.map((column) => `value ->> '${column.name}'`).join(", ");
  // Without a where clause, SQLite parses the upsert's "on" as part of a join.
  return sql`select ${sql.raw(values)} from json_each(${JSON.stringify(rows)}) where true`;
}

function getIncomingValue(column: Column): SQL {
  return sql.raw(`excluded.${toSnakeCase(column.name)}`);
}

/**
 * Inserts `rows`, or writes their `columnNames` over a stored row that is not newer. On equal times
 * the server keeps its version, so the phone adopts it. Returns the rows that changed.
 */
export async function upsertRows(
  session: Session,
  table: SyncedTable,
  rows: object[],
  columnNames: string[],
): Promise<ChangedRow[]> {
  if (rows.length === 0) return [];
  const columns = Object.values<Column>(getTableColumns(table));
  const updatedColumns = columns.filter(
    (column) => !column.primary && columnNames.includes(column.name),
  );
  const isDifferent = sql`${updatedColumns} is not ${updatedColumns.map(getIncomingValue)}`;
  const values = Object.fromEntries(
    updatedColumns.map((column) => [column.name, getIncomingValue(column)]),
  );
  if ("replacedTexts" in table) {
    values.replacedTexts = sql`iif(excluded.updated_at = ${table.updatedAt}, ${table.replacedTexts}, null)`;
  }
  return session
    .insert(table)
    .select(selectFromJson(columns, rows))
    .onConflictDoUpdate({
      target: table.id,
      set: values,
      setWhere: sql`excluded.updated_at >= ${table.updatedAt} and ${isDifferent}`,
    })
    .returning({ id: table.id, deletedAt: table.deletedAt });
}
