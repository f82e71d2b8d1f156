import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PressableCard } from "@/components/ui/Card";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { describeGroup, formatRegionPosition, type ReferenceFrame } from "@/domain/regionText";
import type { Region } from "@/domain/regions";
import { Severity } from "@/domain/severity";
import { useCellName } from "@/hooks/signals/useCellName";

import { GroupSummary } from "./GroupSummary";

const OUTLINE_TEXT = "Inside the alert's outline";

function OutlineTag(): ReactElement {
  const { fill, text } = useTheme().severityColors[Severity.Treat];
  return (
    <View style={styles.tag}>
      <View style={[styles.outlineSwatch, { borderColor: fill }]} />
      <AppText variant="micro" style={{ color: text }}>
        {OUTLINE_TEXT}
      </AppText>
    </View>
  );
}

interface RegionCardProps {
  region: Region;
  frame: ReferenceFrame;
  isOutlined: boolean;
  onPress: () => void;
}

export function RegionCard({ region, frame, isOutlined, onPress }: RegionCardProps): ReactElement {
  const position = formatRegionPosition(region, frame);
  const name = useCellName(region.geohash, frame.area);
  const label = [position, name, describeGroup(region), isOutlined && OUTLINE_TEXT];
  return (
    <PressableCard label={label.filter(Boolean).join(", ")} onPress={onPress} style={styles.card}>
      <GroupSummary title={position} detail={name} group={region} />
      {isOutlined && <OutlineTag />}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: 14 },
  tag: { flexDirection: "row", alignItems: "center", gap: 6 },
  outlineSwatch: {
    width: 13,
    height: 13,
    borderRadius: 4,
    borderWidth: 1.5,
    borderStyle: "dashed",
  },
});
