import type { LeafIndex } from "./checkResult";
import type { CareNote, Check, Plant, Timestamp } from "./records";

export const JOURNAL_ENTRY_PATH = "journal.json";
export const PHOTO_DIRECTORY = "photos";

/** Sizes are uncompressed. The writer applies the reader's limits, so every backup can be opened. */
export const BACKUP_LIMITS = {
  totalByteCount: 50e9,
  journalByteCount: 100e6,
  photoByteCount: 50e6,
  photoCount: 100_000,
} as const;

/** Stays free beside a backup's files, so that the database can still be written. */
const RESERVED_BYTE_COUNT = 50e6;

export type BackupPlant = Pick<
  Plant,
  | "id"
  | "name"
  | "species"
  | "locationLabel"
  | "archivedAt"
  | "archiveReason"
  | "createdAt"
  | "updatedAt"
>;
export type BackupCheck = Omit<Check, "syncStatus">;
export type BackupCareNote = Omit<CareNote, "syncStatus">;

export interface BackupPhoto {
  /** The id of a check, or of a plant. */
  recordId: string;
  /** Null for a plant's cover photo. */
  leafIndex: LeafIndex | null;
  path: string;
}

/** The live records of a journal. */
export interface BackupJournal {
  createdAt: Timestamp;
  plants: BackupPlant[];
  checks: BackupCheck[];
  careNotes: BackupCareNote[];
  photos: BackupPhoto[];
}

export interface BackupProgress {
  phase: "pack" | "unpack" | "add";
  completedCount: number;
  totalCount: number;
}

/**
 * - `invalidArchive`: the file has no ZIP directory, because it is truncated or of another type
 * - `damagedArchive`: `journal.json` cannot be extracted or parsed
 * - `foreignArchive`: the ZIP holds no `journal.json` of Trefoil's
 * - `unexpectedPath`: an entry or a photo reference lies outside `photos/`
 */
export type BackupRefusal =
  | { type: "lowStorage"; missingByteCount: number }
  | { type: "unexpectedPath"; path: string }
  | { type: "limitExceeded"; limit: keyof typeof BACKUP_LIMITS }
  | {
      type:
        "invalidArchive" | "damagedArchive" | "foreignArchive" | "encryptedArchive" | "newerFormat";
    };

export class BackupRefusalError extends Error {
  constructor(
    readonly refusal: BackupRefusal,
    options?: ErrorOptions,
  ) {
    super(`the backup was refused with type ${refusal.type}`, options);
  }
}

export function requireWithinLimit(limit: keyof typeof BACKUP_LIMITS, value: number): void {
  if (value > BACKUP_LIMITS[limit]) throw new BackupRefusalError({ type: "limitExceeded", limit });
}

export function requireStorage(requiredByteCount: number, freeByteCount: number): void {
  const missingByteCount = requiredByteCount + RESERVED_BYTE_COUNT - freeByteCount;
  if (missingByteCount > 0) throw new BackupRefusalError({ type: "lowStorage", missingByteCount });
}

/** Identifies the leaf or the plant that a photo shows. */
export function getPhotoKey({ recordId, leafIndex }: Omit<BackupPhoto, "path">): string {
  return `${recordId} ${leafIndex}`;
}
