import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";

import { formatStepTitle, type CheckDraft } from "@/domain/checkDraft";
import type { Plant } from "@/domain/records";
import { selectIsCameraOpen } from "@/hooks/check/checkStore";
import { useCheckExit } from "@/hooks/check/useCheckExit";
import { useCheckFlow } from "@/hooks/check/useCheckFlow";
import { useCheckLocation } from "@/hooks/check/useCheckLocation";

import { CaptureStep } from "./CaptureStep";
import { LocationPrompt } from "./LocationPrompt";
import { RatingStep } from "./RatingStep";
import { ReviewStep } from "./ReviewStep";

interface CheckStepsProps {
  plant: Plant;
  /** The draft to resume, or null for a new check. */
  storedDraft: CheckDraft | null;
}

/** Renders one step at a time, so at most one camera is mounted. */
export function CheckSteps({ plant, storedDraft }: CheckStepsProps): ReactElement {
  const flow = useCheckFlow(plant.id, storedDraft);
  const exit = useCheckExit(flow);
  const location = useCheckLocation(flow);
  const step = useStore(flow.store, (state) => state.draft.step);
  const isCameraOpen = useStore(flow.store, selectIsCameraOpen);

  useEffect(() => AccessibilityInfo.announceForAccessibility(formatStepTitle(step)), [step]);

  if (location.shouldAsk) return <LocationPrompt plantName={plant.name} location={location} />;
  if (step === "review") {
    return (
      <ReviewStep
        flow={flow}
        exit={exit}
        plantName={plant.name}
        onAddLocation={location.addLocation}
      />
    );
  }
  const LeafStep = isCameraOpen ? CaptureStep : RatingStep;
  return (
    <LeafStep
      key={step}
      flow={flow}
      leafIndex={step}
      plantName={plant.name}
      onCancel={exit.cancelCheck}
    />
  );
}
