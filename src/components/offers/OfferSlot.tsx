import type { ComponentType, ReactElement } from "react";

import { ReminderCard } from "@/components/reminders/ReminderCard";
import { SharingOffer } from "@/components/signals/SharingOffer";
import type { Check } from "@/domain/records";
import { useCheckDetail } from "@/hooks/journal/checkQueries";
import { useOffer, type OfferKey } from "@/hooks/offers/useOffer";

const OFFER_CARDS: Record<OfferKey, ComponentType> = {
  hasOfferedReminders: ReminderCard,
  hasOfferedSharing: SharingOffer,
};

/** Shows at most one offer. It belongs where a single check or a round has just ended. */
export function OfferSlot({ savedCheckId }: { savedCheckId: string }): ReactElement | null {
  const savedCheck = useCheckDetail(savedCheckId).data?.check;
  return savedCheck ? <Offer savedCheck={savedCheck} /> : null;
}

function Offer({ savedCheck }: { savedCheck: Check }): ReactElement | null {
  const offerKey = useOffer(savedCheck);
  if (offerKey === undefined) return null;
  const OfferCard = OFFER_CARDS[offerKey];
  return <OfferCard />;
}
