import { useServices } from "@/contexts/ServicesContext";
import { formatRestoreRefusal } from "@/domain/restoreMessages";
import { formatRecordCounts } from "@/domain/syncMessages";
import type { DismissibleNoticeType, RestoreOutcome } from "@/domain/syncSummary";

import { useExclusiveMutation } from "../app/useExclusiveMutation";
import { showErrorToast, showSuccessToast } from "../ui/toast";

const FAILURE_META = { failureMessage: "Couldn't save your choice." };

export function useDismissNotice(type: DismissibleNoticeType): () => void {
  const { syncNotices } = useServices();
  const { mutate } = useExclusiveMutation({
    mutationKey: ["dismissNotice", type],
    mutationFn: () => syncNotices.dismissNotice(type),
    meta: FAILURE_META,
  });
  return () => mutate();
}

export function useKeepJournal(): () => void {
  const { mutate } = useExclusiveMutation({
    mutationKey: ["keepJournal"],
    mutationFn: useServices().syncNotices.keepJournal,
    meta: FAILURE_META,
  });
  return () => mutate();
}

/** An interrupted download has a notice of its own. */
function announceOutcome(outcome: RestoreOutcome): void {
  if (outcome.type === "restored")
    showSuccessToast(`Restored ${formatRecordCounts(outcome.counts)}`);
  else if ("cause" in outcome || outcome.type === "unknownCode")
    showErrorToast(formatRestoreRefusal(outcome));
}

export function useRetryRestore(): () => void {
  const { mutate } = useExclusiveMutation({
    mutationKey: ["restoreJournal"],
    mutationFn: useServices().restore.retryRestore,
    onSuccess: announceOutcome,
    meta: { failureMessage: "Couldn't save the journal on this phone." },
  });
  return () => mutate();
}
