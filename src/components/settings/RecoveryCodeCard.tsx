import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useThemedStyles } from "@/contexts/ThemeContext";
import { useUpdatePreferences } from "@/hooks/app/useSettings";
import { useCopyRecoveryCode } from "@/hooks/settings/useCopyRecoveryCode";

export function RecoveryCodeCard({ code }: { code: string }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const copyCode = useCopyRecoveryCode();
  const [isVisible, setIsVisible] = useState(false);
  const updatePreferences = useUpdatePreferences();
  const skipOffer = (): void => updatePreferences({ hasOfferedRecoveryCode: true });
  const groups = code.split("-");
  // The spaces make screen readers spell each group.
  const spelledCode = groups.map((group) => Array.from(group).join(" ")).join(", ");

  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={isVisible ? `Your code: ${spelledCode}` : "Your code is hidden"}
        style={styles.groups}
      >
        {groups.map((group, index) => (
          <AppText key={index} variant="subheading" isCentered style={styles.group}>
            {isVisible ? group : "••••"}
          </AppText>
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          label={isVisible ? "Hide code" : "Show code"}
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          size="small"
          onPress={() => {
            setIsVisible(!isVisible);
            skipOffer();
          }}
          style={styles.action}
        />
        <Button
          label="Copy code"
          icon="copy-outline"
          variant="secondary"
          size="small"
          onPress={() => {
            copyCode(code);
            skipOffer();
          }}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: SPACING.lg },
    groups: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      gap: SPACING.sm,
      paddingVertical: SPACING.lg,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.thumbnail,
      backgroundColor: colors.background,
    },
    group: { minWidth: 68, letterSpacing: 1, fontVariant: ["tabular-nums"] },
    actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    action: { flexGrow: 1 },
  });
