import { FAILURE_MESSAGES, formatRecordCounts } from "./syncMessages";
import type { RecordCounts, RefusedRestore, RunFailureCause } from "./syncSummary";

const CODE_MESSAGES = {
  invalidCode: "That code has a typo. Check all 28 letters and numbers.",
  unknownCode: "No journal has this code. If you still have the other phone, sync it first.",
  ownCode: "That's this phone's own code. Its journal is already here.",
};

export function formatRestoreRefusal(outcome: RefusedRestore): string {
  if (!("cause" in outcome)) return CODE_MESSAGES[outcome.type];
  const { type, cause } = outcome;
  const reason = cause === "offline" ? "Restoring needs a connection" : FAILURE_MESSAGES[cause];
  return type === "failed"
    ? `${reason}. Nothing has changed.`
    : `${reason}. The server may or may not have deleted this phone's old copy.`;
}

export function formatMergeWarning(counts: RecordCounts): string {
  return [
    `This phone's ${formatRecordCounts(counts)} will join the restored journal. This can't be undone.`,
    "This phone's current recovery code will stop working, and any other phone that uses it will no longer sync with this one.",
  ].join("\n\n");
}

/** `cause` is why the download stopped, or null while it runs. */
export function formatUnfinishedRestore(
  counts: RecordCounts,
  cause: RunFailureCause | "offline" | null,
): { title: string; message: string } {
  const progress = counts.plant > 0 ? `${formatRecordCounts(counts)} so far.` : null;
  // While the download runs, `counts` can lag behind the garden's list, so zero is not stated.
  return cause === null
    ? { title: "Bringing your journal back", message: progress ?? "This can take a moment." }
    : {
        title: "Restore not finished",
        message: `${progress ?? "Nothing has arrived yet."} ${FAILURE_MESSAGES[cause]}. It picks up where it stopped.`,
      };
}
