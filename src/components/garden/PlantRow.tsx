import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PressableCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import { formatAge } from "@/domain/dates";
import { isPlantDue } from "@/domain/garden";
import { formatDueDate } from "@/domain/nextCheck";
import { formatPlantDetails } from "@/domain/plantLabel";
import type { GardenPlant, SyncStatus } from "@/domain/records";
import { SEVERITY_LABELS } from "@/domain/severity";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

const SYNC_LABELS: Record<SyncStatus, string | null> = {
  pending: "Waiting to sync",
  failed: "Sync failed",
  synced: null,
};

function SyncDot({ syncStatus }: { syncStatus: SyncStatus }): ReactElement | null {
  const { colors } = useTheme();
  if (syncStatus === "synced") return null;
  if (syncStatus === "failed") return <Icon name="alert-circle" color={colors.error} size={15} />;
  return <View style={[styles.dot, { backgroundColor: colors.pending }]} />;
}

export const PlantRow = memo(function PlantRow({ plant }: { plant: GardenPlant }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isCompact = useIsCompact();
  const { name, latestCheck } = plant;
  const description = formatPlantDetails(plant) || plant.latestNote;
  const checkedText = latestCheck
    ? `Checked ${formatAge(latestCheck.checkedAt, today)}`
    : "Not checked yet";
  const dueText = latestCheck && formatDueDate(latestCheck, today);
  const isDue = isPlantDue(plant, today);
  const labelParts = [
    name,
    description,
    latestCheck && SEVERITY_LABELS[latestCheck.status],
    checkedText,
    dueText,
    SYNC_LABELS[plant.overallSyncStatus],
  ];

  return (
    <PressableCard
      label={labelParts.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("PlantDetail", { plantId: plant.id })}
      style={styles.card}
    >
      <Thumbnail path={plant.latestPhotoPath} severity={latestCheck?.status ?? null} size={68} />
      <View style={[styles.body, isCompact && styles.compactBody]}>
        <View style={[styles.text, !isCompact && styles.growingText]}>
          <View style={styles.nameRow}>
            <AppText variant="subheading" numberOfLines={2}>
              {name}
            </AppText>
            <SyncDot syncStatus={plant.overallSyncStatus} />
          </View>
          {description !== null && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {description}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {checkedText}
          </AppText>
        </View>
        {latestCheck && (
          <View style={isCompact ? styles.compactStatus : styles.status}>
            <SeverityBadge severity={latestCheck.status} />
            <AppText
              variant={isDue ? "captionStrong" : "caption"}
              color={isDue ? "text" : "textSecondary"}
            >
              {dueText}
            </AppText>
          </View>
        )}
      </View>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginBottom: 10,
    padding: 10,
    paddingRight: 14,
  },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  compactBody: { flexDirection: "column", alignItems: "stretch", gap: SPACING.xs },
  text: { gap: 2 },
  growingText: { flex: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 9, height: 9, borderRadius: 5 },
  status: { alignItems: "flex-end", gap: 6 },
  compactStatus: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
});
