import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { useToday } from "@/contexts/TodayContext";
import { formatDraftProgress, type CheckDraft } from "@/domain/checkDraft";
import { formatDayAndTime } from "@/domain/dates";
import { useDiscardDraft } from "@/hooks/check/draftQueries";

import { PromptLayout } from "./PromptLayout";

interface ResumePromptProps {
  plantName: string;
  draft: CheckDraft;
  onResume: () => void;
  onDiscard: () => void;
}

export function ResumePrompt({
  plantName,
  draft,
  onResume,
  onDiscard,
}: ResumePromptProps): ReactElement {
  const today = useToday();
  const discardDraft = useDiscardDraft();
  return (
    <PromptLayout
      header={<NavigationHeader title="Unfinished check" subtitle={plantName} />}
      icon="time"
      title="Pick up where you left off?"
      message={`You have ${formatDraftProgress(draft)} from ${formatDayAndTime(draft.checkedAt, today)}.`}
    >
      <Button label="Resume" onPress={onResume} />
      <Button
        label="Discard and start over"
        variant="secondary"
        onPress={() => discardDraft(draft, onDiscard)}
      />
    </PromptLayout>
  );
}
