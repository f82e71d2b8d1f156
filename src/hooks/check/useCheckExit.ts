import { CommonActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore } from "zustand";

import { useConfirm } from "@/contexts/ConfirmContext";
import { hasDraftInput } from "@/domain/checkDraft";

import type { CheckFlow, SaveResult } from "./checkFlow";
import { selectPhotoFailure } from "./checkStore";
import { DISCARD_CONFIRMATION, DISCARD_FAILURE_MESSAGE } from "./draftQueries";
import { usePublishChange } from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";
import { useHaptics } from "../device/useHaptics";
import { usePublishNewCheck } from "../journal/checkQueries";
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
  const publishChange = usePublishChange();
  const publishNewCheck = usePublishNewCheck();
  const { store } = flow;
  const { checkId, plantId } = store.getState().draft;

  /** Returns whether there was a failure to show. */
  function showPhotoFailure(): boolean {
    const photoFailure = selectPhotoFailure(store.getState());
    if (photoFailure !== null) showErrorToast(SAVED_WITHOUT_PHOTO_MESSAGES[photoFailure]);
    return photoFailure !== null;
  }

  // This mutation outlives the screen.
  const attachMutation = useExclusiveMutation({
    mutationKey: ["attachPhotos", checkId],
    mutationFn: flow.attachPendingPhotos,
    onSuccess: () => {
      publishChange("checks");
      showPhotoFailure();
    },
    onError: () => showErrorToast(SAVED_WITHOUT_PHOTO_MESSAGES.writeFailed),
  });

  function showSavedCheck({ hasPendingPhotos }: SaveResult): void {
    haptics.playSuccess();
    if (!showPhotoFailure()) showSuccessToast("Check saved");
    if (hasPendingPhotos) attachMutation.mutate();

    const params = { plantId, savedCheckId: checkId };
    navigation.dispatch(({ routes, ...stack }) =>
      CommonActions.reset({
        ...stack,
        index: 1,
        routes: [...routes.slice(0, 1), { key: params.savedCheckId, name: "PlantDetail", params }],
      }),
    );
  }

  const saveMutation = useExclusiveMutation({
    mutationKey: ["saveCheck"],
    mutationFn: flow.saveCheck,
    onSuccess: () => publishNewCheck(plantId),
    meta: { failureMessage: "Couldn't save. Your check is still here." },
  });

  const discardMutation = useExclusiveMutation({
    mutationKey: ["discardCheck"],
    mutationFn: flow.discardCheck,
    onSettled: () => navigation.goBack(),
    meta: { failureMessage: DISCARD_FAILURE_MESSAGE },
  });

  async function confirmDiscard(): Promise<void> {
    const hasInput = hasDraftInput(store.getState().draft);
    if (!hasInput || (await requestConfirmation(DISCARD_CONFIRMATION))) discardMutation.mutate();
  }

  function cancelCheck(): void {
    if (!saveMutation.isPending) void confirmDiscard();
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
