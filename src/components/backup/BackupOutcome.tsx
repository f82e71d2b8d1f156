import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

interface BackupOutcomeProps {
  title: string;
  message: string;
  isError?: boolean;
  onShareAgain?: () => void;
}

/** The outcome of the latest attempt to make a backup file. */
export function BackupOutcome(props: BackupOutcomeProps): ReactElement {
  const { title, message, isError, onShareAgain } = props;
  const { colors } = useTheme();
  useAnnouncement(`${title}. ${message}`);
  const backgroundColor = isError ? colors.errorContainer : colors.background;
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <AppText variant="label" color={isError ? "error" : "text"}>
        {title}
      </AppText>
      <AppText variant="caption">{message}</AppText>
      {onShareAgain && (
        <Button
          label="Share again"
          icon="share-outline"
          variant="text"
          size="small"
          onPress={onShareAgain}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2, padding: SPACING.md, borderRadius: RADII.thumbnail },
  button: { alignSelf: "flex-start", marginLeft: -SPACING.xs, marginBottom: -SPACING.sm },
});
