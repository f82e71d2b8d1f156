import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useConfirm } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import { FAILURE_MESSAGES } from "@/domain/syncMessages";
import type { EraseOutcome, OperationFailure } from "@/domain/syncSummary";

import { useSyncNotice } from "./syncQueries";
import { showErrorToast, showSuccessToast } from "../ui/toast";

const WARNINGS = [
  "This erases your journal and photos here, and the server's copy. It can't be undone.",
  "Another phone with this journal will upload it again, so erase it there too. Shared signals stay until they expire.",
];
const OLD_COPY_WARNING =
  "The copy under your old recovery code stays on the server. To erase it too, enter that code first.";

function formatFailure({ type, cause }: OperationFailure): string {
  const reason = cause === "offline" ? "Erasing needs a connection" : FAILURE_MESSAGES[cause];
  return type === "failed"
    ? `${reason}. Nothing was erased.`
    : `${reason}. The server's copy may or may not be erased.`;
}

/** Returns the function that asks, and then erases. */
export function useEraseAllData(): () => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  const hasOldCopy = useSyncNotice("credentialsLost") !== undefined;

  function handleOutcome(outcome: EraseOutcome): void {
    if (outcome.type !== "erased") return showErrorToast(formatFailure(outcome));
    void queryClient.resetQueries();
    // Remounting the tabs also drops what their screens hold in state.
    navigation.reset({ routes: [{ name: "Tabs" }] });
    showSuccessToast("All data erased");
  }

  const { mutate } = useMutation({
    mutationKey: ["eraseAllData"],
    mutationFn: useServices().erase.eraseAllData,
    onSuccess: handleOutcome,
    onError: () => void queryClient.resetQueries(),
    meta: { failureMessage: "Couldn't erase everything on this phone." },
  });

  async function confirmErase(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Erase all data?",
      message: [...WARNINGS, ...(hasOldCopy ? [OLD_COPY_WARNING] : [])].join("\n\n"),
      confirmLabel: "Erase everything",
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return () => void confirmErase();
}
