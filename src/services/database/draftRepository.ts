import { eq } from "drizzle-orm";

import type { CheckDraft } from "@/domain/checkDraft";

import type { RepositoryContext } from "./repositoryContext";
import { checks, drafts, plants } from "./schema";
import { hasLiveRow } from "./syncedRows";

export interface DraftRepository {
  /** Replaces the plant's draft. Ignores a late call for a saved check or a deleted plant. */
  saveDraft: (draft: CheckDraft) => Promise<void>;
  getDraft: (plantId: string) => Promise<CheckDraft | null>;
  listDrafts: () => Promise<CheckDraft[]>;
  /** Deletes the row only; the caller deletes the draft's photo files. */
  deleteDraft: (plantId: string) => Promise<void>;
}

export function createDraftRepository({ database }: RepositoryContext): DraftRepository {
  return {
    saveDraft: (document) =>
      database.write(async (session) => {
        if (await hasLiveRow(session, checks, document.checkId)) return;
        if (!(await hasLiveRow(session, plants, document.plantId))) return;
        await session
          .insert(drafts)
          .values({ plantId: document.plantId, document })
          .onConflictDoUpdate({ target: drafts.plantId, set: { document } });
      }),

    getDraft: (plantId) =>
      database.read(async (session) => {
        const [row] = await session.select().from(drafts).where(eq(drafts.plantId, plantId));
        return row?.document ?? null;
      }),

    listDrafts: () =>
      database.read(async (session) => {
        const rows = await session.select().from(drafts);
        return rows.map((row) => row.document);
      }),

    deleteDraft: (plantId) =>
      database.write(async (session) => {
        await session.delete(drafts).where(eq(drafts.plantId, plantId));
      }),
  };
}
