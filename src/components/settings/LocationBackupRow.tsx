import type { ReactElement } from "react";

import { FAILURE_MESSAGES } from "@/domain/syncMessages";
import { useSetting } from "@/hooks/app/useSettings";
import { useIsOnline } from "@/hooks/device/useDeviceState";
import { useLocationRemoval, useSyncNotice } from "@/hooks/settings/syncQueries";
import { usePrivacyControls } from "@/hooks/settings/usePrivacyControls";

import { SwitchRow } from "./SwitchRow";

export function LocationBackupRow(): ReactElement {
  const isOn = useSetting("backUpLocations");
  const isOnline = useIsOnline();
  const { data: removal } = useLocationRemoval();
  const hasServerLocations = useSyncNotice("serverLocations") !== undefined;
  const { enableLocationBackup, disableLocationBackup } = usePrivacyControls();

  function getSubtitle(): string {
    if (isOn) return "On: for every check on this phone";
    if (removal) {
      const cause = isOnline ? removal.lastError : "offline";
      return cause === null ? "Removing…" : `Removing… ${FAILURE_MESSAGES[cause]}`;
    }
    return hasServerLocations ? "Off, but the server has some" : "Off: they stay on this phone";
  }

  return (
    <SwitchRow
      icon="location-outline"
      title="Back up exact locations"
      subtitle={getSubtitle()}
      isOn={isOn}
      onChange={isOn ? disableLocationBackup : enableLocationBackup}
    />
  );
}
