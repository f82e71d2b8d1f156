import { PHOTO_DIRECTORY, requireStorage } from "@/domain/backup";
import { sumEntrySizes } from "@/domain/backupEntries";
import { getFileName } from "@/domain/draftPhotos";
import type { AppServices } from "@/services/appServices";

import { throwIfCancelled, type BackupTask } from "./backupTask";
import type { OpenedBackup } from "./openBackup";

/** The URI of each extracted photo, by the path that the journal names it with. */
export type UrisByPath = Map<string, string>;

async function extractTogether(
  { archive, rootPath, photoEntries }: OpenedBackup,
  task: BackupTask,
): Promise<UrisByPath> {
  const totalCount = photoEntries.length;
  const onProgress = (fraction: number): void =>
    task.onProgress({
      phase: "unpack",
      completedCount: Math.floor(fraction * totalCount),
      totalCount,
    });
  onProgress(0);
  const options = { signal: task.signal, onProgress };
  const urisByName = await archive.extractDirectory(rootPath + PHOTO_DIRECTORY, options);
  return new Map(
    photoEntries.flatMap(({ path }) => {
      const uri = urisByName.get(getFileName(path));
      return uri === undefined ? [] : [[path, uri]];
    }),
  );
}

/** The ZIP library has one error for a damaged entry, a failed write and a cancellation. */
function reportDamagedEntry(services: AppServices, task: BackupTask, error: unknown): void {
  throwIfCancelled(task);
  if (services.photoFiles.isStorageFull()) throw error;
  services.reportError("extractPhoto", error);
}

async function extractSeparately(
  services: AppServices,
  { archive, rootPath, photoEntries }: OpenedBackup,
  task: BackupTask,
): Promise<UrisByPath> {
  const urisByPath: UrisByPath = new Map();
  for (const [completedCount, { path, size }] of photoEntries.entries()) {
    task.onProgress({ phase: "unpack", completedCount, totalCount: photoEntries.length });
    throwIfCancelled(task);
    try {
      urisByPath.set(path, await archive.extractFile({ path: rootPath + path, size }));
    } catch (error) {
      reportDamagedEntry(services, task, error);
    }
  }
  return urisByPath;
}

/** Leaves out the photos that are damaged. */
export async function extractPhotos(
  services: AppServices,
  backup: OpenedBackup,
  task: BackupTask,
): Promise<UrisByPath> {
  if (backup.preview.photoCount === 0) return new Map();
  requireStorage(sumEntrySizes(backup.photoEntries), services.backupFiles.getFreeByteCount());
  try {
    // Every call to the library reads the whole ZIP directory, so one call is the linear way.
    return await extractTogether(backup, task);
  } catch (error) {
    // It stops at the first damaged entry, and does not name it.
    reportDamagedEntry(services, task, error);
    return extractSeparately(services, backup, task);
  }
}
