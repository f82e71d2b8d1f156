import { useServices } from "@/contexts/ServicesContext";
import type { RecordKind } from "@/domain/syncSummary";

import { useJournalMutation } from "../app/journalQueries";

/** Returns a function that re-queues the failed record. */
export function useRetryRecord(kind: RecordKind, id: string): () => void {
  const { sync } = useServices();
  const { mutate } = useJournalMutation(
    () => sync.retryRecord(kind, id),
    "Couldn't retry. Try again in a moment.",
  );
  return () => mutate();
}
