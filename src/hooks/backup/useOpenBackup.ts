import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { BackupProgress } from "@/domain/backup";
import type { StoppedTask } from "@/services/backup/backupTask";
import { importBackup, type ImportedBackup } from "@/services/backup/importBackup";
import { openBackup, type OpenedBackup } from "@/services/backup/openBackup";

import { useBackupTask } from "./useBackupTask";
import { useDiscardGuard } from "../ui/useDiscardGuard";

export type OpenBackupStep =
  | { type: "choosing" }
  | OpenedBackup
  | ImportedBackup
  | Exclude<StoppedTask, { type: "cancelled" }>;

interface BackupOpener {
  step: OpenBackupStep;
  chooseFile: () => void;
  isReading: boolean;
  startImport: (backup: OpenedBackup) => void;
  cancelImport: () => void;
  progress: BackupProgress | null;
}

const STOP_CONFIRMATION = {
  title: "Stop adding the backup?",
  message: "Nothing is added until it's finished.",
  confirmLabel: "Stop",
  cancelLabel: "Keep going",
};

export function useOpenBackup(): BackupOpener {
  const services = useServices();
  const [step, setStep] = useState<OpenBackupStep>({ type: "choosing" });

  function applyOutcome(outcome: OpenedBackup | ImportedBackup | StoppedTask): void {
    if (outcome.type !== "cancelled") setStep(outcome);
  }

  const reading = useBackupTask({
    mutationKey: ["openBackup"],
    failureMessage: "Couldn't open the file.",
    runTask: (task) => openBackup(services, task).then(applyOutcome),
  });
  const importing = useBackupTask<OpenedBackup>({
    mutationKey: ["importBackup"],
    failureMessage: "Couldn't add the backup. Nothing has changed.",
    runTask: (task, backup) => importBackup(services, backup, task).then(applyOutcome),
  });
  useDiscardGuard(importing.isPending, STOP_CONFIRMATION);

  const archive = step.type === "opened" ? step.archive : null;
  useEffect(() => {
    return () => void archive?.close().catch((error) => services.reportError("closeBackup", error));
  }, [archive, services]);

  return {
    step,
    chooseFile: reading.startTask,
    isReading: reading.isPending,
    startImport: importing.startTask,
    cancelImport: importing.cancelTask,
    progress: importing.progress,
  };
}
