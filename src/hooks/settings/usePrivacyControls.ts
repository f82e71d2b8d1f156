import { useServices } from "@/contexts/ServicesContext";

import { useJournalMutation } from "../app/journalQueries";

const ERROR_MESSAGE = "Couldn't save the change. Free up some storage and try again.";

interface PrivacyControls {
  /** Sharing is enabled only through the consent sheet. */
  disableSharing: () => void;
  setBackUpLocations: (isEnabled: boolean) => void;
}

export function usePrivacyControls(): PrivacyControls {
  const { privacy } = useServices();
  return {
    disableSharing: useJournalMutation(() => privacy.setShareSignals(false), ERROR_MESSAGE).mutate,
    setBackUpLocations: useJournalMutation(privacy.setBackUpLocations, ERROR_MESSAGE).mutate,
  };
}
