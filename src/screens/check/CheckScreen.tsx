import { useState, type ReactElement } from "react";

import { CheckSteps } from "@/components/check/CheckSteps";
import { PromptLayout } from "@/components/check/PromptLayout";
import { ResumePrompt } from "@/components/check/ResumePrompt";
import { Button } from "@/components/ui/Button";
import { ErrorState } from "@/components/ui/ErrorState";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useInitialDraft } from "@/hooks/check/draftQueries";
import { usePermission } from "@/hooks/device/usePermission";
import { usePlant } from "@/hooks/garden/plantQueries";
import type { RootScreenProps } from "@/navigation/paramLists";

export function CheckScreen({ route, navigation }: RootScreenProps<"Check">): ReactElement {
  const { plantId, isResuming = false } = route.params;
  const { data: plant } = usePlant(plantId);
  const { data: draft, isError, refetch } = useInitialDraft(plantId);
  const [choice, setChoice] = useState<"resume" | "discard" | null>(isResuming ? "resume" : null);
  // Reading these while the draft loads lets the first step appear in its final state.
  usePermission("cameraPermission");
  usePermission("locationPermission");

  const header = <NavigationHeader title="New check" />;
  if (plant === null) {
    return (
      <PromptLayout
        header={header}
        icon="trash"
        title="This plant was deleted"
        message="It was deleted on another phone, so this check can't be saved."
      >
        <Button label="Back to my garden" onPress={() => navigation.popToTop()} />
      </PromptLayout>
    );
  }
  if (plant === undefined || draft === undefined) {
    return (
      <ScrollScreen header={header}>
        {isError && <ErrorState title="Couldn't start the check" onRetry={() => void refetch()} />}
      </ScrollScreen>
    );
  }
  if (draft !== null && choice === null) {
    return (
      <ResumePrompt
        plantName={plant.name}
        draft={draft}
        onResume={() => setChoice("resume")}
        onDiscard={() => setChoice("discard")}
      />
    );
  }
  return <CheckSteps plant={plant} storedDraft={choice === "resume" ? draft : null} />;
}
