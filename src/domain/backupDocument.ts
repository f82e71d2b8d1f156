import {
  getPhotoKey,
  type BackupCareNote,
  type BackupCheck,
  type BackupJournal,
  type BackupPlant,
} from "./backup";
import type { LeafIndex } from "./checkResult";
import type { ArchiveReason, CareNoteKind, Timestamp } from "./records";
import { Severity } from "./severity";
import type { Symptom } from "./symptoms";

// The content of journal.json, as docs/backup.md specifies it. Times are ISO 8601 strings.

export const APP_NAME = "Trefoil";
export const FORMAT_VERSION = 1;

export const SEVERITIES_BY_NAME = {
  healthy: Severity.Healthy,
  watch: Severity.Watch,
  treat: Severity.Treat,
  critical: Severity.Critical,
} as const;

type SeverityName = keyof typeof SEVERITIES_BY_NAME;

const SEVERITY_NAMES: Record<Severity, SeverityName> = ["healthy", "watch", "treat", "critical"];

export interface PlantItem {
  id: string;
  name: string;
  species: string | null;
  locationLabel: string | null;
  archived: { at: string; reason: ArchiveReason } | null;
  photo: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface LeafItem {
  severity: SeverityName;
  photo: string | null;
}

export interface CheckItem {
  id: string;
  plantId: string;
  checkedAt: string;
  leaves: [LeafItem, LeafItem, LeafItem];
  symptoms: Symptom[];
  note: string | null;
  location: { lat: number; lon: number; accuracyMeters: number | null } | null;
  updatedAt: string;
}

export interface CareNoteItem {
  id: string;
  plantId: string;
  kind: CareNoteKind | null;
  text: string;
  performedAt: string;
  createdAt: string;
  updatedAt: string;
}

type FindPhoto = (recordId: string, leafIndex: LeafIndex | null) => string | null;

function formatIsoTime(time: Timestamp): string {
  return new Date(time).toISOString();
}

function toPlantItem(plant: BackupPlant, findPhoto: FindPhoto): PlantItem {
  const { id, name, species, locationLabel, archivedAt, archiveReason } = plant;
  const isArchived = archivedAt !== null && archiveReason !== null;
  return {
    id,
    name,
    species,
    locationLabel,
    archived: isArchived ? { at: formatIsoTime(archivedAt), reason: archiveReason } : null,
    photo: findPhoto(id, null),
    createdAt: formatIsoTime(plant.createdAt),
    updatedAt: formatIsoTime(plant.updatedAt),
  };
}

function toCheckItem(check: BackupCheck, findPhoto: FindPhoto): CheckItem {
  const { id, plantId, symptoms, note, lat, lon, accuracyMeters } = check;
  const toLeafItem = (leafIndex: LeafIndex): LeafItem => ({
    severity: SEVERITY_NAMES[check[`leaf${leafIndex}`]],
    photo: findPhoto(id, leafIndex),
  });
  return {
    id,
    plantId,
    checkedAt: formatIsoTime(check.checkedAt),
    leaves: [toLeafItem(1), toLeafItem(2), toLeafItem(3)],
    symptoms,
    note,
    location: lat === null || lon === null ? null : { lat, lon, accuracyMeters },
    updatedAt: formatIsoTime(check.updatedAt),
  };
}

function toCareNoteItem(careNote: BackupCareNote): CareNoteItem {
  const { id, plantId, kind, text } = careNote;
  return {
    id,
    plantId,
    kind,
    text,
    performedAt: formatIsoTime(careNote.performedAt),
    createdAt: formatIsoTime(careNote.createdAt),
    updatedAt: formatIsoTime(careNote.updatedAt),
  };
}

/** One item a line is readable in a text editor, at half the size of indented JSON. */
function formatList(items: object[]): string {
  return `[\n${items.map((item) => JSON.stringify(item)).join(",\n")}\n]`;
}

/** The paths of `journal.photos` must be those of the archive's entries. */
export function formatBackupDocument(journal: BackupJournal): string {
  const pathsByKey = new Map(journal.photos.map((photo) => [getPhotoKey(photo), photo.path]));
  const findPhoto: FindPhoto = (recordId, leafIndex) =>
    pathsByKey.get(getPhotoKey({ recordId, leafIndex })) ?? null;
  return `{
"app": "${APP_NAME}",
"formatVersion": ${FORMAT_VERSION},
"createdAt": "${formatIsoTime(journal.createdAt)}",
"plants": ${formatList(journal.plants.map((plant) => toPlantItem(plant, findPhoto)))},
"checks": ${formatList(journal.checks.map((check) => toCheckItem(check, findPhoto)))},
"careNotes": ${formatList(journal.careNotes.map(toCareNoteItem))}
}
`;
}
