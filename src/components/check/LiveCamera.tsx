import { CameraView } from "expo-camera";
import { useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useCamera, type CameraCallbacks } from "@/hooks/check/useCamera";
import { usePinchZoom } from "@/hooks/check/usePinchZoom";

import { CameraOverlay, type CameraOverlayProps } from "./CameraOverlay";

interface LiveCameraProps extends CameraCallbacks {
  overlayProps: CameraOverlayProps;
}

/** Takes one photo per mount. */
export function LiveCamera({ overlayProps, ...callbacks }: LiveCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const { status, markReady, takePhoto } = useCamera(cameraRef, callbacks);
  const { zoom, pinchGesture } = usePinchZoom();

  const preview = (
    <CameraView
      ref={cameraRef}
      facing="back"
      zoom={zoom}
      enableTorch={overlayProps.isTorchOn}
      onCameraReady={markReady}
      onMountError={callbacks.onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.container}>
        <CameraOverlay {...overlayProps} status={status} preview={preview} onCapture={takePhoto} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
