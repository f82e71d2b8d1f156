import { and, desc, eq, inArray, sql, type SQL } from "drizzle-orm";

import type { Check, CheckWithPhotos } from "@/domain/records";

import type { Session } from "./database";
import { selectLeafPhotos } from "./leafPhotoRepository";
import { checks, leafPhotos, plants } from "./schema";
import { matchLivePlant, selectSyncStatus } from "./syncedRows";

/** A position in a journal, which is ordered by `checkedAt` and then by `id`. */
export type CheckCursor = Pick<Check, "checkedAt" | "id">;

const CHECK_COLUMNS = {
  id: checks.id,
  plantId: checks.plantId,
  leaf1: checks.leaf1,
  leaf2: checks.leaf2,
  leaf3: checks.leaf3,
  status: checks.status,
  confidence: checks.confidence,
  checkedAt: checks.checkedAt,
  lat: checks.lat,
  lon: checks.lon,
  geohash: checks.geohash,
  accuracyMeters: checks.accuracyMeters,
  symptoms: checks.symptoms,
  note: checks.note,
  updatedAt: checks.updatedAt,
  syncStatus: selectSyncStatus(checks),
};

/** SQLite reads a negative limit as no limit. */
const NO_LIMIT = -1;

/** Returns the visible checks that match `condition`, newest first. */
export function selectChecks(
  session: Session,
  condition: SQL | undefined,
  limit = NO_LIMIT,
): Promise<Check[]> {
  return session
    .select(CHECK_COLUMNS)
    .from(checks)
    .innerJoin(plants, matchLivePlant(checks))
    .where(condition)
    .orderBy(desc(checks.checkedAt), desc(checks.id))
    .limit(limit);
}

export async function selectChecksWithPhotos(
  session: Session,
  condition: SQL | undefined,
  limit: number,
): Promise<CheckWithPhotos[]> {
  const rows = await selectChecks(session, condition, limit);
  const checkIds = rows.map((check) => check.id);
  const photos = await selectLeafPhotos(session, inArray(leafPhotos.checkId, checkIds));
  return rows.map((check) => ({
    ...check,
    photos: photos.filter((photo) => photo.checkId === check.id),
  }));
}

export function matchChecksBefore(plantId: string, cursor: CheckCursor | null): SQL | undefined {
  return and(
    eq(checks.plantId, plantId),
    cursor
      ? sql`(${checks.checkedAt}, ${checks.id}) < (${cursor.checkedAt}, ${cursor.id})`
      : undefined,
  );
}
