import { createStore, type StoreApi } from "zustand/vanilla";

import { hasDraftInput, listDraftPhotoPaths, type CheckDraft } from "@/domain/checkDraft";
import {
  createCheckState,
  reduceCheck,
  type CheckEvent,
  type CheckState,
  type StorageFailure,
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

  async function writeDraft(draft: CheckDraft): Promise<StorageFailure | null> {
    try {
      if (hasDraftInput(draft)) await services.drafts.saveDraft(draft);
      else await services.drafts.deleteDraft(draft.plantId);
      return null;
    } catch (error) {
      return reportStorageFailure(services, "writeDraft", error);
    }
  }

  async function dispatch(event: CheckEvent): Promise<void> {
    const previousDraft = source.getState().draft;
    setState((state) => reduceCheck(state, event));
    const { draft } = source.getState();
    if (draft === previousDraft || !(hasDraftInput(draft) || hasDraftInput(previousDraft))) return;

    const failure = await writeDraft(draft);
    await dispatch({ type: "draftWriteEnded", failure });
    // Until the row is replaced, a kill resumes from the files that it refers to.
    if (failure !== null) return;
    const paths = listDraftPhotoPaths(draft);
    const releasedPaths = listDraftPhotoPaths(previousDraft).filter(
      (path) => !paths.includes(path),
    );
    await deletePhotoFiles(services, releasedPaths);
  }

  return { ...source, dispatch };
}
