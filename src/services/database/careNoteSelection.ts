import { and, eq } from "drizzle-orm";

import type { CareNote, Timestamp } from "@/domain/records";

import type { Session } from "./database";
import { selectInJournalOrder, type PageRange } from "./journalOrder";
import { careNotes, plants } from "./schema";
import { matchLivePlant, selectSyncStatus } from "./syncedRows";

const CARE_NOTE_COLUMNS = {
  id: careNotes.id,
  plantId: careNotes.plantId,
  text: careNotes.text,
  kind: careNotes.kind,
  performedAt: careNotes.performedAt,
  createdAt: careNotes.createdAt,
  updatedAt: careNotes.updatedAt,
  syncStatus: selectSyncStatus(careNotes),
};

/** Returns the visible care notes in journal order. Without `plantId`, those of every plant. */
export function selectCareNotes(
  session: Session,
  { plantId, ...pageRange }: PageRange & { plantId?: string },
  time: Timestamp,
): Promise<CareNote[]> {
  return selectInJournalOrder(
    { time: careNotes.performedAt, id: careNotes.id },
    pageRange,
    time,
    (range, order, rowCount) =>
      session
        .select(CARE_NOTE_COLUMNS)
        .from(careNotes)
        .innerJoin(plants, matchLivePlant(careNotes))
        .where(and(plantId === undefined ? undefined : eq(careNotes.plantId, plantId), range))
        .orderBy(...order)
        .limit(rowCount),
  );
}
