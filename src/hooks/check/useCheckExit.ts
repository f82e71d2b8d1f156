import { CommonActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore } from "zustand";

import { useConfirm } from "@/contexts/ConfirmContext";
import { hasDraftInput } from "@/domain/checkDraft";

import type { CheckFlow, SaveResult } from "./checkFlow";
import { selectPhotoFailure } from "./checkStore";
import { DISCARD_CONFIRMATION, DISCARD_ERROR_MESSAGE } from "./draftQueries";
import { useJournalMutation } from "../app/journalQueries";
import { useHaptics } from "../device/useHaptics";
import { showErrorToast, showSuccessToast } from "../ui/toast";

export interface CheckExit {
  isSaving: boolean;
  saveCheck: () => void;
  /** Leaves the check, after confirmation if it has any input. */
  cancelCheck: () => void;
}

const SAVED_WITHOUT_PHOTO_MESSAGES = {
  storageFull: "Check saved, but storage is too full for its photos.",
  writeFailed: "Check saved, but a photo couldn't be stored.",
};

/** The ways out of a check. Android Back and the iOS swipe go back one step, as the button does. */
export function useCheckExit(flow: CheckFlow): CheckExit {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const haptics = useHaptics();
  const { store } = flow;

  /** Returns whether there was a failure to show. */
  function showPhotoFailure(): boolean {
    const photoFailure = selectPhotoFailure(store.getState());
    if (photoFailure !== null) showErrorToast(SAVED_WITHOUT_PHOTO_MESSAGES[photoFailure]);
    return photoFailure !== null;
  }

  // This mutation outlives the screen.
  const attachMutation = useJournalMutation(async () => {
    await flow.attachPendingPhotos();
    showPhotoFailure();
  }, SAVED_WITHOUT_PHOTO_MESSAGES.writeFailed);

  function showSavedCheck({ hasPendingPhotos }: SaveResult): void {
    const { draft } = store.getState();
    haptics.playSuccess();
    if (!showPhotoFailure()) showSuccessToast("Check saved");
    if (hasPendingPhotos) attachMutation.mutate();

    const params = { plantId: draft.plantId, savedCheckId: draft.checkId };
    navigation.dispatch(({ routes, ...stack }) =>
      CommonActions.reset({
        ...stack,
        index: 1,
        routes: [...routes.slice(0, 1), { key: params.savedCheckId, name: "PlantDetail", params }],
      }),
    );
  }

  const saveMutation = useJournalMutation(
    flow.saveCheck,
    "Couldn't save. Your check is still here: free up some storage and try again.",
  );

  const cancelMutation = useJournalMutation(async () => {
    const hasInput = hasDraftInput(store.getState().draft);
    if (hasInput && !(await requestConfirmation(DISCARD_CONFIRMATION))) return;
    try {
      await flow.discardCheck();
    } finally {
      navigation.goBack();
    }
  }, DISCARD_ERROR_MESSAGE);

  function cancelCheck(): void {
    if (!saveMutation.isPending) cancelMutation.mutate();
  }

  const isGuarded = useStore(store, (state) => hasDraftInput(state.draft) || state.isRetaking);
  usePreventRemove(isGuarded, ({ data }) => {
    if (store.getState().isClosed) navigation.dispatch(data.action);
    else if (!saveMutation.isPending && !flow.showPreviousStep()) cancelCheck();
  });

  return {
    isSaving: saveMutation.isPending,
    saveCheck: () => saveMutation.mutate(undefined, showSavedCheck),
    cancelCheck,
  };
}
