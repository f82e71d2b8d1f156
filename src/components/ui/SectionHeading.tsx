import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "./AppText";

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="label" color="textSecondary" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.xs } });
