import { useServices } from "@/contexts/ServicesContext";

import { usePublishChange } from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";

const FAILURE_META = { failureMessage: "Couldn't save the change." };

interface PrivacyControls {
  /** Sharing is enabled only through the consent sheet. */
  disableSharing: () => void;
  setBackUpLocations: (isEnabled: boolean) => void;
}

export function usePrivacyControls(): PrivacyControls {
  const { privacy } = useServices();
  const publishChange = usePublishChange();
  const sharingMutation = useExclusiveMutation({
    mutationKey: ["disableSharing"],
    mutationFn: () => privacy.setShareSignals(false),
    onSuccess: () => publishChange("privacy"),
    meta: FAILURE_META,
  });
  const backupMutation = useExclusiveMutation({
    mutationKey: ["setBackUpLocations"],
    mutationFn: (isEnabled: boolean) => privacy.setBackUpLocations(isEnabled),
    onSuccess: () => publishChange("privacy"),
    meta: FAILURE_META,
  });
  return { disableSharing: sharingMutation.mutate, setBackUpLocations: backupMutation.mutate };
}
