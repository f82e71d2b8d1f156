import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { SPACING } from "@/constants/layout";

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
        <Card style={styles.card}>
          <View style={styles.row}>
            <ListRow
              icon="radio"
              title="Help gardeners near you"
              subtitle="Share anonymous signals"
              onPress={() => setIsConsentVisible(true)}
            />
          </View>
          <IconButton icon="close" label="No thanks" variant="plain" onPress={dismissOffer} />
        </Card>
      )}
      <SharingConsentSheet isVisible={isConsentVisible} onClose={closeConsent} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: 0,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
  },
  row: { flex: 1 },
});
