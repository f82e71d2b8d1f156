import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useConfirm, type Confirmation } from "@/contexts/ConfirmContext";

const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard your changes?",
  message: "What you typed here hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/**
 * Asks before the screen closes while `hasUnsavedChanges`, by button, Android Back or iOS swipe.
 * Returns a function that lifts the guard, to call before navigating away after a save.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  confirmation = DISCARD_CONFIRMATION,
): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isGuardDisabled = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return isGuardDisabled.current || requestConfirmation(confirmation);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isGuardDisabled.current = true;
  };
}
