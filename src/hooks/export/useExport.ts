import { useMutation, useQueryClient } from "@tanstack/react-query";

import { showErrorToast } from "../ui/toast";

const EXPORT_KEY = ["export"];

/** Ignores a call during any other export: the phone shows one share sheet at a time. */
export function useExport(
  shareFile: () => Promise<void>,
  errorMessage: string,
): { startExport: () => void; isSharing: boolean } {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationKey: EXPORT_KEY,
    mutationFn: shareFile,
    onError: () => showErrorToast(errorMessage),
  });
  return {
    isSharing: isPending,
    startExport: () => {
      if (queryClient.isMutating({ mutationKey: EXPORT_KEY }) === 0) mutate();
    },
  };
}
