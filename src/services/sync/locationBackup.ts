import { and, eq, inArray, isNotNull, isNull, sql, type SQL } from "drizzle-orm";

import { encodeGeohash } from "@/domain/geohash";
import type { ChangePage, CheckInput, CheckRecord } from "@/services/api/apiTypes";
import type { Session } from "@/services/database/database";
import { checkpoints, checks, coordinateDeletions } from "@/services/database/schema";
import { QUEUED } from "@/services/database/syncedRows";
import { saveSettings } from "@/services/settings";

import { readCheckpoint } from "./checkpoint";
import { deleteNotices, insertNotice } from "./storedNotices";
import type { SyncRun } from "./syncRun";

/** Returns the generation to send coordinates with, or null if none may be sent. */
export async function readUploadGeneration(run: SyncRun, session: Session): Promise<number | null> {
  if (!run.settings.getState().backUpLocations) return null;
  return (await readCheckpoint(session))?.locationGeneration ?? null;
}

/** Queues located checks without editing them: the server fills coordinates in any version. */
export async function queueLocatedChecks(session: Session, condition?: SQL): Promise<boolean> {
  const rows = await session
    .update(checks)
    .set(QUEUED)
    // The unary plus keeps SQLite from scanning the status index instead of using `condition`.
    .where(and(condition, isNotNull(checks.lat), sql`+${checks.syncStatus} = 'synced'`))
    .returning({ id: checks.id });
  return rows.length > 0;
}

/** While the backup is on, queues those of `serverChecks` that lack this phone's coordinates. */
export async function queueMissingLocations(
  run: SyncRun,
  session: Session,
  serverChecks: Pick<CheckInput, "id" | "lat">[],
): Promise<boolean> {
  if ((await readUploadGeneration(run, session)) === null) return false;
  const ids = serverChecks.filter(({ lat }) => typeof lat !== "number").map(({ id }) => id);
  return queueLocatedChecks(session, inArray(checks.id, ids));
}

/** Gives each live check without a location that of its record. Returns the ids that got one. */
export async function fillLocations(
  session: Session,
  records: Pick<CheckRecord, "id" | "lat" | "lon">[],
): Promise<string[]> {
  const locations = records.flatMap(({ id, lat, lon }) =>
    lat === null || lon === null ? [] : [{ id, lat, lon, geohash: encodeGeohash({ lat, lon }) }],
  );
  if (locations.length === 0) return [];
  const rows = await session
    .update(checks)
    .set({
      lat: sql`value ->> 'lat'`,
      lon: sql`value ->> 'lon'`,
      geohash: sql`value ->> 'geohash'`,
    })
    .from(sql`json_each(${JSON.stringify(locations)})`)
    .where(and(eq(checks.id, sql`value ->> 'id'`), isNull(checks.lat), isNull(checks.deletedAt)))
    .returning({ id: checks.id });
  return rows.map(({ id }) => id);
}

/** A new generation means that a phone has removed the server's coordinates. */
async function applyGeneration(
  run: SyncRun,
  session: Session,
  generation: number,
): Promise<boolean> {
  const knownGeneration = (await readCheckpoint(session))?.locationGeneration ?? null;
  if (generation === knownGeneration) return false;
  await session.update(checkpoints).set({ locationGeneration: generation });

  const { backUpLocations } = run.settings.getState();
  if (knownGeneration === null) return backUpLocations && queueLocatedChecks(session);
  await deleteNotices(session, "serverLocations");
  if (backUpLocations) {
    await insertNotice(session, "locationBackupOff");
    await saveSettings(run.settings, { backUpLocations: false });
  }
  return true;
}

/** Call it after `page` is merged. Returns whether anything that a screen shows has changed. */
export async function reconcileLocationBackup(
  run: SyncRun,
  session: Session,
  page: ChangePage,
): Promise<boolean> {
  const hasChanges = await applyGeneration(run, session, page.locationGeneration);
  if (run.settings.getState().backUpLocations) {
    return (await queueMissingLocations(run, session, page.checks)) || hasChanges;
  }
  if (page.checks.every(({ lat }) => lat === null)) return hasChanges;
  if ((await session.$count(coordinateDeletions)) > 0) return hasChanges;
  await deleteNotices(session, "locationBackupOff");
  await insertNotice(session, "serverLocations");
  return true;
}
