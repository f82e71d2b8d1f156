import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SeverityMark } from "@/components/ui/SeverityMark";
import { SPACING } from "@/constants/layout";
import { LEAF_INDEXES } from "@/domain/checkResult";
import { getLeafSeverity, getWorstLeafIndex } from "@/domain/journal";
import type { CheckWithPhotos } from "@/domain/records";
import { SEVERITY_LABELS } from "@/domain/severity";

import { ComparedLeaf } from "./ComparedLeaf";

interface LeafComparisonProps {
  check: CheckWithPhotos;
  previousCheck: CheckWithPhotos | null;
}

/** One leaf at a time, the worst at first, beside the same leaf of `previousCheck`. */
export function LeafComparison({ check, previousCheck }: LeafComparisonProps): ReactElement {
  const [leafIndex, setLeafIndex] = useState(() => getWorstLeafIndex(check));
  const hasPhotos = [check, previousCheck].some((shownCheck) => shownCheck?.photos.length);
  const photoAspectRatio = previousCheck ? 3 / 4 : 1;
  const leafProps = { leafIndex, aspectRatio: hasPhotos ? photoAspectRatio : undefined };
  const options = LEAF_INDEXES.map((value) => {
    const severity = getLeafSeverity(check, value);
    return {
      value,
      label: `Leaf ${value}`,
      accessibilityLabel: `Leaf ${value}, ${SEVERITY_LABELS[severity]}`,
      leading: <SeverityMark severity={severity} />,
    };
  });

  return (
    <Card style={styles.card}>
      <SegmentedControl label="Leaf" options={options} value={leafIndex} onChange={setLeafIndex} />
      <View style={styles.leaves}>
        {previousCheck && <ComparedLeaf check={previousCheck} isPrevious {...leafProps} />}
        <ComparedLeaf check={check} isPrevious={false} {...leafProps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 10 },
  leaves: { flexDirection: "row", gap: SPACING.sm },
});
