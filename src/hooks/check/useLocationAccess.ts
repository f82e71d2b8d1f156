import { useEffect, useState } from "react";

import type { CheckFlow } from "./useCheckFlow";
import { useSetting, useUpdatePreferences } from "../app/useSettings";
import { usePermission } from "../device/usePermission";

export interface LocationAccess {
  /** True until the user has answered the question of the first check. */
  shouldAsk: boolean;
  allowLocation: () => void;
  declineLocation: () => void;
  /** Requests a fix, through the system prompt or the system settings if necessary. */
  addLocation: () => void;
}

function lacksPermission(flow: CheckFlow): boolean {
  return flow.store.getState().draft.location.type === "noPermission";
}

/** Obtains the location permission for `flow`, and requests a fix once it is granted. */
export function useLocationAccess(flow: CheckFlow): LocationAccess {
  const { status, request, openSettings } = usePermission("locationPermission");
  const hasAsked = useSetting("hasAskedForLocation");
  // The setting is reverted if it cannot be stored, which must not hold the check at the question.
  const [hasAnswered, setHasAnswered] = useState(false);
  const updatePreferences = useUpdatePreferences();

  useEffect(() => {
    if (status === "granted" && lacksPermission(flow))
      flow.editDraft({ type: "locationRequested" });
  }, [flow, status]);

  function recordAnswer(): void {
    setHasAnswered(true);
    updatePreferences({ hasAskedForLocation: true });
  }

  async function addLocation(): Promise<void> {
    if (status === "blocked" && lacksPermission(flow)) return openSettings();
    if (status === "undetermined" || status === "denied") await request();
    flow.editDraft({ type: "locationRequested" });
  }

  return {
    shouldAsk: status === "undetermined" && !hasAsked && !hasAnswered,
    allowLocation: () => void request().then(recordAnswer),
    declineLocation: recordAnswer,
    addLocation: () => void addLocation(),
  };
}
