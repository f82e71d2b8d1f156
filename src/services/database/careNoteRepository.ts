import { desc, eq } from "drizzle-orm";

import type { CareNote } from "@/domain/records";
import { careNoteSchema } from "@/domain/validation";

import { keepUnseenText } from "./conflictNotes";
import type { RepositoryContext } from "./repositoryContext";
import { careNotes, plants } from "./schema";
import {
  getEditValues,
  getTombstoneValues,
  matchLivePlant,
  matchLiveRow,
  requireLiveRow,
  selectSyncStatus,
} from "./syncedRows";

export interface CareNoteRepository {
  /** Returns the new note's id. */
  createCareNote: (plantId: string, text: string) => Promise<string>;
  /** A stored text other than `initialText`, which the user edited, is kept as a conflict note. */
  updateCareNote: (id: string, text: string, initialText?: string) => Promise<void>;
  deleteCareNote: (id: string) => Promise<void>;
  /** Newest first. Without `plantId`, the notes of every plant. */
  listCareNotes: (plantId?: string) => Promise<CareNote[]>;
}

export function createCareNoteRepository(context: RepositoryContext): CareNoteRepository {
  const { database, clock, createId } = context;
  return {
    createCareNote: (plantId, text) =>
      database.write(async (session) => {
        await requireLiveRow(session, plants, plantId);
        const id = createId();
        const time = clock.getTime();
        await session.insert(careNotes).values({
          id,
          plantId,
          text: careNoteSchema.validateSync(text),
          performedAt: time,
          createdAt: time,
          updatedAt: time,
        });
        return id;
      }),

    updateCareNote: (id, input, initialText) =>
      database.write(async (session) => {
        await requireLiveRow(session, careNotes, id);
        const text = careNoteSchema.validateSync(input);
        if (text === initialText) return;
        await keepUnseenText(context, session, careNotes, { id, text, initialText });
        await session
          .update(careNotes)
          .set({ text, ...getEditValues(careNotes, clock.getTime()) })
          .where(eq(careNotes.id, id));
      }),

    deleteCareNote: (id) =>
      database.write(async (session) => {
        await session
          .update(careNotes)
          .set(getTombstoneValues(careNotes, clock.getTime()))
          .where(matchLiveRow(careNotes, id));
      }),

    listCareNotes: (plantId) =>
      database.read((session) =>
        session
          .select({
            id: careNotes.id,
            plantId: careNotes.plantId,
            text: careNotes.text,
            kind: careNotes.kind,
            performedAt: careNotes.performedAt,
            createdAt: careNotes.createdAt,
            updatedAt: careNotes.updatedAt,
            syncStatus: selectSyncStatus(careNotes),
          })
          .from(careNotes)
          .innerJoin(plants, matchLivePlant(careNotes))
          .where(plantId === undefined ? undefined : eq(careNotes.plantId, plantId))
          .orderBy(desc(careNotes.performedAt), desc(careNotes.id)),
      ),
  };
}
