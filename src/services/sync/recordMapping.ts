import type { Timestamp } from "@/domain/records";
import type {
  CareNoteInput,
  CareNoteRecord,
  CheckInput,
  CheckRecord,
  PlantInput,
  PlantRecord,
} from "@/services/api/apiTypes";
import type { careNotes, checks, plants } from "@/services/database/schema";
import { SYNCED } from "@/services/database/syncedRows";

// Fields are listed one by one, so that a local column is never uploaded or overwritten by accident.

type PlantRow = typeof plants.$inferSelect;
type CheckRow = typeof checks.$inferSelect;
type CareNoteRow = typeof careNotes.$inferSelect;

/** The server keeps tombstones, so they omit the user's content. This fills the required fields. */
const TOMBSTONE_TEXT = "Deleted";

/** The name of a plant that this phone has only ever received as a tombstone. */
export const UNKNOWN_PLANT_NAME = "";

export interface Version<Time> {
  id: string;
  updatedAt: Time;
  deletedAt: Time | null;
}

function formatTime(time: Timestamp): string {
  return new Date(time).toISOString();
}

function formatNullableTime(time: Timestamp | null): string | null {
  return time === null ? null : formatTime(time);
}

function parseNullableTime(time: string | null): Timestamp | null {
  return time === null ? null : Date.parse(time);
}

function formatVersion(
  row: PlantRow | CheckRow | CareNoteRow,
): Version<string> & { baseUpdatedAt: string | null } {
  return {
    id: row.id,
    updatedAt: formatTime(row.updatedAt),
    deletedAt: formatNullableTime(row.deletedAt),
    baseUpdatedAt: formatNullableTime(row.serverUpdatedAt),
  };
}

export function parseVersion(
  record: Version<string>,
): Version<Timestamp> & typeof SYNCED & { serverUpdatedAt: Timestamp } {
  const updatedAt = Date.parse(record.updatedAt);
  const deletedAt = parseNullableTime(record.deletedAt);
  return { id: record.id, updatedAt, deletedAt, serverUpdatedAt: updatedAt, ...SYNCED };
}

export function formatPlant(row: PlantRow): PlantInput {
  const { name, species, locationLabel, archiveReason } = row;
  const archivedAt = formatNullableTime(row.archivedAt);
  return {
    ...formatVersion(row),
    createdAt: formatTime(row.createdAt),
    ...(row.deletedAt === null
      ? { name, species, locationLabel, archivedAt, archiveReason }
      : { name: TOMBSTONE_TEXT, species: null, locationLabel: null }),
  };
}

/** With a null `locationGeneration`, the coordinates stay on the phone. */
export function formatCheck(row: CheckRow, locationGeneration: number | null): CheckInput {
  const { plantId, leaf1, leaf2, leaf3, status, confidence, note, symptoms, lat, lon } = row;
  return {
    ...formatVersion(row),
    plantId,
    leaf1,
    leaf2,
    leaf3,
    status,
    confidence,
    checkedAt: formatTime(row.checkedAt),
    ...(row.deletedAt === null ? { note, symptoms } : { note: null }),
    ...(locationGeneration !== null && lat !== null && { lat, lon, locationGeneration }),
  };
}

export function formatCareNote(row: CareNoteRow): CareNoteInput {
  const { plantId, text, kind } = row;
  return {
    ...formatVersion(row),
    plantId,
    createdAt: formatTime(row.createdAt),
    ...(row.deletedAt === null
      ? { text, kind, performedAt: formatTime(row.performedAt) }
      : { text: TOMBSTONE_TEXT }),
  };
}

export function parsePlant(record: PlantRecord): typeof plants.$inferInsert {
  const { name, species, locationLabel, archiveReason } = record;
  return {
    ...parseVersion(record),
    name: record.deletedAt === null ? name : UNKNOWN_PLANT_NAME,
    species,
    locationLabel,
    archivedAt: parseNullableTime(record.archivedAt),
    archiveReason,
    createdAt: Date.parse(record.createdAt),
  };
}

/** The location is no part of a version: `fillLocations` merges it. */
export function parseCheck(record: CheckRecord): typeof checks.$inferInsert {
  const { plantId, leaf1, leaf2, leaf3, status, confidence, note, symptoms } = record;
  return {
    ...parseVersion(record),
    plantId,
    leaf1,
    leaf2,
    leaf3,
    status,
    confidence,
    note,
    symptoms,
    checkedAt: Date.parse(record.checkedAt),
  };
}

export function parseCareNote(record: CareNoteRecord): typeof careNotes.$inferInsert {
  const { plantId, text, kind } = record;
  return {
    ...parseVersion(record),
    plantId,
    text,
    kind,
    performedAt: Date.parse(record.performedAt),
    createdAt: Date.parse(record.createdAt),
  };
}
