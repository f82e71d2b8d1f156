import { and, eq, inArray, isNull, type SQL } from "drizzle-orm";

import type { Timestamp } from "@/domain/records";

import type { Session } from "./database";
import { deleteDraftRow } from "./draftRepository";
import { careNotes, checks, leafPhotos, signals } from "./schema";
import { getTombstoneValues } from "./syncedRows";

// Each function returns the paths of the photo files to delete once its transaction has committed.

/** Deletes the unsent signals and the photo rows of the checks that match `condition`. */
export async function deleteCheckAttachments(
  session: Session,
  condition: SQL | undefined,
): Promise<string[]> {
  const checkIds = session.select({ id: checks.id }).from(checks).where(condition);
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
    .set({
      ...getTombstoneValues(checks, time),
      lat: null,
      lon: null,
      geohash: null,
      accuracyMeters: null,
    })
    .where(and(condition, isNull(checks.deletedAt)));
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
