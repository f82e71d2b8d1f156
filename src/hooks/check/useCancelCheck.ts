import { useConfirm } from "@/contexts/ConfirmContext";
import { hasDraftInput } from "@/domain/checkDraft";

import { DISCARD_CONFIRMATION, DISCARD_FAILURE_MESSAGE } from "./draftQueries";
import type { CheckFlow } from "./useCheckFlow";
import { useExclusiveMutation } from "../app/useExclusiveMutation";

/** Returns a function that discards the check, after confirmation if it has any input. */
export function useCancelCheck(flow: CheckFlow, onDiscarded: () => void): () => void {
  const requestConfirmation = useConfirm();
  const { mutate } = useExclusiveMutation({
    mutationKey: ["discardCheck"],
    mutationFn: flow.discardCheck,
    // A draft that could not be deleted is offered again, so it must not hold the user here.
    onSettled: () => onDiscarded(),
    meta: { failureMessage: DISCARD_FAILURE_MESSAGE },
  });

  async function cancelCheck(): Promise<void> {
    const { status, draft } = flow.store.getState();
    if (status !== "editing") return;
    if (!hasDraftInput(draft) || (await requestConfirmation(DISCARD_CONFIRMATION))) mutate();
  }

  return () => void cancelCheck();
}
