import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

const COLLAPSE_OFFSET = 24;

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

export interface CollapsibleHeader {
  isCollapsed: boolean;
  /** The height that the header gives up when it collapses. */
  collapsibleHeight: number;
  setCollapsibleHeight: (height: number) => void;
  expandHeader: () => void;
  handleScroll: ScrollHandler;
}

/** Collapses a header when the list below it scrolls, and expands it at the top of the list. */
export function useCollapsibleHeader(): CollapsibleHeader {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [collapsibleHeight, setCollapsibleHeight] = useState(0);

  const handleScroll: ScrollHandler = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // A list that fitted below the collapsed header would return to the top and expand it again.
    const collapsedScrollRange = contentSize.height - layoutMeasurement.height - collapsibleHeight;
    if (contentOffset.y <= 0) setIsCollapsed(false);
    else if (Math.min(contentOffset.y, collapsedScrollRange) > COLLAPSE_OFFSET)
      setIsCollapsed(true);
  };

  return {
    isCollapsed,
    collapsibleHeight,
    setCollapsibleHeight,
    expandHeader: () => setIsCollapsed(false),
    handleScroll,
  };
}
