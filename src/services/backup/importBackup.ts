import type { BackupPhoto } from "@/domain/backup";
import { renamePhoto } from "@/domain/backupFileNames";
import { planImport, type ImportSummary } from "@/domain/importPlan";
import type { AppServices } from "@/services/appServices";
import { deletePhotoFiles } from "@/services/check/photoStorage";
import type { SyncRun } from "@/services/sync/syncRun";

import { selectLocalJournal } from "./backupSelection";
import { catchStop, throwIfCancelled, type BackupTask, type StoppedTask } from "./backupTask";
import { extractPhotos, type UrisByPath } from "./extractPhotos";
import { writeImportRows } from "./importRows";
import type { OpenedBackup } from "./openBackup";

export interface ImportedBackup {
  type: "imported";
  summary: ImportSummary;
}

/**
 * Moves the files under new names, and commits their rows last, in one transaction. A kill before
 * the commit leaves only files that no row names, which `recoverPhotos` deletes at the next launch.
 */
async function storeBackup(
  services: AppServices,
  run: SyncRun,
  { journal }: OpenedBackup,
  urisByPath: UrisByPath,
  task: BackupTask,
): Promise<ImportSummary> {
  const { database, photoFiles, createId } = services;
  const photos: BackupPhoto[] = [];
  try {
    return await database.write(async (session) => {
      // Sync may have changed the journal since the preview.
      const local = await selectLocalJournal(session, await photoFiles.listPaths());
      const plan = planImport(journal, urisByPath.keys(), local);
      const totalCount = plan.photos.length;
      for (const photo of plan.photos) {
        throwIfCancelled(task);
        task.onProgress({ phase: "add", completedCount: photos.length, totalCount });
        const uri = urisByPath.get(photo.path);
        if (uri === undefined) throw new Error("plan.photos has a path that was not extracted");
        const path = renamePhoto(photo.path, `${createId()}.jpg`);
        photos.push({ ...photo, path });
        await photoFiles.saveFile(uri, path);
      }
      await writeImportRows(run, session, { ...plan, photos });
      throwIfCancelled(task);
      return plan.summary;
    });
  } catch (error) {
    await deletePhotoFiles(
      services,
      photos.map(({ path }) => path),
    );
    throw error;
  }
}

/** Adds all that is readable in `backup`, or nothing. It can be called again after any other result. */
export function importBackup(
  services: AppServices,
  backup: OpenedBackup,
  task: BackupTask,
): Promise<ImportedBackup | StoppedTask> {
  const { reportError, sync } = services;
  return catchStop<ImportedBackup>(task, reportError, async () => {
    const urisByPath = await extractPhotos(services, backup, task);
    task.onProgress({ phase: "add", completedCount: 0, totalCount: backup.preview.photoCount });
    try {
      // An erase deletes rows and then files, so an import between the two would lose its photos.
      const summary = await sync.runExclusive((run) =>
        storeBackup(services, run, backup, urisByPath, task),
      );
      return { type: "imported", summary };
    } finally {
      sync.notifyChange();
      sync.requestSync();
    }
  });
}
