import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { formatCount } from "@/domain/text";
import type { AcceptedOutcome } from "@/hooks/settings/useRestoreForm";

export function RestoreResult({ outcome }: { outcome: AcceptedOutcome }): ReactElement {
  if (outcome.type === "interrupted") {
    return (
      <EmptyState
        illustration={<LeafEmblem icon="hourglass" />}
        title="The rest is on its way"
        message="Your code was accepted, but the download stopped early. It carries on by itself as soon as it can."
      />
    );
  }
  const arrivalMessage =
    outcome.recordCount === 0
      ? "That journal had nothing new for this phone."
      : `${formatCount(outcome.recordCount, "record")} came to this phone.`;
  return (
    <EmptyState
      illustration={<LeafEmblem icon="checkmark-circle" />}
      title="Your journal is back"
      message={`${arrivalMessage} The code you entered is now this phone's code too.`}
    />
  );
}
