import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useStore } from "zustand";

import { hasDraftInput } from "@/domain/checkDraft";
import { canRevertStep } from "@/domain/draftEdits";

import type { CheckFlow } from "./useCheckFlow";

/** Makes the header's button, Android Back and the iOS swipe go back one step of the check. */
export function useStepBack(flow: CheckFlow, onCancel: () => void): void {
  const navigation = useNavigation();
  const isGuarded = useStore(
    flow.store,
    ({ draft }) => canRevertStep(draft) || hasDraftInput(draft),
  );

  usePreventRemove(isGuarded, ({ data }) => {
    const { status, draft } = flow.store.getState();
    if (status === "saved" || status === "discarded") navigation.dispatch(data.action);
    else if (canRevertStep(draft)) flow.editDraft({ type: "stepReverted" });
    else onCancel();
  });
}
