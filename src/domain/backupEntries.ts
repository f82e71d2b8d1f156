import {
  BackupRefusalError,
  JOURNAL_ENTRY_PATH,
  PHOTO_DIRECTORY,
  requireWithinLimit,
} from "./backup";
import { getFileName } from "./draftPhotos";

/** A file or a directory in a ZIP archive. */
export interface ArchiveEntry {
  path: string;
  /** Uncompressed, in bytes. */
  size: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

/** What Finder and Explorer add to a directory or to its archive. */
const SYSTEM_PATH = /(^|\/)(__MACOSX\/.*|\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini)$/i;
/** An absolute path, a backslash, or a "." or ".." segment. */
const UNSAFE_PATH = /^\/|\\|(^|\/)\.\.?(\/|$)/;

function listFiles(entries: ArchiveEntry[]): ArchiveEntry[] {
  return entries.filter(({ path, isDirectory }) => !isDirectory && !SYSTEM_PATH.test(path));
}

export function sumEntrySizes(entries: ArchiveEntry[]): number {
  return entries.reduce((sum, { size }) => sum + size, 0);
}

/** Throws unless `path` names a file directly in the photo directory below `rootPath`. */
export function requirePhotoPath(path: string, rootPath = ""): void {
  if (UNSAFE_PATH.test(path) || path !== `${rootPath}${PHOTO_DIRECTORY}/${getFileName(path)}`) {
    throw new BackupRefusalError({ type: "unexpectedPath", path });
  }
}

/**
 * Finds journal.json, which lies in a directory if the backup was unzipped and zipped again. Throws
 * if it is not safe to extract.
 */
export function findJournalEntry(entries: ArchiveEntry[]): ArchiveEntry {
  const files = listFiles(entries);
  const journal = files.find(({ path }) => getFileName(path) === JOURNAL_ENTRY_PATH);
  if (!journal) throw new BackupRefusalError({ type: "foreignArchive" });
  if (files.some(({ isEncrypted }) => isEncrypted)) {
    throw new BackupRefusalError({ type: "encryptedArchive" });
  }
  const unsafeEntry = entries.find(({ path }) => UNSAFE_PATH.test(path));
  if (unsafeEntry) throw new BackupRefusalError({ type: "unexpectedPath", path: unsafeEntry.path });
  requireWithinLimit("totalByteCount", sumEntrySizes(entries));
  requireWithinLimit("journalByteCount", journal.size);
  return journal;
}

/** Returns the photos that have content, with paths relative to `rootPath`. Refuses any other file. */
export function listPhotoEntries(entries: ArchiveEntry[], rootPath: string): ArchiveEntry[] {
  const photos = listFiles(entries).filter(({ path }) => path !== rootPath + JOURNAL_ENTRY_PATH);
  for (const { path, size } of photos) {
    requirePhotoPath(path, rootPath);
    requireWithinLimit("photoByteCount", size);
  }
  requireWithinLimit("photoCount", photos.length);
  return photos
    .filter(({ size }) => size > 0)
    .map((photo) => ({ ...photo, path: photo.path.slice(rootPath.length) }));
}
