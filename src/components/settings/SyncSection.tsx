import type { ReactElement } from "react";

import { ListGroup } from "@/components/ui/ListRow";
import { Skeleton } from "@/components/ui/Skeleton";
import { useSyncSummary } from "@/hooks/settings/syncQueries";

import { ButtonRow } from "./ButtonRow";
import { SyncCard } from "./SyncCard";
import { SyncFailures } from "./SyncFailures";

export function SyncSection(): ReactElement {
  const { data: summary, status, refetch } = useSyncSummary();
  if (status === "pending") return <Skeleton label="Loading sync status" heights={[64]} />;
  if (status === "error") {
    return (
      <ListGroup>
        <ButtonRow
          icon="alert-circle-outline"
          isError
          title="Couldn't load the sync status"
          button={{ label: "Retry", onPress: () => void refetch() }}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <SyncCard summary={summary} />
      {summary.failureCount > 0 && <SyncFailures summary={summary} />}
    </>
  );
}
