import type { ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/contexts/TodayContext";
import { formatDayAndTime, formatTime } from "@/domain/dates";
import { countUnsyncedChanges, FAILURE_MESSAGES, formatSyncSummary } from "@/domain/syncMessages";
import type { SyncSummary } from "@/domain/syncSummary";
import { useSetting } from "@/hooks/app/useSettings";
import { useSyncNotice, useSyncNow, useSyncState } from "@/hooks/settings/syncQueries";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { ButtonRow } from "./ButtonRow";
import { SyncProgressBar } from "./SyncProgressBar";

export function SyncCard({ summary }: { summary: SyncSummary }): ReactElement {
  const today = useToday();
  const lastSyncAt = useSetting("lastSyncAt");
  const progress = useSyncState("progress");
  const lastRunFailure = useSyncState("lastRunFailure");
  const { syncNow, isSyncing } = useSyncNow();
  const nextRunAt = useSyncState("nextRunAt");
  const isPaused = useSyncNotice("unknownResult") !== undefined;
  const isRestoring = useSyncNotice("unfinishedRestore") !== undefined;
  const { title, detail } = formatSyncSummary(summary, { isPaused, isRestoring });
  const isComplete =
    countUnsyncedChanges(summary) === 0 && !isPaused && !isRestoring && lastRunFailure === null;
  const lastSync =
    lastSyncAt === null ? "Not synced yet" : `Last synced ${formatDayAndTime(lastSyncAt, today)}`;
  const isFailureListed = summary.failures.some(({ cause }) => cause === lastRunFailure);
  const failureMessage =
    lastRunFailure && !isFailureListed ? FAILURE_MESSAGES[lastRunFailure] : null;
  const nextTry = nextRunAt === null ? "" : `Next try at ${formatTime(nextRunAt)}. `;
  useAnnouncement(failureMessage);

  return (
    <ListGroup>
      <ButtonRow
        icon={isComplete ? "cloud-done-outline" : "sync-outline"}
        title={title}
        subtitle={[detail, lastSync].filter(Boolean).join("\n")}
        button={{
          label: isSyncing ? "Syncing" : "Sync now",
          isLoading: isSyncing,
          isDisabled: isPaused,
          onPress: syncNow,
        }}
      />
      {progress && <SyncProgressBar progress={progress} />}
      {failureMessage !== null && (
        <ListRow
          icon="alert-circle-outline"
          isError
          title={failureMessage}
          subtitle={`${nextTry}Your journal is safe on this phone.`}
        />
      )}
    </ListGroup>
  );
}
