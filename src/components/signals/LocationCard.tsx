import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CenteredMessage } from "@/components/ui/CenteredMessage";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { SPACING } from "@/constants/layout";
import type { LocationStatus } from "@/hooks/signals/useSignalsArea";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { RadarEmblem } from "./RadarEmblem";
import { getLocationText } from "./locationText";

interface LocationCardProps {
  status: LocationStatus;
  onLocate: () => void;
  onOpenSettings: () => void;
}

export function LocationCard({
  status,
  onLocate,
  onOpenSettings,
}: LocationCardProps): ReactElement {
  const navigation = useNavigation();
  const emblemSize = useIsCompact() ? 88 : 144;
  const { title, message, buttonLabel, faultIcon } = getLocationText(status);
  const isBlocked = status === "blocked";
  useAnnouncement(`${title}. ${message}`, { isSilentOnMount: true });
  return (
    <Card style={styles.card}>
      <View style={styles.emblem}>
        {faultIcon ? (
          <LeafEmblem icon={faultIcon} size={emblemSize} />
        ) : (
          <RadarEmblem size={emblemSize} />
        )}
      </View>
      <CenteredMessage title={title} message={message} />
      <View style={styles.text}>
        <Button
          label={buttonLabel}
          icon={isBlocked ? "settings-outline" : "navigate"}
          isLoading={status === "locating"}
          onPress={isBlocked ? onOpenSettings : onLocate}
        />
        <Button
          label="Search for a town"
          icon="search"
          variant="secondary"
          onPress={() => navigation.navigate("SignalsArea")}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingVertical: SPACING.xl, marginBottom: SPACING.xs },
  emblem: { alignItems: "center" },
  text: { gap: SPACING.sm },
});
