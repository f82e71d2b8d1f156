import { useState, type ReactElement } from "react";

import { useRoundVisit } from "@/contexts/RoundVisitContext";
import type { CheckDraft } from "@/domain/checkDraft";
import { isPastPlant } from "@/domain/pastPlants";
import type { GardenPlant } from "@/domain/records";
import { useInitialDraft } from "@/hooks/check/draftQueries";
import { useCheckFlow } from "@/hooks/check/useCheckFlow";
import { usePermission } from "@/hooks/device/usePermission";
import { usePlant } from "@/hooks/garden/plantQueries";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

import { CheckSteps } from "./CheckSteps";
import { DeletedPlantPrompt } from "./DeletedPlantPrompt";
import { LoadingStep } from "./LoadingStep";
import { PastPlantPrompt } from "./PastPlantPrompt";
import { ResumePrompt } from "./ResumePrompt";

interface CheckProps {
  plantId: string;
  onSaved: (checkId: string) => void;
  onDiscarded: () => void;
}

interface PlantCheckProps extends CheckProps {
  /** Returns whether to resume the plant's stored draft without asking. */
  shouldResume: (draft: CheckDraft) => boolean;
}

/** One plant's check, from its stored draft or from the start. Mount one for each plant. */
export function PlantCheck({ shouldResume, ...checkProps }: PlantCheckProps): ReactElement {
  const plantQuery = usePlant(checkProps.plantId);
  const draftQuery = useInitialDraft(checkProps.plantId);
  const [choice, setChoice] = useState<"resume" | "discard" | null>(null);
  // Reading these while the draft loads lets the first step appear in its final state.
  usePermission("cameraPermission");
  usePermission("locationPermission");

  const plant = plantQuery.data;
  const draft = draftQuery.data;
  if (plant === undefined || draft === undefined) {
    return <LoadingStep queries={[plantQuery, draftQuery]} />;
  }
  if (plant !== null && draft !== null && choice === null && !shouldResume(draft)) {
    return (
      <ResumePrompt
        plant={plant}
        draft={draft}
        onResume={() => setChoice("resume")}
        onDiscard={() => setChoice("discard")}
      />
    );
  }
  return (
    <ActiveCheck {...checkProps} plant={plant} storedDraft={choice === "discard" ? null : draft} />
  );
}

interface ActiveCheckProps extends CheckProps {
  /** Null once sync has deleted the plant. */
  plant: GardenPlant | null;
  /** The draft to resume, or null for a new check. */
  storedDraft: CheckDraft | null;
}

function ActiveCheck(props: ActiveCheckProps): ReactElement {
  const { plantId, plant, storedDraft, onSaved, onDiscarded } = props;
  const visit = useRoundVisit();
  const flow = useCheckFlow(plantId, storedDraft, plant !== null);
  const [allowsPastPlant, setAllowsPastPlant] = useState(false);
  usePressGuard(plant === null ? "deletedPlant" : null);

  if (plant === null) return <DeletedPlantPrompt flow={flow} />;
  if (visit !== null && isPastPlant(plant) && !allowsPastPlant) {
    return (
      <PastPlantPrompt
        plant={plant}
        onSkip={visit.skipPlant}
        onContinue={() => setAllowsPastPlant(true)}
      />
    );
  }
  return (
    <CheckSteps
      flow={flow}
      plant={plant}
      onSaved={() => onSaved(flow.store.getState().draft.checkId)}
      onDiscarded={onDiscarded}
    />
  );
}
