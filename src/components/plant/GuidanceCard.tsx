import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import { CARE_GUIDANCE } from "@/domain/carePlan";
import { formatDate } from "@/domain/dates";
import type { Check } from "@/domain/records";
import { preventLineBreaks } from "@/domain/text";
import { useFontScale } from "@/hooks/ui/useFontScale";

import { NextCheckBanner } from "./NextCheckBanner";

const STEP_NUMBER_SIZE = 22;

export function GuidanceCard({
  check,
}: {
  check: Pick<Check, "status" | "checkedAt">;
}): ReactElement {
  const today = useToday();
  const { container, text } = useTheme().severityColors[check.status];
  const size = STEP_NUMBER_SIZE * useFontScale();
  const { title, steps } = CARE_GUIDANCE[check.status];
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="subheading" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          From your check on {preventLineBreaks(formatDate(check.checkedAt, today))}
        </AppText>
      </View>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, { width: size, height: size, backgroundColor: container }]}>
            <AppText variant="captionStrong" style={{ color: text }}>
              {index + 1}
            </AppText>
          </View>
          <AppText>{step}</AppText>
        </View>
      ))}
      <NextCheckBanner check={check} />
    </Card>
  );
}

export function NoGuidanceCard(): ReactElement {
  return (
    <Card style={[styles.card, styles.emptyCard]}>
      <LeafEmblem icon="clipboard" size={96} />
      <AppText variant="subheading" role="heading" isCentered>
        Run a check to get a care plan.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  emptyCard: { alignItems: "center", paddingVertical: SPACING.xl },
  step: { flexDirection: "row", gap: 10 },
  number: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
