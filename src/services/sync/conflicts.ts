import { and, eq, inArray, ne } from "drizzle-orm";

import { insertConflictNote, type TextVersion } from "@/services/database/conflictNotes";
import type { Session } from "@/services/database/database";

import { RECORD_KINDS, type BatchKey, type ParsedOf, type RowOf } from "./recordKinds";
import type { SyncRun } from "./syncRun";

/** Returns the texts that an edit replaced which the server may lack, or null without such an edit. */
function getUnconfirmedEdit(row: RowOf<BatchKey>): string[] | null {
  return "replacedTexts" in row && row.serverUpdatedAt !== row.updatedAt ? row.replacedTexts : null;
}

/** Every edit of a care note descends from its first version, whichever phone or release made it. */
function isFirstVersion(row: ParsedOf<BatchKey>): boolean {
  return "createdAt" in row && row.createdAt === row.updatedAt;
}

/** Returns the version whose text last write wins would drop unseen, if there is one. */
function findLosingText(
  local: TextVersion,
  incoming: TextVersion,
  isIncomingSeen: boolean,
): TextVersion | null {
  if (local.text === incoming.text) return null;
  if (local.updatedAt <= incoming.updatedAt) return local;
  return isIncomingSeen ? null : incoming;
}

/**
 * Compares the server's rows with the unsynced local ones, before the merge replaces any. A losing
 * text becomes a conflict note, and a winning local row is rebased on the server's version.
 * Returns whether there was a losing text.
 */
export async function resolveConflicts<Key extends BatchKey>(
  run: SyncRun,
  session: Session,
  key: Key,
  incomingRows: ParsedOf<Key>[],
): Promise<boolean> {
  const { table, selectRows, getTextVersion } = RECORD_KINDS[key];
  const incomingById = new Map(incomingRows.map((row) => [row.id, row]));
  const localRows = await selectRows(
    session,
    and(inArray(table.id, [...incomingById.keys()]), ne(table.syncStatus, "synced")),
  );

  let hasLosingText = false;
  for (const local of localRows) {
    const incoming = incomingById.get(local.id);
    if (!incoming) continue;
    const replacedTexts = getUnconfirmedEdit(local);
    if (getTextVersion && replacedTexts) {
      const incomingText = getTextVersion(incoming);
      const isSeen = isFirstVersion(incoming) || replacedTexts.includes(incomingText.text);
      const losingText = findLosingText(getTextVersion(local), incomingText, isSeen);
      if (losingText) await insertConflictNote(run, session, losingText);
      hasLosingText ||= losingText !== null;
    }
    if (local.updatedAt > incoming.updatedAt) {
      await session
        .update(table)
        .set({ serverUpdatedAt: incoming.updatedAt })
        .where(eq(table.id, local.id));
    }
  }
  return hasLosingText;
}
