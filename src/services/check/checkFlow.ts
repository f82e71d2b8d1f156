import {
  countRatedLeaves,
  getDraftSeverities,
  hasAffectedLeaf,
  listDraftPhotoPaths,
  listDraftPhotos,
  type CheckDraft,
} from "@/domain/checkDraft";
import type { DraftEdit } from "@/domain/draftEdits";

import { createCheckStore, type CheckStateSource } from "./checkStore";
import { createPhotoQueue, type PhotoQueue } from "./photoQueue";
import { deletePhotoFiles } from "./photoStorage";
import { readLocation } from "./readLocation";
import type { AppServices } from "../appServices";
import type { NewCheck } from "../database/checkRepository";

/** One check of one plant. It shares no state with another, so a late result cannot reach it. */
export interface CheckFlow extends Pick<PhotoQueue, "addCapture" | "waitForPhotos"> {
  store: CheckStateSource;
  /** Starts to accept edits, and starts the compressions and the fix that the draft awaits. */
  activate: () => void;
  deactivate: () => void;
  editDraft: (edit: DraftEdit) => void;
  /** Waits for neither a compression nor the location. */
  saveCheck: () => Promise<void>;
  discardCheck: () => Promise<void>;
}

function toNewCheck(draft: CheckDraft): NewCheck {
  const fix = draft.location.type === "found" ? draft.location : null;
  return {
    id: draft.checkId,
    plantId: draft.plantId,
    leaves: getDraftSeverities(draft),
    checkedAt: draft.checkedAt,
    coordinates: fix?.coordinates ?? null,
    accuracyMeters: fix?.accuracyMeters ?? null,
    symptoms: hasAffectedLeaf(draft) ? draft.symptoms : [],
    note: draft.note,
    photos: listDraftPhotos(draft),
  };
}

/** Deletes the files first: on a full disk, that frees the space that the row's deletion needs. */
export async function deleteDraftWithPhotos(
  services: AppServices,
  draft: CheckDraft,
): Promise<void> {
  await deletePhotoFiles(services, listDraftPhotoPaths(draft));
  await services.drafts.deleteDraft(draft.plantId);
}

interface CheckFlowOptions {
  /** In a round, a check starts at the previous plant, so its first rating requests a new fix. */
  isInRound: boolean;
}

export function createCheckFlow(
  services: AppServices,
  initialDraft: CheckDraft,
  { isInRound }: CheckFlowOptions = { isInRound: false },
): CheckFlow {
  const store = createCheckStore(services, initialDraft);
  const { dispatch, getState } = store;
  const { addCapture, compressCaptures, waitForPhotos } = createPhotoQueue(services, store);

  function readPendingLocation(): void {
    const { location, locationRequestedAt: requestedAt } = getState().draft;
    if (location.type !== "pending") return;
    void readLocation(
      services,
      (result) => void dispatch({ type: "locationRead", location: result, requestedAt }),
    );
  }

  return {
    store,
    addCapture,
    waitForPhotos,

    activate: () => {
      void dispatch({ type: "statusChanged", transition: "activate" });
      compressCaptures();
      readPendingLocation();
    },

    deactivate: () => void dispatch({ type: "statusChanged", transition: "deactivate" }),

    editDraft: (edit) => {
      const previousDraft = getState().draft;
      const time = services.clock.getTime();
      void dispatch({ type: "draftEdited", edit, time });
      const isFirstRating =
        countRatedLeaves(previousDraft) === 0 && countRatedLeaves(getState().draft) > 0;
      if (isInRound && isFirstRating) {
        void dispatch({ type: "draftEdited", edit: { type: "locationRequested" }, time });
      }
      if (getState().draft.location !== previousDraft.location) readPendingLocation();
    },

    saveCheck: async () => {
      const { status, draft } = getState();
      if (status !== "editing") throw new Error(`status must be "editing", but is "${status}"`);
      const check = toNewCheck(draft);
      void dispatch({ type: "statusChanged", transition: "startSave" });
      try {
        await services.checks.saveCheck(check);
      } catch (error) {
        void dispatch({ type: "statusChanged", transition: "failSave" });
        throw error;
      }
      void dispatch({ type: "statusChanged", transition: "completeSave" });
      const fallbackPaths = Object.values(draft.leaves).flatMap(
        (leaf) => leaf.fallbackPhotoPath ?? [],
      );
      await deletePhotoFiles(services, fallbackPaths);
    },

    discardCheck: async () => {
      void dispatch({ type: "statusChanged", transition: "discard" });
      const { status, draft } = getState();
      if (status === "discarded") await deleteDraftWithPhotos(services, draft);
    },
  };
}
