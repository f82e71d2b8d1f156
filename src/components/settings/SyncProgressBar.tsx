import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { RADII, SPACING } from "@/constants/layout";
import type { Theme } from "@/constants/theme";
import { useThemedStyles } from "@/contexts/ThemeContext";
import { formatSyncProgress } from "@/domain/syncMessages";
import type { SyncProgress } from "@/domain/syncSummary";

/** A download has no known total, so it shows a count without the bar. */
export function SyncProgressBar({ progress }: { progress: SyncProgress }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const label = formatSyncProgress(progress);
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      {progress.phase === "upload" && (
        <View style={styles.track}>
          <View style={[styles.fill, { flex: progress.completedCount / progress.totalCount }]} />
        </View>
      )}
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: SPACING.sm, paddingVertical: SPACING.md },
    track: {
      flexDirection: "row",
      height: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.neutralContainer,
    },
    fill: { borderRadius: RADII.pill, backgroundColor: colors.primary },
  });
