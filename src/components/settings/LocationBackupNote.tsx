import type { ReactElement } from "react";

import { Footnote } from "@/components/ui/Footnote";
import { useSetting } from "@/hooks/app/useSettings";
import { useSyncState } from "@/hooks/settings/syncQueries";

/** Renders only while the location backup is on because of a restore. */
export function LocationBackupNote(): ReactElement | null {
  const backUpLocations = useSetting("backUpLocations");
  const hasEnabledLocationBackup = useSyncState("hasEnabledLocationBackup");
  if (!backUpLocations || !hasEnabledLocationBackup) return null;
  return (
    <Footnote text="The journal you restored had exact locations, so their backup was turned on. It covers the checks already on this phone too." />
  );
}
