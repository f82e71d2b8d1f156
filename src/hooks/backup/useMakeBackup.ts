import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { BackupProgress } from "@/domain/backup";
import type { BackupContents } from "@/domain/backupMessages";
import type { StoppedTask } from "@/services/backup/backupTask";
import { makeBackup, readBackupContents, type MadeBackup } from "@/services/backup/makeBackup";

import { useBackupTask } from "./useBackupTask";
import { SYNC_SUMMARY_KEY } from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";
import { useSetting } from "../app/useSettings";
import { useDiscardGuard } from "../ui/useDiscardGuard";

const STOP_CONFIRMATION = {
  title: "Stop making the backup?",
  message: "The file isn't finished yet.",
  confirmLabel: "Stop",
  cancelLabel: "Keep going",
};

export function useBackupContents(): UseQueryResult<BackupContents> {
  const services = useServices();
  const lastBackupAt = useSetting("lastBackupAt");
  return useQuery({
    // Every write to the journal invalidates this prefix.
    queryKey: [...SYNC_SUMMARY_KEY, "backupContents", lastBackupAt],
    queryFn: () => readBackupContents(services),
    placeholderData: (previousContents) => previousContents,
  });
}

interface BackupMaker {
  startBackup: () => void;
  cancelBackup: () => void;
  shareAgain: () => void;
  isBusy: boolean;
  progress: BackupProgress | null;
  outcome: MadeBackup | StoppedTask | null;
}

export function useMakeBackup(): BackupMaker {
  const services = useServices();
  const [outcome, setOutcome] = useState<BackupMaker["outcome"]>(null);
  // The key is that of the other exports: the phone shows one share sheet at a time.
  const sharing = useExclusiveMutation({
    mutationKey: ["export"],
    mutationFn: (backup: MadeBackup) => backup.share(),
    meta: { failureMessage: "Couldn't share the backup." },
  });
  const packing = useBackupTask({
    mutationKey: ["makeBackup"],
    failureMessage: "Couldn't make the backup.",
    runTask: async (task) => {
      setOutcome(null);
      const result = await makeBackup(services, task);
      setOutcome(result);
      if (result.type === "made") sharing.mutate(result);
    },
  });
  useDiscardGuard(packing.isPending, STOP_CONFIRMATION);

  return {
    startBackup: packing.startTask,
    cancelBackup: packing.cancelTask,
    shareAgain: () => {
      if (outcome?.type === "made") sharing.mutate(outcome);
    },
    isBusy: packing.isPending || sharing.isPending,
    progress: packing.progress,
    outcome,
  };
}
