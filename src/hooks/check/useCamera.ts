import type { CameraView } from "expo-camera";
import { useEffect, useRef, useState, type RefObject } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { capturePhoto } from "@/services/platform/camera";

export type CameraStatus = "starting" | "ready" | "capturing";
export type CaptureFailure = "storageFull" | "captureFailed";

export interface CameraCallbacks {
  onCapture: (uri: string) => Promise<void>;
  onCaptureFailure: (failure: CaptureFailure) => void;
  onUnavailable: () => void;
}

interface CameraControl {
  status: CameraStatus;
  markReady: () => void;
  takePhoto: () => void;
}

/** Android sends neither a ready event nor an error while another app holds the camera. */
const START_TIMEOUT_MS = 10_000;

/** Drives one mounted `CameraView`. */
export function useCamera(
  cameraRef: RefObject<CameraView | null>,
  { onCapture, onCaptureFailure, onUnavailable }: CameraCallbacks,
): CameraControl {
  const { clock, photoFiles, haptics, reportError } = useServices();
  const [status, setStatus] = useState<CameraStatus>("starting");
  // State would let through a second tap that lands before the next render.
  const hasCaptureStarted = useRef(false);

  useEffect(() => {
    if (status !== "starting") return;
    return clock.startTimer(onUnavailable, START_TIMEOUT_MS);
  }, [clock, status, onUnavailable]);

  function takePhoto(): void {
    if (cameraRef.current === null || hasCaptureStarted.current) return;
    hasCaptureStarted.current = true;
    setStatus("capturing");
    haptics.playImpact();
    void capturePhoto(cameraRef.current, clock, photoFiles.deleteTemporaryFile).then(
      onCapture,
      (error: unknown) => {
        reportError("capturePhoto", error);
        if (cameraRef.current === null) return;
        onCaptureFailure(photoFiles.isStorageFull() ? "storageFull" : "captureFailed");
      },
    );
  }

  return {
    status,
    markReady: () => setStatus((current) => (current === "starting" ? "ready" : current)),
    takePhoto,
  };
}
