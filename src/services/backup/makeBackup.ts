import { isNull } from "drizzle-orm";
import { strToU8, Zip, ZipPassThrough } from "fflate";

import {
  JOURNAL_ENTRY_PATH,
  requireStorage,
  requireWithinLimit,
  type BackupJournal,
  type BackupPhoto,
} from "@/domain/backup";
import { formatBackupDocument } from "@/domain/backupDocument";
import { createEntryNamer, formatBackupFileName } from "@/domain/backupFileNames";
import type { BackupContents } from "@/domain/backupMessages";
import type { AppServices } from "@/services/appServices";
import { countRecords } from "@/services/database/recordCounts";
import type { OutputFile } from "@/services/platform/backupFiles";
import { saveSettings } from "@/services/settings";

import { countPhotos, selectBackupJournal } from "./backupSelection";
import { catchStop, throwIfCancelled, type BackupTask, type StoppedTask } from "./backupTask";

export interface MadeBackup {
  type: "made";
  share: () => Promise<void>;
  /** Photos that have a row but no file. */
  missingPhotoCount: number;
}

/** Roughly a record's line in journal.json, or a photo's reference and ZIP headers. */
const BYTES_PER_ITEM = 400;
/** fflate throws for an entry outside the years 1980 to 2099, which a wrong clock can give. */
const MIN_ENTRY_TIME = Date.UTC(1981, 0);
const MAX_ENTRY_TIME = Date.UTC(2099, 0);

export async function readBackupContents(services: AppServices): Promise<BackupContents> {
  const { clock, database, photoFiles, settings } = services;
  const { plant, check, careNote, ...photoCounts } = await database.read(async (session) => ({
    ...(await countRecords(session, (table) => isNull(table.deletedAt))),
    ...(await countPhotos(session, settings.getState().lastBackupAt, clock.getTime())),
  }));
  const itemCount = plant + check + careNote + photoCounts.photoCount;
  const byteCount = (await photoFiles.getTotalByteCount()) + itemCount * BYTES_PER_ITEM;
  return { plantCount: plant, ...photoCounts, byteCount };
}

/**
 * Streams the archive into `file`, one photo in memory at a time, and returns the number of photos
 * written. react-native-zip-archive would need a second copy of them, and on Android it neither
 * reports progress nor cancels within a directory.
 */
async function writeArchive(
  { photoFiles }: AppServices,
  journal: BackupJournal,
  file: OutputFile,
  task: BackupTask,
): Promise<number> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    file.write(bytes);
  });
  function writeEntry(path: string, bytes: Uint8Array): void {
    // JPEG data does not compress.
    const entry = new ZipPassThrough(path);
    entry.mtime = Math.min(Math.max(journal.createdAt, MIN_ENTRY_TIME), MAX_ENTRY_TIME);
    zip.add(entry);
    entry.push(bytes, true);
  }

  const getEntryPath = createEntryNamer(journal);
  const photos: BackupPhoto[] = [];
  const totalCount = journal.photos.length;
  for (const [completedCount, photo] of journal.photos.entries()) {
    task.onProgress({ phase: "pack", completedCount, totalCount });
    const bytes = await photoFiles.readBytes(photo.path);
    throwIfCancelled(task);
    if (!bytes) continue;
    const path = getEntryPath(photo);
    writeEntry(path, bytes);
    photos.push({ ...photo, path });
  }

  // The document goes last, so that it names no photo that was deleted meanwhile.
  const document = strToU8(formatBackupDocument({ ...journal, photos }));
  requireWithinLimit("journalByteCount", document.length);
  writeEntry(JOURNAL_ENTRY_PATH, document);
  zip.end();
  return photos.length;
}

async function writeBackup(services: AppServices, task: BackupTask): Promise<MadeBackup> {
  const { backupFiles, clock, database, settings } = services;
  // An earlier file is kept until now, because Android's receiving app reads it after the sheet closes.
  await backupFiles.deleteFiles();
  const { byteCount, photoCount } = await readBackupContents(services);
  requireWithinLimit("photoCount", photoCount);
  requireWithinLimit("totalByteCount", byteCount);
  requireStorage(byteCount, backupFiles.getFreeByteCount());
  task.onProgress({ phase: "pack", completedCount: 0, totalCount: photoCount });

  const journal = await database.read((session) => selectBackupJournal(session, clock.getTime()));
  const file = backupFiles.createOutputFile(formatBackupFileName(journal.createdAt));
  try {
    const writtenCount = await writeArchive(services, journal, file, task).finally(file.close);
    throwIfCancelled(task);
    await saveSettings(settings, { lastBackupAt: journal.createdAt });
    const missingPhotoCount = journal.photos.length - writtenCount;
    return { type: "made", share: file.share, missingPhotoCount };
  } catch (error) {
    file.delete();
    throw error;
  }
}

/** Writes the journal as it is now, and its photos, into a temporary ZIP file. */
export function makeBackup(
  services: AppServices,
  task: BackupTask,
): Promise<MadeBackup | StoppedTask> {
  return catchStop(task, services.reportError, () => writeBackup(services, task));
}
