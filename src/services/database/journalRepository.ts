import { and, eq, isNull, lte } from "drizzle-orm";

import { getMaxPlausibleTime, isDatedInFuture } from "@/domain/futureDates";
import type { JournalEntry, JournalPosition } from "@/domain/journal";
import { MAX_HISTORY_CHECK_COUNT, type LeafHistory } from "@/domain/leafHistory";
import type { CareNote, Check, CheckWithPhotos, Timestamp } from "@/domain/records";
import { calculateTrend } from "@/domain/trend";

import { selectCareNotes } from "./careNoteSelection";
import { selectChecks, selectChecksWithPhotos, type CheckFilter } from "./checkSelection";
import type { Session } from "./database";
import { sortInJournalOrder } from "./journalOrder";
import type { RepositoryContext } from "./repositoryContext";
import { careNotes } from "./schema";

export interface JournalPage {
  entries: JournalEntry[];
  /** Null on the last page. */
  nextCursor: JournalPosition | null;
}

/** Reads a plant's checks and care notes together. */
export interface JournalRepository {
  /** Newest first, and then the entries dated in the future. */
  getPage: (
    plantId: string,
    cursor?: JournalPosition | null,
    limit?: number,
  ) => Promise<JournalPage>;
  /** Null before the second check. Ignores what is dated in the future, whose order is unknown. */
  getLeafHistory: (plantId: string) => Promise<LeafHistory | null>;
}

const PAGE_SIZE = 50;

function toCheckEntry(check: CheckWithPhotos): JournalEntry {
  return { type: "check", id: check.id, time: check.checkedAt, check };
}

function toCareNoteEntry(careNote: CareNote): JournalEntry {
  return { type: "careNote", id: careNote.id, time: careNote.performedAt, careNote };
}

async function selectPastChecks(
  session: Session,
  filter: CheckFilter,
  time: Timestamp,
): Promise<Check[]> {
  const rows = await selectChecks(session, filter, time);
  return rows.filter((check) => !isDatedInFuture(check.checkedAt, time));
}

async function selectTreatmentTimes(
  session: Session,
  plantId: string,
  time: Timestamp,
): Promise<Timestamp[]> {
  const rows = await session
    .select({ performedAt: careNotes.performedAt })
    .from(careNotes)
    .where(
      and(
        eq(careNotes.plantId, plantId),
        isNull(careNotes.deletedAt),
        eq(careNotes.kind, "treatment"),
        lte(careNotes.performedAt, getMaxPlausibleTime(time)),
      ),
    )
    .orderBy(careNotes.performedAt);
  return rows.map(({ performedAt }) => performedAt);
}

async function selectCheckedTreatment(
  session: Session,
  plantId: string,
  performedAt: Timestamp | undefined,
  time: Timestamp,
): Promise<LeafHistory["checkedTreatment"]> {
  if (performedAt === undefined) return null;
  const cursor = { time: performedAt + 1, id: "" };
  const [previousCheck] = await selectPastChecks(session, { plantId, cursor, limit: 1 }, time);
  return previousCheck ? { performedAt, previousCheck } : null;
}

export function createJournalRepository({ database, clock }: RepositoryContext): JournalRepository {
  return {
    getPage: (plantId, cursor = null, limit = PAGE_SIZE) =>
      database.read(async (session) => {
        const time = clock.getTime();
        const filter = { plantId, cursor, limit: limit + 1 };
        const checks = await selectChecksWithPhotos(session, filter, time);
        const notes = await selectCareNotes(session, filter, time);
        const entries = sortInJournalOrder(
          [...checks.map(toCheckEntry), ...notes.map(toCareNoteEntry)],
          time,
        );
        const lastEntry = entries.length > limit ? entries[limit - 1] : undefined;
        return {
          entries: entries.slice(0, limit),
          nextCursor: lastEntry ? { time: lastEntry.time, id: lastEntry.id } : null,
        };
      }),

    getLeafHistory: (plantId) =>
      database.read(async (session) => {
        const time = clock.getTime();
        const filter = { plantId, limit: MAX_HISTORY_CHECK_COUNT };
        const checks = await selectPastChecks(session, filter, time);
        const [latestCheck, previousCheck] = checks;
        if (!latestCheck || !previousCheck) return null;

        const treatmentTimes = await selectTreatmentTimes(session, plantId, time);
        const checkedTime = treatmentTimes
          .filter((performedAt) => performedAt < latestCheck.checkedAt)
          .at(-1);
        return {
          checks: checks.reverse(),
          latestCheck,
          trend: calculateTrend(previousCheck, latestCheck),
          treatmentTimes,
          checkedTreatment: await selectCheckedTreatment(session, plantId, checkedTime, time),
        };
      }),
  };
}
