import { useEffect, useState } from "react";

import { useSetting, useUpdatePreferences } from "../app/useSettings";
import { useCheckDetail } from "../journal/checkQueries";

/** The first check with a location uses the offer up, whether the user answers it or not. */
export function useSharingOffer(savedCheckId: string): {
  isOffered: boolean;
  dismissOffer: () => void;
} {
  const updatePreferences = useUpdatePreferences();
  const isSharing = useSetting("shareSignals");
  const hasOfferedSharing = useSetting("hasOfferedSharing");
  const [isOpen, setIsOpen] = useState(!hasOfferedSharing);
  const savedCheck = useCheckDetail(savedCheckId).data?.check;
  const isDue = isOpen && Boolean(savedCheck?.geohash);

  useEffect(() => {
    if (isDue) updatePreferences({ hasOfferedSharing: true });
  }, [isDue, updatePreferences]);

  return { isOffered: isDue && !isSharing, dismissOffer: () => setIsOpen(false) };
}
