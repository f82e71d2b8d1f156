import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import type { SyncStatus } from "@/domain/records";
import type { RecordKind } from "@/domain/syncSummary";
import { useSetting } from "@/hooks/app/useSettings";
import { useRetryRecord } from "@/hooks/journal/useRetryRecord";

import { SYNC_STATES } from "./syncStates";

// The server can hold the location although the backup is off, so this does not say where it is.
const OMITTED_LOCATION_DESCRIPTION = "Backed up without photos. Location backup is off";

interface SyncRowProps {
  kind: RecordKind;
  record: { id: string; syncStatus: SyncStatus; lat?: number | null };
  /** Defaults to the name of the sync state. */
  title?: string;
}

export function SyncRow({ kind, record, title }: SyncRowProps): ReactElement {
  const retryRecord = useRetryRecord(kind, record.id);
  const { label, description, icon } = SYNC_STATES[record.syncStatus];
  const backUpLocations = useSetting("backUpLocations");
  const isLocationOmitted =
    record.syncStatus === "synced" && typeof record.lat === "number" && !backUpLocations;
  const hasFailed = record.syncStatus === "failed";
  return (
    <ListRow
      icon={icon}
      title={title ?? label}
      subtitle={isLocationOmitted ? OMITTED_LOCATION_DESCRIPTION : description}
      isError={hasFailed}
      accessory={
        hasFailed && <Button label="Retry" variant="secondary" size="small" onPress={retryRecord} />
      }
    />
  );
}
