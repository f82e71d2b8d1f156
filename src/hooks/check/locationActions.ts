import type { DraftLocation } from "@/domain/checkDraft";
import type { AppServices } from "@/services/appServices";

import { updateDraft, type CheckStore } from "./checkStore";

export interface LocationActions {
  /** Looks for a fix without prompting. Only the latest request's result is applied. */
  findLocation: () => Promise<void>;
  removeLocation: () => void;
}

async function readLocation(services: AppServices): Promise<DraftLocation> {
  const status = await services.locationPermission.getStatus();
  if (status === "granted") return services.findLocation();
  // iOS reports the permission as denied while location services are off.
  if (status === "blocked" && !(await services.areLocationServicesEnabled())) {
    return { type: "servicesDisabled" };
  }
  return { type: "noPermission" };
}

export function createLocationActions(services: AppServices, store: CheckStore): LocationActions {
  function setLocation(location: DraftLocation): void {
    updateDraft(store, (draft) => ({ ...draft, location }));
  }

  return {
    findLocation: async () => {
      const request: DraftLocation = { type: "pending" };
      setLocation(request);
      const location = await readLocation(services).catch(() => ({ type: "noFix" }) as const);
      if (store.getState().draft.location === request) setLocation(location);
    },

    removeLocation: () => setLocation({ type: "removed" }),
  };
}
