import { and, eq, inArray } from "drizzle-orm";

import type { Check, CheckWithPhotos, Timestamp } from "@/domain/records";

import type { Session } from "./database";
import { selectInJournalOrder, type PageRange } from "./journalOrder";
import { selectLeafPhotos } from "./leafPhotoRepository";
import { checks, leafPhotos, plants } from "./schema";
import { matchLivePlant, selectSyncStatus } from "./syncedRows";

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

export interface CheckFilter extends PageRange {
  id?: string;
  plantId?: string;
}

/** Returns the visible checks in journal order. */
export function selectChecks(
  session: Session,
  { id, plantId, ...pageRange }: CheckFilter,
  time: Timestamp,
): Promise<Check[]> {
  return selectInJournalOrder(
    { time: checks.checkedAt, id: checks.id },
    pageRange,
    time,
    (range, order, rowCount) =>
      session
        .select(CHECK_COLUMNS)
        .from(checks)
        .innerJoin(plants, matchLivePlant(checks))
        .where(
          and(
            id === undefined ? undefined : eq(checks.id, id),
            plantId === undefined ? undefined : eq(checks.plantId, plantId),
            range,
          ),
        )
        .orderBy(...order)
        .limit(rowCount),
  );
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
