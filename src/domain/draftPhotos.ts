import { updateLeaf, type CheckDraft, type DraftLeaf } from "./checkDraft";
import type { LeafIndex } from "./checkResult";

/** The file name marks a photo as uncompressed, so that a later launch can finish the work. */
const CAPTURE_PREFIX = "capture-";

export function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf("/") + 1);
}

export function toCapturePath(fileName: string): string {
  return `${CAPTURE_PREFIX}${fileName}`;
}

export function isCapturePath(path: string): boolean {
  return path.startsWith(CAPTURE_PREFIX);
}

export function addCapture(draft: CheckDraft, leafIndex: LeafIndex, path: string): CheckDraft {
  const fallbackPhotoPath = draft.leaves[leafIndex].photoPath;
  return updateLeaf(draft, leafIndex, { photoPath: path, fallbackPhotoPath });
}

/** Replaces each reference to `capturePath`. `path` is null if the compression failed. */
export function replaceCapture(
  draft: CheckDraft,
  capturePath: string,
  path: string | null,
): CheckDraft {
  function replaceInLeaf(leaf: DraftLeaf): DraftLeaf {
    if (leaf.photoPath === capturePath) {
      return { ...leaf, photoPath: path ?? leaf.fallbackPhotoPath, fallbackPhotoPath: null };
    }
    return leaf.fallbackPhotoPath === capturePath ? { ...leaf, fallbackPhotoPath: path } : leaf;
  }

  const { leaves, change } = draft;
  return {
    ...draft,
    leaves: {
      1: replaceInLeaf(leaves[1]),
      2: replaceInLeaf(leaves[2]),
      3: replaceInLeaf(leaves[3]),
    },
    change: change && { ...change, originalLeaf: replaceInLeaf(change.originalLeaf) },
  };
}
