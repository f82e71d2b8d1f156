import type { ComponentType, ReactElement } from "react";

import { RecoveryCodeOffer } from "@/components/backup/RecoveryCodeOffer";
import { ReminderCard } from "@/components/reminders/ReminderCard";
import { SharingOffer } from "@/components/signals/SharingOffer";
import {
  useOffer,
  useOfferContext,
  type OfferContext,
  type OfferKey,
} from "@/hooks/offers/useOffer";

const OFFER_CARDS: Record<OfferKey, ComponentType> = {
  hasOfferedReminders: ReminderCard,
  hasOfferedRecoveryCode: RecoveryCodeOffer,
  hasOfferedSharing: SharingOffer,
};

/** Shows at most one offer. It belongs where a single check or a round has just ended. */
export function OfferSlot({ savedCheckId }: { savedCheckId: string }): ReactElement | null {
  const context = useOfferContext(savedCheckId);
  return context ? <Offer {...context} /> : null;
}

function Offer(context: OfferContext): ReactElement | null {
  const offerKey = useOffer(context);
  if (offerKey === undefined) return null;
  const OfferCard = OFFER_CARDS[offerKey];
  return <OfferCard />;
}
