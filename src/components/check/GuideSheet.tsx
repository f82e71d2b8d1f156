import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { LeafDiagram } from "@/components/ui/Illustration";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { Sheet } from "@/components/ui/Sheet";
import { SPACING } from "@/constants/layout";
import { SEVERITIES, Severity } from "@/domain/severity";

const SEVERITY_DESCRIPTIONS: Record<Severity, string> = {
  [Severity.Healthy]: "Even colour, with no spots, holes or curling.",
  [Severity.Watch]: "Marks on up to a tenth of the leaf.",
  [Severity.Treat]: "Marks on up to half of the leaf, or spreading.",
  [Severity.Critical]: "Over half is marked, or the leaf is collapsing.",
};

interface GuideSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function GuideSheet({ isVisible, onClose }: GuideSheetProps): ReactElement {
  return (
    <Sheet title="How to rate a leaf" isVisible={isVisible} onClose={onClose}>
      <Card style={styles.levels}>
        {SEVERITIES.map((severity) => (
          <View key={severity} accessible style={styles.level}>
            <LeafDiagram severity={severity} height={68} />
            <View style={styles.text}>
              <SeverityBadge severity={severity} />
              <AppText>{SEVERITY_DESCRIPTIONS[severity]}</AppText>
            </View>
          </View>
        ))}
      </Card>
      <SectionHeading title="Which leaves to pick" />
      <AppText>
        Take one from low down, one from the middle and one from the top. Choose leaves that are
        typical of their part of the plant, and look at both sides.
      </AppText>
      <Footnote text="These levels are our rule of thumb, not a validated scale or a diagnosis." />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  levels: { gap: SPACING.lg },
  level: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  text: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
});
