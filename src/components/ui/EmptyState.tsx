import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { CenteredMessage } from "./CenteredMessage";

interface EmptyStateProps {
  illustration: ReactElement;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Centres itself in the free space of its parent, which should scroll. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <CenteredMessage title={title} message={message} style={styles.text} />
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.md,
  },
  text: { width: "100%", maxWidth: 340 },
  actions: { gap: SPACING.xs, minWidth: 220, maxWidth: "100%" },
});
