import { eq, type SQL } from "drizzle-orm";

import { listDraftPhotoPaths, type CheckDraft } from "@/domain/checkDraft";
import { parseDraftDocument, toDraftDocument } from "@/domain/draftDocument";

import type { Session } from "./database";
import type { RepositoryContext } from "./repositoryContext";
import { checks, drafts, plants } from "./schema";
import { hasLiveRow } from "./syncedRows";

/** An invalid document is reported and reads as no draft, so that it blocks no new check. */
export interface DraftRepository {
  /**
   * Replaces the plant's draft. Ignores a late call for a saved check or a deleted plant. Calls for
   * one check that wait for the database share one write, of the newest draft.
   */
  saveDraft: (draft: CheckDraft) => Promise<void>;
  getDraft: (plantId: string) => Promise<CheckDraft | null>;
  listDrafts: () => Promise<CheckDraft[]>;
  /** Deletes the row only; the caller deletes the draft's photo files. */
  deleteDraft: (plantId: string) => Promise<void>;
}

/** Returns the paths of the photo files to delete once the transaction has committed. */
export async function deleteDraftRow(session: Session, plantId: string): Promise<string[]> {
  const [row] = await session.delete(drafts).where(eq(drafts.plantId, plantId)).returning();
  const draft = row && parseDraftDocument(row.document);
  return draft ? listDraftPhotoPaths(draft) : [];
}

async function upsertDraft(session: Session, draft: CheckDraft): Promise<void> {
  if (await hasLiveRow(session, checks, draft.checkId)) return;
  if (!(await hasLiveRow(session, plants, draft.plantId))) return;
  const document = toDraftDocument(draft);
  await session
    .insert(drafts)
    .values({ plantId: draft.plantId, document })
    .onConflictDoUpdate({ target: drafts.plantId, set: { document } });
}

/** A write that has not started, so that its draft can still be replaced. */
interface QueuedWrite {
  draft: CheckDraft;
  result: Promise<void>;
}

export function createDraftRepository(context: RepositoryContext): DraftRepository {
  const { database, reportError } = context;
  let queuedWrite: QueuedWrite | null = null;

  function closeWrite(write: QueuedWrite): void {
    if (queuedWrite === write) queuedWrite = null;
  }

  async function selectDrafts(condition?: SQL): Promise<CheckDraft[]> {
    const rows = await database.read((session) => session.select().from(drafts).where(condition));
    return rows.flatMap(({ document }) => {
      const draft = parseDraftDocument(document);
      if (draft === null) reportError("readDraft", new TypeError("document is not a valid draft"));
      return draft ?? [];
    });
  }

  return {
    saveDraft: (draft) => {
      if (queuedWrite?.draft.checkId === draft.checkId) {
        queuedWrite.draft = draft;
        return queuedWrite.result;
      }
      const write: QueuedWrite = {
        draft,
        result: database
          .write((session) => {
            closeWrite(write);
            return upsertDraft(session, write.draft);
          })
          // A transaction that cannot begin never calls its operation.
          .finally(() => closeWrite(write)),
      };
      queuedWrite = write;
      return write.result;
    },

    getDraft: async (plantId) => (await selectDrafts(eq(drafts.plantId, plantId)))[0] ?? null,

    listDrafts: () => selectDrafts(),

    deleteDraft: async (plantId) => {
      // A later draft must be written after this deletion.
      queuedWrite = null;
      await database.write((session) => deleteDraftRow(session, plantId));
    },
  };
}
