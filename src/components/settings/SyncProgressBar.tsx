import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ProgressTrack } from "@/components/ui/ProgressTrack";
import { SPACING } from "@/constants/layout";
import { formatSyncProgress } from "@/domain/syncMessages";
import type { SyncProgress } from "@/domain/syncSummary";

/** A download has no known total, so it shows a count without the bar. */
export function SyncProgressBar({ progress }: { progress: SyncProgress }): ReactElement {
  const label = formatSyncProgress(progress);
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      {progress.phase === "upload" && <ProgressTrack {...progress} />}
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm, paddingVertical: SPACING.md } });
