import {
  BackupRefusalError,
  type BackupCareNote,
  type BackupCheck,
  type BackupJournal,
  type BackupPhoto,
  type BackupPlant,
} from "./backup";
import {
  FORMAT_VERSION,
  SEVERITIES_BY_NAME,
  type CareNoteItem,
  type CheckItem,
  type PlantItem,
} from "./backupDocument";
import { requirePhotoPath } from "./backupEntries";
import {
  isCareNoteItem,
  isCheckItem,
  isDocumentBody,
  isDocumentHeader,
  isPlantItem,
} from "./backupGuards";
import {
  calculateConfidence,
  calculateStatus,
  getLeafSeverities,
  LEAF_INDEXES,
} from "./checkResult";
import { encodeGeohash } from "./geohash";

export interface ParsedJournal extends BackupJournal {
  /** Items that were left out: invalid ones, repeats of an id, and those without their plant. */
  invalidCount: number;
}

function parseJson(text: string): unknown {
  try {
    // Notepad can add a byte order mark.
    return JSON.parse(text.replace(/^\uFEFF/, ""));
  } catch (cause) {
    throw new BackupRefusalError({ type: "damagedArchive" }, { cause });
  }
}

function parsePlant(item: PlantItem): BackupPlant {
  const { id, name, species, locationLabel, archived } = item;
  return {
    id,
    name,
    species,
    locationLabel,
    archivedAt: archived && Date.parse(archived.at),
    archiveReason: archived && archived.reason,
    createdAt: Date.parse(item.createdAt),
    updatedAt: Date.parse(item.updatedAt),
  };
}

function parseCheck(item: CheckItem): BackupCheck {
  const { id, plantId, leaves, symptoms, note, location } = item;
  const severities = {
    leaf1: SEVERITIES_BY_NAME[leaves[0].severity],
    leaf2: SEVERITIES_BY_NAME[leaves[1].severity],
    leaf3: SEVERITIES_BY_NAME[leaves[2].severity],
  };
  return {
    id,
    plantId,
    ...severities,
    status: calculateStatus(getLeafSeverities(severities)),
    confidence: calculateConfidence(getLeafSeverities(severities)),
    checkedAt: Date.parse(item.checkedAt),
    lat: location && location.lat,
    lon: location && location.lon,
    geohash: location && encodeGeohash(location),
    accuracyMeters: location && location.accuracyMeters,
    symptoms,
    note,
    updatedAt: Date.parse(item.updatedAt),
  };
}

function parseCareNote(item: CareNoteItem): BackupCareNote {
  const { id, plantId, kind, text } = item;
  return {
    id,
    plantId,
    kind,
    text,
    performedAt: Date.parse(item.performedAt),
    createdAt: Date.parse(item.createdAt),
    updatedAt: Date.parse(item.updatedAt),
  };
}

function listPhotos(plants: PlantItem[], checks: CheckItem[]): BackupPhoto[] {
  const references = [
    ...plants.map(({ id, photo }) => ({ recordId: id, leafIndex: null, path: photo })),
    ...checks.flatMap(({ id, leaves }) =>
      LEAF_INDEXES.map((leafIndex) => ({
        recordId: id,
        leafIndex,
        path: leaves[leafIndex - 1]?.photo,
      })),
    ),
  ];
  return references.flatMap(({ path, ...owner }) => (path ? [{ ...owner, path }] : []));
}

function removeRepeats<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Parses the text of journal.json. Throws a `BackupRefusalError` if none of it can be used. */
export function parseBackupDocument(text: string): ParsedJournal {
  const document = parseJson(text);
  if (!isDocumentHeader(document)) throw new BackupRefusalError({ type: "foreignArchive" });
  if (document.formatVersion > FORMAT_VERSION)
    throw new BackupRefusalError({ type: "newerFormat" });
  if (!isDocumentBody(document)) throw new BackupRefusalError({ type: "damagedArchive" });

  const plants = removeRepeats(document.plants.filter(isPlantItem));
  const plantIds = new Set(plants.map(({ id }) => id));
  const hasPlant = ({ plantId }: { plantId: string }): boolean => plantIds.has(plantId);
  const checks = removeRepeats(document.checks.filter(isCheckItem).filter(hasPlant));
  const careNotes = removeRepeats(document.careNotes.filter(isCareNoteItem).filter(hasPlant));
  const photos = listPhotos(plants, checks);
  for (const { path } of photos) requirePhotoPath(path);

  const itemCount = document.plants.length + document.checks.length + document.careNotes.length;
  return {
    createdAt: Date.parse(document.createdAt),
    plants: plants.map(parsePlant),
    checks: checks.map(parseCheck),
    careNotes: careNotes.map(parseCareNote),
    photos,
    invalidCount: itemCount - plants.length - checks.length - careNotes.length,
  };
}
