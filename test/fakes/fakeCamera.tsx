import type { CameraViewProps } from "expo-camera";
import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from "react";
import { View } from "react-native";

interface FakeCamera {
  /** Emits the events of a starting camera. */
  start: (props: CameraViewProps) => void;
  takePictureAsync: () => Promise<{ uri: string }>;
}

function createFakeCamera(): FakeCamera {
  let captureCount = 0;
  return {
    start: ({ onCameraReady }) => onCameraReady?.(),
    takePictureAsync: async () => ({ uri: `file:///cache/Camera/${++captureCount}.jpg` }),
  };
}

/** Assign to its methods to simulate a fault. */
export const fakeCamera = createFakeCamera();

export function resetFakeCamera(): void {
  Object.assign(fakeCamera, createFakeCamera());
}

/** Replaces expo-camera's `CameraView`. The element with the test id "camera" has its props. */
export function FakeCameraView({ ref, ...props }: CameraViewProps & { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: () => fakeCamera.takePictureAsync() }));
  const startCamera = useEffectEvent(() => fakeCamera.start(props));
  useEffect(() => startCamera(), []);
  return <View testID="camera" {...props} />;
}
