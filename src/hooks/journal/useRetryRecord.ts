import { useServices } from "@/contexts/ServicesContext";
import type { RecordKind } from "@/domain/syncSummary";

import { useExclusiveMutation } from "../app/useExclusiveMutation";

/** Returns a function that re-queues the failed record. The sync engine publishes the change. */
export function useRetryRecord(kind: RecordKind, id: string): () => void {
  const { sync } = useServices();
  const { mutate } = useExclusiveMutation({
    mutationKey: ["retryRecord", kind, id],
    mutationFn: () => sync.retryRecord(kind, id),
    meta: { failureMessage: "Couldn't start the sync." },
  });
  return () => mutate();
}
