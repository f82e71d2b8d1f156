import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/contexts/TodayContext";
import { formatDayAndTime } from "@/domain/dates";
import { countUnsyncedChanges, FAILURE_MESSAGES, formatSyncSummary } from "@/domain/syncMessages";
import type { SyncSummary } from "@/domain/syncSummary";
import { useSetting } from "@/hooks/app/useSettings";
import { useSyncNow, useSyncState } from "@/hooks/settings/syncQueries";

import { SyncProgressBar } from "./SyncProgressBar";

export function SyncCard({ summary }: { summary: SyncSummary }): ReactElement {
  const today = useToday();
  const lastSyncAt = useSetting("lastSyncAt");
  const progress = useSyncState("progress");
  const lastRunFailure = useSyncState("lastRunFailure");
  const { syncNow, isSyncing } = useSyncNow();
  const { title, detail } = formatSyncSummary(summary);
  const lastSync =
    lastSyncAt === null ? "Not synced yet" : `Last synced ${formatDayAndTime(lastSyncAt, today)}`;

  return (
    <ListGroup>
      <ListRow
        icon={countUnsyncedChanges(summary) === 0 ? "cloud-done-outline" : "sync-outline"}
        title={title}
        subtitle={[detail, lastSync].filter(Boolean).join("\n")}
        accessory={
          <Button
            label={isSyncing ? "Syncing" : "Sync now"}
            size="small"
            isLoading={isSyncing}
            onPress={syncNow}
          />
        }
      />
      {progress && <SyncProgressBar progress={progress} />}
      {lastRunFailure && !isSyncing && (
        <AppText variant="caption" color="error" aria-live="polite" style={styles.failure}>
          {FAILURE_MESSAGES[lastRunFailure]} Your journal is safe on this phone.
        </AppText>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ failure: { paddingVertical: SPACING.md } });
