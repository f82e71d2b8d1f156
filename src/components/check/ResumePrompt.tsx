import type { ReactElement } from "react";

import { SkipButton } from "@/components/round/SkipButton";
import { Button } from "@/components/ui/Button";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { useRoundVisit } from "@/contexts/RoundVisitContext";
import { useToday } from "@/contexts/TodayContext";
import { formatDraftProgress, type CheckDraft } from "@/domain/checkDraft";
import { formatDayAndTime } from "@/domain/dates";
import type { NamedPlant } from "@/domain/plantLabel";
import { useDiscardDraft } from "@/hooks/check/draftQueries";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

import { PlantCaption } from "./PlantCaption";
import { PromptLayout } from "./PromptLayout";

interface ResumePromptProps {
  plant: NamedPlant;
  draft: CheckDraft;
  onResume: () => void;
  onDiscard: () => void;
}

export function ResumePrompt({
  plant,
  draft,
  onResume,
  onDiscard,
}: ResumePromptProps): ReactElement {
  const today = useToday();
  const visit = useRoundVisit();
  const discardDraft = useDiscardDraft();
  usePressGuard("resumePrompt");
  return (
    <PromptLayout
      header={
        <NavigationHeader
          title="Unfinished check"
          subtitle={<PlantCaption plant={plant} />}
          action={visit ? <SkipButton onPress={visit.skipPlant} /> : undefined}
        />
      }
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
