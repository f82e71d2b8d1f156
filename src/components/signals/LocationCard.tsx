import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { SPACING } from "@/constants/layout";
import type { LocationStatus } from "@/hooks/signals/useSignalsArea";
import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { RadarEmblem } from "./RadarEmblem";

interface CardContent {
  title: string;
  message: string;
  buttonLabel: string;
  faultIcon?: IconName;
}

const DEFAULT_CONTENT: CardContent = {
  title: "See what is happening nearby",
  message: "Trefoil looks up a wide area around you, never your exact spot.",
  buttonLabel: "Use my location",
};

const CONTENT_BY_STATUS: Partial<Record<LocationStatus, CardContent>> = {
  locating: { ...DEFAULT_CONTENT, title: "Finding your area", buttonLabel: "Locating…" },
  denied: { ...DEFAULT_CONTENT, title: "Location wasn't allowed", faultIcon: "lock-closed" },
  blocked: {
    title: "Location isn't allowed",
    message: "Allow it for Trefoil in your phone's settings, or enter an area below.",
    buttonLabel: "Open settings",
    faultIcon: "lock-closed",
  },
  servicesDisabled: {
    title: "Location is switched off",
    message: "Switch it on in your phone's settings, or enter an area below.",
    buttonLabel: "Try again",
    faultIcon: "power",
  },
  noFix: {
    title: "Couldn't find your location",
    message: "It may work better outdoors. You can also enter an area below.",
    buttonLabel: "Try again",
    faultIcon: "locate",
  },
};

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
  const emblemSize = useIsCompact() ? 88 : 144;
  const { title, message, buttonLabel, faultIcon } = CONTENT_BY_STATUS[status] ?? DEFAULT_CONTENT;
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
      <View style={styles.text}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      <Button
        label={buttonLabel}
        icon={isBlocked ? "settings-outline" : "navigate"}
        isLoading={status === "locating"}
        onPress={isBlocked ? onOpenSettings : onLocate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingVertical: SPACING.xl, marginBottom: SPACING.xs },
  emblem: { alignItems: "center" },
  text: { gap: SPACING.sm },
});
