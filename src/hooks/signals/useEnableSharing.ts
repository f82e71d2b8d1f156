import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";

import { showSuccessToast } from "../ui/toast";

export function useEnableSharing(): () => void {
  const { privacy } = useServices();
  const { mutate } = useMutation({
    mutationKey: ["enableSharing"],
    mutationFn: () => privacy.setShareSignals(true),
    onSuccess: () => showSuccessToast("Sharing is on for your next checks"),
    meta: { failureMessage: "Couldn't turn sharing on." },
  });
  return () => mutate();
}
