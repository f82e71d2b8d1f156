import { encodeGeohash } from "@/domain/geohash";
import type { Timestamp } from "@/domain/records";
import type { CareNoteRecord, CheckInput, CheckRecord, PlantRecord } from "@/services/api/apiTypes";
import type { careNotes, checks, plants } from "@/services/database/schema";
import { SYNCED } from "@/services/database/syncedRows";

// Outgoing fields are listed one by one, so that a new local column is never uploaded by accident.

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

export function formatPlant(row: typeof plants.$inferSelect): PlantRecord {
  const { name, species, locationLabel, createdAt } = row;
  return { ...formatVersion(row), name, species, locationLabel, createdAt: formatTime(createdAt) };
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
    note,
    checkedAt: formatTime(row.checkedAt),
    ...(backUpLocations && lat !== null && { lat, lon }),
  };
}

export function formatCareNote(row: typeof careNotes.$inferSelect): CareNoteRecord {
  const { plantId, text, createdAt } = row;
  return { ...formatVersion(row), plantId, text, createdAt: formatTime(createdAt) };
}

export function parsePlant(record: PlantRecord): typeof plants.$inferSelect {
  return { ...record, ...parseVersion(record), createdAt: Date.parse(record.createdAt) };
}

export function parseCheck(record: CheckRecord): typeof checks.$inferSelect {
  const { lat, lon } = record;
  return {
    ...record,
    ...parseVersion(record),
    checkedAt: Date.parse(record.checkedAt),
    geohash: lat === null || lon === null ? null : encodeGeohash({ lat, lon }),
  };
}

export function parseCareNote(record: CareNoteRecord): typeof careNotes.$inferSelect {
  return { ...record, ...parseVersion(record), createdAt: Date.parse(record.createdAt) };
}
