import { encodeGeohash } from "@/domain/geohash";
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

// Outgoing fields are listed one by one, so that a new local column is never uploaded by accident.

/** The server keeps tombstones, so they omit the user's text. This fills the required fields. */
const TOMBSTONE_TEXT = "Deleted";

interface Version<Time> {
  id: string;
  updatedAt: Time;
  deletedAt: Time | null;
}

function formatTime(time: Timestamp): string {
  return new Date(time).toISOString();
}

function formatVersion({ id, updatedAt, deletedAt }: Version<Timestamp>): Version<string> {
  return {
    id,
    updatedAt: formatTime(updatedAt),
    deletedAt: deletedAt === null ? null : formatTime(deletedAt),
  };
}

function parseVersion(record: Version<string>): Version<Timestamp> & typeof SYNCED {
  return {
    id: record.id,
    updatedAt: Date.parse(record.updatedAt),
    deletedAt: record.deletedAt === null ? null : Date.parse(record.deletedAt),
    ...SYNCED,
  };
}

export function formatPlant(row: typeof plants.$inferSelect): PlantInput {
  const { name, species, locationLabel, createdAt } = row;
  return {
    ...formatVersion(row),
    ...(row.deletedAt === null
      ? { name, species, locationLabel }
      : { name: TOMBSTONE_TEXT, species: null, locationLabel: null }),
    createdAt: formatTime(createdAt),
  };
}

export function formatCheck(row: typeof checks.$inferSelect, backUpLocations: boolean): CheckInput {
  const { plantId, leaf1, leaf2, leaf3, status, confidence, note, lat, lon } = row;
  return {
    ...formatVersion(row),
    plantId,
    leaf1,
    leaf2,
    leaf3,
    status,
    confidence,
    note: row.deletedAt === null ? note : null,
    checkedAt: formatTime(row.checkedAt),
    ...(backUpLocations && lat !== null && { lat, lon }),
  };
}

export function formatCareNote(row: typeof careNotes.$inferSelect): CareNoteInput {
  const { plantId, text, createdAt } = row;
  return {
    ...formatVersion(row),
    plantId,
    text: row.deletedAt === null ? text : TOMBSTONE_TEXT,
    createdAt: formatTime(createdAt),
  };
}

export function parsePlant(record: PlantRecord): typeof plants.$inferSelect {
  return {
    ...record,
    ...parseVersion(record),
    createdAt: Date.parse(record.createdAt),
    archivedAt: null,
    archiveReason: null,
    coverPhotoPath: null,
  };
}

export function parseCheck(record: CheckRecord): typeof checks.$inferSelect {
  const { lat, lon } = record;
  return {
    ...record,
    ...parseVersion(record),
    checkedAt: Date.parse(record.checkedAt),
    accuracyMeters: null,
    symptoms: [],
    geohash: lat === null || lon === null ? null : encodeGeohash({ lat, lon }),
  };
}

export function parseCareNote(record: CareNoteRecord): typeof careNotes.$inferSelect {
  const createdAt = Date.parse(record.createdAt);
  return { ...record, ...parseVersion(record), createdAt, kind: null, performedAt: createdAt };
}
