import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { SeverityMark } from "@/components/ui/SeverityMark";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { getConfidenceLabel, getLeafSeverities } from "@/domain/checkResult";
import { formatDayAndTime } from "@/domain/dates";
import { findWorstLeafPhoto, summarizeObservations } from "@/domain/journal";
import type { CheckWithPhotos } from "@/domain/records";
import { SEVERITY_LABELS } from "@/domain/severity";
import { capitalizeText } from "@/domain/text";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { getThumbnailSize, RecordCard } from "./RecordCard";

export const CheckRow = memo(function CheckRow({
  check,
}: {
  check: CheckWithPhotos;
}): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const timeText = formatDayAndTime(check.checkedAt, useToday());
  const leaves = getLeafSeverities(check);
  const confidenceText = `${getConfidenceLabel(check.confidence)} confidence`;
  const observations = summarizeObservations(check);
  const labelParts = [
    capitalizeText(timeText),
    SEVERITY_LABELS[check.status],
    confidenceText,
    `leaves ${leaves.map((severity) => SEVERITY_LABELS[severity]).join(" ")}`,
    observations,
  ];

  return (
    <RecordCard
      kind="check"
      record={check}
      time={check.checkedAt}
      label={labelParts.filter(Boolean).join(", ")}
      retryLabel={`Retry syncing the check of ${timeText}`}
      onPress={() => navigation.navigate("CheckDetail", { checkId: check.id })}
      thumbnail={
        <Thumbnail
          path={findWorstLeafPhoto(check)?.path ?? null}
          severity={check.status}
          size={getThumbnailSize(isCompact)}
        />
      }
      heading={
        <View style={styles.titleRow}>
          <AppText variant="label">{capitalizeText(timeText)}</AppText>
          <SeverityBadge severity={check.status} />
        </View>
      }
      caption={
        <View style={styles.leaves}>
          {leaves.map((severity, index) => (
            <SeverityMark key={index} severity={severity} />
          ))}
          <AppText variant="caption" color="textSecondary" style={styles.confidence}>
            {confidenceText}
          </AppText>
        </View>
      }
    >
      {observations !== "" && (
        <AppText variant="caption" numberOfLines={isCompact ? 2 : 1}>
          {observations}
        </AppText>
      )}
    </RecordCard>
  );
});

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  leaves: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: 3 },
  confidence: { marginLeft: SPACING.xs },
});
