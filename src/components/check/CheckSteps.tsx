import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";

import { formatStepTitle } from "@/domain/checkDraft";
import type { CheckFlow } from "@/hooks/check/checkFlow";
import { selectIsCameraOpen } from "@/hooks/check/checkStore";
import { useCheckExit } from "@/hooks/check/useCheckExit";
import { useCheckLocation } from "@/hooks/check/useCheckLocation";

import { CaptureStep } from "./CaptureStep";
import { LocationPrompt } from "./LocationPrompt";
import { RatingStep } from "./RatingStep";
import { ReviewStep } from "./ReviewStep";

interface CheckStepsProps {
  flow: CheckFlow;
  plantName: string;
}

/** Renders one step at a time, so at most one camera is mounted. */
export function CheckSteps({ flow, plantName }: CheckStepsProps): ReactElement {
  const exit = useCheckExit(flow);
  const location = useCheckLocation(flow);
  const step = useStore(flow.store, (state) => state.draft.step);
  const isCameraOpen = useStore(flow.store, selectIsCameraOpen);

  useEffect(() => AccessibilityInfo.announceForAccessibility(formatStepTitle(step)), [step]);

  if (location.shouldAsk) return <LocationPrompt plantName={plantName} location={location} />;
  if (step === "review") {
    return (
      <ReviewStep
        flow={flow}
        exit={exit}
        plantName={plantName}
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
      plantName={plantName}
      onCancel={exit.cancelCheck}
    />
  );
}
