import { useCallback, useLayoutEffect, useState, type ReactElement } from "react";

import { listDraftPhotos } from "@/domain/checkDraft";
import { canRateAllHealthy } from "@/domain/draftEdits";
import type { CaptureFailure } from "@/hooks/check/useCamera";
import type { CheckFlow } from "@/hooks/check/useCheckFlow";
import { useIsInForeground } from "@/hooks/device/useDeviceState";
import { usePermission } from "@/hooks/device/usePermission";
import { hideSuccessToast } from "@/hooks/ui/toast";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

import { AllHealthyButton } from "./AllHealthyButton";
import { CameraOverlay } from "./CameraOverlay";
import { CameraPrompt } from "./CameraPrompt";
import { LiveCamera } from "./LiveCamera";
import { StepHeader, type LeafStepProps } from "./StepHeader";

interface CaptureStepProps extends LeafStepProps {
  flow: CheckFlow;
  isTorchOn: boolean;
  onToggleTorch: () => void;
}

export function CaptureStep({
  flow,
  isTorchOn,
  onToggleTorch,
  ...stepProps
}: CaptureStepProps): ReactElement {
  const { draft, step } = stepProps;
  const permission = usePermission("cameraPermission");
  const isInForeground = useIsInForeground();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [failures, setFailures] = useState<CaptureFailure[]>([]);
  const markUnavailable = useCallback(() => setIsUnavailable(true), []);
  const declinePhotos = () => flow.editDraft({ type: "photosDeclined" });
  const hasPhoto = draft.leaves[step.leafIndex].photoPath !== null;
  const hasShortcut = canRateAllHealthy(draft);

  // The previous screen's toast would take a row below the camera, and move the shutter as it ends.
  useLayoutEffect(hideSuccessToast, []);

  function getDeclineLabel(): string {
    if (step.type === "retake") return hasPhoto ? "Keep photo" : "No photo";
    return listDraftPhotos(draft).length > 0 ? "No more photos" : "No photos";
  }

  const obstacle =
    permission.status === "granted" && isUnavailable ? "unavailable" : permission.status;
  const isPrompting = obstacle !== "granted" && obstacle !== undefined;
  usePressGuard(isPrompting ? obstacle : null);
  if (isPrompting) {
    return (
      <CameraPrompt
        obstacle={obstacle}
        header={<StepHeader {...stepProps} />}
        shortcut={hasShortcut && <AllHealthyButton flow={flow} variant="text" />}
        declineLabel={hasPhoto ? "Keep photo" : "Continue without photo"}
        permission={permission}
        onRetry={() => setIsUnavailable(false)}
        onDecline={declinePhotos}
      />
    );
  }

  const overlayProps = {
    header: <StepHeader {...stepProps} variant="overlay" />,
    renderShortcut: hasShortcut
      ? (isDisabled: boolean) => <AllHealthyButton flow={flow} isDisabled={isDisabled} />
      : null,
    leafIndex: step.leafIndex,
    failure: failures.at(-1),
    isTorchOn,
    onToggleTorch,
    declineLabel: getDeclineLabel(),
    onDecline: declinePhotos,
  };
  if (!isInForeground) return <CameraOverlay {...overlayProps} status="paused" />;
  if (permission.status === undefined) return <CameraOverlay {...overlayProps} status="starting" />;
  return (
    <LiveCamera
      // iOS refuses captures until a stalled one ends, so each failure mounts a new camera.
      key={failures.length}
      overlayProps={overlayProps}
      onCapture={(uri) => flow.addCapture(step.leafIndex, uri)}
      onCaptureFailure={(failure) => setFailures([...failures, failure])}
      onUnavailable={markUnavailable}
    />
  );
}
