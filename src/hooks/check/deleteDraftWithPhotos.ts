import { listDraftCaptureUris, listDraftPhotoPaths, type CheckDraft } from "@/domain/checkDraft";
import type { AppServices } from "@/services/appServices";

/** Deletes the files first: on a full disk, that frees the space that the row's deletion needs. */
export async function deleteDraftWithPhotos(
  services: AppServices,
  draft: CheckDraft,
): Promise<void> {
  await services.photoFiles.deleteFiles(listDraftPhotoPaths(draft));
  await Promise.all(listDraftCaptureUris(draft).map(services.photoFiles.deleteTemporaryFile));
  await services.drafts.deleteDraft(draft.plantId);
}
