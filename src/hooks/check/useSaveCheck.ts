import { useQueryClient } from "@tanstack/react-query";

import { useRoundVisit } from "@/contexts/RoundVisitContext";
import { listDraftPhotoPaths } from "@/domain/checkDraft";
import { isCapturePath } from "@/domain/draftPhotos";
import { formatMissingPhotos } from "@/domain/storageMessages";

import type { CheckFlow } from "./useCheckFlow";
import { invalidateResources } from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";
import { useHaptics } from "../device/useHaptics";
import { usePublishNewCheck } from "../journal/checkQueries";
import { showErrorToast, showSuccessToast } from "../ui/toast";

interface SaveControl {
  isSaving: boolean;
  saveCheck: () => void;
}

export function useSaveCheck(flow: CheckFlow, onSaved: () => void): SaveControl {
  const queryClient = useQueryClient();
  const publishNewCheck = usePublishNewCheck();
  const haptics = useHaptics();
  const isInRound = useRoundVisit() !== null;

  const { mutate, isPending } = useExclusiveMutation({
    mutationKey: ["saveCheck"],
    mutationFn: flow.saveCheck,
    onSuccess: async () => {
      const state = flow.store.getState();
      haptics.playSuccess();
      await publishNewCheck(state.draft.plantId);
      // The end of a compression changes the path of a saved photo.
      if (listDraftPhotoPaths(state.draft).some(isCapturePath)) {
        void flow.waitForPhotos().then(() => invalidateResources(queryClient, "checks"));
      }

      const warning = formatMissingPhotos(state);
      if (warning !== null) showErrorToast(warning);
      // In a round, the toast would cover the next plant's controls.
      else if (!isInRound) showSuccessToast("Check saved");
    },
    meta: { failureMessage: "Couldn't save. Your check is still here." },
  });

  return { isSaving: isPending, saveCheck: () => mutate(undefined, onSaved) };
}
