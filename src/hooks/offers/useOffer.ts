import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { Check } from "@/domain/records";
import type { Settings } from "@/services/settings";

import { CHECKS_KEY } from "../app/journalQueries";
import { useUpdatePreferences } from "../app/useSettings";
import { useCheckDetail } from "../journal/checkQueries";

export interface OfferContext {
  savedCheck: Check;
  /** Of all plants, including `savedCheck`. */
  checkCount: number;
}

interface OfferDefinition {
  /** The setting that records that the offer was made. */
  key: keyof Settings & `hasOffered${string}`;
  isRelevant: (settings: Settings, context: OfferContext) => boolean;
}

/** From this many checks on, the user is invited to save the recovery code. */
const RECOVERY_CODE_CHECK_COUNT = 5;

/** A saved check brings the first of these that is relevant and has not been made. */
const OFFERS = [
  { key: "hasOfferedReminders", isRelevant: (settings) => !settings.areRemindersOn },
  {
    key: "hasOfferedRecoveryCode",
    isRelevant: (_settings, { checkCount }) => checkCount >= RECOVERY_CODE_CHECK_COUNT,
  },
  {
    key: "hasOfferedSharing",
    isRelevant: (settings, { savedCheck }) => !settings.shareSignals && savedCheck.geohash !== null,
  },
] as const satisfies OfferDefinition[];

export type OfferKey = (typeof OFFERS)[number]["key"];

/** Returns undefined until it is loaded, and on an error, since an offer can wait. */
export function useOfferContext(savedCheckId: string): OfferContext | undefined {
  const savedCheck = useCheckDetail(savedCheckId).data?.check;
  const { data: checkCount } = useQuery({
    // With the id in the key, a count from before the save is never used.
    queryKey: [...CHECKS_KEY, "count", savedCheckId],
    queryFn: useServices().checks.countChecks,
  });
  return savedCheck && checkCount !== undefined ? { savedCheck, checkCount } : undefined;
}

/** Chooses once per mount. Showing an offer uses it up, whether the user answers it or not. */
export function useOffer(context: OfferContext): OfferKey | undefined {
  const { settings } = useServices();
  const updatePreferences = useUpdatePreferences();
  const [offerKey] = useState(() => {
    const values = settings.getState();
    return OFFERS.find(({ key, isRelevant }) => !values[key] && isRelevant(values, context))?.key;
  });

  useEffect(() => {
    if (offerKey !== undefined) updatePreferences({ [offerKey]: true });
  }, [offerKey, updatePreferences]);

  return offerKey;
}
