import { listDraftCaptureUris, listDraftPhotoPaths } from "@/domain/checkDraft";

import type { AppServices } from "./appServices";

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf("/") + 1);
}

/**
 * Deletes the photo files and the temporary files that no draft or check refers to.
 * Call it at launch, before a capture can start.
 */
export async function deleteOrphanedPhotos(services: AppServices): Promise<void> {
  const { photoFiles, drafts, leafPhotos } = services;
  // Files are listed first, so that a later capture is never a candidate.
  const [paths, temporaryUris] = await Promise.all([
    photoFiles.listPaths(),
    photoFiles.listTemporaryUris(),
  ]);
  // Drafts are read before checks, because saving moves a path from a draft to a check.
  const storedDrafts = await drafts.listDrafts();
  const referencedNames = new Set([
    ...storedDrafts.flatMap(listDraftPhotoPaths),
    // Names are compared, because iOS spells one directory as both /var and /private/var.
    ...storedDrafts.flatMap(listDraftCaptureUris).map(getFileName),
    ...(await leafPhotos.listAllPaths()),
  ]);
  const isOrphaned = (uri: string): boolean => !referencedNames.has(getFileName(uri));

  await photoFiles.deleteFiles(paths.filter(isOrphaned));
  await Promise.all(temporaryUris.filter(isOrphaned).map(photoFiles.deleteTemporaryFile));
}
