import { useIsFocused } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, type RefObject } from "react";

import type { GardenView } from "./useGardenView";

/** Scrolls to the requested plant once the list has it, or to the top for a request without one. */
export function useScrollToRequest<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  { items, scrollTarget, clearScrollTarget }: GardenView,
): void {
  const index = items.findIndex(({ key }) => key === scrollTarget?.plantId);
  const hasTarget = scrollTarget !== null && (scrollTarget.plantId === undefined || index >= 0);
  const isReady = useIsFocused() && hasTarget;

  const scrollToTarget = useEffectEvent((list: FlashListRef<Item>) => {
    clearScrollTarget();
    if (index < 0) return list.scrollToTop();
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // The last two visible rows can be cut off, by the window's edge and by the toast.
    if (index >= startIndex && index < endIndex - 1) return;
    void list.scrollToIndex({ index, viewPosition: 0.3 });
  });
  useEffect(() => {
    if (isReady && listRef.current) scrollToTarget(listRef.current);
  }, [isReady, listRef]);
}
