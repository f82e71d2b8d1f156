import { updateLeaf, type CheckDraft, type CheckStep } from "./checkDraft";
import { LEAF_INDEXES, type LeafIndex } from "./checkResult";
import { requestLocation, setRatingTime } from "./draftLocation";
import type { Timestamp } from "./records";
import { Severity } from "./severity";
import { SYMPTOMS, type Symptom } from "./symptoms";

/** What the user can do to a draft. An edit without a `leafIndex` applies to the current step. */
export type DraftEdit =
  | { type: "photosDeclined" }
  | { type: "retakeStarted" }
  | { type: "leafRated"; severity: Severity }
  | { type: "allRatedHealthy" }
  | { type: "leafCompleted" }
  | { type: "leafChangeStarted"; leafIndex: LeafIndex }
  | { type: "stepReverted" }
  | { type: "symptomToggled"; symptom: Symptom }
  | { type: "noteChanged"; note: string }
  | { type: "locationRequested" }
  | { type: "locationRemoved" };

const REVIEW_STEP: CheckStep = { type: "review" };
const NEXT_LEAF_INDEXES = { 1: 2, 2: 3, 3: null } as const;
const PREVIOUS_LEAF_INDEXES = { 1: null, 2: 1, 3: 2 } as const;

export function showRating(draft: CheckDraft, leafIndex: LeafIndex): CheckDraft {
  return { ...draft, step: { type: "rating", leafIndex } };
}

/** Returns false on the first step, which has none before it. */
export function canRevertStep({ step, change }: CheckDraft): boolean {
  return step.type === "review" || step.type === "retake" || step.leafIndex > 1 || change !== null;
}

/** The shortcut belongs to the first step, and never overwrites a rating. */
export function canRateAllHealthy(draft: CheckDraft): boolean {
  const isAffected = Object.values(draft.leaves).some(
    ({ severity }) => severity !== null && severity !== Severity.Healthy,
  );
  return !canRevertStep(draft) && !isAffected;
}

/** A change can be cancelled, so its rating dates the check only when it is completed. */
function rateLeaf(draft: CheckDraft, severity: Severity, time: Timestamp): CheckDraft {
  if (draft.step.type !== "rating") return draft;
  const ratedDraft = updateLeaf(draft, draft.step.leafIndex, { severity });
  return draft.change === null
    ? setRatingTime(ratedDraft, time)
    : { ...ratedDraft, change: { ...draft.change, isRated: true } };
}

function rateAllHealthy(draft: CheckDraft, time: Timestamp): CheckDraft {
  if (!canRateAllHealthy(draft)) return draft;
  const ratedDraft = LEAF_INDEXES.reduce(
    (current, leafIndex) => updateLeaf(current, leafIndex, { severity: Severity.Healthy }),
    draft,
  );
  return setRatingTime({ ...ratedDraft, step: REVIEW_STEP }, time);
}

function completeLeaf(draft: CheckDraft, time: Timestamp): CheckDraft {
  const { step, leaves, change, usesCamera } = draft;
  if (step.type !== "rating" || leaves[step.leafIndex].severity === null) return draft;

  const leafIndex = NEXT_LEAF_INDEXES[step.leafIndex];
  if (change !== null || leafIndex === null) {
    const datedDraft = change?.isRated ? setRatingTime(draft, time) : draft;
    return { ...datedDraft, step: REVIEW_STEP, change: null };
  }
  const { severity, photoPath } = leaves[leafIndex];
  const needsPhoto = usesCamera && severity === null && photoPath === null;
  return { ...draft, step: { type: needsPhoto ? "camera" : "rating", leafIndex } };
}

function revertStep(draft: CheckDraft): CheckDraft {
  const { step, change } = draft;
  if (step.type === "review") return showRating(draft, 3);
  if (step.type === "retake") return showRating(draft, step.leafIndex);
  if (change !== null) {
    const restoredDraft = updateLeaf(draft, step.leafIndex, change.originalLeaf);
    return { ...restoredDraft, step: REVIEW_STEP, change: null };
  }
  const leafIndex = PREVIOUS_LEAF_INDEXES[step.leafIndex];
  return leafIndex === null ? draft : showRating(draft, leafIndex);
}

/** Declining a retake concerns its leaf alone; otherwise the choice holds for the whole check. */
function declinePhotos(draft: CheckDraft): CheckDraft {
  const { step } = draft;
  if (step.type === "retake") return showRating(draft, step.leafIndex);
  if (step.type === "camera") return showRating({ ...draft, usesCamera: false }, step.leafIndex);
  return draft;
}

function toggleSymptom(draft: CheckDraft, symptom: Symptom): CheckDraft {
  const symptoms = SYMPTOMS.filter((candidate) => {
    const isSelected = draft.symptoms.includes(candidate);
    return candidate === symptom ? !isSelected : isSelected;
  });
  return { ...draft, symptoms };
}

/** Returns `draft` itself for an edit that its step does not allow. */
export function editDraft(draft: CheckDraft, edit: DraftEdit, time: Timestamp): CheckDraft {
  const { step } = draft;
  switch (edit.type) {
    case "photosDeclined":
      return declinePhotos(draft);
    case "retakeStarted":
      return step.type === "rating" ? { ...draft, step: { ...step, type: "retake" } } : draft;
    case "leafRated":
      return rateLeaf(draft, edit.severity, time);
    case "allRatedHealthy":
      return rateAllHealthy(draft, time);
    case "leafCompleted":
      return completeLeaf(draft, time);
    case "leafChangeStarted": {
      if (step.type !== "review") return draft;
      const change = { originalLeaf: draft.leaves[edit.leafIndex], isRated: false };
      return showRating({ ...draft, change }, edit.leafIndex);
    }
    case "stepReverted":
      return revertStep(draft);
    case "symptomToggled":
      return toggleSymptom(draft, edit.symptom);
    case "noteChanged":
      return { ...draft, note: edit.note };
    case "locationRequested":
      return requestLocation(draft, time);
    case "locationRemoved":
      return { ...draft, location: { type: "removed" } };
  }
}
