import { useLayoutEffect, useSyncExternalStore } from "react";

import { useServices } from "@/contexts/ServicesContext";

/**
 * Blocks every press for the length of a transition when the content that `contentKey` names
 * appears, is replaced or disappears. `contentKey` is null while the caller shows nothing.
 */
export function usePressGuard(contentKey: string | null): void {
  const { blockPresses } = useServices().pressGuard;
  // A passive effect would leave the first frame of the new content unguarded.
  useLayoutEffect(() => {
    if (contentKey === null) return;
    blockPresses();
    return blockPresses;
  }, [contentKey, blockPresses]);
}

export function useArePressesBlocked(): boolean {
  const { isBlocking } = useServices().pressGuard;
  return useSyncExternalStore(isBlocking.subscribe, isBlocking.getValue);
}
