import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { Check } from "@/domain/records";
import type { Settings } from "@/services/settings";

import { useUpdatePreferences } from "../app/useSettings";

interface OfferDefinition {
  /** The setting that records that the offer was made. */
  key: keyof Settings & `hasOffered${string}`;
  isRelevant: (settings: Settings, savedCheck: Check) => boolean;
}

/** A saved check brings the first of these that is relevant and has not been made. */
const OFFERS = [
  { key: "hasOfferedReminders", isRelevant: (settings) => !settings.areRemindersOn },
  {
    key: "hasOfferedSharing",
    isRelevant: (settings, savedCheck) => !settings.shareSignals && savedCheck.geohash !== null,
  },
] as const satisfies OfferDefinition[];

export type OfferKey = (typeof OFFERS)[number]["key"];

/** Chooses once per mount. Showing an offer uses it up, whether the user answers it or not. */
export function useOffer(savedCheck: Check): OfferKey | undefined {
  const { settings } = useServices();
  const updatePreferences = useUpdatePreferences();
  const [offerKey] = useState(() => {
    const values = settings.getState();
    return OFFERS.find(({ key, isRelevant }) => !values[key] && isRelevant(values, savedCheck))
      ?.key;
  });

  useEffect(() => {
    if (offerKey !== undefined) updatePreferences({ [offerKey]: true });
  }, [offerKey, updatePreferences]);

  return offerKey;
}
