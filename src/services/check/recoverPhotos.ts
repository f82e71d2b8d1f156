import { listDraftPhotoPaths } from "@/domain/checkDraft";
import { getFileName, isCapturePath, toCapturePath } from "@/domain/draftPhotos";

import { compressCapture, replaceSavedCapture } from "./photoStorage";
import type { AppServices } from "../appServices";

/**
 * Finishes the work on photos that the end of the app interrupted: deletes the files that nothing
 * refers to, and compresses the captures of saved checks. Call it at launch, before a capture can
 * start. Returns whether it changed a check's photo.
 */
export async function recoverPhotos(services: AppServices): Promise<boolean> {
  const { photoFiles, drafts, leafPhotos, plants } = services;
  // Files are listed first, so that a later capture is never a candidate.
  const [paths, temporaryUris] = await Promise.all([
    photoFiles.listPaths(),
    photoFiles.listTemporaryUris(),
  ]);
  // Drafts are read before checks, because saving moves a path from a draft to a check.
  const draftPaths = new Set((await drafts.listDrafts()).flatMap(listDraftPhotoPaths));
  const savedPaths = new Set(await leafPhotos.listAllPaths());
  const coverPaths = new Set(await plants.listCoverPhotoPaths());

  await photoFiles.deleteFiles(
    paths.filter((path) => !draftPaths.has(path) && !savedPaths.has(path) && !coverPaths.has(path)),
  );
  for (const uri of temporaryUris) {
    // A draft of release 1.0.0 left its capture in the camera's cache.
    const capturePath = toCapturePath(getFileName(uri));
    if (draftPaths.has(capturePath)) await photoFiles.saveFile(uri, capturePath);
    else await photoFiles.deleteTemporaryFile(uri);
  }

  const capturePaths = paths.filter((path) => isCapturePath(path) && savedPaths.has(path));
  for (const capturePath of capturePaths) {
    await compressCapture(services, capturePath)
      .then((path) => replaceSavedCapture(services, capturePath, path))
      .catch((error: unknown) => services.reportError("compressCapture", error));
  }
  return capturePaths.length > 0;
}
