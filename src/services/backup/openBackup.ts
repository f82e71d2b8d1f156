import {
  BackupRefusalError,
  JOURNAL_ENTRY_PATH,
  requireStorage,
  requireWithinLimit,
} from "@/domain/backup";
import { findJournalEntry, listPhotoEntries, type ArchiveEntry } from "@/domain/backupEntries";
import { parseBackupDocument, type ParsedJournal } from "@/domain/backupParser";
import { planImport, type ImportSummary } from "@/domain/importPlan";
import type { AppServices } from "@/services/appServices";
import type { PickedArchive } from "@/services/platform/backupFiles";

import { selectLocalJournal } from "./backupSelection";
import { catchStop, throwIfCancelled, type BackupTask, type StoppedTask } from "./backupTask";

/** A validated backup. Its owner must call `archive.close`. */
export interface OpenedBackup {
  type: "opened";
  archive: PickedArchive;
  rootPath: string;
  journal: ParsedJournal;
  /** Their paths are relative to `rootPath`. */
  photoEntries: ArchiveEntry[];
  /** What an import would do now. */
  preview: ImportSummary;
}

async function readArchive(services: AppServices, archive: PickedArchive): Promise<OpenedBackup> {
  const { backupFiles, database, photoFiles } = services;
  requireWithinLimit("totalByteCount", archive.byteCount);
  requireStorage(archive.copyByteCount + archive.byteCount, backupFiles.getFreeByteCount());
  await archive.load();

  const entries = await archive.listEntries().catch((cause: unknown) => {
    throw new BackupRefusalError({ type: "invalidArchive" }, { cause });
  });
  const journalEntry = findJournalEntry(entries);
  const rootPath = journalEntry.path.slice(0, -JOURNAL_ENTRY_PATH.length);
  const text = await archive.readText(journalEntry).catch((cause: unknown) => {
    // The ZIP library has one error for a damaged entry and for a failed write.
    if (photoFiles.isStorageFull()) throw cause;
    throw new BackupRefusalError({ type: "damagedArchive" }, { cause });
  });
  // The version is read first, because a newer format may have other entries.
  const journal = parseBackupDocument(text);
  const photoEntries = listPhotoEntries(entries, rootPath);

  const storedPaths = await photoFiles.listPaths();
  const local = await database.read((session) => selectLocalJournal(session, storedPaths));
  const entryPaths = photoEntries.map(({ path }) => path);
  const { summary } = planImport(journal, entryPaths, local);
  return { type: "opened", archive, rootPath, journal, photoEntries, preview: summary };
}

/** Has the user pick a file, and validates it. Writes nothing but temporary files. */
export function openBackup(
  services: AppServices,
  task: Pick<BackupTask, "signal">,
): Promise<OpenedBackup | StoppedTask> {
  return catchStop<OpenedBackup | StoppedTask>(task, services.reportError, async () => {
    const archive = await services.backupFiles.pickArchive();
    if (!archive) return { type: "cancelled" };
    try {
      const backup = await readArchive(services, archive);
      throwIfCancelled(task);
      return backup;
    } catch (error) {
      await archive.close();
      throw error;
    }
  });
}
