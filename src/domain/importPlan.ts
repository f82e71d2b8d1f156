import {
  getPhotoKey,
  type BackupCareNote,
  type BackupCheck,
  type BackupPhoto,
  type BackupPlant,
} from "./backup";
import type { ParsedJournal } from "./backupParser";
import type { Timestamp } from "./records";
import type { RecordCounts } from "./syncSummary";

/** What the import needs to know of a row on this phone. */
export interface LocalRecord {
  updatedAt: Timestamp;
  isDeleted: boolean;
  /** The text of an edit that the server has not confirmed, if there is one. */
  unsentText: string | null;
}

export interface LocalJournal {
  recordsById: Map<string, LocalRecord>;
  unlocatedCheckIds: Set<string>;
  /** The `getPhotoKey` of each photo whose file exists. */
  photoKeys: Set<string>;
}

export interface ImportSummary {
  addedCounts: RecordCounts;
  updatedCount: number;
  photoCount: number;
  /** Locations for checks that are already on this phone. */
  locationCount: number;
  unchangedCount: number;
  /** Newer records that are left out, because they would replace an unsent text. */
  keptEditCount: number;
  deletedCount: number;
  /** Photos that the journal names, and that the archive lacks or cannot extract. */
  missingPhotoCount: number;
  invalidCount: number;
}

export interface ImportPlan {
  /** The records to insert, or to write over their older version. */
  plants: BackupPlant[];
  checks: BackupCheck[];
  careNotes: BackupCareNote[];
  /** The checks whose location may fill in this phone's. */
  locatedChecks: BackupCheck[];
  photos: BackupPhoto[];
  summary: ImportSummary;
}

type BackupRecord = BackupPlant | BackupCheck | BackupCareNote;
type Action = "add" | "update" | "skipUnchanged" | "skipEdited" | "skipDeleted";

function getText(record: BackupRecord): string {
  if ("text" in record) return record.text;
  return "note" in record ? (record.note ?? "") : "";
}

function chooseAction(record: BackupRecord, { recordsById }: LocalJournal): Action {
  const local = recordsById.get(record.id);
  const hasDeletedPlant = "plantId" in record && recordsById.get(record.plantId)?.isDeleted;
  if (local?.isDeleted || hasDeletedPlant) return "skipDeleted";
  if (!local) return "add";
  if (local.updatedAt >= record.updatedAt) return "skipUnchanged";
  // An import makes no conflict notes, so it must not replace a text that exists only here.
  return local.unsentText && local.unsentText !== getText(record) ? "skipEdited" : "update";
}

/** Decides what opening `backup` changes. `availablePaths` are the photos that its archive holds. */
export function planImport(
  backup: ParsedJournal,
  availablePaths: Iterable<string>,
  local: LocalJournal,
): ImportPlan {
  const records = [...backup.plants, ...backup.checks, ...backup.careNotes];
  const actionsById = new Map(records.map((record) => [record.id, chooseAction(record, local)]));
  const filterRecords = <Item extends BackupRecord>(items: Item[], ...actions: Action[]): Item[] =>
    items.filter(({ id }) => actions.some((action) => action === actionsById.get(id)));

  const locatedChecks = filterRecords(
    backup.checks,
    "update",
    "skipUnchanged",
    "skipEdited",
  ).filter(({ lat }) => lat !== null);
  const absentPhotos = backup.photos.filter(
    (photo) =>
      actionsById.get(photo.recordId) !== "skipDeleted" && !local.photoKeys.has(getPhotoKey(photo)),
  );
  // A file is moved, not copied, so it can serve one reference only.
  const unusedPaths = new Set(availablePaths);
  const photos = absentPhotos.filter(({ path }) => unusedPaths.delete(path));

  return {
    plants: filterRecords(backup.plants, "add", "update"),
    checks: filterRecords(backup.checks, "add", "update"),
    careNotes: filterRecords(backup.careNotes, "add", "update"),
    locatedChecks,
    photos,
    summary: {
      addedCounts: {
        plant: filterRecords(backup.plants, "add").length,
        check: filterRecords(backup.checks, "add").length,
        careNote: filterRecords(backup.careNotes, "add").length,
      },
      updatedCount: filterRecords(records, "update").length,
      photoCount: photos.length,
      locationCount: locatedChecks.filter(({ id }) => local.unlocatedCheckIds.has(id)).length,
      unchangedCount: filterRecords(records, "skipUnchanged").length,
      keptEditCount: filterRecords(records, "skipEdited").length,
      deletedCount: filterRecords(records, "skipDeleted").length,
      missingPhotoCount: absentPhotos.length - photos.length,
      invalidCount: backup.invalidCount,
    },
  };
}
