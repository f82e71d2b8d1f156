import { eq, isNull } from "drizzle-orm";

import { calculateConfidence, calculateStatus, type LeafSeverities } from "@/domain/checkResult";
import { encodeGeohash, type Coordinates } from "@/domain/geohash";
import type { Check, CheckWithPhotos, LeafPhoto, Timestamp } from "@/domain/records";
import { createSignal } from "@/domain/signal";
import type { Symptom } from "@/domain/symptoms";
import { checkNoteSchema } from "@/domain/validation";

import { selectChecks, selectChecksWithPhotos, type CheckFilter } from "./checkSelection";
import { keepUnseenText } from "./conflictNotes";
import type { Session } from "./database";
import { deleteChecks } from "./deletion";
import { unarchivePlant } from "./plantWrites";
import type { RepositoryContext } from "./repositoryContext";
import { completeVisit } from "./roundRepository";
import { checks, drafts, leafPhotos, plants, signals } from "./schema";
import { getEditValues, requireLiveRow } from "./syncedRows";

export interface NewCheck {
  /** The draft's `checkId`. Saving the same id again changes nothing. */
  id: string;
  plantId: string;
  leaves: LeafSeverities;
  checkedAt: Timestamp;
  coordinates: Coordinates | null;
  accuracyMeters?: number | null;
  symptoms?: Symptom[];
  note: string;
  photos: Pick<LeafPhoto, "leafIndex" | "path">[];
}

export interface CheckRepository {
  /**
   * Atomically stores the check, its photos and signal, completes its visit in a round, deletes the
   * draft and unarchives the plant.
   */
  saveCheck: (check: NewCheck) => Promise<void>;
  /** A stored note other than `initialText`, which the user edited, is kept as a conflict note. */
  updateCheckNote: (id: string, note: string, initialText?: string) => Promise<void>;
  deleteCheck: (id: string) => Promise<void>;
  countChecks: () => Promise<number>;
  getCheck: (id: string) => Promise<CheckWithPhotos | null>;
  getPreviousCheck: (
    check: Pick<Check, "id" | "plantId" | "checkedAt">,
  ) => Promise<CheckWithPhotos | null>;
  /** In journal order, without photos. Without `plantId`, the checks of every plant. */
  listAllChecks: (plantId?: string) => Promise<Check[]>;
}

function parseNote(note: string): string | null {
  return checkNoteSchema.validateSync(note) || null;
}

export function toCheckRow(check: NewCheck, updatedAt: Timestamp): Omit<Check, "syncStatus"> {
  const { id, plantId, leaves, checkedAt, coordinates } = check;
  const [leaf1, leaf2, leaf3] = leaves;
  return {
    id,
    plantId,
    leaf1,
    leaf2,
    leaf3,
    status: calculateStatus(leaves),
    confidence: calculateConfidence(leaves),
    checkedAt,
    lat: coordinates?.lat ?? null,
    lon: coordinates?.lon ?? null,
    geohash: coordinates && encodeGeohash(coordinates),
    accuracyMeters: check.accuracyMeters ?? null,
    symptoms: check.symptoms ?? [],
    note: parseNote(check.note),
    updatedAt,
  };
}

async function insertPhotos(
  session: Session,
  check: Check,
  photos: NewCheck["photos"],
): Promise<void> {
  const { id: checkId, plantId, checkedAt } = check;
  const rows = photos.map(({ leafIndex, path }) => {
    return { checkId, leafIndex, path, plantId, checkedAt, severity: check[`leaf${leafIndex}`] };
  });
  if (rows.length > 0) await session.insert(leafPhotos).values(rows);
}

export function createCheckRepository(context: RepositoryContext): CheckRepository {
  const { database, clock, createId, photoFiles, settings } = context;

  const findCheck = (filter: CheckFilter): Promise<CheckWithPhotos | null> =>
    database.read(async (session) => {
      const [check] = await selectChecksWithPhotos(
        session,
        { ...filter, limit: 1 },
        clock.getTime(),
      );
      return check ?? null;
    });

  return {
    saveCheck: (check) =>
      database.write(async (session) => {
        const { id: checkId, plantId, checkedAt } = check;
        await requireLiveRow(session, plants, plantId);
        const [row] = await session
          .insert(checks)
          .values(toCheckRow(check, clock.getTime()))
          .onConflictDoNothing()
          .returning();
        if (!row) return;

        await insertPhotos(session, row, check.photos);
        await unarchivePlant(session, plantId, row.updatedAt);
        if (settings.getState().shareSignals && row.geohash !== null) {
          const signal = createSignal(createId(), row.geohash, row.status, checkedAt);
          await session.insert(signals).values({ ...signal, checkId });
        }
        await completeVisit(session, plantId, checkId);
        await session.delete(drafts).where(eq(drafts.plantId, plantId));
      }),

    updateCheckNote: (id, input, initialText) =>
      database.write(async (session) => {
        await requireLiveRow(session, checks, id);
        const note = parseNote(input);
        const text = note ?? "";
        if (text === initialText) return;
        await keepUnseenText(context, session, checks, { id, text, initialText });
        await session
          .update(checks)
          .set({ note, ...getEditValues(checks, clock.getTime()) })
          .where(eq(checks.id, id));
      }),

    deleteCheck: async (id) => {
      const photoPaths = await database.write((session) =>
        deleteChecks(session, eq(checks.id, id), clock.getTime()),
      );
      await photoFiles.deleteFiles(photoPaths);
    },

    countChecks: () =>
      database.read(async (session) => session.$count(checks, isNull(checks.deletedAt))),

    getCheck: (id) => findCheck({ id }),

    getPreviousCheck: ({ id, plantId, checkedAt }) =>
      findCheck({ plantId, cursor: { time: checkedAt, id } }),

    listAllChecks: (plantId) =>
      database.read((session) => selectChecks(session, { plantId }, clock.getTime())),
  };
}
