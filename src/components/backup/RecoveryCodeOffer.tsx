import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { OfferRow } from "@/components/offers/OfferRow";

export function RecoveryCodeOffer(): ReactElement | null {
  const navigation = useNavigation();
  const [isOffered, setIsOffered] = useState(true);

  function openRecoveryCode(): void {
    setIsOffered(false);
    navigation.navigate("RecoveryCode");
  }

  if (!isOffered) return null;
  return (
    <OfferRow
      icon="key"
      title="Save your recovery code"
      subtitle="In case you lose this phone"
      onPress={openRecoveryCode}
      onDismiss={() => setIsOffered(false)}
    />
  );
}
