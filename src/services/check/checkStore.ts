import { createStore, type StoreApi } from "zustand/vanilla";

import { hasDraftInput, listDraftPhotoPaths, type CheckDraft } from "@/domain/checkDraft";
import {
  createCheckState,
  reduceCheck,
  type CheckEvent,
  type CheckState,
} from "@/domain/checkState";

import { deletePhotoFiles, reportStorageFailure } from "./photoStorage";
import type { AppServices } from "../appServices";

export type CheckStateSource = Omit<StoreApi<CheckState>, "setState">;

export interface CheckStore extends CheckStateSource {
  /** Applies `event` at once, and resolves when the changed draft is written. Never rejects. */
  dispatch: (event: CheckEvent) => Promise<void>;
}

/** Holds the state of one check, and keeps its draft row and its photo files in step with it. */
export function createCheckStore(services: AppServices, initialDraft: CheckDraft): CheckStore {
  const { setState, ...source } = createStore(() => createCheckState(initialDraft));

  async function writeDraft(draft: CheckDraft): Promise<void> {
    try {
      if (hasDraftInput(draft)) await services.drafts.saveDraft(draft);
      else await services.drafts.deleteDraft(draft.plantId);
      await dispatch({ type: "draftWriteEnded", failure: null });
    } catch (error) {
      const failure = reportStorageFailure(services, "writeDraft", error);
      await dispatch({ type: "draftWriteEnded", failure });
    }
  }

  async function dispatch(event: CheckEvent): Promise<void> {
    const previousDraft = source.getState().draft;
    setState((state) => reduceCheck(state, event));
    const { draft } = source.getState();
    if (draft === previousDraft || !(hasDraftInput(draft) || hasDraftInput(previousDraft))) return;

    // The row is written first, so that a kill in between leaves no reference to a deleted file.
    await writeDraft(draft);
    const paths = listDraftPhotoPaths(draft);
    const releasedPaths = listDraftPhotoPaths(previousDraft).filter(
      (path) => !paths.includes(path),
    );
    await deletePhotoFiles(services, releasedPaths);
  }

  return { ...source, dispatch };
}
