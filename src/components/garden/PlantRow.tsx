import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { Touchable } from "@/components/ui/Touchable";
import { TruncatedText } from "@/components/ui/TruncatedText";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import { isPastPlant } from "@/domain/pastPlants";
import { formatPlantName } from "@/domain/plantLabel";
import { describePlantRow } from "@/domain/plantRowText";
import type { PlantMatch } from "@/domain/plantSearch";
import type { SyncStatus } from "@/domain/records";
import { preventLineBreaks } from "@/domain/text";
import { useFontScale } from "@/hooks/ui/useFontScale";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { PlantThumbnail } from "./PlantThumbnail";

/** Above this text size, the description and the date each take a line. */
const MAX_SHARED_LINE_SCALE = 1.3;

function SyncDot({ syncStatus }: { syncStatus: SyncStatus }): ReactElement | null {
  const { colors } = useTheme();
  if (syncStatus === "synced") return null;
  if (syncStatus === "failed") return <Icon name="alert-circle" color={colors.error} size={15} />;
  return <View style={[styles.dot, { backgroundColor: colors.pending }]} />;
}

interface PlantRowProps extends PlantMatch {
  /** False if a header or the selected chip shows the location label. */
  showsLocationLabel: boolean;
}

export const PlantRow = memo(function PlantRow({
  showsLocationLabel,
  ...match
}: PlantRowProps): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const hasLargeText = useFontScale() > MAX_SHARED_LINE_SCALE;
  const { plant, noteExcerpt } = match;
  const { description, dateText, dueText, isDue, label } = describePlantRow(match, useToday());

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate("PlantDetail", { plantId: plant.id })}
      style={styles.row}
    >
      <PlantThumbnail plant={plant} size={48} />
      <View style={[styles.body, isCompact && styles.compactBody]}>
        <View style={[styles.text, !isCompact && styles.growingText]}>
          <View style={styles.titleLine}>
            <View style={styles.name}>
              <TruncatedText variant="label" text={formatPlantName(plant)} />
              <SyncDot syncStatus={plant.overallSyncStatus} />
            </View>
            {showsLocationLabel && plant.locationLabel !== null && (
              <TruncatedText variant="caption" color="textSecondary" text={plant.locationLabel} />
            )}
          </View>
          <View style={!hasLargeText && styles.captionLine}>
            {description !== null && (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {description}
              </AppText>
            )}
            <AppText variant="caption" color="textSecondary" style={styles.date}>
              {description !== null && !hasLargeText && preventLineBreaks(" · ")}
              {dateText}
            </AppText>
          </View>
          {noteExcerpt !== undefined && (
            <AppText variant="caption" numberOfLines={2}>
              {noteExcerpt}
            </AppText>
          )}
        </View>
        {plant.latestCheck && !isPastPlant(plant) && (
          <View style={isCompact ? styles.compactStatus : styles.status}>
            <SeverityBadge severity={plant.latestCheck.status} />
            {dueText !== null && (
              <AppText
                variant={isDue ? "captionStrong" : "caption"}
                color={isDue ? "text" : "textSecondary"}
              >
                {dueText}
              </AppText>
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  compactBody: { flexDirection: "column", alignItems: "stretch", gap: SPACING.xs },
  text: { gap: 1 },
  growingText: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  name: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  dot: { width: 9, height: 9, borderRadius: 5 },
  captionLine: { flexDirection: "row" },
  date: { flexShrink: 0 },
  status: { alignItems: "flex-end", gap: 2 },
  compactStatus: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
});
