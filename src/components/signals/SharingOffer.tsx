import { useState, type ReactElement } from "react";

import { OfferRow } from "@/components/offers/OfferRow";

import { SharingConsentSheet } from "./SharingConsentSheet";

export function SharingOffer(): ReactElement {
  const [isOffered, setIsOffered] = useState(true);
  const [isConsentVisible, setIsConsentVisible] = useState(false);
  const dismissOffer = (): void => setIsOffered(false);

  function closeConsent(): void {
    setIsConsentVisible(false);
    dismissOffer();
  }

  return (
    <>
      {isOffered && (
        <OfferRow
          icon="radio"
          title="Help gardeners near you"
          subtitle="Share anonymous signals"
          onPress={() => setIsConsentVisible(true)}
          onDismiss={dismissOffer}
        />
      )}
      <SharingConsentSheet isVisible={isConsentVisible} onClose={closeConsent} />
    </>
  );
}
