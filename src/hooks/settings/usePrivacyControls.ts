import { useConfirm, type Confirmation } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";

import { usePublishChange } from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";

const FAILURE_META = { failureMessage: "Couldn't save the change." };

const REMOVAL_CONFIRMATION: Confirmation = {
  title: "Remove locations from the server?",
  message:
    "This removes the exact location of every check from the server, and turns the backup off on your other phones too.\n\nEach phone keeps the locations it has, but a restore won't bring them back.",
  confirmLabel: "Remove locations",
  isDestructive: true,
};

interface PrivacyControls {
  /** Sharing is enabled only through the consent sheet. */
  disableSharing: () => void;
  enableLocationBackup: () => void;
  /** Asks first. */
  disableLocationBackup: () => void;
}

export function usePrivacyControls(): PrivacyControls {
  const { privacy } = useServices();
  const publishChange = usePublishChange();
  const requestConfirmation = useConfirm();
  const sharingMutation = useExclusiveMutation({
    mutationKey: ["disableSharing"],
    mutationFn: () => privacy.setShareSignals(false),
    onSuccess: () => publishChange("privacy"),
    meta: FAILURE_META,
  });
  const backupMutation = useExclusiveMutation({
    mutationKey: ["setBackUpLocations"],
    mutationFn: (isEnabled: boolean) => privacy.setBackUpLocations(isEnabled),
    meta: FAILURE_META,
  });

  async function confirmRemoval(): Promise<void> {
    if (await requestConfirmation(REMOVAL_CONFIRMATION)) backupMutation.mutate(false);
  }

  return {
    disableSharing: sharingMutation.mutate,
    enableLocationBackup: () => backupMutation.mutate(true),
    disableLocationBackup: () => void confirmRemoval(),
  };
}
