import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";

import { invalidateJournal } from "./journalQueries";
import { useIsInForeground } from "../device/useDeviceState";

/** Runs the sync engine and keeps the queries current while the app is mounted. */
export function useBackgroundSync(): void {
  const queryClient = useQueryClient();
  const { sync } = useServices();
  const isInForeground = useIsInForeground();

  useEffect(
    () => sync.subscribeToChanges(() => void invalidateJournal(queryClient)),
    [sync, queryClient],
  );
  useEffect(() => sync.start(), [sync]);
  useEffect(() => focusManager.setFocused(isInForeground), [isInForeground]);
}
