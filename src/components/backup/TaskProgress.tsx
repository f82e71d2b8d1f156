import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ProgressTrack } from "@/components/ui/ProgressTrack";
import { SPACING } from "@/constants/layout";
import type { BackupProgress } from "@/domain/backup";
import { formatBackupProgress } from "@/domain/backupMessages";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

interface TaskProgressProps {
  progress: BackupProgress;
  onCancel: () => void;
}

export function TaskProgress({ progress, onCancel }: TaskProgressProps): ReactElement {
  // Cancel appears where the button that started the task was.
  usePressGuard("backupProgress");
  const label = formatBackupProgress(progress);
  return (
    <View style={styles.container}>
      <View accessible role="progressbar" aria-label={label}>
        <ProgressTrack {...progress} />
      </View>
      <View style={styles.row}>
        <AppText aria-hidden variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <Button label="Cancel" variant="text" size="small" onPress={onCancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1, paddingVertical: SPACING.sm, fontVariant: ["tabular-nums"] },
});
