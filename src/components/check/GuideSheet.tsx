import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SymptomDrawing } from "@/components/symptoms/SymptomDrawing";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { LeafDiagram } from "@/components/ui/Illustration";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { Sheet } from "@/components/ui/Sheet";
import { SPACING } from "@/constants/layout";
import { SEVERITIES, Severity } from "@/domain/severity";
import type { Symptom } from "@/domain/symptoms";

const SEVERITY_DESCRIPTIONS: Record<Severity, string> = {
  [Severity.Healthy]: "Firm and evenly coloured, with no marks or pests.",
  [Severity.Watch]: "Spots, holes or brown edges on up to a tenth of the leaf.",
  [Severity.Treat]: "Marks on up to half of the leaf, or spreading.",
  [Severity.Critical]: "Over half is marked, or the leaf is collapsing.",
};

const OTHER_SIGNS: { symptom: Symptom; title: string; text: string }[] = [
  {
    symptom: "yellowing",
    title: "Yellowing",
    text: "Count the yellow part as marked. One old yellow leaf at the bottom is often just age, so rate its neighbour.",
  },
  {
    symptom: "coating",
    title: "Powder or mould",
    text: "Count the coated part as marked, on whichever side has more.",
  },
  {
    symptom: "insects",
    title: "Pests",
    text: "A few are Watch. Clusters or webbing are Treat. A leaf covered in them is Critical.",
  },
  {
    symptom: "wilting",
    title: "Wilting",
    text: "A droop that passes by evening is Watch. One that outlasts watering is Treat. Limp and dying is Critical.",
  },
];

interface GuideSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function GuideSheet({ isVisible, onClose }: GuideSheetProps): ReactElement {
  return (
    <Sheet title="How to rate a leaf" isVisible={isVisible} onClose={onClose}>
      <Card style={styles.rows}>
        {SEVERITIES.map((severity) => (
          <View key={severity} accessible style={styles.row}>
            <LeafDiagram severity={severity} height={68} />
            <View style={styles.text}>
              <SeverityBadge severity={severity} />
              <AppText>{SEVERITY_DESCRIPTIONS[severity]}</AppText>
            </View>
          </View>
        ))}
      </Card>
      <SectionHeading title="If it isn't spots" />
      <Card style={styles.rows}>
        {OTHER_SIGNS.map(({ symptom, title, text }) => (
          <View key={symptom} accessible style={styles.row}>
            <SymptomDrawing symptom={symptom} size={50} />
            <View style={styles.text}>
              <AppText variant="label">{title}</AppText>
              <AppText>{text}</AppText>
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
  rows: { gap: SPACING.lg },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  text: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
});
