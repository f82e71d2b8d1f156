import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";

import { showErrorToast, showSuccessToast } from "../ui/toast";

export function useCopyRecoveryCode(): (code: string) => void {
  const { copyText } = useServices();
  return useMutation({
    mutationFn: (code: string) => copyText(code),
    onSuccess: () => showSuccessToast("Recovery code copied"),
    onError: () => showErrorToast("Couldn't copy the code. Show it and write it down."),
  }).mutate;
}
