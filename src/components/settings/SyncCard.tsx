import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/contexts/TodayContext";
import { formatDayAndTime } from "@/domain/dates";
import { countUnsyncedChanges, FAILURE_MESSAGES, formatSyncSummary } from "@/domain/syncMessages";
import type { SyncSummary } from "@/domain/syncSummary";
import { useSetting } from "@/hooks/app/useSettings";
import { useSyncNow, useSyncState } from "@/hooks/settings/syncQueries";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { ButtonRow } from "./ButtonRow";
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
  const isFailureListed = summary.failures.some(({ cause }) => cause === lastRunFailure);
  const failureMessage =
    lastRunFailure && !isSyncing && !isFailureListed ? FAILURE_MESSAGES[lastRunFailure] : null;
  useAnnouncement(failureMessage);

  return (
    <ListGroup>
      <ButtonRow
        icon={countUnsyncedChanges(summary) === 0 ? "cloud-done-outline" : "sync-outline"}
        title={title}
        subtitle={[detail, lastSync].filter(Boolean).join("\n")}
        button={{
          label: isSyncing ? "Syncing" : "Sync now",
          isLoading: isSyncing,
          onPress: syncNow,
        }}
      />
      {progress && <SyncProgressBar progress={progress} />}
      {failureMessage !== null && (
        <ListRow
          icon="alert-circle-outline"
          isError
          title={failureMessage}
          subtitle="Your journal is safe on this phone"
        />
      )}
    </ListGroup>
  );
}
