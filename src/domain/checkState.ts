import type { CheckDraft, DraftLocation } from "./checkDraft";
import { LEAF_INDEXES, type LeafIndex } from "./checkResult";
import { editDraft, showRating, type DraftEdit } from "./draftEdits";
import { applyLocation } from "./draftLocation";
import { addCapture, replaceCapture } from "./draftPhotos";
import type { Timestamp } from "./records";

/** "inactive": no screen shows the check, so nothing changes or writes its draft. */
export type CheckStatus = "inactive" | "editing" | "saving" | "saved" | "discarded";

export type StorageFailure = "storageFull" | "writeFailed";

export interface CheckState {
  status: CheckStatus;
  draft: CheckDraft;
  /** Why each leaf's latest capture was not stored. */
  photoFailures: Record<LeafIndex, StorageFailure | null>;
  /** Why the latest write of the draft failed. */
  draftFailure: StorageFailure | null;
}

const TRANSITIONS = {
  activate: { from: "inactive", to: "editing" },
  deactivate: { from: "editing", to: "inactive" },
  startSave: { from: "editing", to: "saving" },
  completeSave: { from: "saving", to: "saved" },
  failSave: { from: "saving", to: "editing" },
  discard: { from: "editing", to: "discarded" },
} satisfies Record<string, { from: CheckStatus; to: CheckStatus }>;

type PhotoEvent =
  | { type: "captureStored"; leafIndex: LeafIndex; path: string }
  | { type: "captureFailed"; leafIndex: LeafIndex; failure: StorageFailure }
  | { type: "compressionEnded"; capturePath: string; path: string }
  | { type: "compressionFailed"; capturePath: string; failure: StorageFailure };

export type CheckEvent =
  | { type: "statusChanged"; transition: keyof typeof TRANSITIONS }
  | { type: "draftEdited"; edit: DraftEdit; time: Timestamp }
  | { type: "draftWriteEnded"; failure: StorageFailure | null }
  | { type: "locationRead"; location: DraftLocation; requestedAt: Timestamp }
  | PhotoEvent;

export function createCheckState(draft: CheckDraft): CheckState {
  const photoFailures = { 1: null, 2: null, 3: null };
  return { status: "inactive", draft, photoFailures, draftFailure: null };
}

function setPhotoResult(
  state: CheckState,
  draft: CheckDraft,
  leafIndex: LeafIndex,
  failure: StorageFailure | null,
): CheckState {
  return { ...state, draft, photoFailures: { ...state.photoFailures, [leafIndex]: failure } };
}

function reducePhotoEvent(state: CheckState, event: PhotoEvent): CheckState {
  const { draft } = state;
  if (event.type === "compressionEnded") {
    return { ...state, draft: replaceCapture(draft, event.capturePath, event.path) };
  }
  if (event.type === "compressionFailed") {
    const nextDraft = replaceCapture(draft, event.capturePath, null);
    const index = LEAF_INDEXES.find((index) => draft.leaves[index].photoPath === event.capturePath);
    return index === undefined
      ? { ...state, draft: nextDraft }
      : setPhotoResult(state, nextDraft, index, event.failure);
  }

  // A capture counts only if the user has not left its camera in the meantime.
  const { step } = draft;
  const { leafIndex } = event;
  if (step.type === "review" || step.type === "rating" || step.leafIndex !== leafIndex)
    return state;
  const nextDraft = showRating(draft, leafIndex);
  return event.type === "captureStored"
    ? setPhotoResult(state, addCapture(nextDraft, leafIndex, event.path), leafIndex, null)
    : setPhotoResult(state, nextDraft, leafIndex, event.failure);
}

/** Returns `state` itself for an event that its status does not allow. */
export function reduceCheck(state: CheckState, event: CheckEvent): CheckState {
  const { status, draft } = state;
  if (event.type === "statusChanged") {
    const { from, to } = TRANSITIONS[event.transition];
    return status === from ? { ...state, status: to } : state;
  }
  if (event.type === "draftWriteEnded") return { ...state, draftFailure: event.failure };
  // A save can fail, so a result that arrives during one is kept.
  if (event.type === "locationRead" && (status === "editing" || status === "saving")) {
    return { ...state, draft: applyLocation(draft, event.location, event.requestedAt) };
  }
  if (event.type === "locationRead" || status !== "editing") return state;
  if (event.type === "draftEdited") {
    return { ...state, draft: editDraft(draft, event.edit, event.time) };
  }
  return reducePhotoEvent(state, event);
}
