import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore } from "zustand";

import { useRoundVisit } from "@/contexts/RoundVisitContext";
import { hasDraftInput } from "@/domain/checkDraft";
import { canRevertStep } from "@/domain/draftEdits";

import type { CheckFlow } from "./useCheckFlow";

/** Any other action, such as a pressed reminder's, leaves the screen and keeps the draft. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * Makes the header's button, Android Back and the iOS swipe go back one step of the check. From the
 * first step they cancel a single check, and leave a round with its draft kept.
 */
export function useStepBack(flow: CheckFlow, onCancel: () => void): void {
  const navigation = useNavigation();
  const isInRound = useRoundVisit() !== null;
  const isGuarded = useStore(
    flow.store,
    ({ draft }) => canRevertStep(draft) || (hasDraftInput(draft) && !isInRound),
  );

  usePreventRemove(isGuarded, ({ data: { action } }) => {
    const { status, draft } = flow.store.getState();
    const hasEnded = status === "saved" || status === "discarded";
    if (hasEnded || !BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (canRevertStep(draft)) flow.editDraft({ type: "stepReverted" });
    else onCancel();
  });
}
