import type { ReactElement } from "react";

import type { SyncNotice } from "@/domain/syncSummary";
import { useSyncNotices } from "@/hooks/settings/syncQueries";

import {
  CredentialsLostNotice,
  PlantRevivedNotice,
  UnfinishedRestoreNotice,
  UnknownResultNotice,
} from "./journalNotices";
import { LocationBackupOffNotice, ServerLocationsNotice } from "./locationNotices";

function SyncNoticeCard({ notice }: { notice: SyncNotice }): ReactElement {
  switch (notice.type) {
    case "unknownResult":
      return <UnknownResultNotice operation={notice.operation} />;
    case "unfinishedRestore":
      return <UnfinishedRestoreNotice counts={notice.counts} />;
    case "credentialsLost":
      return <CredentialsLostNotice />;
    case "plantRevived":
      return <PlantRevivedNotice plantNames={notice.plantNames} />;
    case "serverLocations":
      return <ServerLocationsNotice />;
    case "locationBackupOff":
      return <LocationBackupOffNotice />;
  }
}

/** Shows the notices of `types`, or all of them. Its parent sets the gap between the cards. */
export function SyncNoticeList({ types }: { types?: SyncNotice["type"][] }): ReactElement[] {
  const { data: notices = [] } = useSyncNotices();
  return notices
    .filter(({ type }) => types?.includes(type) ?? true)
    .map((notice) => <SyncNoticeCard key={notice.type} notice={notice} />);
}
