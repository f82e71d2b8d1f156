import { useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { JournalOperation } from "@/domain/syncSummary";
import { useBlockedBackButton } from "@/hooks/device/useBackButton";
import { useSyncState } from "@/hooks/settings/syncQueries";

const TITLES: Record<JournalOperation, string> = {
  erase: "Erasing your data",
  restore: "Switching journals",
};

function Overlay({ operation }: { operation: JournalOperation }): ReactElement {
  const { colors } = useTheme();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLES[operation]);
  }, [operation]);
  useBlockedBackButton();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.scrim }]}>
      <Card accessible role="progressbar" aria-label={TITLES[operation]} style={styles.card}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <AppText variant="heading" isCentered>
          {TITLES[operation]}
        </AppText>
        <AppText color="textSecondary" isCentered>
          Keep the app open until this is done.
        </AppText>
      </Card>
    </View>
  );
}

/**
 * Covers the app while an erase or a restore replaces the journal. It is no `Modal`, because iOS
 * cannot present one while the confirmation dialog is still closing.
 */
export function OperationBlocker({ children }: { children: ReactNode }): ReactElement {
  const operation = useSyncState("blockingOperation");
  return (
    <>
      <View collapsable={false} aria-hidden={operation !== null} style={styles.content}>
        {children}
      </View>
      {operation && <Overlay operation={operation} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  backdrop: { alignItems: "center", justifyContent: "center", padding: SPACING.xl },
  card: {
    width: "100%",
    maxWidth: 320,
    gap: SPACING.md,
    padding: SPACING.xxl,
    borderRadius: RADII.summary,
  },
});
