import { and, desc, eq, gt, inArray, lte, sql, type SQL } from "drizzle-orm";

import { getMaxPlausibleTime, isDatedInFuture } from "@/domain/futureDates";
import type { Check, CheckWithPhotos, Timestamp } from "@/domain/records";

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

export interface CheckFilter {
  id?: string;
  plantId?: string;
  /** Selects the checks that follow this one. */
  cursor?: CheckCursor | null;
  limit?: number;
}

function selectNewestFirst(
  session: Session,
  { id, plantId, cursor, limit }: CheckFilter & { limit: number },
  timeRange: SQL,
): Promise<Check[]> {
  return session
    .select(CHECK_COLUMNS)
    .from(checks)
    .innerJoin(plants, matchLivePlant(checks))
    .where(
      and(
        id === undefined ? undefined : eq(checks.id, id),
        plantId === undefined ? undefined : eq(checks.plantId, plantId),
        cursor
          ? sql`(${checks.checkedAt}, ${checks.id}) < (${cursor.checkedAt}, ${cursor.id})`
          : undefined,
        timeRange,
      ),
    )
    .orderBy(desc(checks.checkedAt), desc(checks.id))
    .limit(limit);
}

/**
 * Returns the visible checks, newest first. Those dated after `time` come last, because their date
 * is wrong. Two queries, so that each reads the index in order.
 */
export async function selectChecks(
  session: Session,
  filter: CheckFilter,
  time: Timestamp,
): Promise<Check[]> {
  const { cursor, limit = Number.MAX_SAFE_INTEGER } = filter;
  const maxTime = getMaxPlausibleTime(time);
  const isFuture = gt(checks.checkedAt, maxTime);
  if (cursor && isDatedInFuture(cursor, time)) {
    return selectNewestFirst(session, { ...filter, limit }, isFuture);
  }

  const pastChecks = await selectNewestFirst(
    session,
    { ...filter, limit },
    lte(checks.checkedAt, maxTime),
  );
  if (pastChecks.length === limit) return pastChecks;
  const futureFilter = { ...filter, cursor: null, limit: limit - pastChecks.length };
  return [...pastChecks, ...(await selectNewestFirst(session, futureFilter, isFuture))];
}

export async function selectChecksWithPhotos(
  session: Session,
  filter: CheckFilter,
  time: Timestamp,
): Promise<CheckWithPhotos[]> {
  const rows = await selectChecks(session, filter, time);
  const checkIds = rows.map((check) => check.id);
  const photos = await selectLeafPhotos(session, inArray(leafPhotos.checkId, checkIds));
  return rows.map((check) => ({
    ...check,
    photos: photos.filter((photo) => photo.checkId === check.id),
  }));
}
