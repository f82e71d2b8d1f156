import type { CameraCapturedPicture } from "expo-camera";

import { createDeferred } from "@test/deferred";
import { createNativeError } from "@test/nativeError";

import { capturePhoto, type Camera } from "./camera";
import { systemClock } from "../clock";

const PICTURE = {
  uri: "file:///cache/Camera/1.jpg",
  width: 3024,
  height: 4032,
  format: "jpg",
} as const;
const NOT_READY_ERROR = createNativeError("ERR_CAMERA_NOT_READY", "Camera is not ready yet");

const takePictureAsync = jest.fn<ReturnType<Camera["takePictureAsync"]>, [object]>();
const onLateCapture = jest.fn<Promise<void>, [string]>();

async function captureWithin(durationMs: number) {
  const results = Promise.allSettled([
    capturePhoto({ takePictureAsync }, systemClock, onLateCapture),
  ]);
  await jest.advanceTimersByTimeAsync(durationMs);
  return (await results)[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  takePictureAsync.mockReset();
  onLateCapture.mockReset();
});
afterEach(() => jest.useRealTimers());

test("a capture yields the URI of its file", async () => {
  takePictureAsync.mockResolvedValue(PICTURE);

  expect(await captureWithin(0)).toEqual({ status: "fulfilled", value: PICTURE.uri });
});

test("a capture asks for neither EXIF data nor skipProcessing, which breaks orientation", async () => {
  takePictureAsync.mockResolvedValue(PICTURE);

  await captureWithin(0);

  expect(takePictureAsync).toHaveBeenCalledWith({
    imageType: "jpg",
    quality: 0.9,
    shutterSound: false,
  });
});

test.each([
  ["ERR_CAMERA_IMAGE_CAPTURE", "Image could not be captured"],
  ["ERR_CAMERA_UNMOUNTED", "Camera unmounted during taking photo process"],
  ["ERR_IMAGE_CAPTURE_FAILED", "Failed to capture image"],
  ["ERR_WRITE_IMAGE", "Writing image has failed: ENOSPC"],
])("%s rejects at once", async (code, message) => {
  takePictureAsync.mockRejectedValue(createNativeError(code, message));

  expect(await captureWithin(0)).toMatchObject({ status: "rejected", reason: { code } });
});

test("the undefined result of an unmounted camera rejects", async () => {
  takePictureAsync.mockResolvedValue(undefined);

  expect(await captureWithin(0)).toMatchObject({ status: "rejected" });
});

test("a capture before the first frame is repeated", async () => {
  takePictureAsync.mockRejectedValueOnce(NOT_READY_ERROR).mockResolvedValue(PICTURE);

  expect(await captureWithin(100)).toEqual({ status: "fulfilled", value: PICTURE.uri });
});

test("a camera that never becomes ready rejects", async () => {
  takePictureAsync.mockRejectedValue(NOT_READY_ERROR);

  expect(await captureWithin(2000)).toEqual({ status: "rejected", reason: NOT_READY_ERROR });
});

test("a capture that never settles rejects after 8 s", async () => {
  takePictureAsync.mockReturnValue(new Promise(() => {}));

  expect(await captureWithin(8000)).toMatchObject({ status: "rejected" });
});

test("a file that arrives after the timeout is handed over for deletion", async () => {
  const { promise, resolve } = createDeferred<CameraCapturedPicture>();
  takePictureAsync.mockReturnValue(promise);
  await captureWithin(8000);

  resolve(PICTURE);
  await jest.advanceTimersByTimeAsync(0);

  expect(onLateCapture).toHaveBeenCalledWith(PICTURE.uri);
});
