import { listDraftPhotoPaths } from "@/domain/checkDraft";

import type { AppServices } from "./appServices";

/**
 * Deletes the photo files that no draft or check refers to, and the temporary files of earlier
 * captures. Call it at launch, before a capture can start.
 */
export async function deleteOrphanedPhotos(services: AppServices): Promise<void> {
  const { photoFiles, drafts, leafPhotos } = services;
  // Files are listed first, so that a later capture is never a candidate.
  const [paths, temporaryUris] = await Promise.all([
    photoFiles.listPaths(),
    photoFiles.listTemporaryUris(),
  ]);
  // Drafts are read before checks, because saving moves a path from a draft to a check.
  const draftPaths = (await drafts.listDrafts()).flatMap(listDraftPhotoPaths);
  const referencedPaths = new Set([...draftPaths, ...(await leafPhotos.listAllPaths())]);

  await photoFiles.deleteFiles(paths.filter((path) => !referencedPaths.has(path)));
  await Promise.all(temporaryUris.map(photoFiles.deleteTemporaryFile));
}
