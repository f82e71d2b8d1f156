import type { CameraCapturedPicture, CameraPictureOptions } from "expo-camera";

import type { Clock } from "../clock";
import { raceWithTimeout } from "../timeout";

/** The part of a mounted `CameraView` that takes photos. It yields undefined once unmounted. */
export interface Camera {
  takePictureAsync: (options: CameraPictureOptions) => Promise<CameraCapturedPicture | undefined>;
}

const PICTURE_OPTIONS = { imageType: "jpg", quality: 0.9, shutterSound: false } as const;
const CAPTURE_TIMEOUT_MS = 8000;
const NOT_READY_RETRY_DELAY_MS = 100;
const MAX_NOT_READY_RETRIES = 20;

function isNotReadyError(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_CAMERA_NOT_READY";
}

/** `onCameraReady` can precede the first frame, so an early capture is repeated. */
async function takePicture(camera: Camera, clock: Clock, retryCount = 0): Promise<string> {
  try {
    const picture = await camera.takePictureAsync(PICTURE_OPTIONS);
    if (picture === undefined) throw new Error("The camera was unmounted before the capture");
    return picture.uri;
  } catch (error) {
    if (!isNotReadyError(error) || retryCount === MAX_NOT_READY_RETRIES) throw error;
    await new Promise<void>((resolve) => clock.startTimer(resolve, NOT_READY_RETRY_DELAY_MS));
    return takePicture(camera, clock, retryCount + 1);
  }
}

/**
 * Returns the URI of a temporary file. A capture that the background interrupts may never settle,
 * so this rejects after `CAPTURE_TIMEOUT_MS`, and passes a later result to `onLateCapture`.
 */
export async function capturePhoto(
  camera: Camera,
  clock: Clock,
  onLateCapture: (uri: string) => Promise<void>,
): Promise<string> {
  const capture = takePicture(camera, clock);
  try {
    return await raceWithTimeout(capture, CAPTURE_TIMEOUT_MS, clock);
  } catch (error) {
    void Promise.allSettled([capture.then(onLateCapture)]);
    throw error;
  }
}
