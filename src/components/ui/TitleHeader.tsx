import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "./AppText";
import { OfflineBanner } from "./OfflineBanner";

interface TitleHeaderProps {
  title: string;
  /** Leaves room for three `actions` in a narrow window. */
  isTitleReduced?: boolean;
  subtitle?: string;
  actions?: ReactNode;
}

/** The large title of a tab, below the offline banner. It scrolls with the tab's content. */
export function TitleHeader({
  title,
  isTitleReduced = false,
  subtitle,
  actions,
}: TitleHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <OfflineBanner />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant={isTitleReduced ? "heading" : "title"} role="heading">
            {title}
          </AppText>
          {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
