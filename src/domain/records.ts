import type { LeafIndex } from "./checkResult";
import type { Severity } from "./severity";
import type { Symptom } from "./symptoms";

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export type SyncStatus = "pending" | "synced" | "failed";

export const ARCHIVE_REASONS = ["died", "harvested", "removed"] as const;
export type ArchiveReason = (typeof ARCHIVE_REASONS)[number];

/** Only sync creates a `conflict` note. It holds the text that lost to another phone's edit. */
export const CARE_NOTE_KINDS = ["treatment", "pruning", "feeding", "watering", "conflict"] as const;
export type CareNoteKind = (typeof CARE_NOTE_KINDS)[number];

export interface Plant {
  id: string;
  name: string;
  species: string | null;
  locationLabel: string | null;
  /** Null exactly when `archiveReason` is. */
  archivedAt: Timestamp | null;
  archiveReason: ArchiveReason | null;
  /** Relative to the photo directory. Not synced. */
  coverPhotoPath: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  syncStatus: SyncStatus;
}

export interface Check {
  id: string;
  plantId: string;
  leaf1: Severity;
  leaf2: Severity;
  leaf3: Severity;
  status: Severity;
  confidence: number;
  checkedAt: Timestamp;
  lat: number | null;
  lon: number | null;
  geohash: string | null;
  /** The radius of uncertainty of `lat` and `lon`, if known. Not synced. */
  accuracyMeters: number | null;
  /** Without duplicates. */
  symptoms: Symptom[];
  note: string | null;
  updatedAt: Timestamp;
  syncStatus: SyncStatus;
}

export interface LeafPhoto {
  checkId: string;
  leafIndex: LeafIndex;
  /** Relative to the photo directory, because iOS moves the app container on update. */
  path: string;
}

export interface CareNote {
  id: string;
  plantId: string;
  text: string;
  kind: CareNoteKind | null;
  /** When the care was given. Defaults to `createdAt`. */
  performedAt: Timestamp;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  syncStatus: SyncStatus;
}

export interface CheckWithPhotos extends Check {
  /** In leaf order. A leaf without a photo has no entry. */
  photos: LeafPhoto[];
}

export type LatestCheck = Pick<
  Check,
  "status" | "checkedAt" | "leaf1" | "leaf2" | "leaf3" | "symptoms"
>;

export interface GardenPlant extends Plant {
  /** From 2, if older plants have the same name and location label. */
  duplicateNumber?: number;
  latestCheck: LatestCheck | null;
  /** The worst leaf of the latest check that has photos. */
  latestPhotoPath: string | null;
  /** The text of the latest care note. */
  latestNote: string | null;
  /** The worst sync status among the plant, its checks and its care notes. */
  overallSyncStatus: SyncStatus;
}
