import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Photo } from "@/components/ui/Photo";
import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER } from "@/constants/layout";
import type { Size } from "@/domain/zoomTransform";
import { usePhotoUri } from "@/hooks/device/usePhotoUri";
import { usePhotoZoom } from "@/hooks/journal/usePhotoZoom";

import { ZoomControls } from "./ZoomControls";

interface ZoomablePhotoProps {
  path: string | null;
  label: string;
  /** Shown when there is no `path`, or when its file is missing. */
  placeholder: ReactElement;
  onZoomChange?: (isZoomed: boolean) => void;
}

/** Fills its parent, which must reach the bottom of the screen. */
export function ZoomablePhoto(props: ZoomablePhotoProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const uri = usePhotoUri(props.path);
  const [frame, setFrame] = useState<Size | null>(null);
  const [photo, setPhoto] = useState<Size | null>(null);
  const { gesture, transform, settledScale, zoomTo } = usePhotoZoom(
    frame && photo && { frame, photo },
    props.onZoomChange,
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        {/* Gesture positions are relative to this view, so it must not be the one that moves. */}
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Photo
              uri={uri}
              label={props.label}
              placeholder={props.placeholder}
              contentFit="contain"
              isZoomable
              onLoad={setPhoto}
              style={styles.photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {photo && (
        <View style={[styles.controls, { bottom: bottom + GUTTER }]}>
          <ZoomControls scale={settledScale} onZoom={zoomTo} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
  photo: { flex: 1, borderRadius: 0, backgroundColor: OVERLAY_COLORS.background },
  controls: { position: "absolute", alignSelf: "center" },
});
