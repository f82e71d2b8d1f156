import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";

import { useIsInForeground } from "../device/useDeviceState";
import { usePermission } from "../device/usePermission";

/** Keeps the position current while `isNeeded`, the app is in the foreground and it is permitted. */
export function useLocationWatch(isNeeded: boolean): void {
  const { watchLocation } = useServices();
  const isPermitted = usePermission("locationPermission").status === "granted";
  const isWatching = useIsInForeground() && isPermitted && isNeeded;
  useEffect(() => {
    if (isWatching) return watchLocation();
  }, [isWatching, watchLocation]);
}
