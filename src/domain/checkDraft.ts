import { calculateStatus, LEAF_INDEXES, type LeafIndex, type LeafSeverities } from "./checkResult";
import type { LocationFix } from "./locationFix";
import type { LeafPhoto, Timestamp } from "./records";
import { Severity } from "./severity";
import type { Symptom } from "./symptoms";

/** "retake" is the camera opened from a leaf's rating, to which Back returns. */
export const LEAF_STEP_TYPES = ["camera", "retake", "rating"] as const;

export interface LeafStep {
  type: (typeof LEAF_STEP_TYPES)[number];
  leafIndex: LeafIndex;
}

export type CheckStep = LeafStep | { type: "review" };

export interface DraftLeaf {
  severity: Severity | null;
  /** Names an uncompressed capture until the compressed copy is stored. */
  photoPath: string | null;
  /** The photo that the capture at `photoPath` replaces. It returns if the compression fails. */
  fallbackPhotoPath: string | null;
}

/** A leaf that was opened from the review. */
export interface LeafChange {
  /** Back restores this. */
  originalLeaf: DraftLeaf;
  isRated: boolean;
}

/** "expired": the draft was resumed without a fix, and the phone may have moved since. */
export const MISSING_LOCATION_TYPES = [
  "pending",
  "noPermission",
  "servicesDisabled",
  "noFix",
  "removed",
  "expired",
] as const;

export type DraftLocation =
  ({ type: "found" } & LocationFix) | { type: (typeof MISSING_LOCATION_TYPES)[number] };

/** An unfinished check. Each plant has at most one. */
export interface CheckDraft {
  checkId: string;
  plantId: string;
  step: CheckStep;
  leaves: Record<LeafIndex, DraftLeaf>;
  change: LeafChange | null;
  /** False once the user has chosen to go without photos, which holds for the whole check. */
  usesCamera: boolean;
  /** The time of the last rating, or the start of the check until the first. */
  checkedAt: Timestamp;
  location: DraftLocation;
  /** Identifies the request that `location` answers. */
  locationRequestedAt: Timestamp;
  symptoms: Symptom[];
  note: string;
}

const EMPTY_LEAF: DraftLeaf = { severity: null, photoPath: null, fallbackPhotoPath: null };

export function createDraft(checkId: string, plantId: string, time: Timestamp): CheckDraft {
  return {
    checkId,
    plantId,
    step: { type: "camera", leafIndex: 1 },
    leaves: { 1: EMPTY_LEAF, 2: EMPTY_LEAF, 3: EMPTY_LEAF },
    change: null,
    usesCamera: true,
    checkedAt: time,
    location: { type: "pending" },
    locationRequestedAt: time,
    symptoms: [],
    note: "",
  };
}

export function updateLeaf(
  draft: CheckDraft,
  leafIndex: LeafIndex,
  changes: Partial<DraftLeaf>,
): CheckDraft {
  const leaf = { ...draft.leaves[leafIndex], ...changes };
  return { ...draft, leaves: { ...draft.leaves, [leafIndex]: leaf } };
}

export function countRatedLeaves({ leaves }: CheckDraft): number {
  return LEAF_INDEXES.filter((leafIndex) => leaves[leafIndex].severity !== null).length;
}

export function getDraftSeverities({ leaves }: CheckDraft): LeafSeverities {
  const [first, second, third] = [leaves[1].severity, leaves[2].severity, leaves[3].severity];
  if (first === null || second === null || third === null) {
    throw new Error("draft.leaves must each have a severity");
  }
  return [first, second, third];
}

/** Returns whether the review offers the symptoms, and the check saves them. */
export function hasAffectedLeaf(draft: CheckDraft): boolean {
  return calculateStatus(getDraftSeverities(draft)) !== Severity.Healthy;
}

export function listDraftPhotos({ leaves }: CheckDraft): Pick<LeafPhoto, "leafIndex" | "path">[] {
  return LEAF_INDEXES.flatMap((leafIndex) => {
    const path = leaves[leafIndex].photoPath;
    return path === null ? [] : [{ leafIndex, path }];
  });
}

/** Returns every file that `draft` refers to, including the photos that it may return to. */
export function listDraftPhotoPaths({ leaves, change }: CheckDraft): string[] {
  const paths = [...Object.values(leaves), change?.originalLeaf ?? EMPTY_LEAF].flatMap((leaf) => [
    leaf.photoPath,
    leaf.fallbackPhotoPath,
  ]);
  return [...new Set(paths.filter((path) => path !== null))];
}

/** Returns whether discarding `draft` would lose a rating or a photo. */
export function hasDraftInput(draft: CheckDraft): boolean {
  return countRatedLeaves(draft) > 0 || listDraftPhotos(draft).length > 0;
}

/** Returns "2 of 3 leaves rated". */
export function formatDraftProgress(draft: CheckDraft): string {
  return `${countRatedLeaves(draft)} of ${LEAF_INDEXES.length} leaves rated`;
}
