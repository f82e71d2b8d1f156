import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useConfirm } from "@/contexts/ConfirmContext";
import { useServices } from "@/contexts/ServicesContext";
import { formatMergeWarning, formatRestoreRefusal } from "@/domain/restoreMessages";
import type { AcceptedRestore, RecordCounts, RestoreOutcome } from "@/domain/syncSummary";
import type { RestoreOptions } from "@/services/sync/restore";

import { invalidateJournal } from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";

interface RestoreForm {
  code: string;
  setCode: (code: string) => void;
  error: string | undefined;
  submitCode: () => void;
  isRestoring: boolean;
  acceptedOutcome: AcceptedRestore | null;
}

export function useRestoreForm(): RestoreForm {
  const { restore } = useServices();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  const [code, setCode] = useState("");
  const [error, setError] = useState<string>();
  const [acceptedOutcome, setAcceptedOutcome] = useState<AcceptedRestore | null>(null);
  const restoreMutation = useExclusiveMutation({
    mutationKey: ["restoreJournal"],
    mutationFn: (options: RestoreOptions) => restore.restoreJournal(code, options),
    // The result is shown with the restored journal behind it, so this waits for the refetch.
    onSuccess: () => invalidateJournal(queryClient),
    meta: { failureMessage: "Couldn't save the journal on this phone." },
  });

  function handleOutcome(outcome: RestoreOutcome): void {
    if (outcome.type === "unconfirmedMerge") void confirmMerge(outcome.counts);
    else if (outcome.type === "restored" || outcome.type === "interrupted")
      setAcceptedOutcome(outcome);
    else setError(formatRestoreRefusal(outcome));
  }

  async function confirmMerge(counts: RecordCounts): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Merge the two journals?",
      message: formatMergeWarning(counts),
      confirmLabel: "Merge and restore",
    });
    if (isConfirmed) restoreMutation.mutate({ allowsMerge: true }, handleOutcome);
  }

  function submitCode(): void {
    if (code.trim() === "") return setError("Enter the code from your other phone.");
    setError(undefined);
    Keyboard.dismiss();
    restoreMutation.mutate({ allowsMerge: false }, handleOutcome);
  }

  return {
    code,
    setCode: (text) => {
      setCode(text);
      setError(undefined);
    },
    error,
    submitCode,
    isRestoring: restoreMutation.isPending,
    acceptedOutcome,
  };
}
