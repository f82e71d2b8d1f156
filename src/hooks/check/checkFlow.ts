import {
  getDraftSeverities,
  listDraftCaptureUris,
  listDraftPhotos,
  type CheckDraft,
} from "@/domain/checkDraft";
import type { AppServices } from "@/services/appServices";

import { createCheckStore, type CheckStore } from "./checkStore";
import { deleteDraftWithPhotos } from "./deleteDraftWithPhotos";
import { createLocationActions, type LocationActions } from "./locationActions";
import { createPhotoActions, type PhotoActions } from "./photoActions";
import { createStepActions, type StepActions } from "./stepActions";

export interface SaveResult {
  /** True if a photo was still being compressed, which `attachPendingPhotos` then adds. */
  hasPendingPhotos: boolean;
}

/** One check in progress. It shares no state with another, so no late result can cross over. */
export interface CheckFlow extends StepActions, PhotoActions, LocationActions {
  store: CheckStore;
  /** Waits for neither photos nor the location. */
  saveCheck: () => Promise<SaveResult>;
  /** Adds the photos to the saved check once their compression ends. */
  attachPendingPhotos: () => Promise<void>;
  discardCheck: () => Promise<void>;
}

export function createCheckFlow(services: AppServices, initialDraft: CheckDraft): CheckFlow {
  const store = createCheckStore(services.drafts, initialDraft);
  const photoActions = createPhotoActions(services, store);

  return {
    store,
    ...createStepActions(store, services.clock),
    ...createLocationActions(services, store),
    ...photoActions,

    saveCheck: async () => {
      const { draft } = store.getState();
      await services.checks.saveCheck({
        id: draft.checkId,
        plantId: draft.plantId,
        leaves: getDraftSeverities(draft),
        checkedAt: draft.checkedAt,
        coordinates: draft.location.type === "found" ? draft.location.coordinates : null,
        note: draft.note,
        photos: listDraftPhotos(draft),
      });
      store.setState({ isClosed: true, isSaved: true });
      return { hasPendingPhotos: listDraftCaptureUris(draft).length > 0 };
    },

    attachPendingPhotos: async () => {
      await photoActions.waitForPhotos();
      const { draft } = store.getState();
      await services.checks.attachPhotos(draft.checkId, listDraftPhotos(draft));
    },

    discardCheck: () => {
      store.setState({ isClosed: true });
      return deleteDraftWithPhotos(services, store.getState().draft);
    },
  };
}
