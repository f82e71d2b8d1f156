import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { CheckFlow } from "./checkFlow";
import { useSetting, useUpdatePreferences } from "../app/useSettings";
import { usePermission } from "../device/usePermission";

export interface CheckLocation {
  /** True until the user has answered the question of the first check. */
  shouldAsk: boolean;
  allowLocation: () => void;
  declineLocation: () => void;
  /** Looks for a fix, through the system prompt or the system settings if necessary. */
  addLocation: () => void;
}

/** Starts the fix with the first leaf, and again when a missing permission is granted. */
export function useCheckLocation(flow: CheckFlow): CheckLocation {
  const { status, request, openSettings } = usePermission("locationPermission");
  const hasAsked = useSetting("hasAskedForLocation");
  // The setting is reverted if it cannot be stored, which must not hold the check at the question.
  const [hasAnswered, setHasAnswered] = useState(false);
  const updatePreferences = useUpdatePreferences();
  const type = useStore(flow.store, (state) => state.draft.location.type);
  const shouldAsk = status === "undetermined" && !hasAsked && !hasAnswered && type === "pending";

  useEffect(() => {
    if (status === undefined || shouldAsk) return;
    const currentType = flow.store.getState().draft.location.type;
    if (currentType === "pending" || (currentType === "noPermission" && status === "granted")) {
      void flow.findLocation();
    }
  }, [flow, status, shouldAsk]);

  function recordAnswer(): void {
    setHasAnswered(true);
    updatePreferences({ hasAskedForLocation: true });
  }

  async function addLocation(): Promise<void> {
    if (type === "noPermission" && status === "blocked") return openSettings();
    if (status === "undetermined" || status === "denied") await request();
    await flow.findLocation();
  }

  return {
    shouldAsk,
    allowLocation: () => void request().finally(recordAnswer),
    declineLocation: recordAnswer,
    addLocation: () => void addLocation(),
  };
}
