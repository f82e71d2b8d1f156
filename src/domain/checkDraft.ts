import { LEAF_INDEXES, type LeafIndex, type LeafSeverities } from "./checkResult";
import type { Coordinates } from "./geohash";
import type { LeafPhoto, Timestamp } from "./records";
import type { Severity } from "./severity";

export type CheckStep = LeafIndex | "review";

export interface DraftLeaf {
  severity: Severity | null;
  photoPath: string | null;
  /** The camera's temporary file, until its compressed copy replaces `photoPath`. */
  captureUri?: string;
  /** True once the leaf has been photographed, skipped or rated. */
  isCaptureDone: boolean;
}

export type DraftLocation =
  | { type: "found"; coordinates: Coordinates; isApproximate: boolean }
  | { type: "pending" }
  | { type: "noPermission" }
  | { type: "servicesDisabled" }
  | { type: "noFix" }
  | { type: "removed" }
  /** The draft was resumed without a location, and the phone may have moved since. */
  | { type: "expired" };

/** An unfinished check, stored as one JSON document a plant. */
export interface CheckDraft {
  checkId: string;
  plantId: string;
  step: CheckStep;
  leaves: Record<LeafIndex, DraftLeaf>;
  /** False after "Continue without photo", which applies to the whole check. */
  usesCamera: boolean;
  /** The time of the first rating, or the start of the check until then. */
  checkedAt: Timestamp;
  location: DraftLocation;
  note: string;
}

const EMPTY_LEAF: DraftLeaf = { severity: null, photoPath: null, isCaptureDone: false };

export function createDraft(checkId: string, plantId: string, time: Timestamp): CheckDraft {
  return {
    checkId,
    plantId,
    step: 1,
    leaves: { 1: EMPTY_LEAF, 2: EMPTY_LEAF, 3: EMPTY_LEAF },
    usesCamera: true,
    checkedAt: time,
    location: { type: "pending" },
    note: "",
  };
}

/** A rated draft keeps the location of its ratings; an unrated one gets a new fix. */
export function resumeDraft(draft: CheckDraft): CheckDraft {
  if (countRatedLeaves(draft) === 0) return { ...draft, location: { type: "pending" } };
  const { type } = draft.location;
  return type === "found" || type === "removed"
    ? draft
    : { ...draft, location: { type: "expired" } };
}

export function updateLeaf(
  draft: CheckDraft,
  leafIndex: LeafIndex,
  changes: Partial<Omit<DraftLeaf, "isCaptureDone">> = {},
): CheckDraft {
  const leaf = { ...draft.leaves[leafIndex], ...changes, isCaptureDone: true };
  return { ...draft, leaves: { ...draft.leaves, [leafIndex]: leaf } };
}

export function rateLeaf(
  draft: CheckDraft,
  leafIndex: LeafIndex,
  severity: Severity,
  time: Timestamp,
): CheckDraft {
  const checkedAt = countRatedLeaves(draft) === 0 ? time : draft.checkedAt;
  return updateLeaf({ ...draft, checkedAt }, leafIndex, { severity });
}

function countRatedLeaves({ leaves }: CheckDraft): number {
  return LEAF_INDEXES.filter((leafIndex) => leaves[leafIndex].severity !== null).length;
}

export function getDraftSeverities({ leaves }: CheckDraft): LeafSeverities {
  const [first, second, third] = [leaves[1].severity, leaves[2].severity, leaves[3].severity];
  if (first === null || second === null || third === null) {
    throw new Error("draft.leaves must each have a severity");
  }
  return [first, second, third];
}

export function listDraftPhotos({ leaves }: CheckDraft): Pick<LeafPhoto, "leafIndex" | "path">[] {
  return LEAF_INDEXES.flatMap((leafIndex) => {
    const path = leaves[leafIndex].photoPath;
    return path === null ? [] : [{ leafIndex, path }];
  });
}

export function listDraftPhotoPaths(draft: CheckDraft): string[] {
  return listDraftPhotos(draft).map((photo) => photo.path);
}

export function listDraftCaptureUris({ leaves }: CheckDraft): string[] {
  return LEAF_INDEXES.flatMap((leafIndex) => leaves[leafIndex].captureUri ?? []);
}

/** Returns whether discarding `draft` would lose a rating or a photo. */
export function hasDraftInput(draft: CheckDraft): boolean {
  const photoCount = listDraftPhotos(draft).length + listDraftCaptureUris(draft).length;
  return countRatedLeaves(draft) > 0 || photoCount > 0;
}

export function getNextStep(leafIndex: LeafIndex): CheckStep {
  return ({ 1: 2, 2: 3, 3: "review" } as const)[leafIndex];
}

/** Returns null for the first leaf. */
export function getPreviousStep(step: CheckStep): LeafIndex | null {
  return ({ 1: null, 2: 1, 3: 2, review: 3 } as const)[step];
}

/** Returns "2 of 3 leaves rated". */
export function formatDraftProgress(draft: CheckDraft): string {
  return `${countRatedLeaves(draft)} of ${LEAF_INDEXES.length} leaves rated`;
}

export function formatStepTitle(step: CheckStep): string {
  return step === "review" ? "Review check" : `Leaf ${step} of ${LEAF_INDEXES.length}`;
}
