import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useConfirm, type Confirmation } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import type { EraseOutcome } from "@/domain/syncSummary";

import { showErrorToast, showSuccessToast } from "../ui/toast";

const CONFIRMATION: Confirmation = {
  title: "Erase all data?",
  message: [
    "This erases your journal and photos here, and the server's copy. It can't be undone.",
    "Another phone with this journal will upload it again, so erase it there too. Shared signals stay until they expire.",
  ].join("\n\n"),
  confirmLabel: "Erase everything",
  isDestructive: true,
};

const REFUSAL_MESSAGES = {
  offline: "Erasing needs a connection. Nothing was erased.",
  serverError: "The server had a problem. Nothing was erased. Try again later.",
};

export function useEraseAllData(): { eraseAllData: () => void; isErasing: boolean } {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();

  function handleOutcome({ type }: EraseOutcome): void {
    if (type !== "erased") return showErrorToast(REFUSAL_MESSAGES[type]);
    void queryClient.resetQueries();
    // Remounting the tabs also drops what their screens hold in state.
    navigation.reset({ routes: [{ name: "Tabs" }] });
    showSuccessToast("All data erased");
  }

  const { mutate, isPending } = useMutation({
    mutationKey: ["eraseAllData"],
    mutationFn: useServices().sync.eraseAllData,
    onSuccess: handleOutcome,
    onError: () => void queryClient.resetQueries(),
    meta: { failureMessage: "Couldn't erase everything on this phone." },
  });

  async function confirmErase(): Promise<void> {
    if (await requestConfirmation(CONFIRMATION)) mutate();
  }

  return { eraseAllData: () => void confirmErase(), isErasing: isPending };
}
