import { createStore, type StoreApi } from "zustand/vanilla";

import { hasDraftInput, type CheckDraft } from "@/domain/checkDraft";
import type { LeafIndex } from "@/domain/checkResult";
import type { DraftRepository } from "@/services/database/draftRepository";

export type PhotoFailure = "storageFull" | "writeFailed";

export interface CheckState {
  draft: CheckDraft;
  /** Why each leaf's latest capture could not be stored. */
  photoFailures: Record<LeafIndex, PhotoFailure | null>;
  /** The camera was opened from a leaf's rating, to which Back returns. */
  isRetaking: boolean;
  /** The leaf was opened from the review, to which Back and Next return. */
  isEditingLeaf: boolean;
  isTorchOn: boolean;
  hasDraftWriteFailed: boolean;
  /** The check was saved, discarded or left. The draft is not written any more. */
  isClosed: boolean;
  isSaved: boolean;
}

export type CheckStore = StoreApi<CheckState>;

/** Creates the store of one check. Each change to the draft is written to `drafts`. */
export function createCheckStore(drafts: DraftRepository, initialDraft: CheckDraft): CheckStore {
  const store = createStore<CheckState>(() => ({
    draft: initialDraft,
    photoFailures: { 1: null, 2: null, 3: null },
    isRetaking: false,
    isEditingLeaf: false,
    isTorchOn: false,
    hasDraftWriteFailed: false,
    isClosed: false,
    isSaved: false,
  }));

  store.subscribe(({ draft, isClosed }, { draft: previousDraft }) => {
    if (isClosed || draft === previousDraft) return;
    if (!hasDraftInput(draft) && !hasDraftInput(previousDraft)) return;
    const write = hasDraftInput(draft)
      ? drafts.saveDraft(draft)
      : drafts.deleteDraft(draft.plantId);
    write.then(
      () => store.setState({ hasDraftWriteFailed: false }),
      () => store.setState({ hasDraftWriteFailed: true }),
    );
  });
  return store;
}

export function updateDraft(store: CheckStore, update: (draft: CheckDraft) => CheckDraft): void {
  store.setState(({ draft }) => ({ draft: update(draft) }));
}

export function selectIsCameraOpen({ draft, isRetaking }: CheckState): boolean {
  if (draft.step === "review") return false;
  return isRetaking || (draft.usesCamera && !draft.leaves[draft.step].isCaptureDone);
}

export function selectPhotoFailure({ photoFailures }: CheckState): PhotoFailure | null {
  return Object.values(photoFailures).find((failure) => failure !== null) ?? null;
}
