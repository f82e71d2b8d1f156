import { useCallback, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import type { CheckFlow } from "@/hooks/check/checkFlow";
import type { CaptureFailure } from "@/hooks/check/useCamera";
import { useIsInForeground } from "@/hooks/device/useDeviceState";
import { usePermission } from "@/hooks/device/usePermission";

import { CameraOverlay } from "./CameraOverlay";
import { LiveCamera } from "./LiveCamera";
import { PromptLayout } from "./PromptLayout";
import { StepHeader, type LeafStepProps } from "./StepHeader";

const PHOTO_EXPLANATION =
  "Photos help you see how a leaf changes, and they stay on this phone. You can also rate each leaf without one.";

export function CaptureStep({ flow, ...step }: LeafStepProps & { flow: CheckFlow }): ReactElement {
  const permission = usePermission("cameraPermission");
  const isInForeground = useIsInForeground();
  const isTorchOn = useStore(flow.store, (state) => state.isTorchOn);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [failures, setFailures] = useState<CaptureFailure[]>([]);
  const markUnavailable = useCallback(() => setIsUnavailable(true), []);
  const requestPermission = () => void permission.request();

  const promptProps = { header: <StepHeader {...step} />, icon: "camera" } as const;
  const continueButton = (
    <Button
      label="Continue without photo"
      variant="secondary"
      onPress={flow.continueWithoutCamera}
    />
  );

  if (permission.status === "undetermined") {
    return (
      <PromptLayout {...promptProps} title="Photograph each leaf" message={PHOTO_EXPLANATION}>
        <Button label="Use the camera" onPress={requestPermission} />
        {continueButton}
      </PromptLayout>
    );
  }
  if (permission.status === "denied" || permission.status === "blocked") {
    const askAgainButton = (
      <Button label="Ask me again" variant="text" size="small" onPress={requestPermission} />
    );
    return (
      <PromptLayout
        {...promptProps}
        title="The camera is off for Trefoil"
        message={PHOTO_EXPLANATION}
        inlineAction={permission.status === "denied" ? askAgainButton : undefined}
      >
        <Button label="Open settings" onPress={permission.openSettings} />
        {continueButton}
      </PromptLayout>
    );
  }
  if (isUnavailable) {
    return (
      <PromptLayout
        {...promptProps}
        title="No camera is available"
        message="Another app may be using it, or this phone may not have one. You can still rate each leaf."
      >
        <Button label="Try again" onPress={() => setIsUnavailable(false)} />
        {continueButton}
      </PromptLayout>
    );
  }

  const overlayProps = {
    ...step,
    failure: failures.at(-1),
    isTorchOn,
    onToggleTorch: flow.toggleTorch,
    onSkip: () => flow.skipPhoto(step.leafIndex),
  };
  if (!isInForeground) return <CameraOverlay {...overlayProps} status="paused" />;
  if (permission.status === undefined) return <CameraOverlay {...overlayProps} status="starting" />;
  return (
    <LiveCamera
      // iOS refuses captures until a stalled one ends, so each failure mounts a new camera.
      key={failures.length}
      overlayProps={overlayProps}
      onCapture={(uri) => flow.addPhoto(step.leafIndex, uri)}
      onCaptureFailure={(failure) => setFailures([...failures, failure])}
      onUnavailable={markUnavailable}
    />
  );
}
