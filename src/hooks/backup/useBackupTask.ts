import type { MutationKey } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import type { BackupProgress } from "@/domain/backup";
import type { BackupTask } from "@/services/backup/backupTask";

import { useExclusiveMutation } from "../app/useExclusiveMutation";

interface BackupTaskOptions<Variables> {
  mutationKey: MutationKey;
  failureMessage: string;
  runTask: (task: BackupTask, variables: Variables) => Promise<void>;
}

interface BackupTaskControls<Variables> {
  startTask: (variables: Variables) => void;
  cancelTask: () => void;
  isPending: boolean;
  /** Null until the task reports any, and after it ends. */
  progress: BackupProgress | null;
}

/** A long mutation with progress. Closing its screen cancels it. */
export function useBackupTask<Variables = void>({
  mutationKey,
  failureMessage,
  runTask,
}: BackupTaskOptions<Variables>): BackupTaskControls<Variables> {
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const { mutate, isPending } = useExclusiveMutation({
    mutationKey,
    mutationFn: (variables: Variables) => {
      abortController.current = new AbortController();
      const task = { signal: abortController.current.signal, onProgress: setProgress };
      return runTask(task, variables);
    },
    onSettled: () => setProgress(null),
    meta: { failureMessage },
  });
  useEffect(() => () => abortController.current?.abort(), []);

  return {
    startTask: (variables) => mutate(variables),
    cancelTask: () => abortController.current?.abort(),
    isPending,
    progress,
  };
}
