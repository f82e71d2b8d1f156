import { and, eq, isNull, sql, type SQL } from "drizzle-orm";

import type { SyncStatus, Timestamp } from "@/domain/records";

import type { Session } from "./database";
import { plants, type careNotes, type checks } from "./schema";

export type ChildTable = typeof checks | typeof careNotes;
export type SyncedTable = typeof plants | ChildTable;

const NO_ATTEMPTS = { syncAttempts: 0, nextAttemptAt: null, lastError: null } as const;
export const QUEUED = { syncStatus: "pending", ...NO_ATTEMPTS } as const;
export const SYNCED = { syncStatus: "synced", ...NO_ATTEMPTS } as const;

type EditValues = typeof QUEUED & { updatedAt: SQL; replacedTexts?: SQL };

/** Returns the user's text of a check or a care note; empty if it has none. */
export function selectText(table: ChildTable): SQL<string> {
  return sql`coalesce(${"note" in table ? table.note : table.text}, '')`;
}

/** `updatedAt` always increases, so an edit wins over the row's last version on any clock. */
export function getEditValues(table: SyncedTable, time: Timestamp): EditValues {
  return {
    ...QUEUED,
    updatedAt: sql`max(${time}, ${table.updatedAt} + 1)`,
    ...("replacedTexts" in table && {
      replacedTexts: sql`json_insert(coalesce(${table.replacedTexts}, '[]'), '$[#]', ${selectText(table)})`,
    }),
  };
}

export function getTombstoneValues(
  table: SyncedTable,
  time: Timestamp,
): EditValues & { deletedAt: Timestamp } {
  return { ...getEditValues(table, time), deletedAt: time };
}

export function matchLiveRow(table: SyncedTable, id: string): SQL | undefined {
  return and(eq(table.id, id), isNull(table.deletedAt));
}

/** The join condition that hides deleted children, and the children of a deleted plant. */
export function matchLivePlant(table: ChildTable): SQL | undefined {
  return and(eq(plants.id, table.plantId), isNull(plants.deletedAt), isNull(table.deletedAt));
}

/** A child cannot be sent while the server lacks its plant, so it fails with it. Needs the join. */
export function selectSyncStatus(table: ChildTable): SQL<SyncStatus> {
  return sql`case when ${table.syncStatus} = 'pending' and ${plants.syncStatus} = 'failed'
    and ${plants.serverUpdatedAt} is null then 'failed' else ${table.syncStatus} end`;
}

export async function hasLiveRow(
  session: Session,
  table: SyncedTable,
  id: string,
): Promise<boolean> {
  const rows = await session.select({ id: table.id }).from(table).where(matchLiveRow(table, id));
  return rows.length > 0;
}

/** The row is gone, for example because sync deleted it while a form was open. */
export class MissingRowError extends Error {
  constructor(id: string) {
    super(`no live row has the id ${id}`);
  }
}

export async function requireLiveRow(
  session: Session,
  table: SyncedTable,
  id: string,
): Promise<void> {
  if (!(await hasLiveRow(session, table, id))) throw new MissingRowError(id);
}
