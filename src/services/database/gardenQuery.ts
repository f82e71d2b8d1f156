import {
  and,
  desc,
  eq,
  exists,
  isNotNull,
  isNull,
  lte,
  max,
  sql,
  type Column,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";

import { getMaxPlausibleTime } from "@/domain/futureDates";
import type { PlantNote } from "@/domain/plantSearch";
import type { GardenPlant, SyncStatus, Timestamp } from "@/domain/records";

import type { Session } from "./database";
import { careNotes, checks, leafPhotos, plants } from "./schema";

export const PLANT_COLUMNS = {
  id: plants.id,
  name: plants.name,
  species: plants.species,
  locationLabel: plants.locationLabel,
  archivedAt: plants.archivedAt,
  archiveReason: plants.archiveReason,
  coverPhotoPath: plants.coverPhotoPath,
  createdAt: plants.createdAt,
  updatedAt: plants.updatedAt,
  syncStatus: plants.syncStatus,
};

function matchAnyRecord(session: Session, syncStatus: SyncStatus): SQL {
  const [matchChecks, matchNotes] = [checks, careNotes].map((table) =>
    exists(
      session
        .select({ plantId: table.plantId })
        .from(table)
        .where(and(eq(table.syncStatus, syncStatus), eq(table.plantId, plants.id))),
    ),
  );
  return sql`${eq(plants.syncStatus, syncStatus)} or ${matchChecks} or ${matchNotes}`;
}

/** A row dated after `time` is selected only if there is no other, because its date is wrong. */
function selectLatest(
  checkedAt: Column,
  time: Timestamp,
  buildQuery: (timeRange?: SQL) => SQLWrapper,
): SQL<string | null> {
  return sql`coalesce(${buildQuery(lte(checkedAt, getMaxPlausibleTime(time)))}, ${buildQuery()})`;
}

/** Every subquery is one index seek per plant, so the cost does not depend on the check count. */
export function selectGardenPlants(session: Session, time: Timestamp): Promise<GardenPlant[]> {
  const latestCheck = alias(checks, "latest_check");
  const latestCheckId = selectLatest(checks.checkedAt, time, (timeRange) =>
    session
      .select({ id: checks.id })
      .from(checks)
      .where(and(eq(checks.plantId, plants.id), isNull(checks.deletedAt), timeRange))
      .orderBy(desc(checks.checkedAt), desc(checks.id))
      .limit(1),
  );
  const latestPhotoPath = selectLatest(leafPhotos.checkedAt, time, (timeRange) =>
    session
      .select({ path: leafPhotos.path })
      .from(leafPhotos)
      .where(and(eq(leafPhotos.plantId, plants.id), timeRange))
      .orderBy(desc(leafPhotos.checkedAt), desc(leafPhotos.severity))
      .limit(1),
  );
  const latestNote = session
    .select({ text: careNotes.text })
    .from(careNotes)
    .where(and(eq(careNotes.plantId, plants.id), isNull(careNotes.deletedAt)))
    .orderBy(desc(careNotes.performedAt), desc(careNotes.id))
    .limit(1);

  return session
    .select({
      ...PLANT_COLUMNS,
      latestCheck: {
        status: latestCheck.status,
        checkedAt: latestCheck.checkedAt,
        leaf1: latestCheck.leaf1,
        leaf2: latestCheck.leaf2,
        leaf3: latestCheck.leaf3,
        symptoms: latestCheck.symptoms,
      },
      latestPhotoPath,
      latestNote: sql<string | null>`${latestNote}`,
      overallSyncStatus: sql<SyncStatus>`case
        when ${matchAnyRecord(session, "failed")} then 'failed'
        when ${matchAnyRecord(session, "pending")} then 'pending'
        else 'synced' end`,
    })
    .from(plants)
    .leftJoin(latestCheck, eq(latestCheck.id, latestCheckId))
    .where(isNull(plants.deletedAt))
    .orderBy(plants.createdAt, plants.id);
}

/** Returns each plant's distinct care notes and field notes, newest first. */
export function selectPlantNotes(session: Session): Promise<PlantNote[]> {
  const notes = session
    .select({ plantId: careNotes.plantId, text: careNotes.text, time: careNotes.performedAt })
    .from(careNotes)
    .where(isNull(careNotes.deletedAt))
    .unionAll(
      session
        .select({
          plantId: checks.plantId,
          text: sql<string>`${checks.note}`,
          time: checks.checkedAt,
        })
        .from(checks)
        .where(and(isNull(checks.deletedAt), isNotNull(checks.note))),
    )
    .as("notes");
  return session
    .select({ plantId: notes.plantId, text: notes.text })
    .from(notes)
    .groupBy(notes.plantId, notes.text)
    .orderBy(desc(max(notes.time)));
}
