import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import type { RecordCounts } from "@/domain/syncSummary";
import { useRestoreProgress } from "@/hooks/settings/useRestoreProgress";

/** An unfinished restore, on a screen that has nothing else to show. */
export function RestoreProgress({ counts }: { counts: RecordCounts }): ReactElement {
  const { button, ...text } = useRestoreProgress(counts);
  return (
    <EmptyState illustration={<LeafEmblem icon="cloud-download" />} {...text}>
      <Button variant="secondary" {...button} />
    </EmptyState>
  );
}
