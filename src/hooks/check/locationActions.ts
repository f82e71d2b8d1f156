import type { DraftLocation } from "@/domain/checkDraft";
import type { AppServices } from "@/services/appServices";

import { updateDraft, type CheckStore } from "./checkStore";

export interface LocationActions {
  /** Looks for a fix without prompting. Only the latest request's result is applied. */
  findLocation: () => Promise<void>;
  removeLocation: () => void;
}

const MAX_IDLE_MS = 10 * 60_000;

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

  async function findLocation(): Promise<void> {
    const request: DraftLocation = { type: "pending" };
    setLocation(request);
    const location = await readLocation(services).catch(() => ({ type: "noFix" }) as const);
    if (store.getState().draft.location === request) setLocation(location);
  }

  // The first rating moves `checkedAt`. A fix from long before it may be of another place.
  store.subscribe(({ draft }, { draft: previousDraft }) => {
    const idleMs = draft.checkedAt - previousDraft.checkedAt;
    if (idleMs > MAX_IDLE_MS && draft.location.type === "found") void findLocation();
  });

  return { findLocation, removeLocation: () => setLocation({ type: "removed" }) };
}
