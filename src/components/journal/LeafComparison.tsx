import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { LeafDiagram } from "@/components/ui/Illustration";
import { Photo } from "@/components/ui/Photo";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { LEAF_INDEXES, type LeafIndex } from "@/domain/checkResult";
import { formatDay } from "@/domain/dates";
import { calculateTrend } from "@/domain/healthChart";
import { getLeafPhotoPath, getLeafSeverity } from "@/domain/journal";
import type { CheckWithPhotos } from "@/domain/records";
import { SEVERITY_LABELS } from "@/domain/severity";
import { capitalizeText } from "@/domain/text";
import { usePhotoUri } from "@/hooks/device/usePhotoUri";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { TrendLabel, TRENDS } from "./TrendLabel";

interface LeafComparisonProps {
  check: CheckWithPhotos;
  previousCheck: CheckWithPhotos;
}

export function LeafComparison({ check, previousCheck }: LeafComparisonProps): ReactElement {
  const [leafIndex, setLeafIndex] = useState<LeafIndex>(1);
  const trend = calculateTrend(
    getLeafSeverity(previousCheck, leafIndex),
    getLeafSeverity(check, leafIndex),
  );
  useAnnouncement(TRENDS[trend].label, { isSilentOnMount: true });
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Leaf to compare" style={styles.chips}>
        {LEAF_INDEXES.map((index) => (
          <Chip
            key={index}
            label={`Leaf ${index}`}
            isSelected={index === leafIndex}
            onPress={() => setLeafIndex(index)}
          />
        ))}
      </View>
      <View style={styles.pair}>
        <ComparedLeaf title="Previous" check={previousCheck} leafIndex={leafIndex} />
        <ComparedLeaf title="This check" check={check} leafIndex={leafIndex} />
      </View>
      <View style={styles.trend}>
        <TrendLabel trend={trend} />
      </View>
    </Card>
  );
}

interface ComparedLeafProps {
  title: string;
  check: CheckWithPhotos;
  leafIndex: LeafIndex;
}

function ComparedLeaf({ title, check, leafIndex }: ComparedLeafProps): ReactElement {
  const navigation = useNavigation();
  const dayText = formatDay(check.checkedAt, useToday());
  const uri = usePhotoUri(getLeafPhotoPath(check, leafIndex));
  const severity = getLeafSeverity(check, leafIndex);
  return (
    <Touchable
      aria-label={`${title}, ${dayText}, leaf ${leafIndex}, ${SEVERITY_LABELS[severity]}`}
      onPress={() => navigation.navigate("PhotoViewer", { checkId: check.id, leafIndex })}
      style={styles.leaf}
    >
      <Photo
        uri={uri}
        placeholder={<LeafDiagram severity={severity} height={96} />}
        style={styles.photo}
      />
      <View>
        <AppText variant="captionStrong" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {capitalizeText(dayText)}
        </AppText>
      </View>
      <SeverityBadge severity={severity} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.sm },
  pair: { flexDirection: "row", gap: SPACING.sm },
  leaf: { flex: 1, alignItems: "center", justifyContent: "space-between", gap: 6 },
  photo: { width: "100%", aspectRatio: 1 },
  trend: { alignItems: "center", paddingTop: SPACING.xs },
});
