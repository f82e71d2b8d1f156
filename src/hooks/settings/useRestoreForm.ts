import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useServices } from "@/contexts/ServicesContext";
import type { RestoreOutcome } from "@/domain/syncSummary";

import { invalidateJournal } from "../app/journalQueries";
import { useExclusiveMutation } from "../app/useExclusiveMutation";

/** The outcomes after which this phone uses the entered code's journal. */
export type AcceptedOutcome = Extract<RestoreOutcome, { type: "restored" | "interrupted" }>;

const REFUSAL_MESSAGES: Record<Exclude<RestoreOutcome, AcceptedOutcome>["type"], string> = {
  invalidCode: "That code has a typo. Check all 28 letters and numbers.",
  unknownCode: "No journal has this code. If you still have the other phone, sync it first.",
  ownCode: "That's this phone's own code. Its journal is already here.",
  offline: "Restoring needs a connection. Nothing has changed.",
  serverError: "The server had a problem. Nothing has changed. Try again later.",
};

interface RestoreForm {
  code: string;
  setCode: (code: string) => void;
  error: string | undefined;
  submitCode: () => void;
  isRestoring: boolean;
  acceptedOutcome: AcceptedOutcome | null;
}

export function useRestoreForm(): RestoreForm {
  const { sync } = useServices();
  const queryClient = useQueryClient();
  const [code, setCode] = useState("");
  const [error, setError] = useState<string>();
  const [acceptedOutcome, setAcceptedOutcome] = useState<AcceptedOutcome | null>(null);
  const { mutate, isPending } = useExclusiveMutation({
    mutationKey: ["restoreJournal"],
    mutationFn: (recoveryCode: string) => sync.restoreJournal(recoveryCode),
    // The result is shown with the restored journal behind it, so this waits for the refetch.
    onSuccess: () => invalidateJournal(queryClient),
    meta: { failureMessage: "Couldn't save the journal on this phone." },
  });

  function handleOutcome(outcome: RestoreOutcome): void {
    if (outcome.type === "restored" || outcome.type === "interrupted") setAcceptedOutcome(outcome);
    else setError(REFUSAL_MESSAGES[outcome.type]);
  }

  function submitCode(): void {
    if (code.trim() === "") return setError("Enter the code from your other phone.");
    setError(undefined);
    Keyboard.dismiss();
    mutate(code, handleOutcome);
  }

  return {
    code,
    setCode: (text) => {
      setCode(text);
      setError(undefined);
    },
    error,
    submitCode,
    isRestoring: isPending,
    acceptedOutcome,
  };
}
