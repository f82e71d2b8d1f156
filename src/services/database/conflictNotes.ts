import { eq } from "drizzle-orm";

import type { Timestamp } from "@/domain/records";

import type { Session } from "./database";
import type { RepositoryContext } from "./repositoryContext";
import { careNotes } from "./schema";
import { selectText, type ChildTable } from "./syncedRows";

/** One version of the text of a check or a care note. */
export interface TextVersion {
  id: string;
  plantId: string;
  updatedAt: Timestamp;
  /** Empty for a tombstone, and for a check without a note. */
  text: string;
  /** The check's `checkedAt`, or the care note's `performedAt`. */
  performedAt: Timestamp;
}

/** Formats a hexadecimal digest as a version 8 UUID (RFC 9562). */
function formatUuid(digest: string): string {
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/**
 * Keeps a text that another version replaces, as a care note. The note's fields depend on `version`
 * alone, so a conflict that is found twice, or by two phones, yields one note.
 */
export async function insertConflictNote(
  { digestText }: Pick<RepositoryContext, "digestText">,
  session: Session,
  version: TextVersion,
): Promise<void> {
  const { plantId, updatedAt, text, performedAt } = version;
  if (text === "") return;
  const id = formatUuid(await digestText(`${version.id} ${updatedAt} ${text}`));
  await session
    .insert(careNotes)
    .values({ id, plantId, text, kind: "conflict", performedAt, createdAt: updatedAt, updatedAt })
    .onConflictDoNothing();
}

/** What a form saves. `initialText` is the text that it showed when it opened. */
interface TextEdit {
  id: string;
  text: string;
  initialText: string | undefined;
}

/** Call it before `edit` is written. Keeps a text that sync stored while the form was open. */
export async function keepUnseenText(
  context: Pick<RepositoryContext, "digestText">,
  session: Session,
  table: ChildTable,
  { id, text, initialText }: TextEdit,
): Promise<void> {
  if (initialText === undefined) return;
  const [version] = await session
    .select({
      id: table.id,
      plantId: table.plantId,
      updatedAt: table.updatedAt,
      text: selectText(table),
      performedAt: "checkedAt" in table ? table.checkedAt : table.performedAt,
    })
    .from(table)
    .where(eq(table.id, id));
  if (version && version.text !== initialText && version.text !== text) {
    await insertConflictNote(context, session, version);
  }
}
