import type { StorageFailure } from "@/domain/checkState";

import type { AppServices } from "../appServices";

/** Logs `error`, and returns the cause to show to the user. */
export function reportStorageFailure(
  services: AppServices,
  operation: string,
  error: unknown,
): StorageFailure {
  services.reportError(operation, error);
  return services.photoFiles.isStorageFull() ? "storageFull" : "writeFailed";
}

/** Never rejects: `recoverPhotos` deletes a remaining file at the next launch. */
export function deletePhotoFiles(services: AppServices, paths: string[]): Promise<void> {
  return services.photoFiles
    .deleteFiles(paths)
    .catch((error: unknown) => services.reportError("deletePhotoFiles", error));
}

/** Moves the temporary file at `uri` into the photo directory, or deletes it if that fails. */
export async function storeTemporaryFile(
  { photoFiles }: AppServices,
  uri: string,
  path: string,
): Promise<void> {
  try {
    await photoFiles.saveFile(uri, path);
  } catch (error) {
    await photoFiles.deleteFiles([path]);
    throw error;
  } finally {
    await photoFiles.deleteTemporaryFile(uri);
  }
}

/** Stores a compressed copy of the capture, and returns its path. The capture itself is kept. */
export async function compressCapture(services: AppServices, capturePath: string): Promise<string> {
  const uri = await services.compressPhoto(services.photoFiles.getUri(capturePath));
  const path = `${services.createId()}.jpg`;
  await storeTemporaryFile(services, uri, path);
  return path;
}

/** Points a saved check at the compressed `path`, and deletes the files that no check uses. */
export async function replaceSavedCapture(
  services: AppServices,
  capturePath: string,
  path: string,
): Promise<void> {
  const isReplaced = await services.leafPhotos.replacePath(capturePath, path);
  await deletePhotoFiles(services, isReplaced ? [capturePath] : [capturePath, path]);
}
