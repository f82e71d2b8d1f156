import { Fragment, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { useRoundVisit } from "@/contexts/RoundVisitContext";
import { formatPlantLabel } from "@/domain/plantLabel";
import type { GardenPlant } from "@/domain/records";
import { useCancelCheck } from "@/hooks/check/useCancelCheck";
import type { CheckFlow } from "@/hooks/check/useCheckFlow";
import { useLocationAccess } from "@/hooks/check/useLocationAccess";
import { useStepBack } from "@/hooks/check/useStepBack";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

import { CaptureStep } from "./CaptureStep";
import { LocationPrompt } from "./LocationPrompt";
import { RatingStep } from "./RatingStep";
import { ReviewStep } from "./ReviewStep";
import { formatStepTitle } from "./leafText";

interface CheckStepsProps {
  flow: CheckFlow;
  plant: GardenPlant;
  onSaved: () => void;
  onDiscarded: () => void;
}

/** One plant's check, one step at a time. The caller navigates after each outcome. */
export function CheckSteps({ flow, plant, onSaved, onDiscarded }: CheckStepsProps): ReactElement {
  const draft = useStore(flow.store, (state) => state.draft);
  const isInRound = useRoundVisit() !== null;
  const location = useLocationAccess(flow);
  const cancelCheck = useCancelCheck(flow, onDiscarded);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useStepBack(flow, cancelCheck);

  const { step } = draft;
  const title = formatStepTitle(draft);
  const stepKey = location.shouldAsk ? "locationPrompt" : `${step.type} ${title}`;
  usePressGuard(stepKey);
  const announcement = isInRound ? `${formatPlantLabel(plant)}, ${title}` : title;
  useAnnouncement(location.shouldAsk ? null : announcement);

  const stepProps = { flow, draft, plant, onCancel: cancelCheck };

  function renderStep(): ReactElement {
    if (location.shouldAsk) return <LocationPrompt plant={plant} location={location} />;
    if (step.type === "review") {
      return <ReviewStep {...stepProps} onAddLocation={location.addLocation} onSaved={onSaved} />;
    }
    if (step.type === "rating") return <RatingStep {...stepProps} step={step} />;
    return (
      <CaptureStep
        {...stepProps}
        step={step}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
    );
  }

  return <Fragment key={stepKey}>{renderStep()}</Fragment>;
}
