import type { CheckDraft } from "./checkDraft";
import { LEAF_INDEXES, type LeafIndex } from "./checkResult";
import type { CheckState, StorageFailure } from "./checkState";

const CAUSES: Record<StorageFailure, string> = {
  storageFull: "storage is full",
  writeFailed: "its file couldn't be written",
};

/** Names the leaf, the cause and what was kept. */
export function formatPhotoFailure(
  draft: CheckDraft,
  leafIndex: LeafIndex,
  failure: StorageFailure,
): string {
  return draft.leaves[leafIndex].photoPath === null
    ? `Leaf ${leafIndex} has no photo, because ${CAUSES[failure]}. Its rating still counts.`
    : `Leaf ${leafIndex}'s new photo wasn't stored, because ${CAUSES[failure]}. The earlier one is kept.`;
}

export function formatDraftFailure(failure: StorageFailure): string {
  return failure === "storageFull"
    ? "Your progress can't be stored, because storage is full. Free some up, and keep Trefoil open until the check is saved."
    : "Your progress can't be stored. Keep Trefoil open until the check is saved.";
}

/** Returns null if the saved check has each photo that was taken for it. */
export function formatMissingPhotos({ draft, photoFailures }: CheckState): string | null {
  const leafIndexes = LEAF_INDEXES.filter(
    (leafIndex) => photoFailures[leafIndex] !== null && draft.leaves[leafIndex].photoPath === null,
  );
  if (leafIndexes.length === 0) return null;
  const leafList = leafIndexes.join(", ").replace(/, (\d)$/, " and $1");
  const photos = leafIndexes.length === 1 ? "a photo of leaf" : "photos of leaves";
  const isFull = leafIndexes.some((leafIndex) => photoFailures[leafIndex] === "storageFull");
  return `Check saved without ${photos} ${leafList}.${isFull ? " Storage is full." : ""}`;
}
