import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import {
  formatBackupContents,
  formatBackupRefusal,
  formatLastBackup,
  formatMadeBackup,
  type BackupContents,
} from "@/domain/backupMessages";
import { useSetting } from "@/hooks/app/useSettings";
import { useMakeBackup } from "@/hooks/backup/useMakeBackup";

import { BackupOutcome } from "./BackupOutcome";
import { TaskProgress } from "./TaskProgress";

export function BackupFileCard({ contents }: { contents: BackupContents }): ReactElement {
  const { startBackup, cancelBackup, shareAgain, isBusy, progress, outcome } = useMakeBackup();
  const lastBackupAt = useSetting("lastBackupAt");
  const today = useToday();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile name="archive-outline" />
        <View style={styles.title}>
          <AppText variant="subheading" role="heading">
            Backup file
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatBackupContents(contents)}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="textSecondary">
        {formatLastBackup(lastBackupAt, contents.newerPhotoCount, today)} The file holds your exact
        locations, so keep it somewhere private.
      </AppText>
      {progress ? (
        <TaskProgress progress={progress} onCancel={cancelBackup} />
      ) : (
        <Button
          label="Make a backup file"
          isDisabled={contents.plantCount === 0}
          isLoading={isBusy}
          onPress={startBackup}
        />
      )}
      {outcome?.type === "made" && (
        <BackupOutcome {...formatMadeBackup(outcome.missingPhotoCount)} onShareAgain={shareAgain} />
      )}
      {outcome?.type === "refused" && (
        <BackupOutcome isError {...formatBackupRefusal(outcome.refusal)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14, paddingTop: SPACING.lg },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1, gap: 1 },
});
