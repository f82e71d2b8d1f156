import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import { CARE_GUIDANCE, formatSingleLeafAdvice } from "@/domain/carePlan";
import { getLeafSeverities } from "@/domain/checkResult";
import { formatDate } from "@/domain/dates";
import type { LatestCheck } from "@/domain/records";
import { preventLineBreaks } from "@/domain/text";

import { NextCheckBanner } from "./NextCheckBanner";
import { NumberedSteps } from "./NumberedSteps";

interface GuidanceCardProps {
  check: LatestCheck;
  /** False for a past plant, which is never due. */
  hasNextCheck: boolean;
}

export function GuidanceCard({ check, hasNextCheck }: GuidanceCardProps): ReactElement {
  const today = useToday();
  const advice = formatSingleLeafAdvice(getLeafSeverities(check));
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
      <NumberedSteps steps={steps} severity={check.status} />
      {advice !== null && <SingleLeafAdvice text={advice} />}
      {hasNextCheck && <NextCheckBanner check={check} />}
    </Card>
  );
}

function SingleLeafAdvice({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.advice, { borderColor: colors.border }]}>
      <Icon name="leaf-outline" color={colors.primary} size={22} />
      <AppText variant="label">{text}</AppText>
    </View>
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
  advice: { flexDirection: "row", gap: 10, paddingTop: 10, borderTopWidth: 1 },
});
