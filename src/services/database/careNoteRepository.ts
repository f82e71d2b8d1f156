import { and, eq, isNull, lt, max } from "drizzle-orm";

import { getMidday, resolveCareNoteText, type CareNoteValues } from "@/domain/careNotes";
import { countCalendarDays, getStartOfDay } from "@/domain/localTime";
import type { CareNote, Timestamp } from "@/domain/records";
import { careNoteSchema } from "@/domain/validation";

import { selectCareNotes } from "./careNoteSelection";
import { keepUnseenText } from "./conflictNotes";
import type { Session } from "./database";
import type { RepositoryContext } from "./repositoryContext";
import { careNotes, checks, plants } from "./schema";
import {
  getEditValues,
  getTombstoneValues,
  matchLiveRow,
  MissingRowError,
  requireLiveRow,
} from "./syncedRows";

export interface CareNoteRepository {
  /** Writes one note for each plant, in one transaction. Returns the notes' ids. */
  createCareNotes: (plantIds: readonly string[], values: CareNoteValues) => Promise<string[]>;
  /**
   * Writes the fields in `changes` only, so that the others keep what sync stored meanwhile. A
   * stored text other than `initialText`, which the user edited, is kept as a conflict note.
   */
  updateCareNote: (
    id: string,
    changes: Partial<CareNoteValues>,
    initialText?: string,
  ) => Promise<void>;
  deleteCareNote: (id: string) => Promise<void>;
  /** Newest first. Without `plantId`, the notes of every plant. */
  listCareNotes: (plantId?: string) => Promise<CareNote[]>;
}

/**
 * A note for today gets `time`. One for an earlier `day` gets midday, or follows the plant's last
 * entry of that day if it is later: care answers what a check found, and notes keep their order.
 */
async function resolvePerformedAt(
  session: Session,
  plantId: string,
  day: Timestamp,
  time: Timestamp,
): Promise<Timestamp> {
  if (countCalendarDays(day, time) <= 0) return time;
  const endOfDay = getStartOfDay(day, 1) - 1;
  const [lastCheck] = await session
    .select({ checkedAt: max(checks.checkedAt) })
    .from(checks)
    .where(
      and(eq(checks.plantId, plantId), isNull(checks.deletedAt), lt(checks.checkedAt, endOfDay)),
    );
  const [lastNote] = await session
    .select({ performedAt: max(careNotes.performedAt) })
    .from(careNotes)
    .where(
      and(
        eq(careNotes.plantId, plantId),
        isNull(careNotes.deletedAt),
        lt(careNotes.performedAt, endOfDay),
      ),
    );
  const lastEntryTime = Math.max(lastCheck?.checkedAt ?? 0, lastNote?.performedAt ?? 0);
  return Math.max(getMidday(day), lastEntryTime + 1);
}

export function createCareNoteRepository(context: RepositoryContext): CareNoteRepository {
  const { database, clock, createId } = context;
  return {
    createCareNotes: (plantIds, values) =>
      database.write(async (session) => {
        const text = careNoteSchema.validateSync(resolveCareNoteText(values));
        const time = clock.getTime();
        const fields = { text, kind: values.kind, createdAt: time, updatedAt: time };
        const ids: string[] = [];
        for (const plantId of plantIds) {
          await requireLiveRow(session, plants, plantId);
          const id = createId();
          const performedAt = await resolvePerformedAt(session, plantId, values.day, time);
          await session.insert(careNotes).values({ id, plantId, performedAt, ...fields });
          ids.push(id);
        }
        return ids;
      }),

    updateCareNote: (id, changes, initialText) =>
      database.write(async (session) => {
        const [careNote] = await session
          .select()
          .from(careNotes)
          .where(matchLiveRow(careNotes, id));
        if (!careNote) throw new MissingRowError(id);
        if (Object.keys(changes).length === 0) return;

        const time = clock.getTime();
        const text = careNoteSchema.validateSync(changes.text ?? careNote.text);
        const performedAt =
          changes.day === undefined
            ? careNote.performedAt
            : await resolvePerformedAt(session, careNote.plantId, changes.day, time);
        await keepUnseenText(context, session, careNotes, { id, text, initialText });
        await session
          .update(careNotes)
          .set({ text, kind: changes.kind, performedAt, ...getEditValues(careNotes, time) })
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
      database.read((session) => selectCareNotes(session, { plantId }, clock.getTime())),
  };
}
