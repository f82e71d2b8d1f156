import { and, between, eq, getTableColumns, isNotNull, isNull, sql, type SQL } from "drizzle-orm";

import { getPhotoKey, type BackupJournal, type BackupPhoto } from "@/domain/backup";
import type { LocalJournal, LocalRecord } from "@/domain/importPlan";
import type { Timestamp } from "@/domain/records";
import type { Session } from "@/services/database/database";
import { careNotes, checks, leafPhotos, plants } from "@/services/database/schema";
import { matchLivePlant, selectText, type ChildTable } from "@/services/database/syncedRows";

const HAS_COVER_PHOTO = and(isNull(plants.deletedAt), isNotNull(plants.coverPhotoPath));

async function selectPhotos(session: Session): Promise<BackupPhoto[]> {
  const coverRows = await session
    .select({ recordId: plants.id, path: sql<string>`${plants.coverPhotoPath}` })
    .from(plants)
    .where(HAS_COVER_PHOTO);
  const leafRows = await session
    .select({
      recordId: leafPhotos.checkId,
      leafIndex: leafPhotos.leafIndex,
      path: leafPhotos.path,
    })
    .from(leafPhotos)
    .innerJoin(plants, and(eq(plants.id, leafPhotos.plantId), isNull(plants.deletedAt)));
  return [...coverRows.map((row) => ({ ...row, leafIndex: null })), ...leafRows];
}

/** A check dated after `now` came from a wrong clock, so it is not known to be newer. */
export async function countPhotos(
  session: Session,
  lastBackupAt: Timestamp | null,
  now: Timestamp,
): Promise<{ photoCount: number; newerPhotoCount: number }> {
  return {
    photoCount:
      (await session.$count(leafPhotos)) + (await session.$count(plants, HAS_COVER_PHOTO)),
    newerPhotoCount:
      lastBackupAt === null
        ? 0
        : await session.$count(leafPhotos, between(leafPhotos.checkedAt, lastBackupAt + 1, now)),
  };
}

/** The paths of its photos are relative to the photo directory. */
export async function selectBackupJournal(
  session: Session,
  createdAt: Timestamp,
): Promise<BackupJournal> {
  return {
    createdAt,
    plants: await session
      .select()
      .from(plants)
      .where(isNull(plants.deletedAt))
      .orderBy(plants.createdAt, plants.id),
    checks: await session
      .select(getTableColumns(checks))
      .from(checks)
      .innerJoin(plants, matchLivePlant(checks))
      .orderBy(checks.checkedAt, checks.id),
    careNotes: await session
      .select(getTableColumns(careNotes))
      .from(careNotes)
      .innerJoin(plants, matchLivePlant(careNotes))
      .orderBy(careNotes.performedAt, careNotes.id),
    photos: await selectPhotos(session),
  };
}

function selectUnsentText(table: ChildTable): SQL<string | null> {
  return sql`iif(${table.replacedTexts} is not null
    and ${table.serverUpdatedAt} is not ${table.updatedAt}, ${selectText(table)}, null)`;
}

/** `storedPaths` are the files in the photo directory. A row whose file is gone counts as absent. */
export async function selectLocalJournal(
  session: Session,
  storedPaths: string[],
): Promise<LocalJournal> {
  const recordsById = new Map<string, LocalRecord>();
  for (const table of [plants, checks, careNotes]) {
    const rows = await session
      .select({
        id: table.id,
        updatedAt: table.updatedAt,
        deletedAt: table.deletedAt,
        unsentText: "plantId" in table ? selectUnsentText(table) : sql<null>`null`,
      })
      .from(table);
    for (const { id, updatedAt, deletedAt, unsentText } of rows) {
      recordsById.set(id, { updatedAt, isDeleted: deletedAt !== null, unsentText });
    }
  }
  const unlocatedChecks = await session
    .select({ id: checks.id })
    .from(checks)
    .where(isNull(checks.lat));
  const paths = new Set(storedPaths);
  const photos = (await selectPhotos(session)).filter(({ path }) => paths.has(path));
  return {
    recordsById,
    unlocatedCheckIds: new Set(unlocatedChecks.map(({ id }) => id)),
    photoKeys: new Set(photos.map(getPhotoKey)),
  };
}
