import type { ReactElement } from "react";

import { useDismissNotice } from "@/hooks/settings/useNoticeActions";
import { usePrivacyControls } from "@/hooks/settings/usePrivacyControls";

import { NoticeCard } from "./NoticeCard";

export function ServerLocationsNotice(): ReactElement {
  const { enableLocationBackup, disableLocationBackup } = usePrivacyControls();
  return (
    <NoticeCard
      icon="location-outline"
      title="Keep exact locations backed up?"
      message="The server has the exact locations of checks in this journal, but their backup is off on this phone. Keeping them turns it on, for this phone's checks too."
      mainAction={{ label: "Keep backed up", onPress: enableLocationBackup }}
      otherAction={{ label: "Remove them", onPress: disableLocationBackup }}
    />
  );
}

export function LocationBackupOffNotice(): ReactElement {
  const dismissNotice = useDismissNotice("locationBackupOff");
  return (
    <NoticeCard
      icon="location-outline"
      title="Location backup is now off"
      message="This journal's exact locations were removed from the server, which turns the backup off on all its phones. This phone keeps the locations it has."
      mainAction={{ label: "Got it", onPress: dismissNotice }}
    />
  );
}
