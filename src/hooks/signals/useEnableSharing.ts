import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";

import { showErrorToast, showSuccessToast } from "../ui/toast";

export function useEnableSharing(): () => void {
  const { privacy } = useServices();
  const { mutate } = useMutation({
    mutationFn: () => privacy.setShareSignals(true),
    onSuccess: () => showSuccessToast("Sharing is on for your next checks"),
    onError: () => showErrorToast("Couldn't turn sharing on. Try again."),
  });
  return () => mutate();
}
