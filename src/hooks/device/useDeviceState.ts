import { useSyncExternalStore } from "react";

import { useServices } from "@/contexts/ServicesContext";

export function useIsOnline(): boolean {
  const { isOnline } = useServices();
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}

export function useIsInForeground(): boolean {
  const { isInForeground } = useServices();
  return useSyncExternalStore(isInForeground.subscribe, isInForeground.getValue);
}
