import { and, eq, inArray, isNotNull, isNull, type SQL } from "drizzle-orm";

import type { Timestamp } from "@/domain/records";

import type { Session } from "./database";
import { deleteDraftRow } from "./draftRepository";
import { careNotes, checks, drafts, leafPhotos, plants, signals } from "./schema";
import { getTombstoneValues } from "./syncedRows";

// Each function returns the paths of the photo files to delete once its transaction has committed.

/** Deletes the locations, the unsent signals and the photo rows of the checks that match `condition`. */
export async function deleteCheckAttachments(
  session: Session,
  condition: SQL | undefined,
): Promise<string[]> {
  const checkIds = session.select({ id: checks.id }).from(checks).where(condition);
  await session
    .update(checks)
    .set({ lat: null, lon: null, geohash: null, accuracyMeters: null })
    .where(condition);
  await session.delete(signals).where(inArray(signals.checkId, checkIds));
  const photos = await session
    .delete(leafPhotos)
    .where(inArray(leafPhotos.checkId, checkIds))
    .returning({ path: leafPhotos.path });
  return photos.map((photo) => photo.path);
}

export async function deleteChecks(
  session: Session,
  condition: SQL,
  time: Timestamp,
): Promise<string[]> {
  const photoPaths = await deleteCheckAttachments(session, condition);
  await session
    .update(checks)
    .set(getTombstoneValues(checks, time))
    .where(and(condition, isNull(checks.deletedAt)));
  return photoPaths;
}

/** Deletes the drafts of deleted plants. */
export async function deleteOrphanedDrafts(session: Session): Promise<string[]> {
  const orphans = await session
    .select({ plantId: drafts.plantId })
    .from(drafts)
    .innerJoin(plants, eq(plants.id, drafts.plantId))
    .where(isNotNull(plants.deletedAt));
  const photoPaths: string[] = [];
  for (const { plantId } of orphans) photoPaths.push(...(await deleteDraftRow(session, plantId)));
  return photoPaths;
}

export async function deletePlantChildren(
  session: Session,
  plantId: string,
  time: Timestamp,
): Promise<string[]> {
  await session
    .update(careNotes)
    .set(getTombstoneValues(careNotes, time))
    .where(and(eq(careNotes.plantId, plantId), isNull(careNotes.deletedAt)));
  return [
    ...(await deleteDraftRow(session, plantId)),
    ...(await deleteChecks(session, eq(checks.plantId, plantId), time)),
  ];
}
