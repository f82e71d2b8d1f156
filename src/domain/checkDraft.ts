/** An unfinished check, stored as one JSON document a plant. */
export interface CheckDraft {
  checkId: string;
  plantId: string;
}

/** Returns the photo files that are deleted when the draft's plant is deleted. */
export function listDraftPhotoPaths(_draft: CheckDraft): string[] {
  return [];
}
